import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TileArrow from '../../../components/mahjong/TileArrow/TileArrow';
import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import IconButton from '../../../components/ui/IconButton/IconButton';
import { getYakuEntry } from '../../../data/yaku';
import { useLanguage } from '../../../localization/LanguageContext';
import type { NearYaku } from '../../../scoring/resultTypes';
import type { Tile } from '../../../scoring/types';
import { colors } from '../../../styles/theme';
import styles from './NearYakuCard.style';
import { describeNearYaku } from './noYakuText';

const TILE_WIDTH = 24;

interface NearYakuCardProps {
  nearYaku: NearYaku;
  winTile: Tile;
  isSelected: boolean;
  onSelect(): void;
}

export default function NearYakuCard({
  nearYaku,
  winTile,
  isSelected,
  onSelect,
}: NearYakuCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { name, plainName } = getYakuEntry(nearYaku.id).text[language];

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <AppPressable
        role="radio"
        aria-checked={isSelected}
        style={styles.content}
        onPress={onSelect}
      >
        <View style={styles.names}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {plainName}
          </AppText>
        </View>
        <AppText variant="caption">{describeNearYaku(nearYaku, winTile, t, language)}</AppText>
        {'replacement' in nearYaku && (
          <View aria-hidden style={styles.replacement}>
            <TileArrow
              source={{ code: nearYaku.code, red: false }}
              target={{ code: nearYaku.replacement, red: false }}
              tileWidth={TILE_WIDTH}
            />
          </View>
        )}
      </AppPressable>
      <IconButton
        icon={ChevronRight}
        label={t('result.actions.openYaku', { name })}
        onPress={() => navigation.navigate('YakuDetail', { yakuId: nearYaku.id })}
      />
    </Card>
  );
}
