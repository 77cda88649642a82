import path from 'node:path';

import { InputError } from '../video/inputError';

/** npm runs a script in the project's root, but its user typed filePath in INIT_CWD. */
export function resolveUserPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

/** Prints an InputError as one line, and any other error with its stack. */
export function runCommand(command: (args: string[]) => Promise<void>): void {
  command(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof InputError ? error.message.replace(/\s*\n\s*/g, ' ') : error);
    process.exitCode = 1;
  });
}
