import type { DemonstrationSetOptions } from '@/dev/figure/demonstrationSet';
import type { CameraAngle, Metric } from '@/exercises/identifiers';
import { BASE_PROFILES } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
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
function getVisibleAngle(profile: AnalysisProfile, metric: Metric): CameraAngle {
  const [bestAngle] = profile.recommendedAngles;
  const visibility = getMetricVisibility(profile, metric, bestAngle);
  return visibility.state === 'notVisible' ? visibility.suggestedAngle : bestAngle;
}

export function createCleanCase(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
): DemonstrationCase {
  const options = { ...SET_OPTIONS, profileId: profile.id, cameraAngle };
  return { name: `${profile.id} ${cameraAngle} clean`, options, faultMetric: null };
}

export const FAULT_CASES: readonly DemonstrationCase[] = BASE_PROFILES.flatMap((profile) =>
  profile.faults.map(({ label, metric }, faultIndex) => {
    const cameraAngle = getVisibleAngle(profile, metric);
    const { options } = createCleanCase(profile, cameraAngle);
    return {
      name: `${profile.id} ${cameraAngle} "${label}"`,
      options: { ...options, faults: [{ repIndex: FAULT_REP_INDEX, faultIndex }] },
      faultMetric: metric,
    };
  }),
);

/** Each exercise from its recommended angles, and each squat from both angles that show its depth. */
export const CLEAN_CASES: readonly DemonstrationCase[] = BASE_PROFILES.flatMap((profile) => {
  const squatAngles = profile.pattern === 'squat' ? profile.metrics.depth?.visibleAngles : [];
  const angles = new Set([profile.recommendedAngles[0], ...(squatAngles ?? [])]);
  return [...angles].map((cameraAngle) => createCleanCase(profile, cameraAngle));
});
