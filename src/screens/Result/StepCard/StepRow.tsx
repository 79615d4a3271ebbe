import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import { colors } from '../../../styles/theme';
import type { StepItem } from '../steps/stepTypes';
import StepExplanation from './StepExplanation';
import styles from './StepRow.style';

interface StepRowProps {
  item: StepItem;
  isSelected: boolean;
  onSelect(itemId: string | null): void;
}

function StepRow({ item, isSelected, onSelect }: StepRowProps): ReactElement {
  return (
    <>
      {item.isTotal && <View style={styles.totalDivider} />}
      <View style={[styles.row, isSelected && styles.selected]}>
        <AppPressable
          aria-expanded={isSelected}
          style={styles.button}
          onPress={() => onSelect(isSelected ? null : item.id)}
        >
          <View style={styles.names}>
            <AppText variant="bodyStrong">{item.title}</AppText>
            {item.subtitle !== undefined && (
              <AppText variant="caption" color={colors.textSecondary} style={styles.subtitle}>
                {item.subtitle}
              </AppText>
            )}
          </View>
          <AppText variant="bodyStrong" color={colors.accent}>
            {item.value}
          </AppText>
        </AppPressable>
        {isSelected && <StepExplanation item={item} />}
      </View>
    </>
  );
}

export default memo(StepRow);
