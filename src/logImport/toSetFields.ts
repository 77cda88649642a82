import { MAX_NOTE_LENGTH, type SetFields } from '@/domain/log/setValues';
import type { LoggingMode } from '@/exercises/library/exercise';
import type { DefaultUnits } from './resolveLog';
import { METERS_PER_UNIT, type SourceSet } from './sourceLog';

/** Strong writes a converted 50 lb as 22.6796. Two decimals still show as 50 lb. */
function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Until the lifter answers, a missing unit is read as metric. An import waits for the answers. */
export function toSetFields(
  set: SourceSet,
  loggingMode: LoggingMode,
  defaultUnits: DefaultUnits,
): SetFields {
  const unit = set.weightUnit ?? defaultUnits.weightUnit ?? 'kg';
  const metersPerUnit = METERS_PER_UNIT[set.distanceUnit ?? defaultUnits.distanceUnit ?? 'km'];
  const hasWeight = set.weight > 0 || loggingMode === 'weightReps' || loggingMode === 'assisted';
  return {
    weight: hasWeight ? { value: roundToHundredths(set.weight), unit } : null,
    repCount: set.repCount || null,
    durationSec: set.durationSec || null,
    distanceM: roundToHundredths(set.distance * metersPerUnit) || null,
    type: set.type,
    rpe: set.rpe,
    note: set.note.slice(0, MAX_NOTE_LENGTH),
  };
}
