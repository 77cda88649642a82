import { roundValue } from '@/analysis/comparison/roundValue';
import type { MetricUnit } from '@/analysis/setReport';

export function formatValue(value: number, unit: MetricUnit): string {
  const rounded = roundValue(value, unit);
  if (unit === 'second') return `${rounded.toFixed(1)} s`;
  return `${rounded < 0 ? '−' : ''}${Math.abs(rounded)}${unit === 'degree' ? '°' : '%'}`;
}
