import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { trackVideo } from '@/pose/trackVideo';
import { loadNodePoseModel } from '@/scripts/model/loadNodePoseModel';
import { createDemonstrationSet } from './demonstrationSet';
import { loadNodeSkia } from './loadNodeSkia';
import { projectFrame } from './projectSet';
import { createSceneRenderer } from './sceneRenderer';

test('the pose model finds each keypoint of the rendered figure within 8 cm, on the correct side', async () => {
  const setup = { profileId: 'lateral-raise', cameraAngle: 'front' };
  const set = createDemonstrationSet(setup);
  const scene = createSceneRenderer(await loadNodeSkia(), set);

  const { frames } = await trackVideo({
    setup,
    model: await loadNodePoseModel(),
    durationMs: 200,
    decodeFrames: async ({ timesMs }) => timesMs.map((timeMs) => scene.renderFrame(timeMs)),
  });

  const tracked = frames.at(-1).joints;
  const expected = projectFrame(set, 0).joints;
  const errorsPx = KEYPOINT_NAMES.map((name) =>
    Math.hypot(
      (tracked[name].x - expected[name].x) * set.width,
      (tracked[name].y - expected[name].y) * set.height,
    ),
  );
  expect(Math.max(...errorsPx) / set.camera.pointsPerMeter).toBeLessThan(0.08);
});
