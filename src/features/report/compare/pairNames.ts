import type { LocalDate } from '@/domain/localDate';
import { isWarmUp } from '@/domain/log/setValues';
import type { NumberedSet } from '@/domain/log/workoutSet';
import type { WeightUnit } from '@/domain/weight';
import { CAMERA_ANGLE_PHRASES } from '@/exercises/labels';
import { formatCalendarDate, formatShortDate } from '@/ui/format/formatDate';
import { formatSet } from '@/ui/format/formatSet';
import type { SetPair } from '@/useCases/filming/getSetPair';
import { formatLoad } from '../analyzed/setNames';

interface SetName {
  /** "110 kg × 5" */
  load: string;
  /** "11 Dec" or "Set 3", whichever tells the two sets apart. */
  label: string;
}

export interface PairNames {
  reference: SetName;
  current: SetName;
  /** Identifies the current set at the end of a headline: "at 110 kg", "today" or "in set 3". */
  qualifier: string;
}

/** Returns "Set 3" or "Warm-up 1". */
export function formatSetNumber({ set, setNumber }: NumberedSet): string {
  return `${isWarmUp(set) ? 'Warm-up' : 'Set'} ${setNumber}`;
}

export function getPairNames(
  { reference, current }: Record<'reference' | 'current', NumberedSet>,
  unit: WeightUnit,
  today: LocalDate,
): PairNames {
  const { localDate, sessionId } = current.set;
  function getLabels(): [reference: string, current: string, qualifier: string] {
    if (reference.set.sessionId === sessionId) {
      const label = formatSetNumber(current);
      return [formatSetNumber(reference), label, `in ${label.toLowerCase()}`];
    }
    if (reference.set.localDate === localDate) return ['Other set', 'This set', 'in this set'];
    return [
      formatShortDate(reference.set.localDate, today),
      formatShortDate(localDate, today),
      localDate === today ? 'today' : `on ${formatCalendarDate(localDate, today)}`,
    ];
  }
  const [referenceLabel, currentLabel, qualifier] = getLabels();
  const weightText = formatLoad(current.set, unit);
  return {
    reference: { load: formatSet(reference.set, unit), label: referenceLabel },
    current: { load: formatSet(current.set, unit), label: currentLabel },
    qualifier: weightText === formatLoad(reference.set, unit) ? qualifier : `at ${weightText}`,
  };
}

/** Returns why the pair is approximate, in lower case. */
export function formatApproximationCause({ reference, current }: SetPair): string {
  const angles = [reference, current].map(({ setup }) => CAMERA_ANGLE_PHRASES[setup.cameraAngle]);
  if (angles[0] !== angles[1]) return `filmed from ${angles.join(' and ')}`;
  if (reference.set.localDate !== current.set.localDate) return 'filmed on different days';
  if (reference.set.sessionId !== current.set.sessionId) return 'filmed in different sessions';
  return reference.summary && current.summary
    ? 'filmed from different positions'
    : 'camera position unknown';
}
