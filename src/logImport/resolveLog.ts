import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { convertWeightExactly, WEIGHT_UNITS, type WeightUnit } from '@/domain/weight';
import { findMaximum } from '@/math/arrays';
import { findDateOrder, type DateQuestion } from './findDateOrder';
import {
  MAX_IMPORTED_DISTANCE_M,
  MAX_IMPORTED_DURATION_SEC,
  MAX_IMPORTED_REP_COUNT,
  MAX_IMPORTED_WEIGHT_KG,
  MAX_WORKOUT_DURATION_MS,
} from './limits';
import { parseDateTime, type DateTime } from './parsing/parseDateTime';
import {
  METERS_PER_UNIT,
  type DateOrder,
  type DistanceUnit,
  type LogSource,
  type SkippedLine,
  type SkipReason,
  type SourceEntry,
  type SourceLog,
  type SourceSet,
  type SourceWorkout,
} from './sourceLog';

/** What the lifter says about a file that does not state it. The file always takes precedence. */
export interface Answers {
  weightUnit?: WeightUnit;
  distanceUnit?: DistanceUnit;
  dateOrder?: DateOrder;
}

/** A question is null when the file settles it. It stays when it has been answered. */
interface Questions {
  /** The heaviest set that has no unit. */
  weightUnit: SourceSet | null;
  /** The longest distance that has no unit. */
  distanceUnit: SourceSet | null;
  dateOrder: DateQuestion | null;
}

export interface Workout {
  localDate: LocalDate;
  /** Is local noon when the file has no time. */
  startedAtMs: number;
  hasTime: boolean;
  /** Is null when the file has none, or when the workout was left open. */
  durationMs: number | null;
  name: string;
  note: string;
  /** Each has at least one set. */
  entries: SourceEntry[];
}

/** The units of the sets that have none of their own. */
export interface DefaultUnits {
  weightUnit: WeightUnit | null;
  distanceUnit: DistanceUnit | null;
}

export interface ResolvedLog {
  source: LogSource;
  /** The unit of most sets. Is null while neither the file nor an answer gives one. */
  unit: WeightUnit | null;
  defaultUnits: DefaultUnits;
  questions: Questions;
  /** Oldest first. */
  workouts: Workout[];
  /** In line order. */
  skippedLines: SkippedLine[];
}

/** While a unit is unknown, a value is in range if it is so in the smaller unit on offer. */
function findSkipReason(set: SourceSet, log: SourceLog, units: DefaultUnits): SkipReason | null {
  if (set.ambiguousMark && (set.ambiguousMark === ',') !== log.hasDecimalComma) {
    return 'ambiguousNumber';
  }
  const weight = { value: set.weight, unit: set.weightUnit ?? units.weightUnit ?? 'lb' };
  const distanceM = set.distance * METERS_PER_UNIT[set.distanceUnit ?? units.distanceUnit ?? 'km'];
  if (set.repCount < 0 || set.repCount > MAX_IMPORTED_REP_COUNT) return 'repsOutOfRange';
  if (convertWeightExactly(weight, 'kg') > MAX_IMPORTED_WEIGHT_KG) return 'weightOutOfRange';
  if (set.durationSec < 0 || set.durationSec > MAX_IMPORTED_DURATION_SEC) return 'timeOutOfRange';
  return distanceM < 0 || distanceM > MAX_IMPORTED_DISTANCE_M ? 'distanceOutOfRange' : null;
}

function describeSet({ startText }: SourceWorkout, set: SourceSet): string {
  const load = set.weight === 0 ? '' : `${set.weight}${set.weightUnit ? ` ${set.weightUnit}` : ''}`;
  const values = [
    load && set.repCount !== 0 ? `${load}\u00a0×\u00a0${set.repCount}` : load,
    !load && set.repCount !== 0 && `${set.repCount} reps`,
    set.durationSec !== 0 && `${set.durationSec} s`,
    set.distance !== 0 &&
      (set.distanceUnit ? `${set.distance} ${set.distanceUnit}` : `distance ${set.distance}`),
  ];
  return [startText, set.exercise.name, ...values].filter(Boolean).join(' · ');
}

function getDurationMs(workout: SourceWorkout, start: DateTime, order: DateOrder): number | null {
  const end = workout.endText === '' ? null : parseDateTime(workout.endText, order);
  const durationMs = end?.hasTime ? end.timeMs - start.timeMs : (workout.durationSec ?? 0) * 1000;
  return durationMs > 0 && durationMs <= MAX_WORKOUT_DURATION_MS ? Math.round(durationMs) : null;
}

export function listSets(workouts: { entries: SourceEntry[] }[]): SourceSet[] {
  return workouts.flatMap(({ entries }) => entries.flatMap(({ sets }) => sets));
}

/** Interprets the dates and units of log. Throws a LogFileError when its dates contradict. */
export function resolveLog(log: SourceLog, answers: Answers = {}): ResolvedLog {
  const provenOrder = findDateOrder(log.workouts);
  const isOrderProven = typeof provenOrder === 'string';
  const order = isOrderProven ? provenOrder : (answers.dateOrder ?? 'dayFirst');

  const allSets = listSets(log.workouts);
  const unitCounts = { kg: 0, lb: 0 };
  for (const { weight, weightUnit } of allSets)
    if (weight > 0 && weightUnit) unitCounts[weightUnit]++;
  const statedUnits = WEIGHT_UNITS.filter((unit) => unitCounts[unit] > 0);
  const fileUnit = statedUnits.length === 1 ? statedUnits[0]! : null;
  const defaultUnits = {
    weightUnit: fileUnit ?? answers.weightUnit ?? null,
    distanceUnit: answers.distanceUnit ?? null,
  };

  const workouts: Workout[] = [];
  const skippedLines = [...log.skippedLines];
  for (const workout of log.workouts) {
    const start = parseDateTime(workout.startText, order);
    const isImported = (set: SourceSet): boolean => {
      const reason = start ? findSkipReason(set, log, defaultUnits) : 'unreadableDate';
      if (reason)
        skippedLines.push({
          lineNumber: set.lineNumber,
          reason,
          excerpt: describeSet(workout, set),
        });
      return !reason;
    };
    const entries = workout.entries
      .map((entry) => ({ ...entry, sets: entry.sets.filter(isImported) }))
      .filter(({ sets }) => sets.length > 0);
    if (!start || entries.length === 0) continue;
    workouts.push({
      localDate: toLocalDate(start.timeMs),
      startedAtMs: start.timeMs,
      hasTime: start.hasTime,
      durationMs: getDurationMs(workout, start, order),
      name: workout.name,
      note: workout.note,
      entries,
    });
  }

  // The questions do not depend on the answers, so that they stay while the lifter chooses.
  const unknownUnits = { weightUnit: fileUnit, distanceUnit: null };
  const validSets = allSets.filter((set) => !findSkipReason(set, log, unknownUnits));
  const unitlessLoads = validSets.filter(({ weight, weightUnit }) => weight > 0 && !weightUnit);
  const unitlessDistances = validSets.filter((set) => set.distance > 0 && !set.distanceUnit);
  return {
    source: log.source,
    unit:
      findMaximum(statedUnits, (unit) => unitCounts[unit]) ??
      log.headerUnit ??
      defaultUnits.weightUnit,
    defaultUnits,
    questions: {
      weightUnit: fileUnit ? null : findTopSet(unitlessLoads),
      distanceUnit: findMaximum(unitlessDistances, ({ distance }) => distance) ?? null,
      dateOrder: isOrderProven ? null : provenOrder,
    },
    workouts: workouts.sort((first, second) => first.startedAtMs - second.startedAtMs),
    skippedLines: skippedLines.sort((first, second) => first.lineNumber - second.lineNumber),
  };
}

/** Takes the exercise with the most sets, whose best weight the lifter knows by heart. */
function findTopSet(sets: SourceSet[]): SourceSet | null {
  const setCounts = new Map<SourceSet['exercise'], number>();
  for (const { exercise } of sets) setCounts.set(exercise, (setCounts.get(exercise) ?? 0) + 1);
  const [topExercise] = findMaximum([...setCounts], ([, setCount]) => setCount) ?? [];
  const exerciseSets = sets.filter(({ exercise }) => exercise === topExercise);
  return findMaximum(exerciseSets, ({ weight }) => weight) ?? null;
}

export function listOpenQuestions({ questions }: ResolvedLog, answers: Answers): (keyof Answers)[] {
  const names = ['weightUnit', 'dateOrder', 'distanceUnit'] as const;
  return names.filter((name) => questions[name] && !answers[name]);
}
