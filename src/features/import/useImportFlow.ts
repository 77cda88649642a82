import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useAction, type Action } from '@/components/hooks/useAction';
import type { Draft } from '@/domain/draft';
import { isStorageFullError } from '@/domain/errorCategory';
import type { CameraAngle } from '@/exercises/identifiers';
import type { FilmableExercise } from '@/exercises/library/exercise';
import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';
import { discardDraft, updateDraftSetup } from '@/useCases/filming/drafts';
import {
  importVideo,
  pickVideoForImport,
  type ImportableVideo,
} from '@/useCases/filming/importVideo';
import type { Refusal } from './refusals';

const UNREADABLE = { outcome: 'unreadable' } as const;

type ImportStep =
  | { name: 'pick' }
  | { name: 'refused'; refusal: Refusal }
  | { name: 'exercise'; video: ImportableVideo }
  | { name: 'tracking'; exercise: FilmableExercise; percent: number }
  | { name: 'angle'; draft: Draft; detectedAngle: CameraAngle | null };

export interface ImportFlow {
  step: ImportStep;
  pickAction: Action<[]>;
  confirmAction: Action<[Draft, CameraAngle]>;
  startTracking(video: ImportableVideo, exercise: FilmableExercise): Promise<void>;
  cancelTracking(): void;
}

/** Resources to release when the screen unmounts before Set Entry. */
interface Resources {
  video?: ImportableVideo;
  controller?: AbortController;
  draftId?: string;
  isReleased?: boolean;
}

/** A failure is only logged, because the next launch deletes the picker's copy. */
function discardVideo({ logger }: Services, video?: ImportableVideo): void {
  video?.discard().catch(createErrorHandler(logger, 'discardPickedVideo'));
}

/** A failure is only logged, because the remaining draft is offered again. */
async function discardImportedDraft(services: Services, draftId: string): Promise<void> {
  await discardDraft(services, { draftId }).catch(
    createErrorHandler(services.logger, 'discardDraft'),
  );
}

export function useImportFlow(presetExercise: FilmableExercise | null): ImportFlow {
  const services = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'pick' });
  const resourcesRef = useRef<Resources>({});

  useEffect(() => {
    const resources: Resources = (resourcesRef.current = {});
    return () => {
      resources.isReleased = true;
      resources.controller?.abort();
      // During tracking, startTracking discards the video after the decoder has closed it.
      if (!resources.controller) discardVideo(services, resources.video);
      if (resources.draftId) void discardImportedDraft(services, resources.draftId);
    };
  }, [services]);

  async function startTracking(video: ImportableVideo, exercise: FilmableExercise): Promise<void> {
    const resources = resourcesRef.current;
    if (resources.controller) return;
    resources.controller = new AbortController();
    const { signal } = resources.controller;
    const onProgress = (fraction: number): void => {
      const percent = Math.floor(fraction * 100);
      setStep((current) =>
        current.name === 'tracking' && current.percent === percent
          ? current
          : { name: 'tracking', exercise, percent },
      );
    };
    onProgress(0);
    const result = await importVideo(services, {
      video,
      exerciseId: exercise.id,
      onProgress,
      signal,
    }).catch((error: unknown) => {
      services.logger.logError('importVideo', error);
      return { outcome: isStorageFullError(error) ? 'storageFull' : 'notSaved' } as const;
    });
    resources.controller = undefined;

    if (result.outcome === 'imported') {
      const { draft, detectedAngle } = result;
      resources.video = undefined;
      resources.draftId = draft.id;
      if (resources.isReleased) await discardImportedDraft(services, draft.id);
      setStep({ name: 'angle', draft, detectedAngle });
    } else if (resources.isReleased) {
      discardVideo(services, video);
    } else if (result.outcome === 'cancelled') {
      setStep(presetExercise ? { name: 'pick' } : { name: 'exercise', video });
    } else {
      setStep({ name: 'refused', refusal: { outcome: result.outcome } });
    }
  }

  const pickAction = useAction(async () => {
    const resources = resourcesRef.current;
    const result = await pickVideoForImport(services);
    if (result.outcome === 'cancelled') return;
    discardVideo(services, resources.video);
    resources.video = undefined;
    if (result.outcome !== 'picked') {
      const refusal = 'durationMs' in result || 'freeBytes' in result ? result : UNREADABLE;
      return setStep({ name: 'refused', refusal });
    }
    if (resources.isReleased) return discardVideo(services, result.video);
    resources.video = result.video;
    if (presetExercise) void startTracking(result.video, presetExercise);
    else setStep({ name: 'exercise', video: result.video });
  }, 'The video could not be fetched from your library. Try again.');

  const confirmAction = useAction(async (_, draft: Draft, cameraAngle: CameraAngle) => {
    const draftId = draft.id;
    await updateDraftSetup(services, { draftId, cameraAngle });
    resourcesRef.current.draftId = undefined;
    router.replace({ pathname: '/set-entry', params: { draftId } });
  }, 'The angle could not be saved. Try again.');

  return {
    step,
    pickAction,
    confirmAction,
    startTracking,
    cancelTracking: () => resourcesRef.current.controller?.abort(),
  };
}
