import type { DemonstrationSetOptions } from '@/dev/figure/demonstrationSet';
import { EXERCISES } from '@/exercises/catalog';
import type { Exercise } from '@/exercises/exercise';
import type { CameraAngle, Metric } from '@/exercises/identifiers';
import { getMetricVisibility } from '@/exercises/visibility';

export interface DemonstrationCase {
  name: string;
  options: DemonstrationSetOptions;
  /** The metric that FAULT_REP_INDEX must flag; null for a clean set. */
  faultMetric: Metric | null;
}

export const FAULT_REP_INDEX = 2;

/** The sets are short, since each rendered frame costs one inference. */
const SET_OPTIONS = { repCount: 3, leadInMs: 600, leadOutMs: 0 };

/**
 * Returns the recommended angle, or the suggested one if the recommended angle does not show
 * `metric`.
 */
function getVisibleAngle(exercise: Exercise, metric: Metric): CameraAngle {
  const [bestAngle] = exercise.recommendedAngles;
  const visibility = getMetricVisibility(exercise, metric, bestAngle);
  return visibility.state === 'notVisible' ? visibility.suggestedAngle : bestAngle;
}

export function createCleanCase(exercise: Exercise, cameraAngle: CameraAngle): DemonstrationCase {
  const options = { ...SET_OPTIONS, exerciseId: exercise.id, cameraAngle };
  return { name: `${exercise.id} ${cameraAngle} clean`, options, faultMetric: null };
}

export const FAULT_CASES: readonly DemonstrationCase[] = EXERCISES.flatMap((exercise) =>
  exercise.faults.map(({ label, metric }, faultIndex) => {
    const cameraAngle = getVisibleAngle(exercise, metric);
    const { options } = createCleanCase(exercise, cameraAngle);
    return {
      name: `${exercise.id} ${cameraAngle} "${label}"`,
      options: { ...options, faults: [{ repIndex: FAULT_REP_INDEX, faultIndex }] },
      faultMetric: metric,
    };
  }),
);

/** Each exercise from its recommended angles, and each squat from both angles that show its depth. */
export const CLEAN_CASES: readonly DemonstrationCase[] = EXERCISES.flatMap((exercise) => {
  const squatAngles = exercise.pattern === 'squat' ? exercise.metrics.depth?.visibleAngles : [];
  const angles = new Set([exercise.recommendedAngles[0], ...(squatAngles ?? [])]);
  return [...angles].map((cameraAngle) => createCleanCase(exercise, cameraAngle));
});
