import { createTemporaryDirectory } from '@/test/cli/support';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { analyzeFile } from './analyzeFile';
import { formatReport } from './formatReport';

const { directory, getPath, writeFile } = createTemporaryDirectory();
const SETUP = {
  exerciseId: 'bodyweight-squat',
  profileId: 'bodyweight-squat',
  cameraAngle: 'side',
};

const toKeypointJson = (frames) => JSON.stringify({ width: 288, height: 512, frames });

async function formatSquats(options) {
  const filePath = writeFile('set.json', JSON.stringify(createSquatSequence(options)));
  return formatReport(await analyzeFile(filePath, SETUP), SETUP);
}

describe('the readable report', () => {
  test('names the flagged metric and numbers its rep from 1', async () => {
    const text = await formatSquats({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] });
    expect(text).toMatch(/^Trunk angle +FLAGGED +rep 4 +At the bottom, rep 4 leaned/m);
  });

  test('says that the reps matched when no metric is flagged', async () => {
    expect(await formatSquats({})).toContain('All 5 reps matched');
  });

  test('says that one rep cannot be compared', async () => {
    expect(await formatSquats({ repCount: 1 })).toContain('One rep, nothing to compare');
  });

  test('gives the reason for a failed analysis', async () => {
    expect(await formatSquats({ repCount: 0 })).toContain('A person was found, but no reps');
  });

  test('suggests the angle that the set was filmed from', async () => {
    expect(await formatSquats({ cameraAngle: 'front' })).toContain('Try --angle front.');
  });
});

describe('a reference file', () => {
  async function analyzeLeaningSet(referenceOptions) {
    const faults = [0, 1, 2].map((repIndex) => ({ repIndex, trunkLeanDeg: 14 }));
    const writeSet = (name, options) =>
      writeFile(name, JSON.stringify(createSquatSequence({ repCount: 3, ...options })));
    const referencePath = writeSet('reference.json', referenceOptions);
    return analyzeFile(writeSet('leaning.json', { faults }), SETUP, { referencePath });
  }

  test('flags a fault that every rep shares', async () => {
    const { setComparison } = await analyzeLeaningSet({});
    expect(setComparison.metrics.filter(({ state }) => state === 'flagged')).toMatchObject([
      { metric: 'trunk', tolerance: 8, text: expect.stringContaining('14° further forward') },
    ]);
  });

  test('gives the headline of the readable report', async () => {
    expect(formatReport(await analyzeLeaningSet({}), SETUP)).toContain(
      'Chest dropped vs your best set',
    );
  });

  test('confirms the live cue that it caused', async () => {
    const text = formatReport(await analyzeLeaningSet({}), SETUP);
    expect(text).toMatch(/Live cue at .*"$/);
  });

  test('without reps compares nothing', async () => {
    const { setComparison } = await analyzeLeaningSet({ repCount: 0 });
    expect(setComparison).toMatchObject({ isSamePosition: false, metrics: [] });
  });
});

describe('an unusable file', () => {
  test.each([
    ['a missing video', () => getPath('missing.mp4'), 'missing.mp4 does not exist.'],
    ['a directory', () => directory, 'is not a file.'],
    ['an empty video', () => writeFile('empty.mp4', ''), 'empty.mp4 is empty.'],
    ['truncated JSON', () => writeFile('a.json', '{"width":'), /is not a keypoint file: .*JSON/],
    [
      'a frame without its keypoints',
      () => writeFile('b.json', toKeypointJson([{ t: 0, joints: {} }])),
      /is not a keypoint file: .*frames\[0\]\.joints/,
    ],
    [
      'frames out of order',
      () => writeFile('c.json', toKeypointJson([9, 3].map((t) => ({ t, joints: null })))),
      'frames[1].t is 3; expected at least 9.',
    ],
  ])('is refused with its cause: %s', async (_, createFile, message) => {
    await expect(analyzeFile(createFile(), SETUP)).rejects.toThrow(message);
  });
});
