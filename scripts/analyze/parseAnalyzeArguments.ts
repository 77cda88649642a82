import type { FilmingSetup } from '@/domain/filmingSetup';
import { BUILT_IN_EXERCISES } from '@/exercises/library/builtInExercises';
import { getProfile } from '@/exercises/profiles/catalog';
import { getOfferedAngles } from '@/exercises/visibility';
import { getItem } from '@/math/arrays';
import { getOnlyFilePath, parseChoice, splitArguments } from './commandArguments';

export const USAGE =
  'Usage: npm run analyze -- <video or keypoint file> --exercise <id> --angle <side|front|oblique|foot> [--reference <video or keypoint file>] [--json]';

const OPTIONS = {
  exercise: { type: 'string' },
  angle: { type: 'string' },
  reference: { type: 'string' },
  json: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

const FILMABLE_EXERCISES = BUILT_IN_EXERCISES.flatMap(({ id, profileId }) =>
  profileId ? { id, profileId } : [],
);

export interface AnalyzeRequest {
  filePath: string;
  setup: FilmingSetup;
  /** An earlier set of the same session. */
  referencePath?: string;
  isJson: boolean;
}

export function parseAnalyzeArguments(args: string[]): AnalyzeRequest | 'help' {
  const { values, positionals } = splitArguments(args, OPTIONS, USAGE);
  if (values.help) return 'help';
  const filePath = getOnlyFilePath(positionals, USAGE);
  const exerciseIds = FILMABLE_EXERCISES.map(({ id }) => id);
  const exerciseId = parseChoice('exercise', values.exercise, exerciseIds);
  const { profileId } = getItem(FILMABLE_EXERCISES, exerciseIds.indexOf(exerciseId));
  const cameraAngle = parseChoice('angle', values.angle, getOfferedAngles(getProfile(profileId)));
  return {
    filePath,
    setup: { exerciseId, profileId, cameraAngle },
    referencePath: values.reference,
    isJson: values.json,
  };
}
