import type { ProfileId } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import type { RecordingState } from '../controller/recordingState';

export type BannerKind = 'noPerson' | 'cutOff' | 'inFrame' | 'go' | 'cue' | 'noTracking';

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

/** Returns the banner for state, or null. Once hasRep is true, only the cue has a banner. */
export function getBannerContent(
  state: RecordingState,
  { profileId, canTrack }: { profileId: ProfileId; canTrack: boolean },
): BannerContent | null {
  const { phase, framing, cue } = state;
  if (cue && state.cueEndsAtMs !== null) {
    const metricTitle = getMetricTitle(getProfile(profileId), cue.metric);
    return { kind: 'cue', title: cue.text, detail: `${metricTitle} changed on this rep` };
  }
  if (state.hasRep || state.stopReason) return null;
  if (!canTrack) return phase === 'idle' ? NO_TRACKING : null;
  if (phase === 'lifting' && state.isHandsFree) {
    return { kind: 'go', title: 'Go', detail: 'Recording stops when you finish' };
  }
  switch (framing?.state) {
    case 'inFrame':
      return { kind: 'inFrame', title: 'In frame', detail: 'Body fully in frame' };
    case 'cutOff':
      return { kind: 'cutOff', title: framing.advice, detail: framing.detail.replace(/\.$/, '') };
    case 'noPerson':
      return { kind: 'noPerson', title: 'Step in', detail: 'Line up with the outline' };
    default:
      return null;
  }
}
