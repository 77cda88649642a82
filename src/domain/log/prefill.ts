import type { LoggingMode } from '@/exercises/library/exercise';
import type { RoutineSet } from './routine';
import {
  BLANK_SET_FIELDS,
  isWarmUp,
  omitWarmUps,
  pickSetValues,
  type SetFields,
  type SetType,
  type SetValues,
} from './setValues';

const DEFAULT_SET_COUNT = 3;

type TypedValues = SetValues & { type: SetType };

/** Returns the sets that are numbered together with a set of this type. */
export function filterSameGroup<Item extends { type: SetType }>(
  sets: readonly Item[],
  set: { type: SetType },
): Item[] {
  return isWarmUp(set) ? sets.filter(isWarmUp) : omitWarmUps(sets);
}

/** Returns the 1-based number of sets[index]. Warm-ups and other sets are numbered separately. */
export function getSetNumber(sets: readonly { type: SetType }[], index: number): number {
  const set = sets[index];
  return set ? filterSameGroup(sets.slice(0, index + 1), set).length : 0;
}

/** Returns the set of lastSets that has the same number as sets[index]. */
export function findSameSet<Item extends { type: SetType }>(
  lastSets: readonly Item[],
  sets: readonly { type: SetType }[],
  index: number,
): Item | null {
  const set = sets[index];
  return (set && filterSameGroup(lastSets, set)[getSetNumber(sets, index) - 1]) ?? null;
}

/** Copies the values and type of set. A set to failure is a result, so it is planned as working. */
export function toPlannedFields(set: TypedValues): SetFields {
  const type = set.type === 'failure' ? 'working' : set.type;
  return { ...BLANK_SET_FIELDS, ...pickSetValues(set), type };
}

/** Plans an exercise as it was last time, or with blank sets the first time. */
export function prefillFromLastTime(
  lastSets: readonly TypedValues[],
  loggingMode: LoggingMode,
): SetFields[] {
  if (lastSets.length > 0) return lastSets.map(toPlannedFields);
  // A run or a row is usually one set.
  const setCount = loggingMode === 'distance' ? 1 : DEFAULT_SET_COUNT;
  return Array.from({ length: setCount }, () => BLANK_SET_FIELDS);
}

/**
 * Plans one set for each of targets, with the values of the same set last time, or else of last
 * time's final set. With isTargetPreferred, only the weight and the missing targets come from there.
 */
export function prefillTargets(
  targets: readonly (RoutineSet & Partial<SetValues>)[],
  lastSets: readonly TypedValues[],
  { isTargetPreferred }: { isTargetPreferred: boolean },
): SetFields[] {
  return targets.map((target, index) => {
    const sameSet = findSameSet(lastSets, targets, index);
    const lastSet = sameSet ?? filterSameGroup(lastSets, target).at(-1);
    const [first, second] = isTargetPreferred || !sameSet ? [target, lastSet] : [lastSet, target];
    return {
      ...BLANK_SET_FIELDS,
      type: target.type,
      weight: lastSet ? lastSet.weight : (target.weight ?? null),
      repCount: first?.repCount ?? second?.repCount ?? null,
      durationSec: first?.durationSec ?? second?.durationSec ?? null,
      distanceM: first?.distanceM ?? second?.distanceM ?? null,
    };
  });
}
