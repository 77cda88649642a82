import type { ValueName } from '@/domain/log/setEntry';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { useTheme } from '@/ui/theme/useTheme';

/** Text in the table follows the system size up to this, and isLargeText changes the layout. */
export const MAX_CELL_SCALE = 1.1;
/** A value's text is inset by this, which leaves room for the outline of the edited cell. */
export const CELL_PADDING = 6;

interface Columns {
  numberWidth: number;
  /** Is 0 when last time's values go under the row. */
  lastTimeWidth: number;
  /** A longer value widens its cell, so that it is never cut off. */
  minValueWidths: Record<ValueName, number>;
  valueScale: number;
  /** Is false when a badge with a word does not fit beside the values. */
  hasBadgeColumn: boolean;
}

const REGULAR_COLUMNS: Columns = {
  numberWidth: 34,
  lastTimeWidth: 64,
  minValueWidths: { weight: 64, repCount: 44, durationSec: 60, distanceM: 56 },
  valueScale: 1,
  hasBadgeColumn: true,
};
const COMPACT_COLUMNS: Columns = {
  numberWidth: 34,
  lastTimeWidth: 62,
  minValueWidths: { weight: 62, repCount: 44, durationSec: 56, distanceM: 54 },
  valueScale: MAX_CELL_SCALE,
  hasBadgeColumn: false,
};
const LARGE_TEXT_COLUMNS: Columns = {
  numberWidth: 40,
  lastTimeWidth: 0,
  minValueWidths: { weight: 88, repCount: 60, durationSec: 84, distanceM: 80 },
  valueScale: 1.45,
  hasBadgeColumn: false,
};

export function useColumns(): Columns {
  const { isCompactWidth } = useBreakpoints();
  const { isLargeText, fontScale } = useTheme();
  if (isLargeText) return LARGE_TEXT_COLUMNS;
  return isCompactWidth || fontScale > 1 ? COMPACT_COLUMNS : REGULAR_COLUMNS;
}
