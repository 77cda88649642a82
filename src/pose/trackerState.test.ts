import { toRadians } from '@/math/angles';
import { KEYPOINT_NAMES } from './poseSequence';
import { computeRegionOffset } from './region';
import { createTrackerState, getNextRegion, startFrame, updateTracker } from './trackerState';

const SIZE = { width: 512, height: 288 };
const FRAME_INTERVAL_MS = 100;
const SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };

function createBody(name, { x = 256, size = 340, tiltDeg = 0, score = 0.8, wristY = 0.4 } = {}) {
  const getKeypoint = (keypointName) => {
    const y = keypointName.endsWith('Wrist') ? wristY : 0.5;
    return { x: x / SIZE.width, y, z: 0, confidence: score };
  };
  const joints = Object.fromEntries(KEYPOINT_NAMES.map((key) => [key, getKeypoint(key)]));
  const region = { centerX: x, centerY: 144, size, rotation: toRadians(tiltDeg) };
  return { name, joints, region, score };
}

/** Like the model, finds the body nearest the center of a region that roughly fits it. */
function findBody(bodies, region) {
  const getOffset = (body) => computeRegionOffset(body.region, region);
  const isInView = (body) =>
    getOffset(body) < 0.25 && Math.abs(body.region.rotation - region.rotation) < 0.7;
  return bodies.filter(isInView).sort((a, b) => getOffset(a) - getOffset(b))[0] ?? null;
}

/** Returns, per frame, the name of the tracked body and the number of inferences. */
function trackScene({ setup = SQUAT, durationMs = 100, searchBudget = Infinity, getBodies }) {
  let state = createTrackerState(setup);
  const frames = [];
  for (let timestampMs = 0; timestampMs < durationMs; timestampMs += FRAME_INTERVAL_MS) {
    const bodies = getBodies(timestampMs);
    let inferenceCount = 0;
    state = startFrame(state, { ...SIZE, timestampMs }, searchBudget);
    for (let region = getNextRegion(state); region; region = getNextRegion(state)) {
      state = updateTracker(state, findBody(bodies, region));
      inferenceCount++;
    }
    const name = state.estimate?.name ?? null;
    frames.push({ name, inferenceCount });
  }
  return { frames, state, names: frames.map(({ name }) => name) };
}

const lifter = createBody('lifter');
const bystander = createBody('bystander', { x: 420, size: 220, score: 0.9 });

describe('track acquisition', () => {
  test('an unlimited search finds a body at the edge on the first frame', () => {
    expect(trackScene({ getBodies: () => [bystander] }).names).toEqual(['bystander']);
  });

  test('a live search finds a body at the edge within a second', () => {
    const { names } = trackScene({
      durationMs: 1000,
      searchBudget: 1,
      getBodies: () => [bystander],
    });
    expect(names.at(-1)).toBe('bystander');
  });

  test('a live frame never takes more than two inferences', () => {
    const scene = trackScene({ durationMs: 9000, searchBudget: 1, getBodies: () => [bystander] });
    expect(Math.max(...scene.frames.map(({ inferenceCount }) => inferenceCount))).toBe(2);
  });

  test('a well-framed lifter takes one inference per frame once found', () => {
    const { frames } = trackScene({ durationMs: 9000, getBodies: () => [lifter] });
    expect(frames.slice(1).every(({ inferenceCount }) => inferenceCount === 1)).toBe(true);
  });

  test('an estimate with a low score is never tracked', () => {
    const furniture = createBody('furniture', { score: 0.35 });
    const { names } = trackScene({ durationMs: 2000, getBodies: () => [furniture] });
    expect(new Set(names)).toEqual(new Set([null]));
  });

  test.each([85, -85])('a lifter lying at %d° is found', (tiltDeg) => {
    const setup = { profileId: 'push-up', cameraAngle: 'side' };
    const { names } = trackScene({ setup, getBodies: () => [createBody('lifter', { tiltDeg })] });
    expect(names).toEqual(['lifter']);
  });
});

test('the first search selects the higher-ranked of two orientations, with no margin', () => {
  const setup = { profileId: 'dumbbell-bench-press', cameraAngle: 'side' };
  const bodies = [
    createBody('reversed', { tiltDeg: 80, score: 0.45 }),
    createBody('lifter', { x: 290, tiltDeg: -80, score: 0.5 }),
  ];
  expect(trackScene({ setup, getBodies: () => bodies }).names).toEqual(['lifter']);
});

test('a search does not restart the track on the body that it follows', () => {
  const { state } = trackScene({ durationMs: 9000, getBodies: () => [bystander] });
  expect(state.track.startMs).toBe(0);
});

test('a lifter who is smaller at the bottom of each rep starts no search', () => {
  const crouchedLifter = createBody('lifter', { size: 260, score: 0.6 });
  const getBodies = (timeMs) => [timeMs % 3000 < 1500 ? lifter : crouchedLifter];
  const { state } = trackScene({ durationMs: 12_000, getBodies });
  expect(state.searchStartMs).toBe(0);
});

describe('other people', () => {
  test('a partly occluded lifter outranks a bystander with a higher score', () => {
    const hiddenLifter = createBody('lifter', { score: 0.5 });
    const { names } = trackScene({ durationMs: 9000, getBodies: () => [bystander, hiddenLifter] });
    expect(new Set(names)).toEqual(new Set(['lifter']));
  });

  test('the track switches from a bystander to a lifter who enters the frame', () => {
    const getBodies = (timeMs) => (timeMs < 1000 ? [bystander] : [bystander, lifter]);
    expect(trackScene({ durationMs: 4000, getBodies }).names.at(-1)).toBe('lifter');
  });

  test('a lying lifter is chosen over a standing spotter', () => {
    const setup = { profileId: 'barbell-bench-press', cameraAngle: 'side' };
    const bodies = [
      createBody('spotter'),
      createBody('lifter', { x: 300, tiltDeg: 90, score: 0.5 }),
    ];
    expect(trackScene({ setup, getBodies: () => bodies }).names).toEqual(['lifter']);
  });

  test('from the foot end, wrist height distinguishes the lifter from the spotter', () => {
    const setup = { profileId: 'barbell-bench-press', cameraAngle: 'foot' };
    const bodies = [createBody('spotter', { wristY: 0.8 }), createBody('lifter', { x: 330 })];
    expect(trackScene({ setup, getBodies: () => bodies }).names).toEqual(['lifter']);
  });

  test('the track returns to the lifter after switching to an occluding passer-by', () => {
    const getBodies = (timeMs) => {
      const x = 56 + timeMs / 10;
      const passerBy = createBody('passerBy', { x });
      return Math.abs(x - 256) <= 30 ? [passerBy] : [lifter, passerBy];
    };
    const { names } = trackScene({ durationMs: 4000, getBodies });
    expect(new Set(names.slice(28))).toEqual(new Set(['lifter']));
  });

  test('a bystander does not replace a lifter who is lost for a second', () => {
    const getBodies = (timeMs) => (timeMs < 1000 ? [bystander, lifter] : [bystander]);
    expect(trackScene({ durationMs: 2000, getBodies }).names).not.toContain('bystander');
  });
});

describe('track loss', () => {
  test('a lifter who reappears in the same position is tracked on that frame', () => {
    const getBodies = (timeMs) => (timeMs === 500 ? [] : [lifter]);
    const { names } = trackScene({ durationMs: 700, searchBudget: 1, getBodies });
    expect(names.at(-1)).toBe('lifter');
  });

  test('a lifter who reappears elsewhere is found again', () => {
    const movedLifter = createBody('lifter', { x: 100 });
    const getBodies = (timeMs) => [timeMs < 1000 ? lifter : movedLifter];
    expect(trackScene({ durationMs: 4000, getBodies }).names.at(-1)).toBe('lifter');
  });

  test.each([
    ['the frame size changes', { width: 288, height: 512, timestampMs: 600 }],
    ['time runs backward', { ...SIZE, timestampMs: 0 }],
  ])('startFrame resets track when %s', (_, frame) => {
    const { state } = trackScene({ durationMs: 500, getBodies: () => [lifter] });
    expect(startFrame(state, frame, 1).track).toBeNull();
  });
});

describe('the sampled region', () => {
  const getBodies = (timeMs) => [createBody('lifter', { x: timeMs === 0 ? 256 : 266 })];

  test('equals the estimate for a standing lifter', () => {
    const { state } = trackScene({ durationMs: 200, getBodies });
    expect(state.track.region.centerX).toBe(266);
  });

  test('is averaged over frames for a seated lifter', () => {
    const setup = { profileId: 'seated-cable-row', cameraAngle: 'side' };
    const { state } = trackScene({ setup, durationMs: 200, getBodies });
    expect(state.track.region.centerX).toBeLessThan(258);
  });
});
