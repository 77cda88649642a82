import { roundValue } from '@/analysis/comparison/roundValue';
import type { MetricUnit } from '@/analysis/setReport';

export function formatValue(value: number, unit: MetricUnit): string {
  const rounded = roundValue(value, unit);
  if (unit === 'second') return `${rounded.toFixed(1)} s`;
  return `${rounded < 0 ? '−' : ''}${Math.abs(rounded)}${unit === 'degree' ? '°' : '%'}`;
}

/** Returns "41° → 55°". */
export function formatValuePair(fromValue: number, toValue: number, unit: MetricUnit): string {
  return `${formatValue(fromValue, unit)} → ${formatValue(toValue, unit)}`;
}

/** The tolerance of a duration is a percentage. */
export function formatTolerance(tolerance: number, unit: MetricUnit): string {
  return formatValue(tolerance, unit === 'second' ? 'percent' : unit);
}
