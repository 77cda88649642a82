import { PROFILE_IDS, type AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { getOfferedAngles } from '@/exercises/visibility';
import { getOnlyFilePath, parseChoice, splitArguments } from './commandArguments';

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

export function parseAnalyzeArguments(args: string[]): AnalyzeRequest | 'help' {
  const { values, positionals } = splitArguments(args, OPTIONS, USAGE);
  if (values.help) return 'help';
  const filePath = getOnlyFilePath(positionals, USAGE);
  const profileId = parseChoice('exercise', values.exercise, PROFILE_IDS);
  const cameraAngle = parseChoice('angle', values.angle, getOfferedAngles(getProfile(profileId)));
  return { filePath, setup: { profileId, cameraAngle }, isJson: values.json };
}
