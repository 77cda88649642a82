import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** A description of what must hold, and whether it does. */
export type Check = [description: string, isMet: boolean];

/** Runs the Expo CLI offline and returns its standard output. */
export function runExpo(parameters: string[], workingDirectory: string): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...parameters], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}

/** Prints each check, and sets a failing exit code when one is not met. */
export function runChecks(collectChecks: (temporaryDirectory: string) => Check[]): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'formline-'));
  try {
    for (const [description, isMet] of collectChecks(temporaryDirectory)) {
      console.log(`${isMet ? 'ok  ' : 'FAIL'} ${description}`);
      if (!isMet) process.exitCode = 1;
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
