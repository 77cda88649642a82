import { getMeasurement } from '@/exercises/measurements';
import type { FaultDirection } from '@/exercises/profiles/profile';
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
  const typicalValue = computeMedian(series.readings.flatMap((reading) => reading?.value ?? []));
  const minFlaggedDifference = Math.max(
    unit === 'second' ? (typicalValue * defaultTolerance) / 100 : defaultTolerance,
    series.minDifference ?? 0,
  );
  // A few samples can look steady by chance, so no reading is more certain than the typical one.
  const typicalUncertainty = computeMedian(
    series.readings.flatMap((reading) => reading?.uncertainty ?? []),
  );
  const widenings = series.readings.map((reading) =>
    reading
      ? (UNCERTAINTY_FACTOR * Math.max(reading.uncertainty, typicalUncertainty)) /
        minFlaggedDifference
      : Infinity,
  );
  const readings = series.readings.map((reading, index) =>
    (widenings[index] ?? Infinity) <= MAX_WIDENING ? reading : null,
  );
  const widening = Math.max(1, ...widenings.filter((_, index) => readings[index]));
  const values = readings.map((reading) => reading && roundValue(reading.value, unit));
  return {
    ...series,
    readings,
    hasRejectedReading:
      series.hasRejectedReading ||
      series.readings.some((reading, index) => reading !== readings[index]),
    values,
    reference: roundValue(computeReference(values, faultDirection), unit),
    rule: {
      measurementId,
      faultDirection,
      side,
      tolerance: Math.max(
        defaultTolerance + femurAllowance,
        Math.floor(defaultTolerance * widening),
      ),
      minDifference: (series.minDifference ?? 0) * widening,
    },
    femurAllowance,
  };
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
export function findFlaggedReps({ rule, values }: ComparedSeries, bases: number[]): number[] {
  return values.flatMap((value, index) =>
    value !== null && judgeValue(rule, value, bases) === 'flagged' ? index : [],
  );
}

/** The reps that are flagged against the reference alone, before a best rep is known. */
export function findOutliers(series: ComparedSeries): number[] {
  return findFlaggedReps(series, [series.reference]);
}
