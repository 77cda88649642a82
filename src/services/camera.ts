import type { ComponentType, Ref } from 'react';

import type { AnalysisSetup } from '@/exercises/identifiers';
import type { Size } from '@/math/size';
import type { PoseFrame } from '@/pose/poseSequence';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';
export type CameraFacing = 'back' | 'front';

/** After modelUnavailable the camera still records; after the others it shows no preview. */
export type CameraFailure = 'noCamera' | 'cameraUnavailable' | 'modelUnavailable';

export interface LiveFrame {
  size: Size;
  /** poseFrame.t is video time when isRecorded, and otherwise counts from the camera's start. */
  poseFrame: PoseFrame;
  isRecorded: boolean;
}

export interface RecordingResult {
  durationMs: number;
  /** True when the system, not stopRecording, ended the recording. The file may be unplayable. */
  isInterrupted: boolean;
}

export interface CameraHandle {
  /** Records into fileName of the VideoStorage. onFinished is called once, after the file is closed. */
  startRecording(fileName: string, onFinished: (result: RecordingResult) => void): Promise<void>;
  stopRecording(): Promise<void>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  setup: AnalysisSetup;
  facing: CameraFacing;
  /** False releases the camera. */
  isActive: boolean;
  /** Called when startRecording can be used. */
  onReady(): void;
  onFrame(frame: LiveFrame): void;
  onFailure(failure: CameraFailure): void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent with the camera preview. */
  View: ComponentType<CameraViewProps>;
}
