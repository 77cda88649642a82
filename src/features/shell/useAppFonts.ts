import { useFonts } from 'expo-font';

import { FONT_ASSETS } from '@/ui/theme/fontAssets';

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
