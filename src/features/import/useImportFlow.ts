import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import type { Draft } from '../../domain/draft';
import type { CameraAngle, ExerciseId } from '../../exercises/identifiers';
import { useServices } from '../../services/ServicesContext';
import { useAction, type Action } from '../../ui/hooks/useAction';
import { discardDraft, updateDraftSetup } from '../../useCases/drafts';
import { importVideo, pickVideoForImport, type ImportableVideo } from '../../useCases/importVideo';
import type { Refusal } from './refusals';

const UNREADABLE = { outcome: 'unreadable' } as const;

type ImportStep =
  | { name: 'pick' }
  | { name: 'refused'; refusal: Refusal }
  | { name: 'exercise'; video: ImportableVideo }
  | { name: 'tracking'; exerciseId: ExerciseId; percent: number }
  | { name: 'angle'; draft: Draft; detectedAngle: CameraAngle | null };

export interface ImportFlow {
  step: ImportStep;
  picking: Action<[]>;
  confirmation: Action<[Draft, CameraAngle]>;
  startTracking(video: ImportableVideo, exerciseId: ExerciseId): Promise<void>;
  cancelTracking(): void;
}

/** What has to be cleaned up when the lifter leaves before Set Entry. */
interface Resources {
  video?: ImportableVideo;
  controller?: AbortController;
  draftId?: string;
  isReleased?: boolean;
}

export function useImportFlow(presetExerciseId: ExerciseId | null): ImportFlow {
  const services = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'pick' });
  const resources = useRef<Resources>({});

  // Failures are ignored: the system clears the picker's copy, and a draft is offered again.
  const discardVideo = (video?: ImportableVideo): void => void video?.discard().catch(() => null);
  useEffect(() => {
    const held: Resources = (resources.current = {});
    return () => {
      held.isReleased = true;
      held.controller?.abort();
      // While a video is tracked, startTracking cleans up once the decoder has let go of it.
      if (!held.controller) discardVideo(held.video);
      if (held.draftId) discardDraft(services, { draftId: held.draftId }).catch(() => null);
    };
  }, [services]);

  async function startTracking(video: ImportableVideo, exerciseId: ExerciseId): Promise<void> {
    const held = resources.current;
    if (held.controller) return;
    held.controller = new AbortController();
    const { signal } = held.controller;
    const onProgress = (fraction: number): void => {
      const percent = Math.floor(fraction * 100);
      setStep((current) =>
        current.name === 'tracking' && current.percent === percent
          ? current
          : { name: 'tracking', exerciseId, percent },
      );
    };
    onProgress(0);
    const result = await importVideo(services, { video, exerciseId, onProgress, signal }).catch(
      () => ({ outcome: 'notSaved' as const }),
    );
    held.controller = undefined;

    if (result.outcome === 'imported') {
      const { draft, detectedAngle } = result;
      held.video = undefined;
      held.draftId = draft.id;
      if (held.isReleased) await discardDraft(services, { draftId: draft.id }).catch(() => null);
      setStep({ name: 'angle', draft, detectedAngle });
    } else if (held.isReleased) {
      discardVideo(video);
    } else if (result.outcome === 'cancelled') {
      setStep(presetExerciseId ? { name: 'pick' } : { name: 'exercise', video });
    } else {
      setStep({ name: 'refused', refusal: { outcome: result.outcome } });
    }
  }

  const picking = useAction(async () => {
    const held = resources.current;
    const result = await pickVideoForImport(services);
    if (result.outcome === 'cancelled') return;
    discardVideo(held.video);
    held.video = undefined;
    if (result.outcome !== 'picked') {
      const refusal = 'durationMs' in result || 'freeBytes' in result ? result : UNREADABLE;
      return setStep({ name: 'refused', refusal });
    }
    if (held.isReleased) return discardVideo(result.video);
    held.video = result.video;
    if (presetExerciseId) void startTracking(result.video, presetExerciseId);
    else setStep({ name: 'exercise', video: result.video });
  }, 'Your library could not be opened. Try again.');

  const confirmation = useAction(async (_, draft: Draft, cameraAngle: CameraAngle) => {
    const draftId = draft.id;
    await updateDraftSetup(services, { draftId, exerciseId: draft.exerciseId, cameraAngle });
    resources.current.draftId = undefined;
    router.replace({ pathname: '/set-entry', params: { draftId } });
  }, 'The angle could not be saved. Try again.');

  return {
    step,
    picking,
    confirmation,
    startTracking,
    cancelTracking: () => resources.current.controller?.abort(),
  };
}
