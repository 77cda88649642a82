import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import {
  type CameraOrientation,
  type CameraOutput,
  NativePreviewView,
  usePreviewOutput,
  useVideoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '@/services/camera';
import { createCameraRecorder } from './createCameraRecorder';
import { CAMERA_RESOLUTION } from './loadTrackingResources';
import { openCameraSession } from './openCameraSession';
import { useDeviceOrientation } from './useDeviceOrientation';
import { useTrackingOutput } from './useTrackingOutput';

/** This rate produces 30 MB per minute. */
const VIDEO_BITS_PER_SECOND = 4_000_000;

interface CameraPipelineProps extends CameraViewProps {
  orientation: CameraOrientation;
  onRecordingChange(isRecording: boolean): void;
}

function setOutputOrientation(outputs: CameraOutput[], orientation: CameraOrientation): void {
  for (const output of outputs) output.outputOrientation = orientation;
}

function CameraPipeline({
  ref,
  setup,
  facing,
  isActive,
  orientation,
  onRecordingChange,
  ...props
}: CameraPipelineProps): ReactElement {
  const previewOutput = usePreviewOutput();
  const videoOutput = useVideoOutput({
    targetResolution: CAMERA_RESOLUTION,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: false,
  });
  const cameraRecorder = useMemo(
    () => createCameraRecorder(videoOutput, onRecordingChange),
    [videoOutput, onRecordingChange],
  );
  const trackingOutput = useTrackingOutput(
    setup,
    (frame) => props.onFrame(cameraRecorder.toLiveFrame(frame)),
    () => props.onFailure('modelUnavailable'),
  );
  useImperativeHandle(ref, () => cameraRecorder, [cameraRecorder]);

  useEffect(() => {
    setOutputOrientation([videoOutput, trackingOutput], orientation);
  }, [orientation, videoOutput, trackingOutput]);

  // CameraX decides whether to rotate buffers when it binds. Bound upright in landscape, it would
  // deliver unrotated frames labeled 'up' after a turn to portrait, so a turn binds it again.
  const boundOrientation = Platform.OS === 'android' ? orientation : null;
  const emitReady = useEffectEvent(props.onReady);
  const emitFailure = useEffectEvent(props.onFailure);
  useEffect(() => {
    if (!isActive) return undefined;
    const session = openCameraSession({
      facing,
      // Only the front preview is mirrored; a mirrored video or frame would swap left and right.
      outputs: [
        { output: videoOutput, mirrorMode: 'off' },
        { output: trackingOutput, mirrorMode: 'off' },
        { output: previewOutput, mirrorMode: 'auto' },
      ],
      onReady: () => emitReady(),
      onFailure: (failure) => emitFailure(failure),
    });
    cameraRecorder.setSessionStart(session.startPromise);
    return session.close;
  }, [
    isActive,
    facing,
    boundOrientation,
    cameraRecorder,
    previewOutput,
    videoOutput,
    trackingOutput,
  ]);

  return (
    <NativePreviewView
      style={StyleSheet.absoluteFill}
      previewOutput={previewOutput}
      resizeMode="cover"
    />
  );
}

export function DeviceCameraView(props: CameraViewProps): ReactElement {
  const [isRecording, setIsRecording] = useState(false);
  const orientation = useDeviceOrientation(props.isActive && !isRecording);

  // On iOS the preview rereads the interface orientation only when the phone itself turns, so it
  // misses the rotation that follows an unlock. A new pipeline reads it, but would end a recording.
  const { width, height } = useWindowDimensions();
  const layoutKey = Platform.OS === 'ios' && width > height ? 'landscape' : 'default';
  const [pipelineKey, setPipelineKey] = useState(layoutKey);
  if (pipelineKey !== layoutKey && !isRecording) setPipelineKey(layoutKey);

  return (
    <CameraPipeline
      key={pipelineKey}
      {...props}
      orientation={orientation}
      onRecordingChange={setIsRecording}
    />
  );
}
