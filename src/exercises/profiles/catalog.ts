import { DIPS, PUSH_UP } from './bodyweightPresses';
import { BICEPS_CURL, HAMMER_CURL } from './curls';
import { DEADLIFT, HALF_DEADLIFT, ROMANIAN_DEADLIFT, SUMO_DEADLIFT } from './hinges';
import {
  BARBELL_BENCH_PRESS,
  CLOSE_GRIP_BENCH_PRESS,
  DUMBBELL_BENCH_PRESS,
  INCLINE_BARBELL_BENCH_PRESS,
  INCLINE_DUMBBELL_PRESS,
} from './lyingPresses';
import type { AnalysisProfile } from './profile';
import { SEATED_CABLE_ROW, SINGLE_ARM_ROW } from './rows';
import { LATERAL_RAISE, OVERHEAD_PRESS, SEATED_DUMBBELL_SHOULDER_PRESS } from './shoulderLifts';
import {
  BACK_SQUAT,
  BODYWEIGHT_SQUAT,
  BOX_SQUAT,
  BULGARIAN_SPLIT_SQUAT,
  FRONT_SQUAT,
  GOBLET_SQUAT,
  LUNGE,
  REVERSE_LUNGE,
} from './squats';
import { CHIN_UP, LAT_PULLDOWN, PULL_UP } from './verticalPulls';

// The one place where an exercise is registered. Each key is the id of an exercise in the library.

const BASE_DEFINITIONS = {
  'bodyweight-squat': BODYWEIGHT_SQUAT,
  'bulgarian-split-squat': BULGARIAN_SPLIT_SQUAT,
  'back-squat': BACK_SQUAT,
  lunge: LUNGE,
  'push-up': PUSH_UP,
  dips: DIPS,
  'dumbbell-bench-press': DUMBBELL_BENCH_PRESS,
  'incline-dumbbell-press': INCLINE_DUMBBELL_PRESS,
  'barbell-bench-press': BARBELL_BENCH_PRESS,
  'lateral-raise': LATERAL_RAISE,
  'seated-dumbbell-shoulder-press': SEATED_DUMBBELL_SHOULDER_PRESS,
  'overhead-press': OVERHEAD_PRESS,
  deadlift: DEADLIFT,
  'romanian-deadlift': ROMANIAN_DEADLIFT,
  'half-deadlift': HALF_DEADLIFT,
  'single-arm-row': SINGLE_ARM_ROW,
  'seated-cable-row': SEATED_CABLE_ROW,
  'lat-pulldown': LAT_PULLDOWN,
  'pull-up': PULL_UP,
  'biceps-curl': BICEPS_CURL,
};

/** Each has the analysis of a base profile, and a motion of its own. */
const VARIATION_DEFINITIONS = {
  'front-squat': FRONT_SQUAT,
  'goblet-squat': GOBLET_SQUAT,
  'box-squat': BOX_SQUAT,
  'reverse-lunge': REVERSE_LUNGE,
  'incline-barbell-bench-press': INCLINE_BARBELL_BENCH_PRESS,
  'close-grip-bench-press': CLOSE_GRIP_BENCH_PRESS,
  'sumo-deadlift': SUMO_DEADLIFT,
  'chin-up': CHIN_UP,
  'hammer-curl': HAMMER_CURL,
};

const DEFINITIONS = { ...BASE_DEFINITIONS, ...VARIATION_DEFINITIONS };

export type ProfileId = keyof typeof DEFINITIONS;

export const PROFILE_IDS = Object.keys(DEFINITIONS) as readonly ProfileId[];

/** In display order. */
export const BASE_PROFILE_IDS = Object.keys(BASE_DEFINITIONS) as readonly ProfileId[];

const PROFILES_BY_ID = Object.fromEntries(
  PROFILE_IDS.map((id) => [id, { ...DEFINITIONS[id], id }]),
) as Record<ProfileId, AnalysisProfile>;

export function getProfile(profileId: ProfileId): AnalysisProfile {
  return PROFILES_BY_ID[profileId];
}

export const BASE_PROFILES: readonly AnalysisProfile[] = BASE_PROFILE_IDS.map(getProfile);
