import { analyzeFile } from './analyzeFile';
import { formatReport } from './formatReport';
import { parseAnalyzeArguments, USAGE } from './parseAnalyzeArguments';
import { resolveUserPath, runCommand } from './runCommand';

const PROGRESS_STEP_PERCENT = 10;

function createProgressPrinter(): (fraction: number) => void {
  let nextPercent = 0;
  return (fraction) => {
    const percent = Math.floor((100 * fraction) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent < nextPercent) return;
    console.error(`Tracking ${percent}%`);
    nextPercent = percent + PROGRESS_STEP_PERCENT;
  };
}

runCommand(async (args) => {
  const request = parseAnalyzeArguments(args);
  if (request === 'help') return console.log(USAGE);
  const { filePath, setup, referencePath, isJson } = request;
  const report = await analyzeFile(resolveUserPath(filePath), setup, {
    referencePath: referencePath === undefined ? undefined : resolveUserPath(referencePath),
    createProgressListener: createProgressPrinter,
  });
  console.log(isJson ? JSON.stringify(report, null, 2) : formatReport(report, setup));
});
