import type { FilmingSetup } from '@/domain/filmingSetup';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import type { RecordingState } from '../controller/recordingState';

interface CaptionContext {
  setup: FilmingSetup;
  exerciseName: string;
  isHandsFree: boolean;
  isLandscape: boolean;
}

/** Returns the caption above the shutter. */
export function getCaption(
  { phase, stopReason }: RecordingState,
  { setup, exerciseName, isHandsFree, isLandscape }: CaptionContext,
): string {
  const { posture } = getProfile(setup.profileId);
  if (stopReason) return 'Saving your set';
  if (phase === 'positioning') return 'Recording · Counts you in once you are in frame';
  if (phase === 'countdown' || phase === 'lifting') return `Recording · ${exerciseName}`;
  if (isHandsFree) return 'Press Record and walk in. It stops by itself.';

  const isBodyWide = (posture === 'prone' || posture === 'supine') && setup.cameraAngle === 'side';
  const hint = isBodyWide && !isLandscape ? 'Turn the phone sideways' : 'Tap to hide text';
  const nonBreakingHint = hint.replace(/ /g, '\u00A0');
  return `${exerciseName} · ${CAMERA_ANGLE_LABELS[setup.cameraAngle]} · ${nonBreakingHint}`;
}
