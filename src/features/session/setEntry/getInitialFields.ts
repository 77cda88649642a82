import { VALUE_NAMES_BY_MODE } from '@/domain/log/setEntry';
import {
  BLANK_SET_FIELDS,
  hasResult,
  MAX_REP_COUNT,
  pickSetFields,
  pickSetValues,
  type SetFields,
} from '@/domain/log/setValues';
import type { Exercise } from '@/exercises/library/exercise';
import type { DraftDetails } from '@/useCases/filming/drafts';
import type { SetEntryDefaults } from '@/useCases/log/getSetEntryDefaults';

/** The stepper's start for an exercise that has never been logged. */
const FIRST_REP_COUNT = 10;

/** Takes each value from the planned set that will be filled, or else from the previous set. */
function prefill({ plannedSet, previousSet }: SetEntryDefaults): SetFields {
  const planned = pickSetFields(plannedSet ?? BLANK_SET_FIELDS);
  const previous = pickSetValues(previousSet ?? BLANK_SET_FIELDS);
  return hasResult(planned)
    ? planned
    : { ...planned, ...previous, weight: planned.weight ?? previous.weight };
}

export function getNewSetFields(defaults: SetEntryDefaults, { loggingMode }: Exercise): SetFields {
  const fields = prefill(defaults);
  if (!VALUE_NAMES_BY_MODE[loggingMode].includes('repCount')) return fields;
  return { ...fields, repCount: fields.repCount ?? FIRST_REP_COUNT };
}

/** Reps are those counted in the video, and blank when it shows that there are none to count. */
export function getDraftFields(
  defaults: SetEntryDefaults,
  { detectedRepCount, failureReason }: DraftDetails,
): SetFields {
  const fields = prefill(defaults);
  if (detectedRepCount !== null) {
    return { ...fields, repCount: Math.min(MAX_REP_COUNT, detectedRepCount) };
  }
  return failureReason === null ? fields : { ...fields, repCount: null };
}
