import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import TileChoice from '../../../components/mahjong/TileChoice/TileChoice';
import TileGroup from '../../../components/mahjong/TileGroup/TileGroup';
import AppText from '../../../components/ui/AppText/AppText';
import Icon from '../../../components/ui/Icon/Icon';
import { listCallToggles } from '../../../editor/calledSets';
import { useDraftEditing } from '../../../hooks/useDraftEditing';
import { useLanguage } from '../../../localization/LanguageContext';
import { joinTileNames } from '../../../localization/meldNames';
import { isKan, isOpenHand } from '../../../scoring/melds';
import { colors } from '../../../styles/theme';
import QuestionCard from '../QuestionCard/QuestionCard';
import styles from './CallsCard.style';

const TILE_WIDTH = 27;
const KAN_TILE_WIDTH = 22;

function CheckIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      icon={isChecked ? CircleCheck : Circle}
      size={20}
      color={isChecked ? colors.accent : colors.slotBorder}
    />
  );
}

interface CallsCardProps {
  /** False when the hand has no other set that could have been called. */
  needsAnswer: boolean;
}

export default function CallsCard({ needsAnswer }: CallsCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { draft, rules, applyEdit, updateAnswers } = useDraftEditing();
  const handState = isOpenHand(draft) ? 'open' : 'closed';
  const textKey = needsAnswer ? handState : 'complete';
  const confirmationLabel = t(`questions.calls.${handState}.none`);
  const { areCallsConfirmed } = draft.answers;

  return (
    <QuestionCard question={t(`questions.calls.${textKey}.question`)}>
      <TermText variant="caption" color={colors.textSecondary}>
        {t(`questions.calls.${textKey}.hint`)}
      </TermText>
      <View style={styles.sets}>
        {listCallToggles(draft, rules).map(({ meld, isCalled, editedDraft }, index) => (
          <TileChoice
            key={index}
            role="checkbox"
            aria-checked={isCalled}
            label={joinTileNames(meld.tiles, language)}
            style={styles.set}
            onPress={() => applyEdit(editedDraft)}
          >
            <CheckIcon isChecked={isCalled} />
            <TileGroup
              tiles={meld.tiles}
              tileWidth={isKan(meld) ? KAN_TILE_WIDTH : TILE_WIDTH}
              meldType={isCalled || isKan(meld) ? meld.type : null}
            />
          </TileChoice>
        ))}
      </View>
      {needsAnswer && (
        <View role="radiogroup" aria-label={t('questions.calls.label')}>
          <TileChoice
            role="radio"
            aria-checked={areCallsConfirmed}
            label={confirmationLabel}
            style={styles.confirmation}
            onPress={() => updateAnswers({ areCallsConfirmed: true })}
          >
            <CheckIcon isChecked={areCallsConfirmed} />
            <AppText variant="bodyStrong" style={styles.confirmationLabel}>
              {confirmationLabel}
            </AppText>
          </TileChoice>
        </View>
      )}
    </QuestionCard>
  );
}
