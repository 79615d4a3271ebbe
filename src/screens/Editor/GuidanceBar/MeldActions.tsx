import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import SwitchIndicator from '../../../components/ui/SwitchIndicator/SwitchIndicator';
import {
  canToggleRedFive,
  toggleKanType,
  toggleRedFive,
  unmarkMeld,
} from '../../../editor/meldEdits';
import { useDraftEditing } from '../../../hooks/useDraftEditing';
import { isCalledMeld, isKan } from '../../../scoring/melds';
import { useDraftStore } from '../../../store/StoresContext';
import styles from './GuidanceBar.style';
import Notice from './Notice';
import NoticeButton from './NoticeButton';

interface MeldActionProps {
  meldIndex: number;
}

function RedFiveSwitch({ meldIndex }: MeldActionProps): ReactElement {
  const { t } = useTranslation();
  const { draft, applyEdit } = useDraftEditing();
  const cursor = useDraftStore(state => state.cursor);
  const hasRedFive = draft.melds[meldIndex].tiles.some(tile => tile.red);

  return (
    <AppPressable
      role="switch"
      aria-checked={hasRedFive}
      style={styles.switchRow}
      onPress={() => applyEdit(toggleRedFive(draft, meldIndex), cursor)}
    >
      <AppText variant="bodyStrong">{t('editor.meld.redFive')}</AppText>
      <SwitchIndicator isOn={hasRedFive} />
    </AppPressable>
  );
}

export function RedFiveQuestion({ meldIndex }: MeldActionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      tone="accent"
      message={t('editor.meld.redFiveQuestion')}
      accessory={<RedFiveSwitch meldIndex={meldIndex} />}
    />
  );
}

export function SelectedMeldActions({ meldIndex }: MeldActionProps): ReactElement {
  const { t } = useTranslation();
  const { draft, rules, applyEdit } = useDraftEditing();
  const meld = draft.melds[meldIndex];

  return (
    <Notice
      tone="neutral"
      message={t(meld.type === 'chi' ? 'editor.meld.replaceRun' : 'editor.meld.replace')}
    >
      <NoticeButton
        label={t('editor.meld.unmark')}
        onPress={() => applyEdit(unmarkMeld(draft, meldIndex))}
      />
      {isKan(meld) && (
        <NoticeButton
          label={t(isCalledMeld(meld) ? 'editor.meld.makeClosed' : 'editor.meld.makeOpen')}
          onPress={() => applyEdit(toggleKanType(draft, meldIndex))}
        />
      )}
      {canToggleRedFive(draft, meldIndex, rules) && <RedFiveSwitch meldIndex={meldIndex} />}
    </Notice>
  );
}
