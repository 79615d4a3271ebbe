import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppPressable, { type AppPressableProps } from '../../ui/AppPressable/AppPressable';
import styles from './TileChoice.style';

interface TileChoiceProps extends AppPressableProps {
  /** The accessible name, which replaces the names of the tiles inside. */
  label: string;
}

/** One option of a choice between tiles or sets. `aria-checked` gives it the selected look. */
export default function TileChoice({
  label,
  children,
  style,
  ...pressableProps
}: TileChoiceProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      style={[styles.choice, pressableProps['aria-checked'] && styles.checked, style]}
      {...pressableProps}
    >
      <View aria-hidden style={styles.content}>
        {children}
      </View>
    </AppPressable>
  );
}
