import { getMeasurement } from '@/exercises/measurements';
import type { FaultDirection } from '@/exercises/profiles/profile';
import { getItem } from '@/math/arrays';
import { computeMedian } from '@/math/statistics';
import { getDefaultTolerance, type Series } from '../measurement/series';
import { computeExcess, judgeValue, type FlagRule } from './flagRule';
import { roundValue } from './roundValue';

/** A series as the report shows it, with the rule that its reps are compared by. */
export interface ComparedSeries extends Series {
  /** One per rep, rounded as shown; null where the rep is not measured. */
  values: (number | null)[];
  /** Rounded as shown; NaN without values. */
  reference: number;
  rule: FlagRule;
  femurAllowance: number;
}

/** A difference of up to this many times a reading's uncertainty can be tracking alone. */
const UNCERTAINTY_FACTOR = 3;

/** Uncertainty widens a tolerance up to this factor. A reading that needs more is left out. */
const MAX_WIDENING = 1.5;

export function prepareSeries(series: Series, femurAllowance = 0): ComparedSeries {
  const { measurementId, faultDirection, side } = series.probe;
  const { unit } = getMeasurement(measurementId);
  const defaultTolerance = getDefaultTolerance(series.probe);
  const { typicalNoise, noises } = measureRelativeNoise(series);
  const readings = series.readings.map((reading, index) =>
    UNCERTAINTY_FACTOR * getItem(noises, index) <= MAX_WIDENING ? reading : null,
  );
  const values = readings.map((reading) => reading && roundValue(reading.value, unit));
  const reference = roundValue(computeReference(values, faultDirection), unit);
  const rule = {
    measurementId,
    faultDirection,
    side,
    tolerance: defaultTolerance + femurAllowance,
  };

  // Noise in a rep that is near the reference anyway must not excuse a steadily tracked bad rep.
  const baseNoise = readings.some(Boolean) ? typicalNoise : 0;
  const outlierNoises = findFlaggedReps({ rule, values }, [reference]).map((index) =>
    getItem(noises, index),
  );
  const widening = Math.max(1, UNCERTAINTY_FACTOR * Math.max(baseNoise, ...outlierNoises));
  // The second term keeps a difference that is beyond the default by less than the noise unflagged.
  const widenedTolerance = Math.max(
    Math.floor(defaultTolerance * widening),
    Math.min(
      Math.round(defaultTolerance * (1 + baseNoise)),
      Math.floor(defaultTolerance * MAX_WIDENING),
    ),
  );
  return {
    ...series,
    readings,
    hasRejectedReading:
      series.hasRejectedReading ||
      series.readings.some((reading, index) => reading !== readings[index]),
    values,
    reference,
    rule: {
      ...rule,
      tolerance: Math.max(rule.tolerance, widenedTolerance),
      minDifference: (series.minDifference ?? 0) * widening,
    },
    femurAllowance,
  };
}

/** Uncertainties as fractions of the smallest difference that can be flagged. */
function measureRelativeNoise({ probe, readings, minDifference = 0 }: Series): {
  typicalNoise: number;
  noises: number[];
} {
  const measured = readings.filter((reading) => reading !== null);
  const tolerance = getDefaultTolerance(probe);
  const isDuration = getMeasurement(probe.measurementId).unit === 'second';
  const minFlaggedDifference = Math.max(
    isDuration ? (computeMedian(measured.map(({ value }) => value)) * tolerance) / 100 : tolerance,
    minDifference,
  );
  const typicalNoise =
    computeMedian(measured.map(({ uncertainty }) => uncertainty)) / minFlaggedDifference;
  // A few samples can look steady by chance, so no reading is more certain than the typical one.
  const noises = readings.map((reading) =>
    Math.max(typicalNoise, (reading?.uncertainty ?? 0) / minFlaggedDifference),
  );
  return { typicalNoise, noises };
}

/** The median, unless the two opening reps were both better: then the set drifted away from them. */
export function computeReference(
  values: readonly (number | null)[],
  faultDirection: FaultDirection,
): number {
  const measured = values.filter((value) => value !== null);
  const [first = NaN, second] = measured;
  if (second === undefined) return first;
  const isFirstWorse = computeExcess(first, second, faultDirection) > 0;
  if (measured.length === 2) return faultDirection !== 'either' && isFirstWorse ? second : first;

  const median = computeMedian(measured);
  const worseInitialValue = isFirstWorse ? first : second;
  return computeExcess(worseInitialValue, median, faultDirection) < 0 ? worseInitialValue : median;
}

export function countValues({ values }: Pick<ComparedSeries, 'values'>): number {
  return values.filter((value) => value !== null).length;
}

/** Where tracking was bad in some reps, it is trusted in the others only when those are most. */
export function isVisible(series: ComparedSeries): boolean {
  return countValues(series) > (series.hasRejectedReading ? series.values.length / 2 : 0);
}

/** The reps that are flagged against every one of `bases`. */
export function findFlaggedReps(
  { rule, values }: Pick<ComparedSeries, 'rule' | 'values'>,
  bases: number[],
): number[] {
  return values.flatMap((value, index) =>
    value !== null && judgeValue(rule, value, bases) === 'flagged' ? index : [],
  );
}

/** The reps that are flagged against the reference alone, before a best rep is known. */
export function findOutliers(series: ComparedSeries): number[] {
  return findFlaggedReps(series, [series.reference]);
}
