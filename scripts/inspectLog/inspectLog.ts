import { resolveUserPath, runCommand } from '../analyze/runCommand';
import { formatInspection } from './formatInspection';
import { inspectLogFile } from './inspectLogFile';
import { parseInspectArguments, USAGE } from './parseInspectArguments';

runCommand(async (args) => {
  const request = parseInspectArguments(args);
  if (request === 'help') return console.log(USAGE);
  const inspection = await inspectLogFile(resolveUserPath(request.filePath), request.answers);
  console.log(request.isJson ? JSON.stringify(inspection, null, 2) : formatInspection(inspection));
});
