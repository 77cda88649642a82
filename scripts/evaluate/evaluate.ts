import { parseArgs } from 'node:util';

import { InputError } from '../video/inputError';
import { createProjectedClips, loadRenderedClips } from './demonstrationClips';
import { formatEvaluation } from './formatEvaluation';
import { loadManifestClips } from './manifestClips';

const USAGE = 'Usage: npm run evaluate -- <manifest.json> [--skip-rendered]';

async function runEvaluation(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'skip-rendered': { type: 'boolean' } },
    allowPositionals: true,
    strict: false,
  });
  const [manifestPath] = positionals;
  const hasUnknownOption = Object.keys(values).some((name) => name !== 'skip-rendered');
  if (!manifestPath || positionals.length > 1 || hasUnknownOption) throw new InputError(USAGE);

  const clips = [
    ...(await loadManifestClips(manifestPath)),
    ...(values['skip-rendered'] ? [] : await loadRenderedClips()),
    ...createProjectedClips(),
  ];
  console.log(formatEvaluation(clips));
}

runEvaluation().catch((error: unknown) => {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
});
