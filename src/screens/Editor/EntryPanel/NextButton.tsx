import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/ui/Button/Button';
import type { Draft } from '../../../editor/draft';
import type { EditorState } from '../../../editor/editorState';
import { isRuleProblem } from '../../../editor/guidance';
import { findEmptyDoraSlot } from '../../../editor/slots';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { HandProblem } from '../../../scoring/validation/problemTypes';
import styles from './EntryPanel.style';

interface NextButtonProps {
  editorState: EditorState;
  problems: readonly HandProblem[];
  onPress(): void;
}

function getProblemLabel(problem: HandProblem, t: TFunction): string {
  switch (problem.id) {
    case 'missingTiles':
    case 'extraTiles':
      return t(`editor.next.${problem.id}`, { count: problem.count });
    case 'missingWinTile':
    case 'noWinningShape':
    case 'tooManyCopies':
      return t(`editor.next.${problem.id}`);
    default:
      return t(isRuleProblem(problem) ? 'editor.next.excludedByRules' : 'editor.next.invalidTiles');
  }
}

/** Returns null when nothing disables the button. */
function getDisabledLabel(
  { cursor }: EditorState,
  problems: readonly HandProblem[],
  t: TFunction,
): string | null {
  if (cursor.kind === 'kanQuestion' || cursor.kind === 'pendingTile') {
    return t(`editor.next.${cursor.kind}`);
  }
  return problems.length > 0 ? getProblemLabel(problems[0], t) : null;
}

function getEnabledLabel(draft: Draft, t: TFunction): string {
  const emptySlot = findEmptyDoraSlot(draft);
  if (!emptySlot) {
    return t('editor.next.ready');
  }
  return t(emptySlot.index === 0 ? 'editor.next.withoutDora' : 'editor.next.withoutKanDora');
}

export default function NextButton({
  editorState,
  problems,
  onPress,
}: NextButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useScreenLayout();
  const disabledLabel = getDisabledLabel(editorState, problems, t);

  return (
    <Button
      label={disabledLabel ?? getEnabledLabel(editorState.draft, t)}
      disabled={disabledLabel !== null}
      isCompact={isCompactHeight}
      style={styles.nextButton}
      onPress={onPress}
    />
  );
}
