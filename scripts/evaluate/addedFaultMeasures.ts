import { analyzeSequence } from '@/analysis/analyzeSequence';
import { replayLiveCue } from '@/analysis/live/liveAnalyzer';
import type { Cue, Rep } from '@/analysis/setReport';
import { getProfile } from '@/exercises/profiles/catalog';
import { getVisibleMetrics, type VisibleMetric } from '@/exercises/visibility';
import type { PoseSequence } from '@/pose/poseSequence';
import { createFaultAdder } from './addFault';
import { summarizeHits, type Clip, type Measure, type Outcome } from './clip';
import { POSE_EDITS } from './poseEdits';

const FIRST_CUED_REP_INDEX = 2;

/** Calls getOutcomes for each metric of a uniform set that is measured and that a fault can be added to. */
function collectOutcomes(
  clips: readonly Clip[],
  getOutcomes: (
    clip: Clip,
    definition: VisibleMetric,
    addFault: (repIndices: number[]) => PoseSequence,
  ) => Outcome[],
): Outcome[] {
  return clips
    .filter((clip) => clip.isUniform && clip.report.reps.length > FIRST_CUED_REP_INDEX)
    .flatMap((clip) => {
      const { sequence, setup, report } = clip;
      const addFault = createFaultAdder(sequence, setup);
      return getVisibleMetrics(getProfile(setup.profileId), setup.cameraAngle)
        .filter(({ measurementId }) => measurementId in POSE_EDITS)
        .filter(({ metric }) =>
          report.metrics.some(
            (result) => result.metric === metric && result.state !== 'notVisible',
          ),
        )
        .flatMap((definition) =>
          getOutcomes(clip, definition, (repIndices) => addFault(definition, repIndices)),
        );
    });
}

export const ADDED_FAULTS: Measure = {
  title: 'Fault of twice the tolerance added to each rep in turn: metric flagged, right rep',
  target: '95% or more',
  evaluate: (clips) =>
    summarizeHits(
      collectOutcomes(clips, ({ name, setup, report }, { metric }, addFault) =>
        report.reps.map(({ index }) => {
          const { metrics } = analyzeSequence(addFault([index]), setup);
          const result = metrics.find((candidate) => candidate.metric === metric);
          return {
            isMiss: result?.state !== 'flagged' || result.worstRepIndex !== index,
            description: `${name}: ${metric} in rep ${index + 1} is ${result?.state} [${result?.repValues ?? ''}]`,
          };
        }),
      ),
      0.95,
    ),
};

function isInsideRep(cue: Cue, rep: Rep | undefined): boolean {
  return rep !== undefined && rep.startMs <= cue.timeMs && cue.timeMs <= rep.endMs;
}

export const CUED_FAULTS: Measure = {
  title: 'Live cue with a fault added from rep 3: that metric, inside that rep',
  target: '90% or more',
  evaluate: (clips) =>
    summarizeHits(
      collectOutcomes(clips, ({ name, setup, report }, { metric }, addFault) => {
        const faultyReps = report.reps.slice(FIRST_CUED_REP_INDEX);
        const cue = replayLiveCue(addFault(faultyReps.map((rep) => rep.index)), setup);
        const cuedRep = cue && report.reps.find((rep) => isInsideRep(cue, rep));
        const cueDescription = cue
          ? `${cue.metric} cued in rep ${(cuedRep?.index ?? NaN) + 1}`
          : 'no cue';
        return [
          {
            isMiss: cue?.metric !== metric || !isInsideRep(cue, faultyReps[0]),
            description: `${name}: ${metric}: ${cueDescription}`,
          },
        ];
      }),
      0.9,
    ),
};
