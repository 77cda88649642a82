import { statSync } from 'node:fs';
import { open } from 'node:fs/promises';

import type { LocalDate } from '@/domain/localDate';
import type { WeightUnit } from '@/domain/weight';
import { LogFileError } from '@/logImport/logFileError';
import { listExerciseUsage, matchBuiltInExercise } from '@/logImport/matchExercises';
import { readLogFile } from '@/logImport/readLogFile';
import { listSets, resolveLog, type Answers, type ResolvedLog } from '@/logImport/resolveLog';
import type { LogSource, SkipReason } from '@/logImport/sourceLog';
import { assertReadableFile } from '../video/assertReadableFile';
import { InputError } from '../video/inputError';

export interface LogInspection {
  source: LogSource;
  unit: WeightUnit | null;
  workoutCount: number;
  setCount: number;
  totalRepCount: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
  exercises: { name: string; exerciseId: string | null; setCount: number }[];
  skippedLines: { lineNumber: number; reason: SkipReason }[];
}

async function readLog(filePath: string, answers: Answers): Promise<ResolvedLog> {
  assertReadableFile(filePath);
  const handle = await open(filePath);
  try {
    const sourceLog = await readLogFile(statSync(filePath).size, async (offset, byteCount) => {
      const { buffer, bytesRead } = await handle.read(
        Buffer.alloc(byteCount),
        0,
        byteCount,
        offset,
      );
      return buffer.subarray(0, bytesRead);
    });
    return resolveLog(sourceLog, answers);
  } catch (error) {
    throw error instanceof LogFileError ? new InputError(error.message) : error;
  } finally {
    await handle.close();
  }
}

/** No printed value depends on the unit of a distance, so that question needs no answer. */
function assertAnswered({ questions }: ResolvedLog, answers: Answers): void {
  if (questions.weightUnit && !answers.weightUnit) {
    const { lineNumber, weight } = questions.weightUnit;
    throw new InputError(
      `The file states no unit for the weight ${weight} on line ${lineNumber}. Pass --unit kg or --unit lb.`,
    );
  }
  if (questions.dateOrder && !answers.dateOrder) {
    const { text, dayFirstDate, monthFirstDate } = questions.dateOrder;
    throw new InputError(
      `The date "${text}" can be ${dayFirstDate} or ${monthFirstDate}. Pass --date-order day-first or --date-order month-first.`,
    );
  }
}

/** Returns what the app would import into an empty log. Rejects with an InputError. */
export async function inspectLogFile(filePath: string, answers: Answers): Promise<LogInspection> {
  const log = await readLog(filePath, answers);
  const { source, unit, workouts, skippedLines } = log;
  const [firstWorkout, lastWorkout] = [workouts[0], workouts.at(-1)];
  if (!firstWorkout || !lastWorkout) {
    const [line] = skippedLines;
    const detail = line ? ` Line ${line.lineNumber} is skipped: ${line.reason}.` : '';
    throw new InputError(`The file has a header and no set.${detail}`);
  }
  assertAnswered(log, answers);
  const sets = listSets(workouts);
  return {
    source,
    unit,
    workoutCount: workouts.length,
    setCount: sets.length,
    totalRepCount: sets.reduce((sum, { repCount }) => sum + repCount, 0),
    firstDate: firstWorkout.localDate,
    lastDate: lastWorkout.localDate,
    exercises: listExerciseUsage(workouts).map((usage) => ({
      name: usage.source.name,
      exerciseId: matchBuiltInExercise(usage)?.id ?? null,
      setCount: usage.sets.length,
    })),
    skippedLines: skippedLines.map(({ lineNumber, reason }) => ({ lineNumber, reason })),
  };
}
