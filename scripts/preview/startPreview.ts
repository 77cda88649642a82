import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev');

// LiteRT loads its runtime through a script element, so Metro cannot bundle it. Expo serves dev/public at /.
const wasmDirectory = path.resolve(require.resolve('@litertjs/core/package.json'), '../wasm');
cpSync(wasmDirectory, path.join(PREVIEW_DIRECTORY, 'public/litert'), { recursive: true });

// EXPO_UNSTABLE_HEADLESS disables the download of React Native DevTools.
const environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const cliArguments = ['start', PREVIEW_DIRECTORY, '--web', '--localhost', ...process.argv.slice(2)];

const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
  env: { ...process.env, ...environment },
  stdio: 'inherit',
});
process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
