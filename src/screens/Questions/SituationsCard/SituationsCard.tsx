import type { TFunction } from 'i18next';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import FadeIn from '../../../components/ui/FadeIn/FadeIn';
import { listPossibleSituations } from '../../../editor/answers';
import type { Answers } from '../../../editor/draft';
import { useDraftEditing } from '../../../hooks/useDraftEditing';
import { useDraftStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import ExpanderRow from '../QuestionCard/ExpanderRow';
import { CounterRow, SituationRow } from './SituationRows';
import styles from './SituationsCard.style';

function formatSummary({ situations, honba, riichiSticks }: Answers, t: TFunction): string {
  return [
    ...situations.map(situation => t(`questions.situations.${situation}.title`)),
    t('questions.counters.honba.summary', { count: honba }),
    t('questions.counters.riichiSticks.summary', { count: riichiSticks }),
  ].join(t('questions.situations.separator'));
}

function SituationList(): ReactElement {
  const { draft, rules } = useDraftEditing();

  return (
    <>
      {listPossibleSituations(draft, rules).map(situation => (
        <SituationRow key={situation} situation={situation} />
      ))}
      <CounterRow counter="honba" />
      <CounterRow counter="riichiSticks" />
    </>
  );
}

interface SituationsCardProps {
  onExpand(): void;
}

function SituationsCard({ onExpand }: SituationsCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = useDraftStore(state => formatSummary(state.draft.answers, t));

  function toggleExpansion(): void {
    if (!isExpanded) {
      onExpand();
    }
    setIsExpanded(!isExpanded);
  }

  return (
    <FadeIn staggerIndex={4}>
      <Card style={styles.card}>
        <ExpanderRow isExpanded={isExpanded} onPress={toggleExpansion}>
          <View style={styles.heading}>
            <AppText variant="bodyStrong">{t('questions.situations.title')}</AppText>
            {!isExpanded && (
              <AppText variant="caption" color={colors.textSecondary}>
                {summary}
              </AppText>
            )}
          </View>
        </ExpanderRow>
        {isExpanded && <SituationList />}
      </Card>
    </FadeIn>
  );
}

export default memo(SituationsCard);
