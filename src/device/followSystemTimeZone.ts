import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { setTimeZone } from '@/domain/timeZone';
import { deviceLogger } from './deviceLogger';

function readSystemTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/** Call before the first render, so that this listener runs before those that read the date again. */
export function followSystemTimeZone(): void {
  const launchTimeZone = readSystemTimeZone();
  let hasChanged = false;
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    try {
      const timeZone = readSystemTimeZone();
      // Hermes caches offsets as it needs them, so after one change Date mixes both zones.
      hasChanged ||= timeZone !== launchTimeZone;
      if (hasChanged) setTimeZone(timeZone);
    } catch (error) {
      deviceLogger.logError('setTimeZone', error);
    }
  });
}
