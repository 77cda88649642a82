import { parseArgs } from 'node:util';

import { PROFILE_IDS, type AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { getOfferedAngles } from '@/exercises/visibility';
import { InputError } from '../video/inputError';

export const USAGE =
  'Usage: npm run analyze -- <video or keypoint file> --exercise <id> --angle <side|front|oblique|foot> [--json]';

const OPTIONS = {
  exercise: { type: 'string' },
  angle: { type: 'string' },
  json: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

export interface AnalyzeRequest {
  filePath: string;
  setup: AnalysisSetup;
  isJson: boolean;
}

function parseChoice<Choice extends string>(
  optionName: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (choice) return choice;
  const actual = value === undefined ? 'missing' : JSON.stringify(value);
  throw new InputError(`--${optionName} is ${actual}; expected one of ${choices.join(', ')}.`);
}

function splitArguments(
  args: string[],
): ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>> {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    // The sentences after the first give advice about positional arguments that start with a dash.
    const [cause] = (error as Error).message.split(/\.\s/);
    throw new InputError(`${cause}. ${USAGE}`);
  }
}

export function parseAnalyzeArguments(args: string[]): AnalyzeRequest | 'help' {
  const { values, positionals } = splitArguments(args);
  if (values.help) return 'help';
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new InputError(`Expected 1 file; received ${positionals.length}. ${USAGE}`);
  }
  const profileId = parseChoice('exercise', values.exercise, PROFILE_IDS);
  const cameraAngle = parseChoice('angle', values.angle, getOfferedAngles(getProfile(profileId)));
  return { filePath, setup: { profileId, cameraAngle }, isJson: values.json };
}
