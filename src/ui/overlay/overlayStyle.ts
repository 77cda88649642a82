import type { AnnotationLabel } from '@/figure/overlay/annotation';
import type { RepComparison } from '@/figure/overlay/comparison';
import { formatValue } from '@/reportText/formatValue';
import { parseColor } from '../figure/figurePalette';
import { DARK_COLORS, type ColorName, type ThemeColors } from '../theme/colors';
import type { AnnotationStyle } from './drawAnnotation';

/** Returns 'flagged' only for a flagged rep, and 'accent' for the best rep shown alone. */
export function getSubjectColor({ isFlagged, reference }: RepComparison): ColorName {
  if (isFlagged) return 'flagged';
  return reference ? 'textPrimary' : 'accent';
}

export function formatLabel(
  { result, subject, reference }: RepComparison,
  role: AnnotationLabel['role'],
): string {
  const value = { zero: 0, subject: subject.value, reference: reference?.value }[role];
  return formatValue(value ?? 0, result.unit);
}

export function getLabelColor(comparison: RepComparison, role: AnnotationLabel['role']): ColorName {
  return (
    { zero: 'textSecondary', reference: 'accent', subject: getSubjectColor(comparison) } as const
  )[role];
}

export function createAnnotationStyle(
  colors: ThemeColors,
  subjectColor: ColorName,
): AnnotationStyle {
  const isFlagged = subjectColor === 'flagged';
  return {
    scale: parseColor(colors.outline),
    reference: parseColor(colors.accent),
    subject: parseColor(colors[subjectColor]),
    // The pivot lies on the figure, whose colors barely change with the theme.
    pivotFill: parseColor(DARK_COLORS.background),
    pivotRing: parseColor(DARK_COLORS.textPrimary),
    bandAlpha: isFlagged ? 0.38 : 0.16,
    edgeWidth: isFlagged ? 4 : 2,
  };
}
