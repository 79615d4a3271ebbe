import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import EmptySlot from '../../../components/mahjong/EmptySlot/EmptySlot';
import styles from './HandCard.style';

interface PlaceholderSlotProps {
  width: number;
}

function PlaceholderSlot({ width }: PlaceholderSlotProps): ReactElement {
  return (
    <View style={styles.slot}>
      <EmptySlot width={width} variant="placeholder" />
    </View>
  );
}

export default memo(PlaceholderSlot);
