import { parseArgs } from 'node:util';

import { resolveUserPath, runCommand } from '../analyze/runCommand';
import { InputError } from '../video/inputError';
import { createProjectedClips, loadRenderedClips } from './demonstrationClips';
import { formatEvaluation } from './formatEvaluation';
import { loadManifestClips } from './manifestClips';

const USAGE = 'Usage: npm run evaluate -- <manifest.json> [--skip-rendered]';

async function runEvaluation(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { 'skip-rendered': { type: 'boolean' } },
    allowPositionals: true,
    strict: false,
  });
  const [manifestPath] = positionals;
  const hasUnknownOption = Object.keys(values).some((name) => name !== 'skip-rendered');
  if (!manifestPath || positionals.length > 1 || hasUnknownOption) throw new InputError(USAGE);

  const clips = [
    ...(await loadManifestClips(resolveUserPath(manifestPath))),
    ...(values['skip-rendered'] ? [] : await loadRenderedClips()),
    ...createProjectedClips(),
  ];
  console.log(formatEvaluation(clips));
}

runCommand(runEvaluation);
