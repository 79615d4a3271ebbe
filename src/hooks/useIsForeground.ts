import { useSyncExternalStore } from 'react';

import { getIsForeground, subscribeToAppState } from '../services/appState';

/** False in the background, and on iOS also in the app switcher and under a system prompt. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsForeground);
}
