import { createContext, use } from 'react';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

export const SettingsContext = createContext(DEFAULT_SETTINGS);

/** The root layout renders no screen until the settings are read. */
export function useSettings(): Settings {
  return use(SettingsContext);
}
