import { HEATMAP_SIZE, LANDMARK_COUNT } from '@/pose/poseModel';
import { createTestServices } from '@/test/support/createTestServices';
import { filmSet } from '@/test/support/setFixtures';
import { analyzeSet } from './analyzeSet';
import { pickVideoForImport } from './importVideo';
import { deleteSetVideo } from './storage';
import { trackSavedVideo } from './trackSavedVideo';

const UNTRACKED_SEQUENCE = { width: 360, height: 640, frames: [] };
const FAILING_MODEL = { runInference: () => Promise.reject(new Error('Invoke failed.')) };
const SETUP = { exerciseId: 'back-squat', profileId: 'back-squat', cameraAngle: 'side' };
const NO_BODY_OUTPUTS = {
  landmarks: new Float32Array(LANDMARK_COUNT * 5),
  poseFlag: new Float32Array(1),
  heatmap: new Float32Array(HEATMAP_SIZE ** 2 * LANDMARK_COUNT).fill(-10),
  worldLandmarks: new Float32Array(LANDMARK_COUNT * 3),
};
const NO_BODY_MODEL = { runInference: async () => NO_BODY_OUTPUTS };

async function analyzeFromVideo({ decoderError = null } = {}) {
  const services = createTestServices({ loadPoseModel: async () => FAILING_MODEL });
  const set = await filmSet(services, { sequence: UNTRACKED_SEQUENCE });
  if (decoderError) services.videoDecoder.decodeFrames = () => Promise.reject(decoderError);
  const { outcome } = await analyzeSet(services, { setId: set.id });
  return { outcome, logEntries: services.logger.listEntries() };
}

test('analyzeSet returns trackingError when the model throws', async () => {
  expect((await analyzeFromVideo()).outcome).toBe('trackingError');
});

test('analyzeSet logs an exception of the model', async () => {
  expect((await analyzeFromVideo()).logEntries).toMatchObject([{ operation: 'trackVideo' }]);
});

test.each([
  ['videoUnreadable', 'Failed to generate thumbnail'],
  ['storageFull', 'write failed: ENOSPC'],
])('analyzeSet returns %s when the decoder throws "%s"', async (expectedOutcome, message) => {
  const { outcome } = await analyzeFromVideo({ decoderError: new Error(message) });
  expect(outcome).toBe(expectedOutcome);
});

describe('after a failed request to the decoder', () => {
  /** Returns the times that were tracked in a video whose requests fail while shouldFail(timesMs). */
  async function trackWithFailures(shouldFail) {
    const services = createTestServices({ loadPoseModel: async () => NO_BODY_MODEL });
    services.videoStorage.writeVideo('set.mp4', { durationMs: 10_000 });
    const { videoDecoder } = services;
    const decodeFrames = videoDecoder.decodeFrames.bind(videoDecoder);
    videoDecoder.decodeFrames = (request, onFrame) =>
      shouldFail(request.timesMs)
        ? Promise.reject(new Error('Cannot Decode'))
        : decodeFrames(request, onFrame);
    const uri = await services.videoStorage.getUri('set.mp4');
    const result = await trackSavedVideo(services, { uri, setup: SETUP });
    return { ...result, requests: videoDecoder.requests };
  }

  test('tracking resumes without decoding earlier frames again', async () => {
    const shouldFail = jest.fn().mockReturnValueOnce(false).mockReturnValueOnce(true);
    const { sequence, requests } = await trackWithFailures(shouldFail);
    const decodedTimesMs = requests.flatMap(({ timesMs }) => timesMs);
    expect(sequence.frames).toHaveLength(150);
    expect(new Set(decodedTimesMs).size).toBe(decodedTimesMs.length);
  });

  test('only the frame that always fails is lost', async () => {
    const { sequence } = await trackWithFailures((timesMs) => timesMs.includes(4000));
    expect(sequence.frames).toHaveLength(149);
  });

  test('a video that stays undecodable is unreadable', async () => {
    const { outcome } = await trackWithFailures((timesMs) => timesMs.at(-1) > 4000);
    expect(outcome).toBe('videoUnreadable');
  });
});

test('analyzeSet returns analysisError when the analysis throws', async () => {
  const services = createTestServices();
  const { id: setId } = await filmSet(services);
  // Without a video the stored keypoints are analyzed, so the invalid id reaches only the analysis.
  await deleteSetVideo(services, { setId });
  await services.database.write(async ({ sets }) =>
    sets.update(await sets.get(setId), { profileId: 'unknown-profile' }),
  );
  expect(await analyzeSet(services, { setId })).toEqual({ outcome: 'analysisError' });
});

test('pickVideoForImport rejects when the picker throws', async () => {
  const services = createTestServices();
  services.videoPicker.pickVideo = () => Promise.reject(new Error('The download failed.'));
  await expect(pickVideoForImport(services)).rejects.toThrow('The download failed.');
});
