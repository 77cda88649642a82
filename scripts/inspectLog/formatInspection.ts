import { SKIP_REASON_LABELS, SOURCE_LABELS } from '@/logImport/labels';
import { formatTable } from '../analyze/formatTable';
import type { LogInspection } from './inspectLogFile';

export function formatInspection(inspection: LogInspection): string {
  const { source, unit, firstDate, lastDate, exercises, skippedLines } = inspection;
  const totals = formatTable([
    ['Source', SOURCE_LABELS[source]],
    ['Unit', unit ?? 'none'],
    ['Dates', `${firstDate} to ${lastDate}`],
    ['Workouts', String(inspection.workoutCount)],
    ['Sets', String(inspection.setCount)],
    ['Reps', String(inspection.totalRepCount)],
    ['Skipped lines', String(skippedLines.length)],
  ]);
  const matches = formatTable([
    ['Exercise', 'Sets', 'Match'],
    ...exercises.map(({ name, setCount, exerciseId }) => [
      name,
      String(setCount),
      exerciseId ?? '(new)',
    ]),
  ]);
  const skips = skippedLines.map(
    ({ lineNumber, reason }) => `Line ${lineNumber}: ${SKIP_REASON_LABELS[reason]}`,
  );
  return [totals, matches, skips]
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trimEnd();
}
