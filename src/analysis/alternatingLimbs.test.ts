import { createDemonstrationSet } from '@/dev/figure/demonstrationSet';
import { projectSet } from '@/dev/figure/projectSet';
import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { findReps } from '@/test/fixtures/repSets';
import { addJitter, editKeypoints } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from './analyzeSequence';
import { replayLiveCue } from './live/liveAnalyzer';
import { countReps } from './segmentation/detectReps';

const REP_COUNT = 6;

/** A demonstration whose joints editJoints replaces. */
function createEditedSet(options, editJoints) {
  const set = createDemonstrationSet({ ...options, repCount: REP_COUNT, framesPerSecond: 15 });
  const getPose = (timeMs) => ({ ...set.getPose(timeMs), joints: editJoints(set, timeMs) });
  return projectSet({ ...set, getPose });
}

function analyzeEditedSet(options, editJoints) {
  const sequence = createEditedSet(options, editJoints);
  return { report: analyzeSequence(sequence, options), cue: replayLiveCue(sequence, options) };
}

const findRepIndex = ({ reps }, timeMs) => reps.findLastIndex((rep) => rep.startMs <= timeMs);

/** Takes the arm of `side` from the pose at timeMs. */
function getArm(set, side, timeMs) {
  const { joints } = set.getPose(timeMs);
  return { [`${side}Elbow`]: joints[`${side}Elbow`], [`${side}Wrist`]: joints[`${side}Wrist`] };
}

function alternateArms(set, timeMs) {
  const waitingSide = findRepIndex(set, timeMs) % 2 ? 'left' : 'right';
  return { ...set.getPose(timeMs).joints, ...getArm(set, waitingSide, 0) };
}

/** Each arm takes two reps' time for a curl, so that one rises while the other falls. */
function overlapArms(set, timeMs) {
  const arms = ['right', 'left'].map((side, parity) => {
    const nearestRep = set.reps
      .filter((_, index) => index % 2 === parity)
      .sort((a, b) => Math.abs(a.turnaroundMs - timeMs) - Math.abs(b.turnaroundMs - timeMs))[0];
    const { startMs, turnaroundMs, endMs } = nearestRep;
    const fraction = Math.min(1, Math.abs(timeMs - turnaroundMs) / (endMs - startMs));
    return getArm(set, side, turnaroundMs - fraction * (turnaroundMs - startMs));
  });
  return Object.assign({}, set.getPose(timeMs).joints, ...arms);
}

function alternateLegs(set, timeMs) {
  const { joints } = set.getPose(timeMs);
  if (findRepIndex(set, timeMs) % 2 !== 1) return joints;
  return Object.fromEntries(
    KEYPOINT_NAMES.map((name) => {
      const joint =
        joints[name.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left'))];
      return [name, { ...joint, x: -joint.x }];
    }),
  );
}

describe.each([
  ['curls with alternating arms', 'biceps-curl', alternateArms],
  ['curls with overlapping arms', 'biceps-curl', overlapArms],
  ['lunges with alternating legs', 'lunge', alternateLegs],
  ['reverse lunges with alternating legs', 'reverse-lunge', alternateLegs],
])('%s', (_, profileId, editJoints) => {
  test.each(['side', 'oblique', 'front'])(
    'have every rep, no flag and no cue (%s)',
    (cameraAngle) => {
      const { report, cue } = analyzeEditedSet({ profileId, cameraAngle }, editJoints);
      expect([report.reps.length, getFlaggedMetrics(report), cue]).toEqual([REP_COUNT, [], null]);
    },
  );

  test.each(['side', 'oblique', 'front'])(
    'have every rep with noisy keypoints (%s)',
    (cameraAngle) => {
      const setup = { profileId, cameraAngle };
      expect(countReps(addJitter(createEditedSet(setup, editJoints), 6), setup)).toBe(REP_COUNT);
    },
  );
});

test.each([2, 3])('a short curl is flagged on either arm (rep index %i)', (repIndex) => {
  const faults = [{ repIndex, deviation: { depth: 45 } }];
  const options = { profileId: 'biceps-curl', cameraAngle: 'oblique', faults };
  const { report } = analyzeEditedSet(options, alternateArms);
  expect(getMetricResult(report, 'depth').flaggedRepIndices).toEqual([repIndex]);
});

test.each([2, 3])('a knee that drifts in is flagged on either leg (rep index %i)', (repIndex) => {
  const faults = [{ repIndex, deviation: { kneePath: 18 } }];
  const { report } = analyzeEditedSet(
    { profileId: 'lunge', cameraAngle: 'front', faults },
    alternateLegs,
  );
  expect(getMetricResult(report, 'kneePath').flaggedRepIndices).toEqual([repIndex]);
});

test('curls of the far arm count although the body half hides it', () => {
  const setup = { profileId: 'biceps-curl', cameraAngle: 'side' };
  const hide = (_, timeMs) => ({ confidence: 0.3 + 0.15 * Math.sin(timeMs / 130) });
  const sequence = editKeypoints(createEditedSet(setup, alternateArms), /leftWrist/, hide);
  expect(findReps(sequence, setup).map((rep) => rep.isPartial)).toEqual(
    Array(REP_COUNT).fill(false),
  );
});

test('symmetry does not apply to alternating arms', () => {
  const { report } = analyzeEditedSet(
    { profileId: 'biceps-curl', cameraAngle: 'front' },
    alternateArms,
  );
  expect(getMetricResult(report, 'symmetry').state).toBe('notApplicable');
});

test('a lunge that lands elsewhere each time keeps its flag from 45°', () => {
  const faults = [{ repIndex: 3, deviation: { trunk: 24 } }];
  const driftForward = (set, timeMs) =>
    Object.fromEntries(
      Object.entries(set.getPose(timeMs).joints).map(([name, joint]) => [
        name,
        { ...joint, z: joint.z + (0.3 * timeMs) / set.durationMs },
      ]),
    );
  const { report } = analyzeEditedSet(
    { profileId: 'lunge', cameraAngle: 'oblique', faults },
    driftForward,
  );
  expect(getMetricResult(report, 'trunk').flaggedRepIndices).toEqual([3]);
});
