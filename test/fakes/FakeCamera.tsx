import { useEffect, useImperativeHandle } from 'react';

import type { PoseSequence } from '@/pose/poseSequence';
import type {
  CameraFailure,
  CameraHandle,
  CameraPermission,
  CameraService,
  CameraViewProps,
  RecordingResult,
} from '@/services/camera';
import type { VideoInfo } from '@/services/video';

type Listeners = Pick<CameraViewProps, 'onReady' | 'onFrame' | 'onFailure'>;

interface Recording {
  fileName: string;
  durationMs: number;
  onFinished(result: RecordingResult): void;
}

/** Emits the keypoints that a test plays, and writes a video file for each recording. */
export class FakeCamera implements CameraService, CameraHandle {
  permission: CameraPermission = 'granted';
  /** The result of the system's permission prompt. */
  requestedPermission: CameraPermission = 'granted';
  settingsOpenCount = 0;
  facing: CameraViewProps['facing'] = 'back';
  /** Null while the camera is released. */
  listeners: Listeners | null = null;
  private recording: Recording | null = null;

  /** writeVideo receives null for an unplayable file. */
  constructor(private readonly writeVideo: (fileName: string, info: VideoInfo | null) => void) {}

  get isActive() {
    return this.listeners !== null;
  }

  get isRecording() {
    return this.recording !== null;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.requestedPermission;
    return this.permission;
  }

  async openSystemSettings() {
    this.settingsOpenCount++;
  }

  async startRecording(fileName: string, onFinished: Recording['onFinished']) {
    if (this.recording) throw new Error('startRecording was called during a recording.');
    // A phone's file is unplayable until it is closed.
    this.writeVideo(fileName, null);
    this.recording = { fileName, durationMs: 0, onFinished };
  }

  async stopRecording() {
    this.finishRecording({ isInterrupted: false, isPlayable: true });
  }

  /** Emits every frame at once. */
  play({ width, height, frames }: PoseSequence) {
    for (const poseFrame of frames) {
      if (this.recording) this.recording.durationMs = poseFrame.t;
      this.listeners?.onFrame({ size: { width, height }, poseFrame, isRecorded: this.isRecording });
    }
  }

  /** Ends the recording as the system does for a phone call. */
  interrupt({ isPlayable = true } = {}) {
    this.finishRecording({ isInterrupted: true, isPlayable });
  }

  fail(failure: CameraFailure) {
    this.listeners?.onFailure(failure);
  }

  readonly View = createView(this);

  private finishRecording({ isInterrupted = false, isPlayable = true }) {
    if (!this.recording) return;
    const { fileName, durationMs, onFinished } = this.recording;
    this.recording = null;
    this.writeVideo(fileName, isPlayable ? { durationMs } : null);
    onFinished({ durationMs, isInterrupted });
  }
}

function createView(camera: FakeCamera) {
  return function FakeCameraView({ ref, isActive, facing, ...listeners }: CameraViewProps) {
    useImperativeHandle(ref, () => camera);
    useEffect(() => {
      camera.facing = facing;
      camera.listeners = isActive ? listeners : null;
    });
    useEffect(() => {
      if (!isActive) return;
      camera.listeners?.onReady();
      return () => {
        camera.listeners = null;
        camera.interrupt();
      };
    }, [isActive, facing]);
    return null;
  };
}
