import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import TileGroup from '../../../components/mahjong/TileGroup/TileGroup';
import type { TileEmphasis } from '../../../components/mahjong/TileView/TileView';
import AppText from '../../../components/ui/AppText/AppText';
import Icon from '../../../components/ui/Icon/Icon';
import type { LessonTileGroup } from '../../../data/lessons';
import { useLanguage } from '../../../localization/LanguageContext';
import { parseTiles } from '../../../scoring/notation';
import { colors } from '../../../styles/theme';
import { fitTileWidthToGroups, type PictureSize } from './pictureLayout';
import styles from './TilesPicture.style';

interface TilesPictureProps {
  groups: readonly LessonTileGroup[];
  size: PictureSize;
}

function getEmphasis(
  group: LessonTileGroup,
  tileIndex: number,
  hasHighlight: boolean,
): TileEmphasis | undefined {
  if (group.isInvalid) {
    return 'invalid';
  }
  if (group.highlightedTileIndexes) {
    return group.highlightedTileIndexes.includes(tileIndex) ? 'highlighted' : 'dimmed';
  }
  return hasHighlight && !group.label ? 'dimmed' : undefined;
}

function getLabelColor(group: LessonTileGroup): string {
  if (group.isInvalid) {
    return colors.invalid;
  }
  return group.highlightedTileIndexes ? colors.accent : colors.text;
}

export default function TilesPicture({ groups, size }: TilesPictureProps): ReactElement {
  const language = useLanguage();
  const tileWidth = fitTileWidthToGroups(groups, size);
  const hasHighlight = groups.some(group => group.highlightedTileIndexes);

  return (
    <View style={styles.groups}>
      {groups.map((group, groupIndex) => {
        const tiles = parseTiles(group.tiles);
        return (
          <View key={groupIndex} style={styles.group}>
            <TileGroup
              tiles={tiles}
              tileWidth={tileWidth}
              meldType={group.meldType}
              emphases={tiles.map((_, tileIndex) => getEmphasis(group, tileIndex, hasHighlight))}
            />
            {group.label && (
              <View style={styles.label}>
                {group.isInvalid && <Icon icon={X} size={15} color={colors.invalid} />}
                <AppText variant="captionStrong" color={getLabelColor(group)} isCentered>
                  {group.label[language]}
                </AppText>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
