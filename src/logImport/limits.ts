import { MEGABYTE } from '@/domain/storage';

/** 250,000 sets take about 35 MB in Hevy's format, which is the longest. */
export const MAX_LOG_FILE_BYTES = 50 * MEGABYTE;
export const MAX_LINE_COUNT = 1_000_000;

/** Beyond these limits a value is a typing error. They admit skipping rope and a leg press. */
export const MAX_IMPORTED_REP_COUNT = 1000;
export const MAX_IMPORTED_WEIGHT_KG = 1000;
export const MAX_IMPORTED_DURATION_SEC = 24 * 3600;
export const MAX_IMPORTED_DISTANCE_M = 1_000_000;

/** A longer workout was left open, so its duration is unknown. */
export const MAX_WORKOUT_DURATION_MS = 6 * 3600 * 1000;
