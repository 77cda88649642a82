import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.display]: BarlowSemiCondensed_600SemiBold,
  [FONT_FAMILIES.regular]: Geist_400Regular,
  [FONT_FAMILIES.medium]: Geist_500Medium,
  [FONT_FAMILIES.semibold]: Geist_600SemiBold,
};
