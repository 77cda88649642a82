import { parseArgs, type ParseArgsOptionsConfig } from 'node:util';

import { InputError } from '../video/inputError';

export function parseChoice<Choice extends string>(
  optionName: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (choice) return choice;
  const actual = value === undefined ? 'missing' : JSON.stringify(value);
  throw new InputError(`--${optionName} is ${actual}; expected one of ${choices.join(', ')}.`);
}

export function splitArguments<Options extends ParseArgsOptionsConfig>(
  args: string[],
  options: Options,
  usage: string,
): ReturnType<typeof parseArgs<{ options: Options; allowPositionals: true }>> {
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    // The sentences after the first give advice about positional arguments that start with a dash.
    const [cause] = (error as Error).message.split(/\.\s/);
    throw new InputError(`${cause}. ${usage}`);
  }
}

export function getOnlyFilePath(positionals: string[], usage: string): string {
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new InputError(`Expected 1 file; received ${positionals.length}. ${usage}`);
  }
  return filePath;
}
