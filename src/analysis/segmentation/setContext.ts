import type { Cycle } from './cycle';

/** What a cycle is compared with. */
export interface SetContext {
  /** Full reps of the set: its most typical one, and the nearest to the cycle. */
  references: readonly Cycle[];
  /** The nearest rep, which may be partial. */
  nearestRep: Cycle;
  typicalAmplitude: number;
  /** Whether the set has a rep before the cycle and one after it. */
  isBetweenReps: boolean;
  /** Whether the set has enough reps to have a rhythm. */
  isPeriodic: boolean;
  /** The time to the nearest rep, in multiples of the set's time from one rep to the next. */
  periodsToNearestRep: number;
  /** Whether the cycle is still being filmed, so that it may yet return. */
  isInProgress?: boolean;
}
