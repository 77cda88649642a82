import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';

import type { CameraHandle, LiveFrame, RecordingResult } from '@/services/camera';
import { createErrorHandler } from '@/services/logger';
import { deviceLogger } from '../deviceLogger';
import { getFilePath } from '../files';
import { getVideoFile } from '../video/videoStorage';
import type { TrackedFrame } from './createFrameWorklet';

/** timeZeroMs is estimated during this initial interval only, so that a later stall cannot shift it. */
const CALIBRATION_DURATION_MS = 1000;

interface CameraRecorder extends CameraHandle {
  /** Converts poseFrame.t to video time while a recording runs. */
  toLiveFrame(frame: TrackedFrame): LiveFrame;
}

interface Recording {
  /** Null until the file has started. CameraX stops a recording whose recorder is collected. */
  recorder: Recorder | null;
  isStopRequested: boolean;
  durationMs: number;
  /** The camera's timestamp of the video's first frame; Infinity until it is known. */
  timeZeroMs: number;
}

/** recordedDuration is NaN on iOS without a sample, and Android resets it to 0 on stop. */
function updateDuration(recording: Recording): void {
  const durationMs = (recording.recorder?.recordedDuration ?? 0) * 1000;
  if (durationMs > recording.durationMs) recording.durationMs = durationMs;
}

/**
 * The recorder does not expose its first timestamp. The camera's current time minus the recorded
 * duration exceeds it by the encoder's lag, so the smallest sample is the best estimate.
 */
function updateTimeZero(recording: Recording, { poseFrame, receivedAtMs }: TrackedFrame): void {
  const isCalibrated =
    recording.durationMs > CALIBRATION_DURATION_MS && Number.isFinite(recording.timeZeroMs);
  if (recording.durationMs === 0 || isCalibrated) return;
  const cameraNowMs = poseFrame.t + (Date.now() - receivedAtMs);
  recording.timeZeroMs = Math.min(recording.timeZeroMs, cameraNowMs - recording.durationMs);
}

export function createCameraRecorder(videoOutput: CameraVideoOutput): CameraRecorder {
  let activeRecording: Recording | null = null;
  let startPromise: Promise<void> = Promise.resolve();
  let finishPromise: Promise<void> = Promise.resolve();
  let firstTimestampMs: number | null = null;

  async function startRecorder(
    recording: Recording,
    fileName: string,
    onFinished: (result: RecordingResult) => void,
  ): Promise<void> {
    const filePath = getFilePath(getVideoFile(fileName));
    const recorder = await videoOutput.createRecorder({ filePath });
    let resolveFinished: () => void;
    finishPromise = new Promise((resolve) => (resolveFinished = resolve));

    function finishRecording(hasFailed: boolean): void {
      updateDuration(recording);
      activeRecording = null;
      resolveFinished();
      // Android reports a recording that lost its camera as an ordinary stop.
      const isInterrupted = hasFailed || !recording.isStopRequested;
      onFinished({ durationMs: Math.round(recording.durationMs), isInterrupted });
    }

    await recorder.startRecording(
      () => finishRecording(false),
      (error) => {
        deviceLogger.logError('Recorder.startRecording', error);
        finishRecording(true);
      },
    );
    recording.recorder = recorder;
  }

  return {
    async startRecording(fileName, onFinished) {
      if (activeRecording) throw new Error(`Cannot record fileName=${fileName} while recording.`);
      activeRecording = {
        recorder: null,
        isStopRequested: false,
        durationMs: 0,
        timeZeroMs: Infinity,
      };
      startPromise = startRecorder(activeRecording, fileName, onFinished).catch(
        (error: unknown) => {
          activeRecording = null;
          throw error;
        },
      );
      await startPromise;
    },

    async stopRecording() {
      // startRecording reports its own failure.
      await startPromise.catch(() => undefined);
      const recording = activeRecording;
      if (!recording) return;
      if (!recording.isStopRequested) {
        updateDuration(recording);
        recording.isStopRequested = true;
        // Android rejects when the system has just ended the recording, and still reports its end.
        await recording.recorder
          ?.stopRecording()
          .catch(createErrorHandler(deviceLogger, 'stopRecording'));
      }
      await finishPromise;
    },

    toLiveFrame(frame) {
      const { size, poseFrame } = frame;
      firstTimestampMs ??= poseFrame.t;
      let timeZeroMs = Infinity;
      if (activeRecording && !activeRecording.isStopRequested) {
        updateDuration(activeRecording);
        updateTimeZero(activeRecording, frame);
        timeZeroMs = activeRecording.timeZeroMs;
      }
      const isRecorded = poseFrame.t >= timeZeroMs;
      const t = Math.round(poseFrame.t - (isRecorded ? timeZeroMs : firstTimestampMs));
      return { size, poseFrame: { ...poseFrame, t }, isRecorded };
    },
  };
}
