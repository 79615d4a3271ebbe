import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import { colors } from '../../../styles/theme';
import type { Step } from '../steps/stepTypes';
import styles from './StepCard.style';
import StepRow from './StepRow';

interface StepCardProps {
  step: Step;
  stepNumber: number;
  selectedItemId: string | null;
  onSelectItem(itemId: string | null): void;
}

function StepCard({ step, stepNumber, selectedItemId, onSelectItem }: StepCardProps): ReactElement {
  const isSkipped = step.items.length === 0;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.badge}>
          <AppText variant="bodyStrong" color={colors.onAction} isLatin>
            {stepNumber}
          </AppText>
        </View>
        <TermText role="heading" variant="heading" style={styles.title}>
          {step.title}
        </TermText>
        <AppText
          variant={isSkipped ? 'captionStrong' : 'heading'}
          color={isSkipped ? colors.textSecondary : colors.accent}
        >
          {step.value}
        </AppText>
      </View>
      {step.items.map(item => (
        <StepRow
          key={item.id}
          item={item}
          isSelected={item.id === selectedItemId}
          onSelect={onSelectItem}
        />
      ))}
      {step.note !== undefined && (
        <TermText variant="caption" color={colors.textSecondary} style={styles.note}>
          {step.note}
        </TermText>
      )}
    </Card>
  );
}

export default memo(StepCard);
