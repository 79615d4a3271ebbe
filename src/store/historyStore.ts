import { createStore, type StoreApi } from 'zustand';

import { createTaskQueue } from './createTaskQueue';
import {
  createEntry,
  getDraftFingerprint,
  type HistoryEntry,
  type ScoredDraft,
} from './history/historyEntry';
import { createHistoryRepository } from './history/historyRepository';
import {
  EMPTY_HISTORY,
  excludeEntry,
  includeEntry,
  trimToFirstPage,
  type LoadedHistory,
} from './history/loadedHistory';
import type { StoreDependencies } from './storeTypes';
import type { Toast } from './toastStore';

type ToastContent = Omit<Toast, 'kind'>;

export type SaveStatus = 'unsaved' | 'saving' | 'saved';

/** `history` changes only after the storage has. Actions report a storage failure; none rejects. */
interface HistoryState {
  /** Null until the first page is loaded. */
  history: LoadedHistory | null;
  hasReadError: boolean;
  /** The entry created for each draft fingerprint since launch, so a retry writes the same key. */
  draftEntries: Partial<Record<string, HistoryEntry>>;
  /** By entry id. */
  saveStatuses: Partial<Record<string, SaveStatus>>;
  /** Does nothing after an earlier read, whether it succeeded or failed. */
  loadFirstPage(): Promise<void>;
  loadNextPage(): Promise<void>;
  /** Releases every entry after the first page. */
  unloadLaterPages(): Promise<void>;
  saveDraft(draft: ScoredDraft): Promise<void>;
  deleteEntry(entry: HistoryEntry): Promise<void>;
  clearHistory(): Promise<void>;
}

export function selectSaveStatus(state: HistoryState, fingerprint: string): SaveStatus {
  const entry = state.draftEntries[fingerprint];
  return (entry && state.saveStatuses[entry.id]) ?? 'unsaved';
}

export function createHistoryStore({
  services,
  showToast,
}: StoreDependencies): StoreApi<HistoryState> {
  const repository = createHistoryRepository(services.storage);
  const enqueueTask = createTaskQueue();

  function reportError(error: unknown, toast: ToastContent): void {
    console.warn(`History storage operation failed (${toast.messageKey})`, error);
    showToast({ kind: 'error', ...toast });
  }

  return createStore<HistoryState>((set, get) => {
    function setSaveStatus({ id }: HistoryEntry, status: SaveStatus): void {
      set(({ saveStatuses }) => ({ saveStatuses: { ...saveStatuses, [id]: status } }));
    }

    async function readNextPage(): Promise<void> {
      const { history } = get();
      set({ hasReadError: false });
      try {
        const read = history ? repository.readNextPage(history) : repository.readFirstPage();
        set({ history: await read });
      } catch (error) {
        console.warn('Could not read a page of history entries', error);
        set({ hasReadError: true });
      }
    }

    async function readFirstPage(): Promise<void> {
      if (!get().history && !get().hasReadError) {
        await readNextPage();
      }
    }

    async function addEntry(
      entry: HistoryEntry,
      successToast: ToastContent,
      errorToast: ToastContent,
    ): Promise<void> {
      try {
        await repository.writeEntry(entry);
        set(({ history }) => ({ history: history && includeEntry(history, entry) }));
        setSaveStatus(entry, 'saved');
        showToast({ kind: 'success', ...successToast });
      } catch (error) {
        setSaveStatus(entry, 'unsaved');
        reportError(error, errorToast);
      }
    }

    async function saveDraft(draft: ScoredDraft): Promise<void> {
      const fingerprint = getDraftFingerprint(draft);
      if (selectSaveStatus(get(), fingerprint) !== 'unsaved') {
        return;
      }
      const entry = get().draftEntries[fingerprint] ?? createEntry(draft);
      set(({ draftEntries }) => ({ draftEntries: { ...draftEntries, [fingerprint]: entry } }));
      setSaveStatus(entry, 'saving');
      await enqueueTask(() =>
        addEntry(entry, { messageKey: 'history.added' }, { messageKey: 'history.saveFailed' }),
      );
    }

    function restoreEntry(entry: HistoryEntry): Promise<void> {
      return enqueueTask(() =>
        addEntry(
          entry,
          { messageKey: 'history.restored' },
          {
            messageKey: 'history.undoFailed',
            action: { labelKey: 'history.retry', onPress: () => restoreEntry(entry) },
          },
        ),
      );
    }

    async function removeEntry(entry: HistoryEntry): Promise<void> {
      try {
        await repository.removeEntry(entry);
        set(({ history }) => ({ history: history && excludeEntry(history, entry) }));
        setSaveStatus(entry, 'unsaved');
        showToast({
          kind: 'success',
          messageKey: 'history.deleted',
          action: { labelKey: 'history.undo', onPress: () => restoreEntry(entry) },
        });
      } catch (error) {
        reportError(error, { messageKey: 'history.deleteFailed' });
      }
    }

    async function removeAllEntries(): Promise<void> {
      try {
        await repository.removeAllEntries();
        set({ history: EMPTY_HISTORY, hasReadError: false, saveStatuses: {} });
        showToast({ kind: 'success', messageKey: 'history.cleared' });
      } catch (error) {
        reportError(error, { messageKey: 'history.clearFailed' });
        // Keys are removed in batches, so only the storage knows which entries remain.
        set({ history: null, saveStatuses: {} });
        await readNextPage();
      }
    }

    return {
      history: null,
      hasReadError: false,
      draftEntries: {},
      saveStatuses: {},
      loadFirstPage: () => enqueueTask(readFirstPage),
      loadNextPage: () => enqueueTask(readNextPage),
      unloadLaterPages: () =>
        enqueueTask(async () =>
          set(({ history }) => ({
            history: history && trimToFirstPage(history),
            hasReadError: false,
          })),
        ),
      saveDraft,
      deleteEntry: entry => enqueueTask(() => removeEntry(entry)),
      clearHistory: () => enqueueTask(removeAllEntries),
    };
  });
}
