import { analyzeSequence } from '@/analysis/analyzeSequence';
import { replayLiveCue } from '@/analysis/live/liveAnalyzer';
import type { Cue, Rep } from '@/analysis/setReport';
import { getProfile } from '@/exercises/profiles/catalog';
import { getVisibleMetrics, type VisibleMetric } from '@/exercises/visibility';
import type { PoseSequence } from '@/pose/poseSequence';
import { createFaultAdder, createFaultJudge, hasMovement } from './addFault';
import {
  cacheByClip,
  summarizeHits,
  summarizeMisses,
  type Clip,
  type Measure,
  type Outcome,
} from './clip';
import { POSE_EDITS } from './poseEdits';

/** Sizes of the added faults, in default tolerances. */
const FAULT_SIZES = [2, 3, 4, 6];
const FIRST_CUED_REP_INDEX = 2;

interface FaultTarget {
  definition: VisibleMetric;
  isFault(repIndex: number, size: number): boolean;
  addFault(repIndices: number[], size: number): PoseSequence;
}

/** Each metric of a uniform set that is measured and that a fault can be added to. */
function listFaultTargets(clip: Clip): FaultTarget[] {
  const { isUniform, sequence, setup, report } = clip;
  if (!isUniform || report.status === 'failed' || report.reps.length <= FIRST_CUED_REP_INDEX)
    return [];
  const addFault = createFaultAdder(sequence, setup);
  return getVisibleMetrics(getProfile(setup.profileId), setup.cameraAngle).flatMap((definition) => {
    const result = report.metrics.find(({ metric }) => metric === definition.metric);
    if (!(definition.measurementId in POSE_EDITS) || !result || result.state === 'notVisible') {
      return [];
    }
    return {
      definition,
      isFault: createFaultJudge(clip, definition),
      addFault: (repIndices, size) => addFault(definition, repIndices, size),
    };
  });
}

/** For each metric and rep, the outcome at each size that is a fault in a rep that still moves, from the smallest. */
const listOutcomesBySize = cacheByClip((clip) =>
  listFaultTargets(clip).flatMap(({ definition: { metric }, isFault, addFault }) =>
    clip.report.reps.map((rep) =>
      FAULT_SIZES.filter((size) => isFault(rep.index, size)).flatMap((size) => {
        const { index } = rep;
        const sequence = addFault([index], size);
        if (!hasMovement(clip, sequence, rep)) return [];
        const { metrics, reps } = analyzeSequence(sequence, clip.setup);
        const result = metrics.find((candidate) => candidate.metric === metric);
        return {
          size,
          isMiss:
            reps.length !== clip.report.reps.length || !result?.flaggedRepIndices.includes(index),
          description: `${clip.name}: ${size} tolerances of ${metric} in rep ${index + 1} is ${result?.state} [${result?.repValues ?? ''}]`,
        };
      }),
    ),
  ),
);

export const ADDED_FAULT_MEASURES: readonly Measure[] = [
  ...FAULT_SIZES.map((size): Measure => ({
    title: `Fault of ${size} tolerances added to each rep in turn: that rep flagged`,
    target: '97% or more',
    evaluate: (clips) =>
      summarizeHits(
        clips
          .flatMap((clip) => listOutcomesBySize(clip).flat())
          .filter((outcome) => outcome.size === size),
        0.97,
      ),
  })),
  {
    title: 'Added faults that are not found although a smaller one is',
    target: 'none',
    evaluate: (clips) =>
      summarizeMisses(
        clips
          .flatMap(listOutcomesBySize)
          .flatMap((outcomes) =>
            outcomes.filter((_, index) => outcomes.slice(0, index).some(({ isMiss }) => !isMiss)),
          ),
        0,
      ),
  },
];

/** A fault from rep 3 onward, at the smallest size that is a fault in that rep, and its cue. */
export const listCuedSets = cacheByClip((clip) =>
  listFaultTargets(clip).flatMap(({ definition: { metric }, isFault, addFault }) => {
    const size = FAULT_SIZES.find((candidate) => isFault(FIRST_CUED_REP_INDEX, candidate));
    if (!size) return [];
    const repIndices = clip.report.reps.slice(FIRST_CUED_REP_INDEX).map((rep) => rep.index);
    const sequence = addFault(repIndices, size);
    const name = `${clip.name} with ${size} tolerances of ${metric}`;
    return { name, metric, sequence, cue: replayLiveCue(sequence, clip.setup) };
  }),
);

function isInsideRep(cue: Cue, rep: Rep): boolean {
  return rep.startMs <= cue.timeMs && cue.timeMs <= rep.endMs;
}

export const CUED_FAULTS: Measure = {
  title: 'Live cue with a fault added from rep 3: that metric, inside that rep',
  target: '95% or more',
  evaluate: (clips) =>
    summarizeHits(
      clips.flatMap((clip) =>
        listCuedSets(clip).map(({ name, metric, cue }): Outcome => {
          const repIndex = clip.report.reps.findIndex((rep) => cue && isInsideRep(cue, rep));
          return {
            isMiss: cue?.metric !== metric || repIndex !== FIRST_CUED_REP_INDEX,
            description: `${name}: ${cue ? `${cue.metric} cued in rep ${repIndex + 1}` : 'no cue'}`,
          };
        }),
      ),
      0.95,
    ),
};
