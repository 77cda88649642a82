import { getDistanceUnit, type EntryContext, type ValueName } from '@/domain/log/setEntry';
import { SET_TYPES, type SetType } from '@/domain/log/setValues';
import type { LoggingMode } from '@/exercises/library/exercise';

export const SET_TYPE_LABELS: Record<SetType, string> = {
  warmUp: 'Warm-up',
  working: 'Working',
  drop: 'Drop',
  failure: 'Failure',
};

export const SET_TYPE_OPTIONS = SET_TYPES.map((value) => ({
  value,
  label: SET_TYPE_LABELS[value],
}));

export function getValueLabel(name: ValueName, loggingMode: LoggingMode): string {
  const weightLabel = loggingMode === 'assisted' ? 'Assistance' : 'Weight';
  return { weight: weightLabel, repCount: 'Reps', durationSec: 'Time', distanceM: 'Distance' }[
    name
  ];
}

/** Returns undefined for reps and time, which are written without a unit. */
export function getValueUnit(name: ValueName, context: EntryContext): string | undefined {
  if (name === 'weight') return context.unit;
  return name === 'distanceM' ? getDistanceUnit(context) : undefined;
}

/** Returns what a blank value shows. Only a bodyweight exercise can be logged with a blank weight. */
export function getPlaceholder(name: ValueName, loggingMode: LoggingMode): string {
  return name === 'weight' && loggingMode === 'bodyweight' ? 'BW' : '–';
}
