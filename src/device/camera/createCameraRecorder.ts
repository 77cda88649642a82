import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';

import type { CameraHandle, LiveFrame, RecordingResult } from '@/services/camera';
import { createErrorHandler } from '@/services/logger';
import { deviceLogger } from '../deviceLogger';
import { getFilePath } from '../files';
import { getVideoFile } from '../video/videoStorage';
import type { TrackedFrame } from './createFrameWorklet';

/** timeZeroMs is estimated during this initial interval only, so that a later stall cannot shift it. */
const CALIBRATION_DURATION_MS = 1000;
/** Frames over which the shortest delivery delay is taken: two seconds, so that a new clock is followed. */
const CLOCK_SAMPLE_COUNT = 30;

interface CameraRecorder extends CameraHandle {
  /** A recording that is requested while the session opens waits for sessionStart. */
  setSessionStart(sessionStart: Promise<void>): void;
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
 * The recorder does not expose its first timestamp. cameraNowMs minus the recorded duration exceeds
 * it by the encoder's lag, so the smallest sample is the best estimate.
 */
function updateTimeZero(recording: Recording, cameraNowMs: number): void {
  const isCalibrated =
    recording.durationMs > CALIBRATION_DURATION_MS && Number.isFinite(recording.timeZeroMs);
  if (recording.durationMs === 0 || isCalibrated) return;
  recording.timeZeroMs = Math.min(recording.timeZeroMs, cameraNowMs - recording.durationMs);
}

export function createCameraRecorder(
  videoOutput: CameraVideoOutput,
  onRecordingChange: (isRecording: boolean) => void,
): CameraRecorder {
  let activeRecording: Recording | null = null;
  let startPromise: Promise<void> = Promise.resolve();
  let finishPromise: Promise<void> = Promise.resolve();
  let sessionStartPromise: Promise<void> = Promise.resolve();
  let firstTimestampMs: number | null = null;
  /** Per recent frame, receivedAtMs minus its timestamp: the clocks' offset plus its delivery delay. */
  let clockOffsetsMs: number[] = [];

  function setActiveRecording(recording: Recording | null): void {
    activeRecording = recording;
    onRecordingChange(recording !== null);
  }

  /**
   * Returns the timestamp of the newest frame that the camera can have delivered. It uses the least
   * delayed frame, since the delay of any other is the worklet's and not the recorder's.
   */
  function estimateCameraNowMs(): number {
    return Date.now() - Math.min(...clockOffsetsMs);
  }

  async function startRecorder(
    recording: Recording,
    fileName: string,
    onFinished: (result: RecordingResult) => void,
  ): Promise<void> {
    await sessionStartPromise;
    const filePath = getFilePath(getVideoFile(fileName));
    const recorder = await videoOutput.createRecorder({ filePath });
    let resolveFinished: () => void;
    finishPromise = new Promise((resolve) => (resolveFinished = resolve));

    function finishRecording(hasFailed: boolean): void {
      updateDuration(recording);
      setActiveRecording(null);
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
      const recording: Recording = {
        recorder: null,
        isStopRequested: false,
        durationMs: 0,
        timeZeroMs: Infinity,
      };
      setActiveRecording(recording);
      startPromise = startRecorder(recording, fileName, onFinished).catch((error: unknown) => {
        setActiveRecording(null);
        throw error;
      });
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

    setSessionStart(sessionStart) {
      sessionStartPromise = sessionStart;
    },

    toLiveFrame({ size, poseFrame, receivedAtMs }) {
      clockOffsetsMs = [...clockOffsetsMs, receivedAtMs - poseFrame.t].slice(-CLOCK_SAMPLE_COUNT);
      firstTimestampMs ??= poseFrame.t;
      let timeZeroMs = Infinity;
      if (activeRecording && !activeRecording.isStopRequested) {
        updateDuration(activeRecording);
        updateTimeZero(activeRecording, estimateCameraNowMs());
        timeZeroMs = activeRecording.timeZeroMs;
      }
      const isRecorded = poseFrame.t >= timeZeroMs;
      const t = Math.round(poseFrame.t - (isRecorded ? timeZeroMs : firstTimestampMs));
      return { size, poseFrame: { ...poseFrame, t }, isRecorded };
    },
  };
}
