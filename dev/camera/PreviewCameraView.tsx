import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import type { PixelFrame } from '@/pose/pixelFrame';
import type { CameraViewProps } from '@/services/camera';
import { getControls, subscribeToControls } from '../controls/previewControls';
import { loadBrowserPoseModel } from '../model/loadBrowserPoseModel';
import { drawCanvasFrame } from '../video/canvasFrames';
import type { PreviewVideoStorage } from '../video/PreviewVideoStorage';
import { CaptureNotice } from './CaptureNotice';
import type { CaptureStatus } from './captureStatus';
import { createFigureSource } from './createFigureSource';
import { FIGURE_SCRIPTS } from './figureScenarios';
import type { FrameSource } from './frameSource';
import { openFileSource } from './openFileSource';
import { openWebcamSource } from './openWebcamSource';
import { PreviewCapture } from './PreviewCapture';

export function PreviewCameraView({
  ref,
  setup: { profileId, cameraAngle },
  facing,
  isActive,
  videoStorage,
  ...listeners
}: CameraViewProps & { videoStorage: PreviewVideoStorage }): ReactNode {
  const controls = useSyncExternalStore(subscribeToControls, getControls);
  const { cameraSource, sourceFile, figureScenario, cameraFailure } = controls;
  const isHandsFree = useSettings().isHandsFreeEnabled;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const captureRef = useRef<PreviewCapture>(null);
  const [status, setStatus] = useState<CaptureStatus>('standby');

  // A phone locks its orientation while it records; a browser window cannot be locked.
  const { width, height } = useWindowDimensions();
  const [isLandscape, setIsLandscape] = useState(width > height);
  if (status === 'standby' && isLandscape !== width > height) setIsLandscape(width > height);

  const onReady = useEffectEvent(listeners.onReady);
  const onFrame = useEffectEvent(listeners.onFrame);
  const onFailure = useEffectEvent(listeners.onFailure);

  useImperativeHandle(ref, () => ({
    async startRecording(fileName, onFinished) {
      if (!captureRef.current)
        throw new Error('captureRef.current is null; expected onReady before startRecording.');
      await captureRef.current.startRecording(fileName, onFinished);
    },
    stopRecording: async () => captureRef.current?.stopRecording(),
  }));

  useEffect(() => {
    if (!isActive) return;
    if (cameraFailure && cameraFailure !== 'modelUnavailable') return onFailure(cameraFailure);
    const setup = { profileId, cameraAngle };
    let isCancelled = false;

    async function openSource(): Promise<FrameSource> {
      if (cameraSource === 'webcam') return openWebcamSource();
      if (cameraSource === 'file') return openFileSource(sourceFile);
      const script = cameraSource === 'figure' ? FIGURE_SCRIPTS[figureScenario] : null;
      return createFigureSource({ setup, script, isLandscape, isHandsFree });
    }

    function onPicture(frame: PixelFrame): void {
      const canvas = canvasRef.current;
      if (!canvas) return;
      // Cropping a landscape file to a portrait screen would hide most of it.
      canvas.style.objectFit = frame.width > frame.height === isLandscape ? 'cover' : 'contain';
      drawCanvasFrame(canvas, frame);
    }

    async function openCapture(): Promise<void> {
      const model = cameraFailure ? null : await loadBrowserPoseModel().catch(() => null);
      const source = await openSource().catch(() => null);
      if (isCancelled) return source?.dispose();
      if (!source) return onFailure('cameraUnavailable');
      captureRef.current = new PreviewCapture({
        source,
        setup,
        model,
        videoStorage,
        onPicture,
        onFrame: (frame) => onFrame(frame),
        onStatus: setStatus,
      });
      onReady();
      if (!model) onFailure('modelUnavailable');
    }

    void openCapture();
    return () => {
      isCancelled = true;
      void captureRef.current?.close();
      captureRef.current = null;
    };
  }, [
    isActive,
    profileId,
    cameraAngle,
    cameraSource,
    sourceFile,
    figureScenario,
    cameraFailure,
    isLandscape,
    isHandsFree,
    videoStorage,
  ]);

  const transform = facing === 'front' ? 'scaleX(-1)' : undefined;
  return (
    <>
      <canvas
        ref={canvasRef}
        style={{ position: 'absolute', width: '100%', height: '100%', transform }}
      />
      <CaptureNotice status={status} />
    </>
  );
}
