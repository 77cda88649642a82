import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Check, PROJECT_DIRECTORY, runChecks, runExpo } from './checkSupport';

const PLATFORMS = ['ios', 'android'] as const;
const MODEL_PATH = path.join(PROJECT_DIRECTORY, 'assets/models/pose_landmark_full.tflite');
const MODEL_EXTENSIONS = ['tflite', 'task', 'binarypb', 'onnx', 'mlmodel'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|scripts)\/|^\/?src\/.*\.test\./;
/** @mediapipe/pose holds a face detector; the others serve the preview and the tests. */
const DEVELOPMENT_PACKAGE =
  /node_modules\/(@mediapipe|@litertjs|canvaskit-wasm|mediabunny|better-sqlite3|react-native-web)\//;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function collectBundleChecks(outputDirectory: string, platform: string): Check[] {
  const readOutput = (filePath: string): Buffer =>
    readFileSync(path.join(outputDirectory, filePath));
  const metadata: PlatformMetadata = JSON.parse(readOutput('metadata.json').toString())
    .fileMetadata[platform];
  const sources: string[] = JSON.parse(readOutput(`${metadata.bundle}.map`).toString()).sources;
  const models = metadata.assets.filter(({ ext }) => MODEL_EXTENSIONS.includes(ext));

  function checkNoSource(description: string, pattern: RegExp): Check {
    const matches = sources.filter((source) => pattern.test(source));
    return [[description, ...matches].join('\n     '), matches.length === 0];
  }

  const checks: Check[] = [
    [
      'holds the routes and the phone services',
      ['src/app/_layout.tsx', 'src/device/createDeviceServices.ts'].every((expectedSource) =>
        sources.some((source) => source.replace(/^\//, '') === expectedSource),
      ),
    ],
    [
      'holds the pose model',
      models.some((model) => readOutput(model.path).equals(readFileSync(MODEL_PATH))),
    ],
    ['holds no other model, and so no face detector', models.length <= 1],
    checkNoSource('holds nothing from dev/, test/ or scripts/', DEVELOPMENT_SOURCE),
    checkNoSource('holds no development package', DEVELOPMENT_PACKAGE),
  ];
  return checks.map(([description, isMet]) => [`The ${platform} bundle ${description}`, isMet]);
}

runChecks((outputDirectory) => {
  runExpo(
    [
      ...['export', '--source-maps', '--output-dir', outputDirectory],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      // hermesc has no build for Linux on Arm.
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ],
    PROJECT_DIRECTORY,
  );
  return PLATFORMS.flatMap((platform) => collectBundleChecks(outputDirectory, platform));
});
