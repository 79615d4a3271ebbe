import type { RuleSettings } from '../scoring/types';
import type { DraftState } from '../store/draftStore';
import { useDraftStore, useSettingsStore } from '../store/StoresContext';

interface DraftEditing extends Pick<DraftState, 'draft' | 'applyEdit' | 'updateAnswers'> {
  rules: RuleSettings;
}

/** Returns the arguments of the pure edits in src/editor and the actions that store their results. */
export function useDraftEditing(): DraftEditing {
  return {
    draft: useDraftStore(state => state.draft),
    rules: useSettingsStore(state => state.rules),
    applyEdit: useDraftStore(state => state.applyEdit),
    updateAnswers: useDraftStore(state => state.updateAnswers),
  };
}
