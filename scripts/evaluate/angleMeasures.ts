import { createMeasuringContext } from '@/analysis/measurement/measuringContext';
import { readPose } from '@/analysis/measurement/readPose';
import { sampleSequence } from '@/analysis/sampling/poseSampler';
import { detectReps } from '@/analysis/segmentation/detectReps';
import { getProfile } from '@/exercises/profiles/catalog';
import { computeMean } from '@/math/statistics';
import type { Clip, Measure, MeasureResult } from './clip';

interface ErrorSeries {
  name: string;
  /** Measured angle minus reference angle, one per rep. */
  errorsDeg: number[];
}

const BOTTOM_PROBE = {
  metric: 'depth',
  phase: 'turnaround',
  liftedFraction: 0,
  side: null,
  faultDirection: 'higher',
} as const;

/** Trunk and thigh errors at the bottom of each rep, from the angles that show them. */
function measureErrors(clip: Clip): ErrorSeries[] {
  const { sequence, setup, report, referenceReps } = clip;
  if (!referenceReps || setup.cameraAngle === 'front') return [];
  const profile = getProfile(setup.profileId);
  const { reps } = detectReps(sampleSequence(sequence, profile), profile);
  const context = createMeasuringContext(profile, setup.cameraAngle, reps);
  return (['trunkLean', 'thighAngle'] as const)
    .filter((measurementId) =>
      report.metrics.some(
        (result) => result.measurementId === measurementId && result.state !== 'notVisible',
      ),
    )
    .map((measurementId) => ({
      name: `${clip.name}: ${measurementId}`,
      errorsDeg: referenceReps.flatMap((reference) => {
        const { bottomMs } = reference;
        const rep = reps.find(
          ({ start, end }) => start.timeMs <= bottomMs && bottomMs <= end.timeMs,
        );
        const reading = rep && readPose(context, { ...BOTTOM_PROBE, measurementId }, rep);
        return reading ? reading.value - reference[`${measurementId}Deg`] : [];
      }),
    }));
}

function summarizeErrors(series: readonly ErrorSeries[], limitDeg: number): MeasureResult | null {
  if (series.length === 0) return null;
  const getMeanDeg = (errorsDeg: number[]): number => computeMean(errorsDeg.map(Math.abs));
  const meanDeg = getMeanDeg(series.flatMap(({ errorsDeg }) => errorsDeg));
  return {
    figure: `${meanDeg.toFixed(1)}°`,
    isMet: meanDeg <= limitDeg,
    misses: series
      .filter(({ errorsDeg }) => getMeanDeg(errorsDeg) > limitDeg)
      .map(({ name, errorsDeg }) => `${name}: ${getMeanDeg(errorsDeg).toFixed(1)}°`),
  };
}

export const ANGLE_ERROR: Measure = {
  title: 'Mean error of trunk and thigh angle at the bottom',
  target: 'under 4.8°',
  evaluate: (clips) => summarizeErrors(clips.flatMap(measureErrors), 4.8),
};

export const DIFFERENCE_ERROR: Measure = {
  title: 'Mean error of the difference between two reps',
  target: '2° or less',
  evaluate: (clips) =>
    summarizeErrors(
      clips.flatMap(measureErrors).map(({ name, errorsDeg }) => ({
        name,
        errorsDeg: errorsDeg.flatMap((errorDeg, index) =>
          errorsDeg.slice(index + 1).map((laterErrorDeg) => laterErrorDeg - errorDeg),
        ),
      })),
      2,
    ),
};
