import { parseArgs } from 'node:util';

import { resolveUserPath, runCommand } from '../analyze/runCommand';
import { InputError } from '../video/inputError';
import { createProjectedClips, loadRenderedClips } from './demonstrationClips';
import { formatEvaluation } from './formatEvaluation';
import { loadManifestClips } from './manifestClips';

const USAGE =
  'Usage: npm run evaluate -- <manifest.json> [--skip-rendered] [--clips <regex>] [--measures <regex>]';

const OPTIONS = {
  'skip-rendered': { type: 'boolean' },
  clips: { type: 'string', default: '.' },
  measures: { type: 'string', default: '.' },
} as const;

async function runEvaluation(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
    strict: false,
  });
  const [manifestPath] = positionals;
  const hasUnknownOption = Object.keys(values).some((name) => !(name in OPTIONS));
  if (!manifestPath || positionals.length > 1 || hasUnknownOption) throw new InputError(USAGE);

  const namePattern = new RegExp(String(values.clips), 'i');
  const clips = [
    ...(await loadManifestClips(resolveUserPath(manifestPath), namePattern)),
    ...(values['skip-rendered'] ? [] : await loadRenderedClips(namePattern)),
    ...createProjectedClips(namePattern),
  ];
  console.log(formatEvaluation(clips, new RegExp(String(values.measures), 'i')));
}

runCommand(runEvaluation);
