import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import { colors } from '../../../styles/theme';
import styles from './SettingsGroup.style';

interface SettingsGroupProps {
  title: string;
  /** A divider separates each child from the previous one. */
  children: ReactNode;
}

export default function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.headerLine} />
        <AppText role="heading" variant="label" color={colors.sectionLabel}>
          {title}
        </AppText>
        <View style={styles.headerLine} />
      </View>
      <Card style={styles.card}>
        {Children.map(
          children,
          (child, index) =>
            child && <View style={[styles.item, index > 0 && styles.divider]}>{child}</View>,
        )}
      </Card>
    </>
  );
}
