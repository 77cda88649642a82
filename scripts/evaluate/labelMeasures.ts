import { findAngleMismatch } from '@/analysis/cameraAngle';
import { METRICS } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { getMetricVisibility } from '@/exercises/visibility';
import { getFlaggedMetrics, summarizeHits, summarizeMisses, type Clip, type Measure } from './clip';

function hasReps(clip: Clip): boolean {
  return clip.repCount > 0;
}

function getCountError({ report, repCount }: Clip): number {
  return Math.abs(report.reps.length - repCount);
}

export const REP_COUNT: Measure = {
  title: 'Rep count within the label’s tolerance',
  target: '99% or more, none off by more than one',
  evaluate(clips) {
    const outcomes = clips.map((clip) => ({
      isMiss: getCountError(clip) > clip.repCountTolerance,
      description: `${clip.name}: ${clip.report.reps.length} reps; expected ${clip.repCount}`,
    }));
    const result = summarizeHits(outcomes, 0.99);
    const isEveryErrorWithinLimit = clips.every(
      (clip) => getCountError(clip) <= Math.max(1, clip.repCountTolerance),
    );
    return result && { ...result, isMet: result.isMet && isEveryErrorWithinLimit };
  },
};

export const FALSE_DETECTIONS: Measure = {
  title: 'Reps or a report from a clip with no reps',
  target: 'none',
  evaluate: (clips) =>
    summarizeMisses(
      clips
        .filter((clip) => !hasReps(clip))
        .map(({ name, report }) => ({
          isMiss: report.reps.length > 0 || report.status === 'analysed',
          description: `${name}: ${report.reps.length} reps`,
        })),
      0,
    ),
};

export const FALSE_FLAGS: Measure = {
  title: 'Uniform sets with any flag',
  target: '5% or fewer',
  evaluate: (clips) =>
    summarizeMisses(
      clips
        .filter((clip) => clip.isUniform)
        .map(({ name, report }) => ({
          isMiss: getFlaggedMetrics(report).length > 0,
          description: `${name}: ${report.metrics
            .filter((metricResult) => metricResult.state === 'flagged')
            .map(
              ({ measurementId, phase, repValues }) =>
                `${measurementId} at ${phase} [${repValues}]`,
            )
            .join('; ')}`,
        })),
      0.05,
    ),
};

export const MEASURED_METRICS: Measure = {
  title: 'Metrics that the angle should show and that are measured, with a still camera',
  target: '85% or more',
  evaluate: (clips) =>
    summarizeHits(
      clips
        .filter((clip) => hasReps(clip) && !clip.isCameraMoving)
        .flatMap(({ name, setup, report }) => {
          const profile = getProfile(setup.profileId);
          return METRICS.filter(
            (metric) => getMetricVisibility(profile, metric, setup.cameraAngle).state === 'visible',
          ).map((metric) => {
            const metricResult = report.metrics.find((candidate) => candidate.metric === metric);
            return {
              isMiss: !metricResult || metricResult.state === 'notVisible',
              description: `${name}: ${metric}: ${metricResult?.reasonCode ?? report.failureReason}`,
            };
          });
        }),
      0.85,
    ),
};

export const LABELED_FAULTS: Measure = {
  title: 'Labelled and demonstration faults flagged on a labelled rep',
  target: '95% or more; rendered: 90% or more, and the rest not visible',
  evaluate(clips) {
    const cases = clips.flatMap(({ name, faults, report }) =>
      faults.map(({ metric, repNumbers }) => {
        const metricResult = report.metrics.find((candidate) => candidate.metric === metric);
        const repNumber = (metricResult?.worstRepIndex ?? NaN) + 1;
        return {
          state: metricResult?.state,
          isMiss: metricResult?.state !== 'flagged' || !repNumbers.includes(repNumber),
          description: `${name}: ${metric} is ${metricResult?.state ?? report.failureReason} [${metricResult?.repValues ?? ''}]`,
        };
      }),
    );
    if (clips[0]?.source !== 'rendered video') return summarizeHits(cases, 0.95);
    const result = summarizeHits(cases, 0.9);
    return (
      result && { ...result, isMet: result.isMet && cases.every(({ state }) => state !== 'ok') }
    );
  },
};

export const FALSE_ANGLE_MISMATCHES: Measure = {
  title: 'Sets asked about although the picked angle is right',
  target: '5% or fewer',
  evaluate: (clips) =>
    summarizeMisses(
      clips.filter(hasReps).map(({ name, sequence, setup }) => {
        const detectedAngle = findAngleMismatch(sequence, setup);
        return { isMiss: detectedAngle !== null, description: `${name}: read as ${detectedAngle}` };
      }),
      0.05,
    ),
};
