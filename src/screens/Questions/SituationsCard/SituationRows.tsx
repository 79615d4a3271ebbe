import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import IconButton from '../../../components/ui/IconButton/IconButton';
import SwitchIndicator from '../../../components/ui/SwitchIndicator/SwitchIndicator';
import type { Situation } from '../../../editor/draft';
import { useDraftEditing } from '../../../hooks/useDraftEditing';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { colors } from '../../../styles/theme';
import styles from './SituationsCard.style';

const MAX_COUNTER_VALUE = 99;

interface LabeledRowProps {
  title: string;
  /** May contain term markup, which is why the row itself is not the touch target. */
  description: string;
  children: ReactNode;
}

function LabeledRow({ title, description, children }: LabeledRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.rowText}>
        <AppText variant="bodyStrong">{title}</AppText>
        <TermText variant="caption" color={colors.textSecondary}>
          {description}
        </TermText>
      </View>
      {children}
    </View>
  );
}

export function SituationRow({ situation }: { situation: Situation }): ReactElement {
  const { t } = useTranslation();
  const { draft, updateAnswers } = useDraftEditing();
  const { situations } = draft.answers;
  const isChosen = situations.includes(situation);
  const toggledSituations = isChosen
    ? situations.filter(other => other !== situation)
    : [...situations, situation];
  const title = t(`questions.situations.${situation}.title`);

  return (
    <LabeledRow title={title} description={t(`questions.situations.${situation}.description`)}>
      <AppPressable
        role="switch"
        aria-label={title}
        aria-checked={isChosen}
        style={styles.switch}
        onPress={() => updateAnswers({ situations: toggledSituations })}
      >
        <SwitchIndicator isOn={isChosen} />
      </AppPressable>
    </LabeledRow>
  );
}

export function CounterRow({ counter }: { counter: 'honba' | 'riichiSticks' }): ReactElement {
  const { t } = useTranslation();
  const { draft, updateAnswers } = useDraftEditing();
  const count = draft.answers[counter];
  useVoiceOverAnnouncement(t(`questions.counters.${counter}.summary`, { count }));

  return (
    <LabeledRow
      title={t(`questions.counters.${counter}.title`)}
      description={t(`questions.counters.${counter}.description`)}
    >
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t(`questions.counters.${counter}.decrement`)}
          disabled={count === 0}
          onPress={() => updateAnswers({ [counter]: count - 1 })}
        />
        <AppText
          aria-live="polite"
          variant="heading"
          color={colors.accent}
          isCentered
          isLatin
          style={styles.count}
        >
          {count}
        </AppText>
        <IconButton
          icon={Plus}
          label={t(`questions.counters.${counter}.increment`)}
          disabled={count >= MAX_COUNTER_VALUE}
          onPress={() => updateAnswers({ [counter]: count + 1 })}
        />
      </View>
    </LabeledRow>
  );
}
