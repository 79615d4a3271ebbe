import { useEffect } from 'react';

import { EMPTY_HISTORY, type LoadedHistory } from '../../store/history/loadedHistory';
import { useHistoryStore } from '../../store/StoresContext';

/** Loads history for as long as the screen is mounted, then releases all but the first page. */
export function useLoadedHistory(): LoadedHistory & { isLoading: boolean } {
  const history = useHistoryStore(state => state.history);
  const loadNextPage = useHistoryStore(state => state.loadNextPage);
  const unloadLaterPages = useHistoryStore(state => state.unloadLaterPages);
  const isLoading = !history || (history.entries.length === 0 && history.unloadedKeys.length > 0);

  useEffect(() => {
    if (isLoading) {
      loadNextPage();
    }
  }, [isLoading, loadNextPage]);

  useEffect(
    () => () => {
      unloadLaterPages();
    },
    [unloadLaterPages],
  );

  return { ...(history ?? EMPTY_HISTORY), isLoading };
}
