import { PROFILE_IDS, type ProfileId } from '../identifiers';
import { DIPS, PUSH_UP } from './bodyweightPresses';
import { HALF_DEADLIFT } from './hinges';
import { BARBELL_BENCH_PRESS, DUMBBELL_BENCH_PRESS, INCLINE_DUMBBELL_PRESS } from './lyingPresses';
import type { AnalysisProfile } from './profile';
import { SEATED_CABLE_ROW, SINGLE_ARM_ROW } from './rows';
import { LATERAL_RAISE, SEATED_DUMBBELL_SHOULDER_PRESS } from './shoulderLifts';
import { BACK_SQUAT, BODYWEIGHT_SQUAT, BULGARIAN_SPLIT_SQUAT } from './squats';
import { LAT_PULLDOWN, PULL_UP } from './verticalPulls';

const PROFILES_BY_ID: Record<ProfileId, AnalysisProfile> = {
  'bodyweight-squat': BODYWEIGHT_SQUAT,
  'bulgarian-split-squat': BULGARIAN_SPLIT_SQUAT,
  'back-squat': BACK_SQUAT,
  'push-up': PUSH_UP,
  dips: DIPS,
  'dumbbell-bench-press': DUMBBELL_BENCH_PRESS,
  'incline-dumbbell-press': INCLINE_DUMBBELL_PRESS,
  'barbell-bench-press': BARBELL_BENCH_PRESS,
  'lateral-raise': LATERAL_RAISE,
  'seated-dumbbell-shoulder-press': SEATED_DUMBBELL_SHOULDER_PRESS,
  'half-deadlift': HALF_DEADLIFT,
  'single-arm-row': SINGLE_ARM_ROW,
  'seated-cable-row': SEATED_CABLE_ROW,
  'lat-pulldown': LAT_PULLDOWN,
  'pull-up': PULL_UP,
};

export function getProfile(profileId: ProfileId): AnalysisProfile {
  return PROFILES_BY_ID[profileId];
}

/** Every exercise, in display order. */
export const PROFILES: readonly AnalysisProfile[] = PROFILE_IDS.map(getProfile);
