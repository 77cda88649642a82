import type { Cue } from '@/analysis/setReport';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';
import { createDraft, finishDraft } from '@/useCases/filming/drafts';
import { saveSet } from '@/useCases/log/sets';
import { createFigureSet } from '../camera/createFigureSet';
import { FIGURE_SCRIPTS } from '../camera/figureScenarios';
import { renderFigureVideo, type FigureVideoOptions } from '../camera/renderFigureVideo';
import { projectSet } from '../figure/projectSet';

const DAMAGED_BYTE_COUNT = 1000;

export interface FigureSetRequest extends FigureVideoOptions {
  /** 'lost' saves the set with a video, and then deletes the file but not videoFileName. */
  video: 'playable' | 'damaged' | 'none' | 'lost';
  /** False stores no keypoints, as when live tracking detected no person. */
  isTracked?: boolean;
  /** Replaces the scenario's keypoints. */
  sequence?: PoseSequence;
  weightKg?: number;
  repCount?: number;
  isInterrupted?: boolean;
  cue?: Cue;
}

/** Saves a pending set with the figure's exact keypoints, without the model. Resolves to its id. */
export async function writeFigureSet(
  services: Services,
  {
    video,
    isTracked = true,
    weightKg = 60,
    repCount,
    isInterrupted = false,
    cue,
    ...request
  }: FigureSetRequest,
): Promise<string> {
  const { sequence: givenSequence, ...options } = request;
  const { scenario, isLandscape = false, ...setup } = options;
  const script = FIGURE_SCRIPTS[scenario];
  const set = createFigureSet({ setup, script, isLandscape, isHandsFree: false });
  const projected = givenSequence ?? projectSet(set);
  const frames = projected.frames.map((frame) => (isTracked ? frame : { ...frame, joints: null }));

  const { id: draftId, videoFileName } = await createDraft(services, {
    exerciseId: setup.profileId,
    cameraAngle: setup.cameraAngle,
  });
  if (video !== 'none') {
    const damagedFile = new Blob([new Uint8Array(DAMAGED_BYTE_COUNT)]);
    const file = video === 'playable' ? await renderFigureVideo(options) : damagedFile;
    const uri = URL.createObjectURL(file);
    await services.videoStorage.importVideo(uri, videoFileName);
    URL.revokeObjectURL(uri);
  }
  const sequence = { ...projected, frames };
  await finishDraft(services, {
    draftId,
    sequence,
    durationMs: givenSequence?.frames.at(-1)?.t ?? set.durationMs,
    isInterrupted,
    cue,
  });
  const values = {
    weight: { value: weightKg, unit: 'kg' },
    repCount: repCount ?? (script.repCount || 5),
  } as const;
  const { id } = await saveSet(services, { draftId, ...values });
  if (video === 'lost') await services.videoStorage.deleteVideo(videoFileName);
  return id;
}
