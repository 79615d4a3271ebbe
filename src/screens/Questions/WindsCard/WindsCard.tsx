import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SeatDiagram from '../../../components/mahjong/SeatDiagram/SeatDiagram';
import AppText from '../../../components/ui/AppText/AppText';
import Icon from '../../../components/ui/Icon/Icon';
import SegmentedControl from '../../../components/ui/SegmentedControl/SegmentedControl';
import { ROUND_WINDS } from '../../../scoring/tiles';
import { useDraftStore, useSettingsStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import ExpanderRow from '../QuestionCard/ExpanderRow';
import QuestionCard from '../QuestionCard/QuestionCard';
import styles from './WindsCard.style';

interface WindsCardProps {
  needsRound: boolean;
  needsSeat: boolean;
}

function getOptionalPart({
  needsRound,
  needsSeat,
}: WindsCardProps): 'both' | 'round' | 'seat' | null {
  if (needsRound) {
    return needsSeat ? null : 'seat';
  }
  return needsSeat ? 'round' : 'both';
}

/** Asks only for the winds that can change the score, and collapses the others. */
function WindsCard(props: WindsCardProps): ReactElement {
  const { t } = useTranslation();
  const players = useSettingsStore(state => state.rules.players);
  const roundWind = useDraftStore(state => state.draft.answers.roundWind);
  const seatWind = useDraftStore(state => state.draft.answers.seatWind);
  const updateAnswers = useDraftStore(state => state.updateAnswers);
  const [isExpanded, setIsExpanded] = useState(false);
  const optionalPart = getOptionalPart(props);

  const roundControl = (
    <SegmentedControl
      label={t('questions.winds.roundLabel')}
      options={ROUND_WINDS.map(value => ({ value, label: t(`common.rounds.${value}`) }))}
      value={roundWind}
      onChange={wind => updateAnswers({ roundWind: wind })}
    />
  );
  const seatControl = (
    <View role="radiogroup" aria-label={t('questions.winds.seatLabel')} style={styles.seats}>
      <AppText variant="caption" color={colors.textSecondary}>
        {t('questions.winds.seatHint')}
      </AppText>
      <SeatDiagram
        players={players}
        selectedSeat={seatWind}
        onSelectSeat={wind => updateAnswers({ seatWind: wind })}
      />
    </View>
  );

  return (
    <QuestionCard question={t('questions.winds.question')} staggerIndex={2}>
      {props.needsRound && roundControl}
      {props.needsSeat && seatControl}
      {optionalPart && (
        <ExpanderRow isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          <Icon icon={CircleCheck} size={20} color={colors.valid} />
          <AppText color={colors.textSecondary} style={styles.note}>
            {t(`questions.winds.optional.${optionalPart}`)}
          </AppText>
        </ExpanderRow>
      )}
      {isExpanded && !props.needsRound && roundControl}
      {isExpanded && !props.needsSeat && seatControl}
    </QuestionCard>
  );
}

export default memo(WindsCard);
