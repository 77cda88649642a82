import { findAngleMismatch } from '@/analysis/cameraAngle';
import { listFlaggedRepIndices } from '@/analysis/repValues';
import type { MetricResult, MetricState } from '@/analysis/setReport';
import { METRICS } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { getMetricVisibility } from '@/exercises/visibility';
import {
  getFlaggedMetrics,
  summarizeHits,
  summarizeMisses,
  type Clip,
  type Measure,
  type Outcome,
} from './clip';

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

/** One case per labeled fault, which is a miss unless listRepIndices gives one of its reps. */
function listFaultCases(
  clips: readonly Clip[],
  listRepIndices: (clip: Clip, result: MetricResult) => (number | null)[],
): (Outcome & { state: MetricState | undefined })[] {
  return clips.flatMap((clip) =>
    clip.faults.map(({ metric, repNumbers }) => {
      const result = clip.report.metrics.find((candidate) => candidate.metric === metric);
      const repIndices = result?.state === 'flagged' ? listRepIndices(clip, result) : [];
      return {
        state: result?.state,
        isMiss: !repNumbers.some((repNumber) => repIndices.includes(repNumber - 1)),
        description: `${clip.name}: ${metric} is ${result?.state ?? clip.report.failureReason} [${result?.repValues ?? ''}]`,
      };
    }),
  );
}

export const LABELED_WORST_REPS: Measure = {
  title: 'The same, with a labelled rep as the worst one',
  target: '90% or more',
  evaluate: (clips) =>
    summarizeHits(
      listFaultCases(clips, (_, { worstRepIndex }) => [worstRepIndex]),
      0.9,
    ),
};

export const LABELED_FAULTS: Measure = {
  title: 'Labelled and demonstration faults flagged on a labelled rep',
  target: '95% or more; rendered: 90% or more, and the rest not visible',
  evaluate(clips) {
    const cases = listFaultCases(clips, ({ report }, { metric }) =>
      listFlaggedRepIndices(report, metric),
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
