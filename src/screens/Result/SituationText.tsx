import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/ui/AppText/AppText';
import { findRelevantWinds } from '../../editor/windRelevance';
import type { ScoringInput } from '../../scoring/types';
import { colors } from '../../styles/theme';

interface SituationTextProps {
  input: ScoringInput;
}

/** Omits a wind that cannot change the score, because the user was not asked for it. */
export default function SituationText({
  input: { hand, context, rules },
}: SituationTextProps): ReactElement {
  const { t } = useTranslation();
  const relevantWinds = findRelevantWinds(hand, context, rules);
  const winAnswers = [
    t(`result.situation.${context.winType}`),
    t(`result.situation.${context.isDealer ? 'dealer' : 'nonDealer'}`),
  ];
  const windAnswers = [
    relevantWinds.roundWind && t(`common.rounds.${context.roundWind}`),
    relevantWinds.seatWind &&
      t('result.situation.seat', { seat: t(`common.seats.${context.seatWind}`) }),
  ].filter(Boolean);
  const lines = [winAnswers, windAnswers]
    .filter(answers => answers.length > 0)
    .map(answers => answers.join(t('result.situation.separator')));

  return (
    <AppText variant="caption" color={colors.textSecondary} isCentered>
      {lines.join('\n')}
    </AppText>
  );
}
