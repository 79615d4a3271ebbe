import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ThreePlayerPill from '../../../components/mahjong/ThreePlayerPill/ThreePlayerPill';
import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Glow from '../../../components/ui/Glow/Glow';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { formatHandValue } from '../../../localization/scoreLabels';
import type { WinResult } from '../../../scoring/resultTypes';
import type { ScoringInput } from '../../../scoring/types';
import { colors } from '../../../styles/theme';
import SituationText from '../SituationText';
import AnimatedScore from './AnimatedScore';
import Celebration from './Celebration';
import styles from './Headline.style';

interface HeadlineProps {
  input: ScoringInput;
  result: WinResult;
  onChangeAnswers?(): void;
}

function Headline({ input, result, onChangeAnswers }: HeadlineProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const isLimitHand = result.limit !== 'none';

  return (
    <View style={styles.headline}>
      {input.rules.players === 3 && (
        <View style={styles.pill}>
          <ThreePlayerPill />
        </View>
      )}
      <AppText variant={isLimitHand ? 'title' : 'heading'} isCentered>
        {formatHandValue(result, t)}
      </AppText>
      <View style={styles.score}>
        <Glow width={340} height={120} />
        {isLimitHand && !isMotionReduced && <Celebration />}
        <AnimatedScore points={result.points} />
      </View>
      <View style={styles.situation}>
        <View style={styles.situationText}>
          <SituationText input={input} />
        </View>
        {onChangeAnswers && (
          <AppPressable style={styles.changeAnswers} onPress={onChangeAnswers}>
            <AppText variant="captionStrong" color={colors.accent}>
              {t('result.actions.changeAnswers')}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

export default memo(Headline);
