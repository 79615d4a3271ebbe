import type { ReactElement } from 'react';
import { View } from 'react-native';

import PointStick from '../../components/mahjong/PointStick/PointStick';
import { STICK_VALUES } from '../../scoring/sticks';
import styles from './StickStack.style';

interface StickStackProps {
  width: number;
}

export default function StickStack({ width }: StickStackProps): ReactElement {
  return (
    <View style={styles.stack}>
      {STICK_VALUES.map(value => (
        <PointStick key={value} value={value} width={width} />
      ))}
    </View>
  );
}
