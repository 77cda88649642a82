import { createTestServices } from '@/test/support/createTestServices';
import { filmSet } from '@/test/support/setFixtures';
import { analyzeSet } from './analyzeSet';
import { pickVideoForImport } from './importVideo';
import { deleteSetVideo } from './storage';

const UNTRACKED_SEQUENCE = { width: 360, height: 640, frames: [] };
const FAILING_MODEL = { runInference: () => Promise.reject(new Error('Invoke failed.')) };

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
