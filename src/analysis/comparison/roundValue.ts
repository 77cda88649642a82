import type { MetricUnit } from '../setReport';

/** To the precision that the report shows. Adding 0 turns -0 into 0. */
export function roundValue(value: number, unit: MetricUnit): number {
  return (unit === 'second' ? Math.round(value * 10) / 10 : Math.round(value)) + 0;
}
