import type { AnalysisSetup, CameraAngle } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import type { RecordingState } from '../controller/recordingState';

export type BannerKind =
  'noPerson' | 'cutOff' | 'inFrame' | 'go' | 'cue' | 'noTracking' | 'wrongAngle' | 'unsteady';

export interface BannerContent {
  kind: BannerKind;
  title: string;
  detail: string;
}

const NO_TRACKING: BannerContent = {
  kind: 'noTracking',
  title: 'Video only',
  detail: 'Body tracking did not start',
};

const UNSTEADY: BannerContent = {
  kind: 'unsteady',
  title: 'Unsteady',
  detail: 'Rest the phone on something firm',
};

const TURN_ADVICE: Record<CameraAngle, string> = {
  side: 'Be side-on to the camera',
  oblique: 'Be at 45° to the camera',
  front: 'Face the camera',
  foot: 'Point your feet at the camera',
};

interface BannerContext {
  setup: AnalysisSetup;
  canTrack: boolean;
  isUnsteady: boolean;
}

/** Returns the one warning about a lifter who is in frame, or null. */
function getWarning(
  { framing, requiredTurnDeg }: RecordingState,
  { setup, isUnsteady }: BannerContext,
): BannerContent | null {
  if (framing?.state !== 'inFrame') return null;
  if (requiredTurnDeg === null) return isUnsteady ? UNSTEADY : null;
  return {
    kind: 'wrongAngle',
    title: `Turn ${requiredTurnDeg}°`,
    detail: TURN_ADVICE[setup.cameraAngle],
  };
}

/** Returns the banner for state, or null. Once hasRep is true, only the cue has a banner. */
export function getBannerContent(
  state: RecordingState,
  context: BannerContext,
): BannerContent | null {
  const { phase, framing, cue } = state;
  const { setup, canTrack } = context;
  if (cue && state.cueEndsAtMs !== null) {
    const metricTitle = getMetricTitle(getProfile(setup.profileId), cue.metric);
    return { kind: 'cue', title: cue.text, detail: `${metricTitle} changed on this rep` };
  }
  if (state.hasRep || state.stopReason) return null;
  if (!canTrack) return phase === 'idle' ? NO_TRACKING : null;
  const warning = getWarning(state, context);
  if (warning) return warning;
  if (phase === 'lifting' && state.isHandsFree) {
    return { kind: 'go', title: 'Go', detail: 'Recording stops when you finish' };
  }
  switch (framing?.state) {
    case 'inFrame':
      // RecordingPanel takes its position.
      if (phase === 'lifting') return null;
      return { kind: 'inFrame', title: 'In frame', detail: 'Body fully in frame' };
    case 'cutOff':
      return { kind: 'cutOff', title: framing.advice, detail: framing.detail.replace(/\.$/, '') };
    case 'noPerson':
      return { kind: 'noPerson', title: 'Step in', detail: 'Line up with the outline' };
    default:
      return null;
  }
}
