import type { FilmingSetup } from '@/domain/filmingSetup';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { getProfile } from '@/exercises/profiles/catalog';
import type { RecordingState } from '../controller/recordingState';

interface CaptionContext {
  setup: FilmingSetup;
  isHandsFree: boolean;
  isLandscape: boolean;
}

/** Returns the caption above the shutter. */
export function getCaption(
  { phase, stopReason }: RecordingState,
  { setup, isHandsFree, isLandscape }: CaptionContext,
): string {
  const { name } = getProfileExercise(setup.exerciseId);
  const { posture } = getProfile(setup.exerciseId);
  if (stopReason) return 'Saving your set';
  if (phase === 'positioning') return 'Recording · Counts you in once you are in frame';
  if (phase === 'countdown' || phase === 'lifting') return `Recording · ${name}`;
  if (isHandsFree) return 'Press Record and walk in. It stops by itself.';

  const isBodyWide = (posture === 'prone' || posture === 'supine') && setup.cameraAngle === 'side';
  const hint = isBodyWide && !isLandscape ? 'Turn the phone sideways' : 'Tap to hide text';
  const nonBreakingHint = hint.replace(/ /g, '\u00A0');
  return `${name} · ${CAMERA_ANGLE_LABELS[setup.cameraAngle]} · ${nonBreakingHint}`;
}
