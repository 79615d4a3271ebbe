import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RuleSettings, WinContext, Wind } from '../../../scoring/types';
import { colors } from '../../../styles/theme';
import AppPressable from '../../ui/AppPressable/AppPressable';
import AppText from '../../ui/AppText/AppText';
import Icon from '../../ui/Icon/Icon';
import TileGraphic from '../TileView/TileGraphic';
import styles from './SeatDiagram.style';

const DEFAULT_TILE_WIDTH = 24;

interface SeatProps {
  wind: Wind;
  selectedSeat?: Wind | null;
  /** A second line under the name of `selectedSeat`. */
  selectedSeatLabel?: string;
  /** When set, each tile has this width and is above its name instead of beside it. */
  stackedTileWidth?: number;
  /** Makes the seats radio buttons. */
  onSelectSeat?(wind: Wind): void;
}

function Seat({
  wind,
  selectedSeat,
  selectedSeatLabel,
  stackedTileWidth,
  onSelectSeat,
}: SeatProps): ReactElement {
  const { t } = useTranslation();
  const isSelected = wind === selectedSeat;
  const style = [
    styles.seat,
    stackedTileWidth !== undefined && styles.stackedSeat,
    isSelected && styles.selectedSeat,
  ];
  const content = (
    <>
      <TileGraphic code={wind} red={false} width={stackedTileWidth ?? DEFAULT_TILE_WIDTH} />
      <AppText variant="captionStrong" color={isSelected ? colors.accent : colors.text} isCentered>
        {t(`common.seats.${wind}`)}
        {isSelected && selectedSeatLabel && `\n${selectedSeatLabel}`}
      </AppText>
    </>
  );

  if (!onSelectSeat) {
    return <View style={style}>{content}</View>;
  }
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      style={style}
      onPress={() => onSelectSeat(wind)}
    >
      {content}
    </AppPressable>
  );
}

interface SeatDiagramProps extends Omit<SeatProps, 'wind'> {
  players?: RuleSettings['players'];
  roundWind?: WinContext['roundWind'] | null;
}

/** The table from above, with the dealer nearest and South on the dealer's right. */
export default function SeatDiagram({
  players = 4,
  roundWind,
  ...seatProps
}: SeatDiagramProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.diagram}>
      <View style={styles.seatSlot}>
        <Seat wind="W" {...seatProps} />
      </View>
      <View style={styles.middleRow}>
        <View style={styles.seatSlot}>{players === 4 && <Seat wind="N" {...seatProps} />}</View>
        <View style={styles.table}>
          <Icon icon={RotateCcw} color={colors.sectionLabel} />
          <AppText variant="captionStrong" color={colors.textSecondary} isCentered>
            {roundWind ? t(`common.rounds.${roundWind}`) : t('common.turnOrder')}
          </AppText>
        </View>
        <View style={styles.seatSlot}>
          <Seat wind="S" {...seatProps} />
        </View>
      </View>
      <View style={styles.dealerSlot}>
        <Seat wind="E" {...seatProps} />
      </View>
    </View>
  );
}
