import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Starts in the foreground with no listener, as a new process does. */
export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
