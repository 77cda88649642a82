import type { Exercise } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS, EQUIPMENT_LABELS } from '@/exercises/library/labels';

/** Returns "Quads · Barbell", or only the area for equipment that has no name. */
export function describeExercise({ area, equipment }: Exercise): string {
  const areaLabel = BODY_AREA_LABELS[area];
  return equipment === 'other' ? areaLabel : `${areaLabel} · ${EQUIPMENT_LABELS[equipment]}`;
}
