import { AppState } from 'react-native';

export function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// The state can be unknown at launch, which counts as the foreground.
export function getIsForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}
