import { useMemo } from 'react';

import type { ResultParams } from '../../../navigation/routes';
import type { WinResult } from '../../../scoring/resultTypes';
import { getDraftFingerprint, type ScoredDraft } from '../../../store/history/historyEntry';
import { selectSaveStatus, type SaveStatus } from '../../../store/historyStore';
import { useHistoryStore } from '../../../store/StoresContext';

/** An example has neither field of its own. */
const EXAMPLE_DEFAULTS = { draftId: 'example', source: 'manual' } as const;

interface SaveScoreControl {
  status: SaveStatus;
  saveScore(): void;
}

/** Saves at most one entry per draft and input. A failed write returns to `unsaved`. */
export function useSaveScore(params: ResultParams, result: WinResult): SaveScoreControl {
  const draft = useMemo<ScoredDraft>(
    () => ({ ...EXAMPLE_DEFAULTS, ...params, result }),
    [params, result],
  );
  const fingerprint = useMemo(() => getDraftFingerprint(draft), [draft]);
  const status = useHistoryStore(state => selectSaveStatus(state, fingerprint));
  const saveDraft = useHistoryStore(state => state.saveDraft);

  return params.origin === 'history'
    ? { status: 'saved', saveScore() {} }
    : { status, saveScore: () => saveDraft(draft) };
}
