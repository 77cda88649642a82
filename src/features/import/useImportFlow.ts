import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useAction, type Action } from '@/components/hooks/useAction';
import { isStorageFullError } from '@/domain/errorCategory';
import type { LocalDate } from '@/domain/localDate';
import type { CameraAngle } from '@/exercises/identifiers';
import type { FilmableExercise } from '@/exercises/library/exercise';
import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';
import {
  pickVideoForImport,
  saveTrackedVideo,
  trackPickedVideo,
  type ImportableVideo,
  type TrackedVideo,
} from '@/useCases/filming/importVideo';
import type { Refusal } from './refusals';

const UNREADABLE = { outcome: 'unreadable' } as const;

interface TrackingRequest {
  video: ImportableVideo;
  exercise: FilmableExercise;
}

type ImportStep =
  | { name: 'pick' }
  /** request is null when the video is no longer available. */
  | { name: 'refused'; refusal: Refusal; request: TrackingRequest | null }
  | { name: 'exercise'; video: ImportableVideo }
  | { name: 'tracking'; exercise: FilmableExercise; percent: number }
  | { name: 'angle'; trackedVideo: TrackedVideo };

export interface ImportFlow {
  step: ImportStep;
  pickAction: Action<[]>;
  confirmAction: Action<[TrackedVideo, { cameraAngle: CameraAngle; date: LocalDate }]>;
  startTracking(request: TrackingRequest): Promise<void>;
  cancelTracking(): void;
  showExerciseStep(video: ImportableVideo): void;
}

/** Resources to release when the screen unmounts before Set Entry. */
interface Resources {
  video?: ImportableVideo;
  controller?: AbortController;
  isReleased?: boolean;
}

/** A failure is only logged, because the next launch deletes the picker's copy. */
function discardVideo({ logger }: Services, video?: ImportableVideo): void {
  video?.discard().catch(createErrorHandler(logger, 'discardPickedVideo'));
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
    };
  }, [services]);

  function getSaveRefusal(error: unknown): Refusal {
    services.logger.logError('importVideo', error);
    return { outcome: isStorageFullError(error) ? 'storageFull' : 'notSaved' };
  }

  async function startTracking(request: TrackingRequest): Promise<void> {
    const { video, exercise } = request;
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
    const result = await trackPickedVideo(services, {
      video,
      exerciseId: exercise.id,
      onProgress,
      signal,
    }).catch((error: unknown) => {
      services.logger.logError('trackPickedVideo', error);
      return { outcome: 'analysisError' } as const;
    });
    resources.controller = undefined;

    if (resources.isReleased) discardVideo(services, video);
    else if (result.outcome === 'tracked')
      setStep({ name: 'angle', trackedVideo: result.trackedVideo });
    else if (result.outcome === 'cancelled')
      setStep(presetExercise ? { name: 'pick' } : { name: 'exercise', video });
    else setStep({ name: 'refused', refusal: { outcome: result.outcome }, request });
  }

  const pickAction = useAction(async () => {
    const resources = resourcesRef.current;
    const result = await pickVideoForImport(services);
    if (result.outcome === 'cancelled') return;
    discardVideo(services, resources.video);
    resources.video = undefined;
    if (result.outcome !== 'picked') {
      const refusal = 'durationMs' in result || 'freeBytes' in result ? result : UNREADABLE;
      return setStep({ name: 'refused', refusal, request: null });
    }
    const { video } = result;
    if (resources.isReleased) return discardVideo(services, video);
    resources.video = video;
    if (presetExercise) void startTracking({ video, exercise: presetExercise });
    else setStep({ name: 'exercise', video });
  }, 'The video could not be fetched from your library. Try again.');

  const confirmAction: ImportFlow['confirmAction'] = useAction(async (_, trackedVideo, choices) => {
    try {
      const { id: draftId } = await saveTrackedVideo(services, trackedVideo, choices);
      if (!resourcesRef.current.isReleased)
        router.replace({ pathname: '/set-entry', params: { draftId } });
    } catch (error) {
      // Saving moves the picker's copy, so the video has to be picked again.
      setStep({ name: 'refused', refusal: getSaveRefusal(error), request: null });
    }
  }, 'The set could not be opened. It is waiting on Training.');

  return {
    step,
    pickAction,
    confirmAction,
    startTracking,
    cancelTracking: () => resourcesRef.current.controller?.abort(),
    showExerciseStep: (video) => setStep({ name: 'exercise', video }),
  };
}
