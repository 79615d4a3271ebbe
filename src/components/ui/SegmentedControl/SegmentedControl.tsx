import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../../../styles/theme';
import AppPressable from '../AppPressable/AppPressable';
import AppText from '../AppText/AppText';
import styles from './SegmentedControl.style';
import SelectionIndicator from './SelectionIndicator';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** A value that no option has, such as null, selects nothing. */
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const selectedIndex = options.findIndex(option => option.value === value);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {selectedIndex >= 0 && (
        <SelectionIndicator
          key={options.length}
          selectedIndex={selectedIndex}
          segmentCount={options.length}
        />
      )}
      {options.map((option, index) => (
        <AppPressable
          key={option.label}
          role="radio"
          aria-checked={index === selectedIndex}
          style={styles.segment}
          onPress={() => onChange(option.value)}
        >
          <AppText
            variant="bodyStrong"
            color={index === selectedIndex ? colors.text : colors.textSecondary}
            isCentered
          >
            {option.label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}
