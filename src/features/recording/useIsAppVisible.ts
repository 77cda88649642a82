import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS is 'inactive' under Control Center or a call banner, where the camera keeps running. */
export function useIsAppVisible(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}
