import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { runAnalyze, createTemporaryDirectory } from './support';

const { directory, writeFile } = createTemporaryDirectory();
const SQUAT_OPTIONS = ['--exercise', 'bodyweight-squat', '--angle', 'side'];

const leaningSet = createSquatSequence({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] });
const leaningSetPath = writeFile('leaning.json', JSON.stringify(leaningSet));

test('--json prints only the report, with the cue', () => {
  const { status, stdout } = runAnalyze([leaningSetPath, ...SQUAT_OPTIONS, '--json']);
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    status: 'analysed',
    failureReason: null,
    reps: { length: 5 },
    worstRepIndex: 3,
    metrics: expect.arrayContaining([
      expect.objectContaining({ metric: 'trunk', state: 'flagged', worstRepIndex: 3 }),
    ]),
    cue: { metric: 'trunk', timeMs: expect.any(Number), text: expect.any(String) },
  });
});

test('a relative path is resolved against the directory in which npm was run', () => {
  const { stdout } = runAnalyze(['leaning.json', ...SQUAT_OPTIONS], { INIT_CWD: directory });
  expect(stdout).toMatch(/^Bodyweight squat from the side\n/);
});

test('a failed analysis exits with 0', () => {
  const emptySet = { width: 288, height: 512, frames: [{ t: 0, joints: null }] };
  const filePath = writeFile('empty.json', JSON.stringify(emptySet));
  const { status, stdout } = runAnalyze([filePath, ...SQUAT_OPTIONS, '--json']);
  expect([status, JSON.parse(stdout).failureReason]).toEqual([0, 'noPerson']);
});

test('a missing ffmpeg exits with 1 and one line on stderr', () => {
  const videoPath = writeFile('set.mp4', 'content');
  expect(runAnalyze([videoPath, ...SQUAT_OPTIONS], { PATH: directory })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'ffprobe is not on PATH. Install ffmpeg to read video files.\n',
  });
});
