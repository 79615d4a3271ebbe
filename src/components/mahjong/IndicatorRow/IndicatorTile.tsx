import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IndicatorArea, Slot } from '../../../editor/slots';
import { useLanguage } from '../../../localization/LanguageContext';
import { getTileName } from '../../../localization/tileNames';
import { getDoraCode } from '../../../scoring/dora';
import type { Tile } from '../../../scoring/types';
import { useDraftStore, useSettingsStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import AppPressable from '../../ui/AppPressable/AppPressable';
import Icon from '../../ui/Icon/Icon';
import TileView from '../TileView/TileView';
import styles from './IndicatorRow.style';

const DORA_SCALE = 0.76;
const ARROW_SCALE = 0.42;

interface IndicatorTileProps {
  slot: Slot<IndicatorArea>;
  indicator: Tile;
  tileWidth: number;
  isSelected: boolean;
  isInvalid: boolean;
  onPress(slot: Slot<IndicatorArea>): void;
}

/** An indicator and, smaller, the dora that it selects. */
export default function IndicatorTile({
  slot,
  indicator,
  tileWidth,
  isSelected,
  isInvalid,
  onPress,
}: IndicatorTileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const clearSlot = useDraftStore(state => state.clearSlot);
  const doraCode = useSettingsStore(state => getDoraCode(indicator.code, state.rules));
  const dora = useMemo(() => ({ code: doraCode, red: false }), [doraCode]);
  const name = t(`editor.${slot.area}.tile`, {
    name: getTileName(indicator, language),
    dora: getTileName(dora, language),
  });
  const problemEmphasis = isInvalid ? 'invalid' : undefined;

  return (
    <AppPressable
      aria-label={isInvalid ? t('editor.hand.invalid', { name }) : name}
      aria-selected={isSelected}
      style={styles.slot}
      onPress={() => onPress(slot)}
      onLongPress={() => clearSlot(slot)}
    >
      <View aria-hidden style={styles.indicator}>
        <TileView
          tile={indicator}
          width={tileWidth}
          emphasis={isSelected ? 'highlighted' : problemEmphasis}
        />
        <Icon icon={ArrowRight} size={tileWidth * ARROW_SCALE} color={colors.accent} />
        <View style={styles.dora}>
          <TileView tile={dora} width={tileWidth * DORA_SCALE} />
        </View>
      </View>
    </AppPressable>
  );
}
