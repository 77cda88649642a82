import { renderFrames } from '../fixtures/renderedFrames';
import { encodeFrames, runAnalyze, runFfmpeg, createTemporaryDirectory } from './support';

const { getPath } = createTemporaryDirectory();
const OPTIONS = ['--exercise', 'bodyweight-squat', '--angle', 'side', '--json'];

describe('a video of four squats, of which the third leans', () => {
  let result;
  beforeAll(async () => {
    const frames = await renderFrames({
      profileId: 'bodyweight-squat',
      cameraAngle: 'side',
      repCount: 4,
      repDurationMs: 2200,
      framesPerSecond: 15,
      faults: [{ repIndex: 2, deviation: { trunk: 20 } }],
    });
    result = runAnalyze([encodeFrames(frames, 15, getPath('squats.mov')), ...OPTIONS]);
  });

  test('has four reps', () => {
    expect(JSON.parse(result.stdout).reps).toHaveLength(4);
  });

  test('has its trunk metric flagged on that rep', () => {
    const trunkMetric = JSON.parse(result.stdout).metrics.find(({ metric }) => metric === 'trunk');
    expect(trunkMetric).toMatchObject({ state: 'flagged', worstRepIndex: 2 });
  });

  test('prints only progress on stderr', () => {
    expect(result.stderr).toMatch(/^(Tracking \d+%\n){10,}$/);
  });
});

test('a video without a person fails with noPerson', () => {
  const videoPath = runFfmpeg({
    inputOptions: '-f lavfi',
    inputPath: 'testsrc2=duration=1',
    outputOptions: '',
    outputPath: getPath('pattern.mp4'),
  });
  expect(JSON.parse(runAnalyze([videoPath, ...OPTIONS]).stdout).failureReason).toBe('noPerson');
});
