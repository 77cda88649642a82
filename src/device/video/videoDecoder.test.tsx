import { Paths } from 'expo-file-system';

import { resetAppState, setAppState } from '@/test/device/nativeAppState';
import { nativeVideo, resetNativeVideo } from '@/test/device/nativeVideo';
import { videoDecoder } from './videoDecoder';

jest.mock('expo-video', () => jest.requireActual('@/test/device/nativeVideo').expoVideo);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@/test/device/nativeVideo').expoImageManipulator,
);

const URI = 'file:///mock/document/videos/set.mp4';
const TIMES_MS = Array.from({ length: 20 }, (_, index) => index * 100);

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  resetAppState();
  resetNativeVideo();
});
// This releases the idle player.
afterEach(() => jest.runOnlyPendingTimers());

async function decodeFrames(request = {}, onFrame = () => {}) {
  const frames = [];
  await videoDecoder.decodeFrames(
    { uri: URI, timesMs: TIMES_MS, maxSize: 32, ...request },
    async (frame) => {
      frames.push(frame);
      onFrame();
    },
  );
  return frames;
}

describe('probeVideo', () => {
  test('returns the duration in milliseconds', async () => {
    expect(await videoDecoder.probeVideo(URI)).toEqual({ durationMs: 2000 });
  });

  test('rejects a file that does not load', async () => {
    nativeVideo.finalStatus = 'error';
    await expect(videoDecoder.probeVideo(URI)).rejects.toThrow('Source error');
  });

  test('rejects a file with no video track', async () => {
    nativeVideo.pictureDurationSec = 0;
    await expect(videoDecoder.probeVideo(URI)).rejects.toThrow('Failed to generate thumbnail');
  });

  test('rejects a file that never finishes loading', async () => {
    nativeVideo.finalStatus = 'loading';
    const result = videoDecoder.probeVideo(URI).catch((error) => error.message);
    await jest.runAllTimersAsync();
    expect(await result).toContain('within 15000 ms');
  });
});

describe('decodeFrames', () => {
  test('sets timestampMs to the requested times', async () => {
    expect((await decodeFrames()).map((frame) => frame.timestampMs)).toEqual(TIMES_MS);
  });

  test('returns the RGBA pixels of the requested time', async () => {
    const [, frame] = await decodeFrames({ timesMs: [0, 1500] });
    expect(frame).toMatchObject({ width: 18, height: 32, channelCount: 4 });
    expect(frame.data).toHaveLength(18 * 32 * 4);
    expect(Math.abs(frame.data[0] - 150)).toBeLessThan(3);
  });

  test('decodes to the end of a video whose audio track is longer than its video track', async () => {
    nativeVideo.pictureDurationSec = 1.9;
    expect(await decodeFrames({ timesMs: [1800, 1999] })).toHaveLength(2);
  });

  test('loads one player for consecutive requests', async () => {
    await decodeFrames({ timesMs: [0] });
    await decodeFrames({ timesMs: [100] });
    expect(nativeVideo.playerCount).toBe(1);
  });

  test('loads a new player after a failure', async () => {
    nativeVideo.onBatch = jest.fn().mockImplementationOnce(() => {
      throw new Error('Cannot Decode');
    });
    await expect(decodeFrames()).rejects.toThrow('Cannot Decode');
    await decodeFrames();
    expect(nativeVideo.playerCount).toBe(2);
  });

  test('resumes a batch that failed while the app was in the background', async () => {
    nativeVideo.onBatch = jest.fn().mockImplementationOnce(() => {
      setAppState('background');
      setTimeout(() => setAppState('active'), 50);
    });
    expect((await decodeFrames()).map((frame) => frame.timestampMs)).toEqual(TIMES_MS);
  });

  test('stops at the frame where the signal aborts', async () => {
    const controller = new AbortController();
    const frames = await decodeFrames({ signal: controller.signal }, () => controller.abort());
    expect(frames).toHaveLength(1);
  });

  test('releases every native object and temporary file', async () => {
    await decodeFrames();
    jest.runOnlyPendingTimers();
    expect(nativeVideo.liveObjects.size).toBe(0);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('releases every native object when onFrame fails', async () => {
    const failInference = () => {
      throw new Error('Inference failed.');
    };
    await expect(decodeFrames({}, failInference)).rejects.toThrow('Inference failed.');
    jest.runOnlyPendingTimers();
    expect(nativeVideo.liveObjects.size).toBe(0);
  });
});
