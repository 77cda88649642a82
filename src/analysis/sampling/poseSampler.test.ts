import { getProfile } from '@/exercises/profiles/catalog';
import {
  createJoints,
  getOppositeName,
  hideLifter,
  mapJoints,
  resampleSequence,
} from '@/scripts/evaluate/sequenceTransforms';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { createRest, editKeypoints, getStartJoints } from '@/test/fixtures/sequenceEdits';
import { sampleSequence } from './poseSampler';

const squats = createSquatSequence({ cameraAngle: 'front', repCount: 2, framesPerSecond: 15 });

function sampleSquats(sequence) {
  return sampleSequence(sequence, getProfile('bodyweight-squat'));
}

function listGapTimesMs(sequence) {
  return sampleSquats(sequence).flatMap((sample) => (sample.isBesideGap ? sample.timeMs : []));
}

describe('gaps', () => {
  test('the samples on both sides of 0.3 s without a person are marked', () => {
    expect(listGapTimesMs(hideLifter(squats, { fromMs: 2010, toMs: 2310 }))).toEqual([2000, 2333]);
  });

  test('two dropped frames are no gap', () => {
    expect(listGapTimesMs(hideLifter(squats, { fromMs: 2010, toMs: 2150 }))).toEqual([]);
  });

  test('a stream of 4 frames a second has no gap', () => {
    const frames = squats.frames.map(({ t, joints }) => ({ t: t * 4, joints }));
    expect(listGapTimesMs({ ...squats, frames })).toEqual([]);
  });

  test('frames whose confidence collapses briefly are skipped', () => {
    const span = { fromMs: 2010, toMs: 2150 };
    const collapsed = editKeypoints(squats, /./, () => ({ confidence: 0.2 }), span);
    expect(sampleSquats(collapsed)).toHaveLength(squats.frames.length - 2);
  });
});

describe('reused poses', () => {
  const REUSED_INDICES = [31, 32, 33];
  const rest = resampleSequence(createRest(squats, 4000), 15);
  const drifting = mapJoints(rest, (joints, timeMs) =>
    createJoints((name) => ({ ...joints[name], x: joints[name].x + timeMs / 40_000 })),
  );
  const reused = {
    ...drifting,
    frames: drifting.frames.map(({ t, joints }, index) => ({
      t,
      joints: REUSED_INDICES.includes(index) ? drifting.frames[30].joints : joints,
    })),
  };
  const listHipXs = (sequence) => sampleSquats(sequence).map(({ left }) => left.hip.x);

  test('a steady movement is sampled as if every pose had been inferred', () => {
    expect(listHipXs(reused)).toEqual(listHipXs(drifting).map((x) => expect.closeTo(x)));
  });

  test('only their samples are marked', () => {
    const indices = sampleSquats(reused).flatMap(({ isReused }, index) => (isReused ? index : []));
    expect(indices).toEqual(REUSED_INDICES);
  });

  test('they are not interpolated toward a pose after a gap', () => {
    const hidden = hideLifter(reused, { fromMs: reused.frames[34].t, toMs: 3000 });
    expect(listHipXs(hidden)[33]).toBe(listHipXs(drifting)[30]);
  });

  test('those at the end of a recording are sampled', () => {
    expect(sampleSquats({ ...reused, frames: reused.frames.slice(0, 34) })).toHaveLength(34);
  });

  test('the copy of a frame that came too early to be sampled has the time of that frame', () => {
    const [first, second] = drifting.frames;
    const frames = [first, { ...second, t: 40 }, { ...second, t: 80 }];
    expect(sampleSquats({ ...drifting, frames }).map(({ timeMs }) => timeMs)).toEqual([0, 40]);
  });

  test('they do not spread an outlier past the median filter', () => {
    const outlierMs = reused.frames[34].t;
    const span = { fromMs: outlierMs, toMs: outlierMs };
    const xs = listHipXs(editKeypoints(reused, /leftHip/, ({ x }) => ({ x: x + 0.2 }), span));
    const errorsPx = listHipXs(drifting).map((x, index) => Math.abs(xs[index] - x));
    expect(Math.max(...errorsPx)).toBeLessThan(1);
  });

  test('they are not interpolated toward exchanged sides', () => {
    const exchanged = mapJoints(reused, (joints, timeMs) =>
      timeMs === reused.frames[34].t
        ? createJoints((name) => joints[getOppositeName(name)])
        : joints,
    );
    expect(listHipXs(exchanged)).toEqual(listHipXs(reused));
  });
});

describe('hidden keypoints', () => {
  test('a lasting drop in confidence is sampled', () => {
    const dimmed = editKeypoints(squats, /./, () => ({ confidence: 0.2 }), { fromMs: 2010 });
    expect(sampleSquats(dimmed).at(-1).timeMs).toBe(squats.frames.at(-1).t);
  });

  test('a keypoint outside the frame has no confidence', () => {
    const [sample] = sampleSquats(editKeypoints(squats, /Toe/, () => ({ y: 1.1 })));
    expect(sample.left.toe.confidence).toBe(0);
  });

  test('the scale comes from the shoulders when the trunk points at the camera', () => {
    const { y } = getStartJoints(squats).leftShoulder;
    const [foreshortened] = sampleSquats(editKeypoints(squats, /Hip/, () => ({ y })));
    expect(foreshortened.scale).toBeGreaterThan(0.7 * sampleSquats(squats)[0].scale);
  });

  /** The share of a hidden shoulder's jump that has reached the signal of a press after afterMs. */
  function getFollowedFraction(afterMs) {
    const rest = createRest(squats, 1000 + afterMs);
    const hide = ({ y }) => ({ y: y + 0.1, confidence: 0.3 });
    const hidden = editKeypoints(rest, /Shoulder/, hide, { fromMs: 1000 });
    const samples = sampleSequence(hidden, getProfile('barbell-bench-press'));
    return Math.abs(samples.at(-1).signal - samples[0].signal) / (0.1 * squats.height);
  }

  test('the signal hardly follows an origin that is hidden briefly', () => {
    expect(getFollowedFraction(400)).toBeLessThan(0.5);
  });

  test('the signal follows an origin that stays hidden', () => {
    expect(getFollowedFraction(5000)).toBeGreaterThan(0.9);
  });
});

describe('left and right', () => {
  function exchangeSides(sequence, fromMs, toMs) {
    return mapJoints(sequence, (joints, timeMs) =>
      timeMs >= fromMs && timeMs <= toMs
        ? createJoints((name) => joints[getOppositeName(name)])
        : joints,
    );
  }

  function listLeftXs(sequence, bodyPart) {
    return sampleSquats(sequence).map((sample) => sample.unfiltered.left[bodyPart].x);
  }

  function listTrueLeftXs(sequence, name) {
    return sequence.frames.map(({ joints }) => joints[name].x * sequence.width);
  }

  test('an exchange of a second is undone', () => {
    expect(listLeftXs(exchangeSides(squats, 3000, 4000), 'knee')).toEqual(
      listTrueLeftXs(squats, 'leftKnee'),
    );
  });

  test('an exchange in the first frames does not decide the whole set', () => {
    const xs = listLeftXs(exchangeSides(squats, 0, 200), 'knee');
    expect(xs.slice(10)).toEqual(listTrueLeftXs(squats, 'leftKnee').slice(10));
  });

  test('a knee that suddenly caves past the midline stays on its side', () => {
    const caved = editKeypoints(squats, /leftKnee/, ({ x }) => ({ x: 1 - x }), { fromMs: 3000 });
    expect(listLeftXs(caved, 'knee')).toEqual(listTrueLeftXs(caved, 'leftKnee'));
  });

  test('legs that pass each other in a side view are not exchanged', () => {
    const standing = createRest(createSquatSequence({ repCount: 1 }), 4000);
    const stepping = mapJoints(standing, (joints, timeMs) =>
      createJoints((name) => {
        const stride = /Knee|Ankle|Toe/.test(name) ? 0.2 * Math.sin((timeMs + 33) / 159) : 0;
        const keypoint = joints[name.replace('right', 'left')];
        return { ...keypoint, x: keypoint.x + (name.startsWith('left') ? stride : -stride) };
      }),
    );
    const sampled = { ...stepping, frames: stepping.frames.filter((_, index) => index % 2 === 0) };
    expect(listLeftXs(sampled, 'ankle')).toEqual(listTrueLeftXs(sampled, 'leftAnkle'));
  });
});
