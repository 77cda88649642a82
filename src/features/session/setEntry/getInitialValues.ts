import { MAX_REP_COUNT, type SetValues } from '@/domain/setEntry';

const FIRST_SET_VALUES: SetValues = { weight: null, repCount: 10 };

/** Prefills from the previous set of the exercise. Reps counted from video take precedence. */
export function getInitialValues(
  previousValues: SetValues | null,
  detectedRepCount: number | null = null,
): SetValues {
  const { weight, repCount } = previousValues ?? FIRST_SET_VALUES;
  return { weight, repCount: Math.min(MAX_REP_COUNT, detectedRepCount || (repCount ?? 1)) };
}
