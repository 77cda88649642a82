import { useWindowDimensions } from 'react-native';

import { clamp } from '@/math/clamp';
import { GUTTER, SPACING } from '@/ui/theme/tokens';

/** The width of a card whose rows have room for every column and a badge. */
const FULL_CARD_WIDTH = 350;

/** Returns the horizontal margin, which a narrow phone gives up to the table and the number pad. */
export function useSessionGutter(): number {
  return clamp((useWindowDimensions().width - FULL_CARD_WIDTH) / 2, SPACING.md, GUTTER);
}
