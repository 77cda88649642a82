import type { ExerciseId, LoggingMode } from '@/exercises/library/exercise';
import type { LocalDate } from '../localDate';
import { omitWarmUps, pickSetValues, type SetValues } from '../log/setValues';
import type { WorkoutSet } from '../log/workoutSet';
import { compareLoads, measureEffort, type EffortKind } from './strength';

/** repWeight is the best weight for a rep count. */
export type RecordKind = EffortKind | 'repWeight';

export interface RecordMark {
  kind: RecordKind;
  /** Is the set that held this record before. */
  previous: SetValues;
}

/** A record entry is a set that was, when it was performed, the exercise's best in some respect. */
export interface RecordEntry extends SetValues {
  /** Is the id of the set. */
  id: string;
  exerciseId: ExerciseId;
  sessionId: string;
  localDate: LocalDate;
  performedAtMs: number;
  /** Lists the records that the set beat, most notable first. A first attempt has none. */
  marks: RecordMark[];
  /** Is true while the set is still the best in some respect. */
  isStanding: boolean;
  isFirstSession: boolean;
}

export interface ExerciseRecords {
  bests: Partial<Record<RecordKind, RecordEntry>>;
  /** Holds the best weight for each rep count that no longer set matches, fewest reps first. */
  repBests: RecordEntry[];
}

/** Each list starts with the most notable kind. */
export const RECORD_KINDS_BY_MODE: Record<LoggingMode, RecordKind[]> = {
  weightReps: ['weight', 'estimatedMax', 'repWeight', 'volume'],
  bodyweight: ['weight', 'reps', 'repWeight'],
  assisted: ['weight', 'repWeight'],
  time: ['duration'],
  distance: ['distance'],
};

/** Compares in the unit of later, at the precision shown, so that a change of unit beats nothing. */
function isBetter(
  kind: EffortKind,
  loggingMode: LoggingMode,
  later: SetValues,
  earlier: SetValues | undefined,
): boolean {
  const unit = later.weight?.unit ?? 'kg';
  const value = measureEffort(kind, later, loggingMode, unit);
  const earlierValue = earlier ? measureEffort(kind, earlier, loggingMode, unit) : null;
  if (value === null || earlierValue === null) return value !== null;
  return kind === 'weight' && loggingMode === 'assisted'
    ? value < earlierValue
    : value > earlierValue;
}

/** Returns the earliest of the best loads among the entries with at least repCount reps. */
function findRepBest(
  entries: RecordEntry[],
  repCount: number,
  loggingMode: LoggingMode,
): RecordEntry | undefined {
  let best: RecordEntry | undefined;
  for (const entry of entries) {
    if ((entry.repCount ?? 0) < repCount) continue;
    if (!best || compareLoads(entry, best, loggingMode) > 0) best = entry;
  }
  return best;
}

function listRepBests(entries: RecordEntry[], loggingMode: LoggingMode): RecordEntry[] {
  if (!RECORD_KINDS_BY_MODE[loggingMode].includes('repWeight')) return [];
  const isRepBest = (entry: RecordEntry): boolean => {
    if (entry.repCount === null) return false;
    const longerBest = findRepBest(entries, entry.repCount + 1, loggingMode);
    const isMatched = longerBest && compareLoads(longerBest, entry, loggingMode) >= 0;
    return !isMatched && findRepBest(entries, entry.repCount, loggingMode) === entry;
  };
  return entries
    .filter(isRepBest)
    .sort((first, second) => (first.repCount ?? 0) - (second.repCount ?? 0));
}

/** entries must be in recording order, because a tie goes to the earlier set. */
export function summarizeRecords(
  entries: RecordEntry[],
  loggingMode: LoggingMode,
): ExerciseRecords {
  const bests: ExerciseRecords['bests'] = {};
  for (const kind of RECORD_KINDS_BY_MODE[loggingMode]) {
    if (kind === 'repWeight') continue;
    for (const entry of entries) {
      if (isBetter(kind, loggingMode, entry, bests[kind])) bests[kind] = entry;
    }
  }
  return { bests, repBests: listRepBests(entries, loggingMode) };
}

/** Returns each kind in which set is now the best, with the previous holder if there was one. */
function listImprovements(
  set: SetValues,
  { bests, repBests }: ExerciseRecords,
  loggingMode: LoggingMode,
): { kind: RecordKind; previous: RecordEntry | undefined }[] {
  return RECORD_KINDS_BY_MODE[loggingMode].flatMap((kind) => {
    if (kind !== 'repWeight') {
      const previous = bests[kind];
      return isBetter(kind, loggingMode, set, previous) ? { kind, previous } : [];
    }
    if (set.repCount === null) return [];
    const previous = findRepBest(repBests, set.repCount, loggingMode);
    return !previous || compareLoads(set, previous, loggingMode) > 0 ? { kind, previous } : [];
  });
}

/**
 * Applies the sets of one exercise, which must be in recording order and later than
 * standingEntries. Returns those entries and the new ones, with isStanding up to date.
 */
export function replayRecords(
  sets: WorkoutSet[],
  loggingMode: LoggingMode,
  standingEntries: RecordEntry[] = [],
): RecordEntry[] {
  const entries = [...standingEntries];
  let standing = standingEntries;
  let records = summarizeRecords(standing, loggingMode);
  for (const set of omitWarmUps(sets)) {
    const improvements = listImprovements(set, records, loggingMode);
    if (improvements.length === 0) continue;
    const { id, exerciseId, sessionId, localDate, performedAtMs } = set;
    const isFirstSession = standing.every(
      (entry) => entry.isFirstSession && entry.sessionId === sessionId,
    );
    const marks = improvements.flatMap(({ kind, previous }) =>
      previous && !isFirstSession ? { kind, previous: pickSetValues(previous) } : [],
    );
    const entry: RecordEntry = {
      ...pickSetValues(set),
      ...{ id, exerciseId, sessionId, localDate, performedAtMs },
      marks,
      isStanding: true,
      isFirstSession,
    };
    entries.push(entry);
    records = summarizeRecords([...standing, entry], loggingMode);
    const holders = new Set([...Object.values(records.bests), ...records.repBests]);
    standing = [...standing, entry].filter((candidate) => holders.has(candidate));
  }
  return entries.map((entry) => ({ ...entry, isStanding: standing.includes(entry) }));
}

/**
 * Returns the most notable record among one session's entries of an exercise: the last set that
 * beat it, with the record as it stood before that session.
 */
export function findHeadlineRecord(
  entries: RecordEntry[],
  loggingMode: LoggingMode,
): { setId: string; mark: RecordMark } | null {
  for (const kind of RECORD_KINDS_BY_MODE[loggingMode]) {
    const hits = entries.flatMap(({ id, repCount, marks }) =>
      marks.filter((mark) => mark.kind === kind).map((mark) => ({ id, repCount, mark })),
    );
    const lastHit = hits.at(-1);
    const firstHit = hits.find((hit) => kind !== 'repWeight' || hit.repCount === lastHit?.repCount);
    if (lastHit && firstHit) return { setId: lastHit.id, mark: firstHit.mark };
  }
  return null;
}
