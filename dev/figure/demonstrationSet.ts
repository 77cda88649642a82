import type { AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { Deviation } from '@/figure/deviation';
import { getExercisePose } from '@/figure/exercisePose';
import { getFaultDeviation, sampleVariantPoses } from '@/figure/faults';
import { fitCamera } from '@/figure/fitCamera';
import type { FigureCamera } from '@/figure/projection';
import { DEMONSTRATION_REP_MS, getRepMoment, getRepTiming } from '@/figure/repTiming';
import type { FigurePose } from '@/figure/skeleton';
import { getCameraView } from '@/figure/views';
import type { Size } from '@/math/size';

/** One of the exercise's three catalog faults, or any deviation, on one rep. */
type RepFault = { repIndex: number } & ({ faultIndex: number } | { deviation: Deviation });

export interface DemonstrationSetOptions extends AnalysisSetup, Partial<Size> {
  repCount?: number;
  faults?: readonly RepFault[];
  /** Time held in the start position before the first rep and after the last. */
  leadInMs?: number;
  leadOutMs?: number;
  /** The duration of a clean rep and its rest. */
  repDurationMs?: number;
  framesPerSecond?: number;
}

export interface DemonstrationSet extends AnalysisSetup, Size {
  durationMs: number;
  /** The timestamp of each frame. */
  timestampsMs: number[];
  reps: { startMs: number; turnaroundMs: number; endMs: number }[];
  /** The projection, in frame pixels. */
  camera: FigureCamera;
  /** Outside the set, the figure holds its start position. */
  getPose(timestampMs: number): FigurePose;
}

const PORTRAIT_SIZE: Size = { width: 360, height: 640 };
const LANDSCAPE_SIZE: Size = { width: 640, height: 360 };
/** The margin around the lifter, as fractions of the frame. */
const MARGIN_FRACTIONS = { portrait: { x: 0.07, y: 0.17 }, landscape: { x: 0.12, y: 0.1 } };

function getRepDeviation(options: DemonstrationSetOptions, repIndex: number): Deviation {
  return (options.faults ?? [])
    .filter((fault) => fault.repIndex === repIndex)
    .map((fault) =>
      'deviation' in fault
        ? fault.deviation
        : getFaultDeviation(options.profileId, fault.faultIndex),
    )
    .reduce((merged, deviation) => ({ ...merged, ...deviation }), {});
}

/** A rep ends in the next rep's start pose, so metrics of phase 'start' take the values of next. */
function getReturnDeviation(
  profile: AnalysisProfile,
  current: Deviation,
  next: Deviation,
): Deviation {
  const startEntries = Object.entries(profile.metrics)
    .filter(([, definition]) => definition.phase === 'start')
    .map(([metric]) => [metric, next[metric as keyof Deviation]]);
  return { ...current, ...Object.fromEntries(startEntries) };
}

/** The framing depends on setup alone, so two sets are filmed from the same position. */
function fitSetCamera({ profileId, cameraAngle }: AnalysisSetup, size: Size): FigureCamera {
  const margins = MARGIN_FRACTIONS[size.width > size.height ? 'landscape' : 'portrait'];
  const marginX = margins.x * size.width;
  const marginY = margins.y * size.height;
  const bodies = sampleVariantPoses(profileId).map((pose) => ({ ...pose, equipment: [] }));
  const box = { ...size, padding: marginY, sideMargin: marginX - marginY };
  return fitCamera(bodies, getCameraView(profileId, cameraAngle), box);
}

/** The figure doing a set in front of a still camera, as a function of the timestamp. */
export function createDemonstrationSet(options: DemonstrationSetOptions): DemonstrationSet {
  const { profileId, cameraAngle, repCount = 5, leadInMs = 1000, leadOutMs = 1000 } = options;
  const { repDurationMs = DEMONSTRATION_REP_MS, framesPerSecond = 30 } = options;
  const outOfRangeFault = options.faults?.find(
    ({ repIndex }) => repIndex < 0 || repIndex >= repCount,
  );
  if (outOfRangeFault) {
    throw new RangeError(`repIndex is ${outOfRangeFault.repIndex}; expected 0 to ${repCount - 1}`);
  }
  const profile = getProfile(profileId);
  const isHorizontal = profile.posture === 'supine' || profile.posture === 'prone';
  const isSeenAlongBody = cameraAngle === 'foot' || cameraAngle === 'front';
  const defaultSize = isHorizontal && !isSeenAlongBody ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const { width = defaultSize.width, height = defaultSize.height } = options;

  let nextStartMs = leadInMs;
  const plans = Array.from({ length: repCount }, (_, repIndex) => {
    const deviation = getRepDeviation(options, repIndex);
    const next = getRepDeviation(options, repIndex + 1);
    const timing = getRepTiming(profile.firstPhase, repDurationMs, deviation.tempo ?? 0);
    const startMs = nextStartMs;
    nextStartMs += timing.durationMs;
    return {
      startMs,
      timing,
      deviation,
      returnDeviation: getReturnDeviation(profile, deviation, next),
    };
  });
  const durationMs = nextStartMs + leadOutMs;
  const frameCount = Math.ceil((durationMs * framesPerSecond) / 1000);

  return {
    profileId,
    cameraAngle,
    width,
    height,
    durationMs,
    timestampsMs: Array.from({ length: frameCount }, (_, index) =>
      Math.round((index * 1000) / framesPerSecond),
    ),
    reps: plans.map(({ startMs, timing }) => ({
      startMs,
      turnaroundMs: startMs + timing.outboundMs + timing.holdMs / 2,
      endMs: startMs + timing.outboundMs + timing.holdMs + timing.returnMs,
    })),
    camera: fitSetCamera(options, { width, height }),
    getPose(timestampMs) {
      const plan = plans.filter(({ startMs }) => startMs <= timestampMs).at(-1) ?? plans[0];
      if (!plan) return getExercisePose(profileId, { progress: 0, isLifting: false });
      const elapsedMs = timestampMs - plan.startMs;
      const deviation = elapsedMs < plan.timing.outboundMs ? plan.deviation : plan.returnDeviation;
      return getExercisePose(profileId, getRepMoment(plan.timing, elapsedMs), deviation);
    },
  };
}
