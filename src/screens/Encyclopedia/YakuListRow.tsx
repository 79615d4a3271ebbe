import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getGroupWidth } from '../../components/mahjong/TileGroup/tileGroupLayout';
import TileStrip from '../../components/mahjong/TileStrip/TileStrip';
import AppPressable from '../../components/ui/AppPressable/AppPressable';
import AppText from '../../components/ui/AppText/AppText';
import Gradient from '../../components/ui/Gradient/Gradient';
import Icon from '../../components/ui/Icon/Icon';
import type { YakuEntry } from '../../data/yaku';
import { formatYakuHan } from '../../localization/formatYakuHan';
import { useLanguage } from '../../localization/LanguageContext';
import { parseTiles } from '../../scoring/notation';
import type { YakuId } from '../../scoring/yaku/yakuIds';
import { colors, radii } from '../../styles/theme';
import { YAKU_EMBLEMS } from './yakuEmblems';
import styles from './YakuListRow.style';

const TILE_WIDTH = 21;

function renderEmblemTiles(notation: string): ReactElement {
  const tiles = parseTiles(notation);
  return (
    <View>
      <TileStrip groups={[tiles]} width={getGroupWidth(tiles.length, TILE_WIDTH)} />
    </View>
  );
}

interface YakuListRowProps {
  entry: YakuEntry;
  onOpen(yakuId: YakuId): void;
}

function YakuListRow({ entry, onOpen }: YakuListRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, plainName } = entry.text[useLanguage()];
  const emblem = YAKU_EMBLEMS[entry.id];

  return (
    <AppPressable style={styles.row} onPress={() => onOpen(entry.id)}>
      <View style={styles.emblem} aria-hidden>
        <Gradient name="primary" borderRadius={radii.small} />
        {typeof emblem === 'string' ? (
          renderEmblemTiles(emblem)
        ) : (
          <Icon icon={emblem} size={28} color={colors.accent} />
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="captionStrong" color={colors.accent} style={styles.detail}>
            {formatYakuHan(entry.closedHan, t)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption">{plainName}</AppText>
          <AppText variant="caption" color={colors.textSecondary} style={styles.detail}>
            {t(`learn.yaku.frequencies.${entry.frequency}`)}
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
}

export default memo(YakuListRow);
