import type { AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { getMetricVisibility } from '@/exercises/visibility';
import { COUNTDOWN_DURATION_MS } from '@/features/recording/controller/recordingState';
import { sampleRepPoses } from '@/figure/exercisePose';
import { fitCamera } from '@/figure/fitCamera';
import { createDemonstrationSet, type DemonstrationSet } from '../figure/demonstrationSet';
import type { FigureScript } from './figureScenarios';

const PAUSE_MS = 1000;
const REP_DURATION_MS = 2400;

/** Each box, in frame pixels, is where a 390 × 844 screen draws its guide figure. */
const LAYOUTS = {
  portrait: { width: 360, height: 640, box: { x: 47, y: 156, width: 266, height: 326 } },
  landscape: { width: 640, height: 360, box: { x: 56, y: 111, width: 440, height: 158 } },
};
/** Puts the ankles of a standing figure below the frame. */
const TOO_CLOSE_HEIGHT_RATIO = 1.15;

export interface FigureSetOptions {
  setup: AnalysisSetup;
  /** Null for an empty room. */
  script: FigureScript | null;
  isLandscape: boolean;
  /** When true, the figure starts after the countdown and exits after its last rep. */
  isHandsFree: boolean;
}

function listFaults(
  { profileId, cameraAngle }: AnalysisSetup,
  repIndex: number | undefined,
): { repIndex: number; faultIndex: number }[] {
  const profile = getProfile(profileId);
  const faultIndex = profile.faults.findIndex(
    ({ metric }) => getMetricVisibility(profile, metric, cameraAngle).state === 'visible',
  );
  return repIndex === undefined || faultIndex < 0 ? [] : [{ repIndex, faultIndex }];
}

function positionFigure(set: DemonstrationSet, options: FigureSetOptions): DemonstrationSet {
  const { width, height, box: guideBox } = LAYOUTS[options.isLandscape ? 'landscape' : 'portrait'];
  const closeHeight = height * TOO_CLOSE_HEIGHT_RATIO - guideBox.y;
  const closeBox = { x: -0.78 * width, y: guideBox.y, width: 3 * width, height: closeHeight };
  const box = options.script?.isTooClose ? closeBox : guideBox;
  const poses = sampleRepPoses(set.profileId).map((pose) => ({ ...pose, equipment: [] }));
  const camera = fitCamera(poses, set.camera, { ...box, padding: 0 });
  const originX = options.script ? camera.originX + box.x : -10 * width;
  return { ...set, width, height, camera: { ...camera, originX, originY: camera.originY + box.y } };
}

/** Returns a set whose figure is aligned with the Camera screen's guide. */
export function createFigureSet(options: FigureSetOptions): DemonstrationSet {
  const { setup, script, isHandsFree } = options;
  const otherAngle = setup.cameraAngle === 'side' ? 'front' : 'side';
  const set = createDemonstrationSet({
    profileId: setup.profileId,
    cameraAngle: script?.isAngleWrong ? otherAngle : setup.cameraAngle,
    repCount: script?.repCount ?? 0,
    faults: listFaults(setup, script?.faultyRepIndex),
    leadInMs: isHandsFree ? COUNTDOWN_DURATION_MS + 2 * PAUSE_MS : PAUSE_MS,
    leadOutMs: PAUSE_MS,
    repDurationMs: REP_DURATION_MS,
  });
  return positionFigure(set, options);
}
