import { getExercise } from '../../exercises/catalog';
import type { FilmingSetup } from '../../exercises/identifiers';
import { CAMERA_ANGLE_LABELS } from '../../exercises/labels';
import type { RecordingState } from './recordingState';

interface CaptionContext {
  setup: FilmingSetup;
  isHandsFree: boolean;
  isLandscape: boolean;
}

/** The line of small text above the shutter. */
export function getCaption(
  { phase, stopReason }: RecordingState,
  { setup, isHandsFree, isLandscape }: CaptionContext,
): string {
  const { name, posture } = getExercise(setup.exerciseId);
  if (stopReason) return 'Saving your set';
  if (phase === 'positioning') return 'Recording · The countdown starts once you are in frame';
  if (phase === 'countdown' || phase === 'lifting') return `Recording · ${name}`;
  if (isHandsFree) return 'Press Record and walk in. It stops when you finish.';

  const isBodyWide = (posture === 'prone' || posture === 'supine') && setup.cameraAngle === 'side';
  const hint = isBodyWide && !isLandscape ? 'Turn the phone sideways' : 'Tap anywhere to hide text';
  return `${name} · ${CAMERA_ANGLE_LABELS[setup.cameraAngle]} · ${hint}`;
}
