import { accessSync, constants, statSync } from 'node:fs';

import { InputError } from './inputError';

export function assertReadableFile(filePath: string): void {
  let stats;
  try {
    accessSync(filePath, constants.R_OK);
    stats = statSync(filePath);
  } catch (error) {
    const isDenied = (error as NodeJS.ErrnoException).code === 'EACCES';
    throw new InputError(
      `${filePath} ${isDenied ? 'cannot be read: permission denied' : 'does not exist'}.`,
    );
  }
  if (!stats.isFile()) throw new InputError(`${filePath} is not a file.`);
  if (stats.size === 0) throw new InputError(`${filePath} is empty.`);
}
