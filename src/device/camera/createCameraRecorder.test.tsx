import { createVideoOutput, nativeCamera, resetNativeCamera } from '@/test/device/nativeCamera';
import { flushPromises, silenceWarnings } from '@/test/device/platformTests';
import { createCameraRecorder } from './createCameraRecorder';

/** Date.now() at video time 0. */
const START_MS = 1_800_000_000_000;
const TIME_ZERO_MS = 500_000;

let cameraRecorder;
let onFinished;

beforeEach(() => {
  resetNativeCamera();
  silenceWarnings();
  cameraRecorder = createCameraRecorder(createVideoOutput(), jest.fn());
  onFinished = jest.fn();
});

const startRecording = () => cameraRecorder.startRecording('set.mp4', onFinished);

/**
 * The frame captured at videoTimeMs waits queueMs for the worklet and delayMs for its inference. The
 * encoder is then lagMs behind.
 */
function deliverFrame(videoTimeMs, { queueMs = 0, delayMs = 0, lagMs = 0 } = {}) {
  const receivedAtMs = START_MS + videoTimeMs + queueMs;
  jest.spyOn(Date, 'now').mockReturnValue(receivedAtMs + delayMs);
  const recordedMs = videoTimeMs + queueMs + delayMs - lagMs;
  if (recordedMs > 0) nativeCamera.recorder.recordedDuration = recordedMs / 1000;
  const { poseFrame, isRecorded } = cameraRecorder.toLiveFrame({
    size: { width: 360, height: 640 },
    poseFrame: { t: TIME_ZERO_MS + videoTimeMs, joints: null },
    receivedAtMs,
  });
  return { t: poseFrame.t, isRecorded };
}

describe('recording', () => {
  test('writes to a path in the video directory', async () => {
    await startRecording();
    expect(nativeCamera.recorder.filePath).toBe('/mock/document/videos/set.mp4');
  });

  test('has reported its duration when stopRecording resolves', async () => {
    await startRecording();
    nativeCamera.recorder.recordedDuration = 12.5;
    await cameraRecorder.stopRecording();
    expect(onFinished.mock.calls).toEqual([[{ durationMs: 12_500, isInterrupted: false }]]);
  });

  test('is interrupted when the camera is lost', async () => {
    await startRecording();
    nativeCamera.recorder.recordedDuration = 3;
    nativeCamera.recorder.loseCamera();
    await flushPromises();
    expect(onFinished.mock.calls).toEqual([[{ durationMs: 3000, isInterrupted: true }]]);
  });

  test('stops when the stop is requested during the start', async () => {
    await Promise.all([startRecording(), cameraRecorder.stopRecording()]);
    expect(onFinished.mock.calls).toEqual([[{ durationMs: 0, isInterrupted: false }]]);
  });

  test('finishes once when it is stopped twice', async () => {
    await startRecording();
    await Promise.all([cameraRecorder.stopRecording(), cameraRecorder.stopRecording()]);
    expect(onFinished).toHaveBeenCalledTimes(1);
  });

  test('finishes once when it is stopped just after the camera is lost', async () => {
    await startRecording();
    nativeCamera.recorder.loseCamera();
    await cameraRecorder.stopRecording();
    expect(onFinished).toHaveBeenCalledTimes(1);
  });

  test('waits for a session that is opening', async () => {
    let finishOpening;
    cameraRecorder.setSessionStart(new Promise((resolve) => (finishOpening = resolve)));
    const start = startRecording();
    await flushPromises();
    expect(nativeCamera.recorder).toBeNull();
    finishOpening();
    await start;
    expect(nativeCamera.recorder).not.toBeNull();
  });

  test('rejects a second start', async () => {
    await startRecording();
    await expect(startRecording()).rejects.toThrow('while recording');
  });

  test('can start after a failed start', async () => {
    nativeCamera.startError = new Error('VideoOutput is not yet connected');
    await expect(startRecording()).rejects.toThrow('not yet connected');
    nativeCamera.startError = null;
    await expect(startRecording()).resolves.toBeUndefined();
  });
});

describe('toLiveFrame', () => {
  test('counts from the first frame before a recording', () => {
    deliverFrame(-3000);
    expect(deliverFrame(-1000)).toEqual({ t: 2000, isRecorded: false });
  });

  test('sets isRecorded to false for a frame that was captured before the video began', async () => {
    await startRecording();
    expect(deliverFrame(-40, { delayMs: 100 }).isRecorded).toBe(false);
  });

  test('sets isRecorded to false until the encoder has written one', async () => {
    await startRecording();
    expect(deliverFrame(30, { lagMs: 60 }).isRecorded).toBe(false);
  });

  test('returns video time regardless of how long inference took', async () => {
    await startRecording();
    expect(deliverFrame(200, { delayMs: 300 })).toEqual({ t: 200, isRecorded: true });
  });

  test('is not shifted by a frame that waited long for the worklet', async () => {
    deliverFrame(-100);
    await startRecording();
    deliverFrame(200, { queueMs: 100 });
    expect(deliverFrame(400).t).toBe(400);
  });

  test("estimates timeZeroMs from the encoder's smallest lag", async () => {
    await startRecording();
    deliverFrame(200, { lagMs: 90 });
    deliverFrame(400, { lagMs: 10 });
    expect(deliverFrame(600, { lagMs: 70 }).t).toBe(590);
  });

  test('does not change timeZeroMs after the first second', async () => {
    await startRecording();
    deliverFrame(200);
    expect(deliverFrame(5000, { lagMs: -400 }).t).toBe(5000);
  });

  test('sets isRecorded to false after the stop', async () => {
    await startRecording();
    deliverFrame(200);
    await cameraRecorder.stopRecording();
    expect(deliverFrame(400).isRecorded).toBe(false);
  });
});
