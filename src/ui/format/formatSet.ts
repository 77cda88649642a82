import type { SetType, SetValues } from '@/domain/log/setValues';
import { formatWeight, type Weight, type WeightUnit } from '@/domain/weight';
import type { LoggingMode } from '@/exercises/library/exercise';
import { formatCount } from './formatCount';
import { formatClockDuration } from './formatDuration';

const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;

/** Returns "80 kg × 5", or "12 reps" without a weight. */
export function formatSet(
  { weight, repCount }: Pick<SetValues, 'weight' | 'repCount'>,
  unit: WeightUnit,
): string {
  return formatSetValues(
    { weight, repCount, durationSec: null, distanceM: null },
    'weightReps',
    unit,
  );
}

/** Returns "400 m" or "5.25 km". From a kilometre on, a lifter who uses pounds sees miles. */
export function formatDistance(distanceM: number, unit: WeightUnit): string {
  if (distanceM < METERS_PER_KILOMETER) return `${Math.round(distanceM)} m`;
  const [unitLength, label] =
    unit === 'lb' ? [METERS_PER_MILE, 'mi'] : [METERS_PER_KILOMETER, 'km'];
  return `${Math.round((distanceM / unitLength) * 100) / 100} ${label}`;
}

/** Returns "80 kg", "+10 kg" for added weight, "−20 kg" for assistance, or null for bodyweight. */
export function formatLoad(
  weight: Weight | null,
  loggingMode: LoggingMode,
  unit: WeightUnit,
): string | null {
  if (!weight || weight.value === 0) return null;
  const sign = loggingMode === 'assisted' ? '−' : loggingMode === 'bodyweight' ? '+' : '';
  return sign + formatWeight(weight, unit);
}

/** Returns "5", "1:30" or "5 km in 25:00". */
function formatResult({ repCount, durationSec, distanceM }: SetValues, unit: WeightUnit): string {
  if (repCount !== null) return String(repCount);
  const parts = [
    distanceM === null ? null : formatDistance(distanceM, unit),
    durationSec === null ? null : formatClockDuration(Math.round(durationSec) * 1000),
  ];
  return parts.filter((part) => part !== null).join(' in ') || '–';
}

/** Returns "102.5 kg × 5, 5, 5", "80 kg × 8 · 82.5 kg × 8, 8", "12, 10 reps" or "1:00, 0:45". */
export function formatSetList(
  sets: readonly SetValues[],
  loggingMode: LoggingMode,
  unit: WeightUnit,
): string {
  const runs: { load: string | null; sets: SetValues[] }[] = [];
  for (const set of sets) {
    const load = formatLoad(set.weight, loggingMode, unit);
    const run = runs.at(-1);
    if (run && run.load === load) run.sets.push(set);
    else runs.push({ load, sets: [set] });
  }
  const texts = runs.map(({ load, sets: runSets }) => {
    const results = runSets.map((set) => formatResult(set, unit)).join(', ');
    const repCount = runSets.at(-1)?.repCount ?? null;
    if (load !== null) return `${load} × ${results}`;
    if (repCount === null) return results;
    return runSets.length === 1 ? formatCount(repCount, 'rep') : `${results} reps`;
  });
  return texts.join(' · ');
}

/** Returns "80 kg × 5", "12 reps", "−20 kg × 8", "1:30" or "5 km in 25:00". */
export function formatSetValues(
  values: SetValues,
  loggingMode: LoggingMode,
  unit: WeightUnit,
): string {
  return formatSetList([values], loggingMode, unit);
}

/** Returns "Set 2" or "Warm-up 1". */
export function formatSetName({ type, setNumber }: { type: SetType; setNumber: number }): string {
  return `${type === 'warmUp' ? 'Warm-up' : 'Set'} ${setNumber}`;
}
