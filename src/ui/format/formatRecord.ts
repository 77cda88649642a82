import type { SetValues } from '@/domain/log/setValues';
import type { RecordKind, RecordMark } from '@/domain/progress/records';
import { measureEffort, type EffortKind } from '@/domain/progress/strength';
import type { WeightUnit } from '@/domain/weight';
import type { LoggingMode } from '@/exercises/library/exercise';
import { formatCount } from './formatCount';
import { formatClockDuration } from './formatDuration';
import { formatDistance } from './formatSet';

export function getRecordLabel(
  kind: RecordKind,
  { repCount }: Pick<SetValues, 'repCount'>,
  loggingMode: LoggingMode,
): string {
  const labels: Record<RecordKind, string> = {
    weight: loggingMode === 'assisted' ? 'Least assistance' : 'Heaviest',
    estimatedMax: 'Estimated 1RM',
    repWeight: `Best ${formatCount(repCount ?? 0, 'rep')}`,
    volume: 'Set volume',
    reps: 'Most reps',
    duration: 'Longest',
    distance: 'Furthest',
  };
  return labels[kind];
}

/** Formats a result of measureEffort: "102.5 kg", "12 reps", "1:30" or "5 km". */
export function formatEffort(kind: EffortKind, value: number, unit: WeightUnit): string {
  if (kind === 'reps') return formatCount(value, 'rep');
  if (kind === 'duration') return formatClockDuration(value * 1000);
  if (kind === 'distance') return formatDistance(value, unit);
  return `${(Math.round(value * 100) / 100).toLocaleString('en-GB')} ${unit}`;
}

/** Returns "+2.5 kg", "+2 reps", or "−5 kg" of assistance, as the difference of the shown values. */
export function formatRecordGain(
  values: SetValues,
  { kind, previous }: RecordMark,
  unit: WeightUnit,
): string {
  const effortKind = kind === 'repWeight' ? 'weight' : kind;
  const measure = (set: SetValues): number =>
    measureEffort(effortKind, set, 'weightReps', unit) ?? 0;
  const gain = measure(values) - measure(previous);
  return (gain < 0 ? '−' : '+') + formatEffort(effortKind, Math.abs(gain), unit);
}
