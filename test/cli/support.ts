import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ANALYZE_SCRIPT_PATH = path.join(__dirname, '../../scripts/analyze/analyze.ts');

/** Creates a directory that is removed after the test file. Call it at the top level. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'formline-cli-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  const getPath = (fileName) => path.join(directory, fileName);
  return {
    directory,
    getPath,
    writeFile(fileName, content) {
      writeFileSync(getPath(fileName), content);
      return getPath(fileName);
    },
  };
}

export function runAnalyze(args, environment = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', ANALYZE_SCRIPT_PATH, ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
  });
}

/** Options are separated by spaces. inputPath "-" reads input. Returns outputPath. */
export function runFfmpeg({ inputOptions = '', inputPath, input, outputOptions, outputPath }) {
  const splitOptions = (options) => options.split(' ').filter(Boolean);
  const args = [
    ...splitOptions(inputOptions),
    '-i',
    inputPath,
    ...splitOptions(outputOptions),
    outputPath,
  ];
  execFileSync('ffmpeg', ['-loglevel', 'error', ...args], { input, stdio: 'pipe' });
  return outputPath;
}

export function encodeFrames(frames, framesPerSecond, outputPath) {
  const [{ width, height }] = frames;
  return runFfmpeg({
    inputOptions: `-f rawvideo -pix_fmt rgba -s ${width}x${height} -r ${framesPerSecond}`,
    inputPath: '-',
    input: Buffer.concat(frames.map(({ data }) => data)),
    outputOptions: '-pix_fmt yuv420p -crf 16 -movflags faststart',
    outputPath,
  });
}
