import { analyzeSequence } from '@/analysis/analyzeSequence';
import { replayLiveCue } from '@/analysis/live/liveAnalyzer';
import type { SetReport } from '@/analysis/setReport';
import type { Metric } from '@/exercises/identifiers';
import { listCuedSets } from './addedFaultMeasures';
import {
  cacheByClip,
  getFlaggedMetrics,
  summarizeHits,
  summarizeMisses,
  type Clip,
  type Measure,
} from './clip';
import { listGapSets, listPartialRepSets } from './degradedSets';
import { findContradictions } from './findContradictions';
import { doubleDuration } from './sequenceTransforms';

/** A lowering of at least this, when doubled, is longer by more than the 0.3 s that a flag needs. */
const MIN_DOUBLED_LOWERING_SEC = 0.5;

const replayClipCue = cacheByClip(({ sequence, setup }) => replayLiveCue(sequence, setup));

function isRepFlagged(report: SetReport, repIndex: number, metrics: readonly Metric[]): boolean {
  return report.metrics.some(
    (result) => metrics.includes(result.metric) && result.flaggedRepIndices.includes(repIndex),
  );
}

/** Whether the unchanged clip has that rep's value. */
function isRepMeasured({ report }: Clip, repIndex: number, metrics: readonly Metric[]): boolean {
  return report.metrics.some(
    (result) => metrics.includes(result.metric) && typeof result.repValues[repIndex] === 'number',
  );
}

function describeValues(report: SetReport, metrics: readonly Metric[]): string {
  return report.metrics
    .filter((result) => metrics.includes(result.metric))
    .map(({ metric, state, repValues }) => `${metric} ${state} [${repValues}]`)
    .join('; ');
}

const RANGE_METRICS: readonly Metric[] = ['depth', 'consistency'];

const PARTIAL_REPS: Measure = {
  title: 'Middle or last rep cut to 50% or 35%: counted and flagged, where its range is visible',
  target: '95% or more',
  evaluate: (clips) =>
    summarizeHits(
      clips.flatMap((clip) =>
        listPartialRepSets(clip)
          .filter(({ repIndex }) => isRepMeasured(clip, repIndex, RANGE_METRICS))
          .map(({ name, sequence, repIndex }) => {
            const report = analyzeSequence(sequence, clip.setup);
            return {
              isMiss:
                report.reps.length !== clip.report.reps.length ||
                !isRepFlagged(report, repIndex, RANGE_METRICS),
              description: `${name}: ${report.reps.length} reps; ${describeValues(report, RANGE_METRICS)}`,
            };
          }),
      ),
      0.95,
    ),
};

const SLOW_BEST_REP: Measure = {
  title: 'Lowering of the best rep doubled: tempo flagged on that rep',
  target: '95% or more',
  evaluate: (clips) =>
    summarizeHits(
      clips.flatMap(({ name, isUniform, sequence, setup, report }) => {
        const repIndex = report.bestRepIndex ?? -1;
        const tempo = report.metrics.find(({ metric }) => metric === 'tempo');
        const [fromMs, toMs] = [tempo?.repOriginTimesMs[repIndex], tempo?.repTimesMs[repIndex]];
        const isLongEnough = (tempo?.repValues[repIndex] ?? 0) >= MIN_DOUBLED_LOWERING_SEC;
        if (!isUniform || !fromMs || !toMs || !isLongEnough) return [];
        const slowed = analyzeSequence(doubleDuration(sequence, { fromMs, toMs }), setup);
        return {
          isMiss: !isRepFlagged(slowed, repIndex, ['tempo']),
          description: `${name}: rep ${repIndex + 1}: ${describeValues(slowed, ['tempo'])}`,
        };
      }),
      0.95,
    ),
};

const GAPS: Measure = {
  title: 'Clean sets flagged or cued after a gap of 0.3 to 1.5 s',
  target: '2% or fewer',
  evaluate: (clips) =>
    summarizeMisses(
      clips
        .filter((clip) => clip.isUniform && !clip.report.headlineMetric && !replayClipCue(clip))
        .flatMap((clip) =>
          listGapSets(clip).map(({ name, sequence }) => {
            const report = analyzeSequence(sequence, clip.setup);
            const flaggedMetrics = getFlaggedMetrics(report);
            const cue = replayLiveCue(sequence, clip.setup);
            return {
              isMiss: flaggedMetrics.length > 0 || cue !== null,
              description: `${name}: ${describeValues(report, flaggedMetrics)}; cue ${cue ? `${cue.metric} at ${cue.timeMs} ms` : 'none'}`,
            };
          }),
        ),
      0.02,
    ),
};

export const CONFIRMED_CUES: Measure = {
  title: 'Cues whose rep the report flags; it says of the others that it could not confirm them',
  target: '95% or more',
  evaluate: (clips) =>
    summarizeHits(
      clips.flatMap((clip) =>
        [{ ...clip, cue: replayClipCue(clip) }, ...listCuedSets(clip)].flatMap(
          ({ name, sequence, cue }) => {
            if (!cue) return [];
            const report = analyzeSequence(sequence, { ...clip.setup, cue });
            return {
              isMiss: report.unconfirmedCue !== null,
              description: `${name}: cue at ${cue.timeMs} ms; ${describeValues(report, [cue.metric])}`,
            };
          },
        ),
      ),
      0.95,
    ),
};

export const CONTRADICTIONS: Measure = {
  title: 'Reports, degraded ones included, with a sentence that its numbers contradict',
  target: 'none',
  evaluate: (clips) =>
    summarizeMisses(
      clips.flatMap((clip) =>
        [clip, ...listPartialRepSets(clip), ...listGapSets(clip), ...listCuedSets(clip)].map(
          ({ name, sequence }) => {
            const report = analyzeSequence(sequence, clip.setup);
            const contradictions = findContradictions(report, clip.setup);
            return {
              isMiss: contradictions.length > 0,
              description: `${name}: ${contradictions.join('; ')}`,
            };
          },
        ),
      ),
      0,
    ),
};

export const DEGRADED_MEASURES: readonly Measure[] = [PARTIAL_REPS, SLOW_BEST_REP, GAPS];
