import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import TileChoice from '../../../components/mahjong/TileChoice/TileChoice';
import TileGroup from '../../../components/mahjong/TileGroup/TileGroup';
import Icon from '../../../components/ui/Icon/Icon';
import SegmentedControl from '../../../components/ui/SegmentedControl/SegmentedControl';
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
            <Icon
              icon={isCalled ? CircleCheck : Circle}
              size={20}
              color={isCalled ? colors.accent : colors.slotBorder}
            />
            <TileGroup
              tiles={meld.tiles}
              tileWidth={isKan(meld) ? KAN_TILE_WIDTH : TILE_WIDTH}
              meldType={isCalled || isKan(meld) ? meld.type : null}
            />
          </TileChoice>
        ))}
      </View>
      {needsAnswer && (
        <SegmentedControl
          label={t('questions.calls.label')}
          options={[{ value: true, label: t(`questions.calls.${handState}.none`) }]}
          value={draft.answers.areCallsConfirmed}
          onChange={areCallsConfirmed => updateAnswers({ areCallsConfirmed })}
        />
      )}
    </QuestionCard>
  );
}
