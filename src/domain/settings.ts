import { type } from 'arktype';

import { BAR_OPTIONS, DEFAULT_PLATE_WEIGHTS, PLATE_OPTIONS } from './log/plates';
import { WEIGHT_UNITS } from './weight';

export const MIN_WEEKLY_TARGET = 1;
export const MAX_WEEKLY_TARGET = 7;
export const MAX_REST_DURATION_SEC = 600;

export const weeklyTargetSchema = type('number.integer')
  .atLeast(MIN_WEEKLY_TARGET)
  .atMost(MAX_WEEKLY_TARGET);

export const settingsSchema = type({
  unit: type.enumerated(...WEIGHT_UNITS),
  weeklyTarget: weeklyTargetSchema,
  isVoiceCueEnabled: 'boolean',
  isHapticsEnabled: 'boolean',
  isOnboarded: 'boolean',
  /** 0 turns the rest timer off. */
  restDurationSec: type('number.integer').atLeast(0).atMost(MAX_REST_DURATION_SEC),
  isRestNotificationEnabled: 'boolean',
  plateWeights: {
    kg: type.enumerated(...PLATE_OPTIONS.kg).array(),
    lb: type.enumerated(...PLATE_OPTIONS.lb).array(),
  },
  /** Holds, by exerciseId, each bar that the lifter chose. */
  barWeights: {
    kg: { '[string]': type.enumerated(...BAR_OPTIONS.kg) },
    lb: { '[string]': type.enumerated(...BAR_OPTIONS.lb) },
  },
  isHandsFreeEnabled: 'boolean',
  cameraFacing: "'back' | 'front'",
});

export type Settings = typeof settingsSchema.infer;

export const DEFAULT_SETTINGS: Settings = {
  unit: 'kg',
  weeklyTarget: 3,
  isVoiceCueEnabled: true,
  isHapticsEnabled: true,
  isOnboarded: false,
  restDurationSec: 90,
  isRestNotificationEnabled: false,
  plateWeights: DEFAULT_PLATE_WEIGHTS,
  barWeights: { kg: {}, lb: {} },
  isHandsFreeEnabled: false,
  cameraFacing: 'back',
};
