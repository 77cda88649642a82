import { BASE_PROFILES } from '@/exercises/profiles/catalog';
import { getOfferedAngles } from '@/exercises/visibility';
import { createDemonstrationSet } from './demonstrationSet';
import { projectFrame, projectSet } from './projectSet';
import { measureSkeleton } from './trueMeasurements';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };

const measurePoseAt = (set, timestampMs) => measureSkeleton(set.getPose(timestampMs).joints);

describe('createDemonstrationSet', () => {
  test('applies a fault to its rep alone', () => {
    const faults = [{ repIndex: 1, deviation: { trunk: 20 } }];
    const set = createDemonstrationSet({ ...SIDE_SQUAT, repCount: 3, faults });

    const leans = set.reps.map(({ turnaroundMs }) => measurePoseAt(set, turnaroundMs).trunkLean);

    expect(leans.map((lean) => Math.round(lean - leans[0]))).toEqual([0, 20, 0]);
  });

  test('has a fault that is read at the start in position before its rep begins', () => {
    const set = createDemonstrationSet({
      profileId: 'seated-dumbbell-shoulder-press',
      cameraAngle: 'front',
      repCount: 3,
      faults: [{ repIndex: 1, deviation: { depth: 30 } }],
    });

    const angles = set.reps.map(({ startMs }) => measurePoseAt(set, startMs - 1).armElevation);

    expect(angles.map((angle) => Math.round(angle - angles[0]))).toEqual([0, 30, 0]);
  });

  test('holds the start position in a set of no reps', () => {
    const set = createDemonstrationSet({ ...SIDE_SQUAT, repCount: 0 });

    expect(set.getPose(1500)).toEqual(set.getPose(0));
  });

  test('rejects a fault on a rep that the set lacks', () => {
    const faults = [{ repIndex: 5, faultIndex: 0 }];

    expect(() => createDemonstrationSet({ ...SIDE_SQUAT, faults })).toThrow(
      'repIndex is 5; expected 0 to 4',
    );
  });
});

describe('projectSet', () => {
  test.each(BASE_PROFILES)('keeps every keypoint of every fault of $id in frame', (profile) => {
    const faults = profile.faults.map((_, index) => ({ repIndex: index, faultIndex: index }));

    const coordinates = getOfferedAngles(profile)
      .map((cameraAngle) =>
        createDemonstrationSet({
          profileId: profile.id,
          cameraAngle,
          repCount: 3,
          faults,
          framesPerSecond: 4,
        }),
      )
      .flatMap((set) => projectSet(set).frames)
      .flatMap(({ joints }) => Object.values(joints).flatMap(({ x, y }) => [x, y]));

    expect(Math.min(...coordinates)).toBeGreaterThan(0.05);
    expect(Math.max(...coordinates)).toBeLessThan(0.95);
  });

  test('gives the near side a negative z', () => {
    const { joints } = projectFrame(createDemonstrationSet(SIDE_SQUAT), 0);

    expect(joints.rightShoulder.z).toBeLessThan(0);
  });

  test('gives a limb behind its opposite a low confidence', () => {
    const { joints } = projectFrame(createDemonstrationSet(SIDE_SQUAT), 0);

    expect(joints.leftKnee.confidence).toBeLessThan(0.5);
  });
});
