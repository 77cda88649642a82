import { addOrientationChangeListener } from 'expo-screen-orientation';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  type CameraOrientation,
  type CameraOutput,
  NativePreviewView,
  useOrientation,
  usePreviewOutput,
  useVideoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '@/services/camera';
import { createCameraRecorder } from './createCameraRecorder';
import { CAMERA_RESOLUTION } from './loadTrackingResources';
import { openCameraSession } from './openCameraSession';
import { useTrackingOutput } from './useTrackingOutput';

/** This rate produces 30 MB per minute. */
const VIDEO_BITS_PER_SECOND = 4_000_000;

function setOutputOrientation(outputs: CameraOutput[], orientation: CameraOrientation): void {
  for (const output of outputs) output.outputOrientation = orientation;
}

function CameraPipeline({ ref, setup, facing, isActive, ...props }: CameraViewProps): ReactElement {
  const previewOutput = usePreviewOutput();
  const videoOutput = useVideoOutput({
    targetResolution: CAMERA_RESOLUTION,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: false,
  });
  const cameraRecorder = useMemo(() => createCameraRecorder(videoOutput), [videoOutput]);
  const trackingOutput = useTrackingOutput(
    setup,
    (frame) => props.onFrame(cameraRecorder.toLiveFrame(frame)),
    () => props.onFailure('modelUnavailable'),
  );
  useImperativeHandle(ref, () => cameraRecorder, [cameraRecorder]);

  const orientation = useOrientation('interface');
  useEffect(() => {
    if (orientation) setOutputOrientation([videoOutput, trackingOutput], orientation);
  }, [orientation, videoOutput, trackingOutput]);

  const emitReady = useEffectEvent(props.onReady);
  const emitFailure = useEffectEvent(props.onFailure);
  useEffect(() => {
    if (!isActive) return undefined;
    return openCameraSession({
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
  }, [isActive, facing, previewOutput, videoOutput, trackingOutput]);

  return (
    <NativePreviewView
      style={StyleSheet.absoluteFill}
      previewOutput={previewOutput}
      resizeMode="cover"
    />
  );
}

export function DeviceCameraView(props: CameraViewProps): ReactElement {
  // On iOS VisionCamera rereads the interface orientation only when the phone itself turns, so it
  // misses the rotation that follows an unlock. A pipeline mounted after the rotation reads it again.
  const [rotationCount, setRotationCount] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = addOrientationChangeListener(() => setRotationCount((count) => count + 1));
    return () => subscription.remove();
  }, []);
  return <CameraPipeline key={rotationCount} {...props} />;
}
