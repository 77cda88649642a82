import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '@/ui/theme/fontAssets';

/** Skia does not see the fonts that expo-font registers with the system, so it reads their files. */
export async function loadCardFonts(): Promise<SkTypefaceFontProvider> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [familyName, assetId] of Object.entries(FONT_ASSETS)) {
    const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      await Skia.Data.fromURI(localUri ?? uri),
    );
    if (!typeface) throw new Error(`The file of font "${familyName}" is not a typeface`);
    provider.registerFont(typeface, familyName);
  }
  return provider;
}
