import { compareSets } from '@/analysis/comparison/compareSets';
import { summarizeSet } from '@/analysis/comparison/setSummary';
import type { SetMetricComparison } from '@/analysis/setReport';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { getItem } from '@/math/arrays';
import type { PoseSequence } from '@/pose/poseSequence';
import { summarizeHits, summarizeMisses, type Measure } from './clip';

/** Each half then has two reps or more. */
const MIN_HALVED_REP_COUNT = 4;

function compareSequences(
  referenceSequence: PoseSequence,
  sequence: PoseSequence,
  setup: AnalysisSetup,
): { flags: SetMetricComparison[]; description: string } {
  const [reference, current] = [
    summarizeSet(referenceSequence, setup),
    summarizeSet(sequence, setup),
  ];
  if (!reference || !current) return { flags: [], description: 'not measured' };
  const { isSamePosition, metrics } = compareSets(reference, current);
  const changes = metrics.map(
    ({ measurementId, state, referenceValue, value }) =>
      `${measurementId} ${state} ${referenceValue} → ${value}`,
  );
  return {
    flags: metrics.filter(({ state }) => state === 'flagged'),
    description: isSamePosition ? changes.join('; ') : 'another position',
  };
}

const LABELED_PAIRS: Measure = {
  title: 'Pairs of sets flagged as labelled',
  target: '95% or more',
  evaluate: (clips) =>
    summarizeHits(
      clips.flatMap(({ name, sequence, setup, pairs = [] }) =>
        pairs.map(({ referenceSequence, expectedMetrics }) => {
          const { flags, description } = compareSequences(referenceSequence, sequence, setup);
          return {
            isMiss:
              expectedMetrics.length === 0
                ? flags.length > 0
                : expectedMetrics.some((metric) => !flags.some((flag) => flag.metric === metric)),
            description: `${name}: ${description}; expected [${expectedMetrics}]`,
          };
        }),
      ),
      0.95,
    ),
};

const HALVES: Measure = {
  title: 'One half of a uniform set flagged against the other, in either order',
  target: '5% or fewer',
  evaluate: (clips) =>
    summarizeMisses(
      clips
        .filter(({ isUniform, report }) => isUniform && report.reps.length >= MIN_HALVED_REP_COUNT)
        .flatMap(({ name, sequence, setup, report: { reps } }) => {
          const index = reps.length >> 1;
          const splitMs = (getItem(reps, index - 1).endMs + getItem(reps, index).startMs) / 2;
          const first = { ...sequence, frames: sequence.frames.filter(({ t }) => t <= splitMs) };
          const second = { ...sequence, frames: sequence.frames.filter(({ t }) => t >= splitMs) };
          return [
            compareSequences(first, second, setup),
            compareSequences(second, first, setup),
          ].map(({ flags, description }) => ({
            isMiss: flags.length > 0,
            description: `${name}: ${description}`,
          }));
        }),
      0.05,
    ),
};

export const PAIR_MEASURES: readonly Measure[] = [LABELED_PAIRS, HALVES];
