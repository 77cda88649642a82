import { transformSkeleton } from '@/figure/overlay/repPoser';
import { getLeanDeg, getJoint } from '@/figure/overlay/rig';
import { createViewTransform } from '@/figure/projection';
import { toPlainText } from '@/reportText/richText';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { editKeypoints, findRepSpan, slowLifts } from '@/test/fixtures/sequenceEdits';
import { createTestServices } from '@/test/support/createTestServices';
import { filmAnalyzedSet } from '@/test/support/setFixtures';
import { getSetPair } from '@/useCases/filming/getSetPair';
import { listDifferenceRows } from './differenceRows';
import { formatPairHeadline } from './pairHeadline';
import { getPairNames } from './pairNames';
import { createPairScene, createPairSource } from './pairScene';

const DAY_MS = 86_400_000;
const SETUP = { profileId: 'bodyweight-squat', cameraAngle: 'side' } as const;

function createSquats(leanDegs = [0, 0, 0], cameraAngle = 'side') {
  const faults = leanDegs.map((trunkLeanDeg, repIndex) => ({ repIndex, trunkLeanDeg }));
  return createSquatSequence({
    cameraAngle,
    repCount: leanDegs.length,
    faults,
    framesPerSecond: 15,
  });
}

const UPRIGHT = createSquats();
const LEANING = createSquats([14, 15, 16]);

/** Films UPRIGHT at 100 kg, and then `sequence` gapMs later. */
async function createPair(sequence, { gapMs = 60_000, weightKg = 110, cameraAngle = 'side' } = {}) {
  const services = createTestServices();
  const reference = await filmAnalyzedSet(services, { sequence: UPRIGHT, weightKg: 100 });
  services.clock.advance(gapMs);
  const current = await filmAnalyzedSet(services, { sequence, weightKg, cameraAngle });
  const pair = await getSetPair(services, { setId: current.id, referenceSetId: reference.id });
  const { qualifier } = getPairNames(pair, 'kg', current.localDate);
  const rows = listDifferenceRows(pair);
  const getRow = (id) => rows.find((row) => row.id === id);
  const createScene = (id) =>
    createPairScene(
      {
        reference: createPairSource(UPRIGHT, pair.reference.setup, pair.reference.report),
        current: createPairSource(sequence, pair.current.setup, pair.current.report),
      },
      getRow(id).measure,
      getRow(id).isFlagged,
    );
  const headline = toPlainText(formatPairHeadline(pair, qualifier).text);
  return { pair, rows, getRow, createScene, headline };
}

describe('the headline', () => {
  test('quotes the change in the table', async () => {
    const { headline, getRow } = await createPair(LEANING);

    expect(headline).toBe(
      `Leaned ${getRow('trunk').changeText.slice(1)} further forward at 110 kg`,
    );
  });

  test('says "about" and names the day for equal weights on different days', async () => {
    const { headline } = await createPair(LEANING, { gapMs: DAY_MS, weightKg: 100 });

    expect(headline).toMatch(/^Leaned about 1\d° further forward today$/);
  });

  test('names a slower lift when the positions are alike', async () => {
    const { headline, getRow } = await createPair(slowLifts(UPRIGHT, SETUP, [2, 2, 2]));

    expect(headline).toBe(`Lifting time ${getRow('lifting').changeText.slice(1)} longer at 110 kg`);
  });

  test('names no change for equal sets', async () => {
    expect((await createPair(UPRIGHT)).headline).toBe('Similar positions in both sets');
  });
});

describe('the rows', () => {
  test("have the report's flag against the best set", async () => {
    expect((await createPair(LEANING)).getRow('trunk').isFlagged).toBe(true);
  });

  test('have no flag across days, even from the same position', async () => {
    const { rows } = await createPair(LEANING, { gapMs: DAY_MS });

    expect(rows.filter((row) => row.isFlagged)).toEqual([]);
  });

  test('count the reps of a fact in both sets', async () => {
    const { getRow } = await createPair(createSquats([0, 0, 0, 0]));

    expect(getRow('depth-fact')).toMatchObject({
      referenceText: '3/3',
      currentText: '4/4',
      changeText: null,
    });
  });

  test('are only timings between the side and the front', async () => {
    const { rows } = await createPair(createSquats([0, 0, 0], 'front'), { cameraAngle: 'front' });

    expect(rows.map((row) => row.id)).toEqual(['lifting', 'lowering']);
  });
});

describe('the scene', () => {
  test('draws each best rep at its labelled angle, when the sets face opposite ways', async () => {
    const mirrored = editKeypoints(LEANING, /./, ({ x }) => ({ x: 1 - x }));
    const { comparison, overlay } = (await createPair(mirrored)).createScene('trunk');
    const getErrorDeg = (poses, { value }) => {
      const rig = transformSkeleton(
        poses[overlay.keyIndex].joints,
        createViewTransform(overlay.view),
      );
      return Math.abs(getLeanDeg(getJoint(rig, 'hip'), getJoint(rig, 'shoulder')) - value);
    };

    expect(getErrorDeg(overlay.subjectPoses, comparison.subject)).toBeLessThan(1);
    expect(getErrorDeg(overlay.referencePoses, comparison.reference)).toBeLessThan(1);
    expect(comparison.subject.value - comparison.reference.value).toBeGreaterThan(10);
  });

  test('shows a measured rep when another was hidden', async () => {
    const sequence = editKeypoints(
      UPRIGHT,
      /Ear/,
      () => ({ confidence: 0.1 }),
      findRepSpan(UPRIGHT, SETUP, 0),
    );
    const { comparison } = (await createPair(sequence)).createScene('headNeck');

    expect(comparison.subject).toMatchObject({ rep: { index: 1 }, value: expect.any(Number) });
  });

  test('has no overlay between the side and the front', async () => {
    const { createScene } = await createPair(createSquats([0, 0, 0], 'front'), {
      cameraAngle: 'front',
    });

    expect(createScene('lifting').overlay).toBeNull();
  });
});
