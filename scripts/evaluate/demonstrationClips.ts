import { analyzeSequence } from '@/analysis/analyzeSequence';
import { createDemonstrationSet, type DemonstrationSet } from '@/dev/figure/demonstrationSet';
import { loadNodeSkia } from '@/dev/figure/loadNodeSkia';
import { projectSet } from '@/dev/figure/projectSet';
import { createSceneRenderer } from '@/dev/figure/sceneRenderer';
import { measureSkeleton } from '@/dev/figure/trueMeasurements';
import { getProfile } from '@/exercises/profiles/catalog';
import type { PoseSequence } from '@/pose/poseSequence';
import { trackVideo } from '@/pose/trackVideo';
import { loadNodePoseModel } from '../model/loadNodePoseModel';
import type { Clip, ReferenceRep, Source } from './clip';
import {
  CLEAN_CASES,
  FAULT_CASES,
  FAULT_REP_INDEX,
  type DemonstrationCase,
} from './demonstrationCases';
import {
  hashSources,
  loadCachedKeypoints,
  RENDERER_DIRECTORIES,
  TRACKER_DIRECTORIES,
} from './keypointCache';

const CASES = [...CLEAN_CASES, ...FAULT_CASES];

function selectCases(namePattern: RegExp): DemonstrationCase[] {
  return CASES.filter(({ name }) => namePattern.test(name));
}

export function createProjectedClips(namePattern: RegExp): Clip[] {
  return selectCases(namePattern).map((demonstration) => {
    const set = createDemonstrationSet(demonstration.options);
    return createClip(demonstration, set, 'figure keypoints', projectSet(set));
  });
}

export async function loadRenderedClips(namePattern: RegExp): Promise<Clip[]> {
  const sourceHash = hashSources([...TRACKER_DIRECTORIES, ...RENDERER_DIRECTORIES]);
  const clips: Clip[] = [];
  for (const demonstration of selectCases(namePattern)) {
    const { name, options } = demonstration;
    const set = createDemonstrationSet(options);
    const sequence = await loadCachedKeypoints(name, [sourceHash, JSON.stringify(options)], () =>
      trackRenderedSet(set),
    );
    clips.push(createClip(demonstration, set, 'rendered video', sequence));
  }
  return clips;
}

async function trackRenderedSet(set: DemonstrationSet): Promise<PoseSequence> {
  const renderer = createSceneRenderer(await loadNodeSkia(), set);
  try {
    return await trackVideo({
      setup: { profileId: set.profileId, cameraAngle: set.cameraAngle },
      model: await loadNodePoseModel(),
      durationMs: set.durationMs,
      decodeFrames: async ({ timesMs }) => timesMs.map((timeMs) => renderer.renderFrame(timeMs)),
    });
  } finally {
    renderer.dispose();
  }
}

function createClip(
  { name, faultMetric }: DemonstrationCase,
  set: DemonstrationSet,
  source: Source,
  sequence: PoseSequence,
): Clip {
  const setup = { profileId: set.profileId, cameraAngle: set.cameraAngle };
  const { pattern, workingLimb } = getProfile(set.profileId);
  return {
    name,
    source,
    setup,
    sequence,
    report: analyzeSequence(sequence, setup),
    repCount: set.reps.length,
    repCountTolerance: 0,
    isCameraMoving: false,
    isUniform: faultMetric === null,
    faults: faultMetric ? [{ metric: faultMetric, repNumbers: [FAULT_REP_INDEX + 1] }] : [],
    referenceReps: pattern === 'squat' && !workingLimb ? getReferenceReps(set) : undefined,
  };
}

function getReferenceReps(set: DemonstrationSet): ReferenceRep[] {
  return set.reps.map(({ turnaroundMs }) => {
    const { trunkLean, thighAngle } = measureSkeleton(set.getPose(turnaroundMs).joints);
    return { bottomMs: turnaroundMs, trunkLeanDeg: trunkLean, thighAngleDeg: thighAngle };
  });
}
