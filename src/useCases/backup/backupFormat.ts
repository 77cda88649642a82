import { type } from 'arktype';

import type { SetReport } from '../../analysis/setReport';
import { isKeypointRecord } from '../../database/keypointRecord';
import { isLocalDate } from '../../domain/localDate';
import { setValuesSchema } from '../../domain/setEntry';
import { settingsSchema, weeklyTargetSchema } from '../../domain/settings';
import { MEGABYTE } from '../../domain/storage';
import { CAMERA_ANGLES, EXERCISE_IDS, METRICS } from '../../exercises/identifiers';

/*
 * A backup is JSON Lines: a header, the settings, each session followed by its sets, and an end
 * record with the CRC-32 of all bytes before it. docs/backup.md describes the fields.
 */
export const BACKUP_FORMAT = 'formline-backup';
export const BACKUP_VERSION = 1;
export const MAX_RECORD_BYTES = 10 * MEGABYTE;

const idSchema = type(/^\w{1,64}$/);
const timeSchema = type('0 <= number <= 8640000000000000');
const localDateSchema = type('string').narrow(isLocalDate);
const metricSchema = type.enumerated(...METRICS);
const optionalNumberSchema = type('number | null');
const optionalTextSchema = type('string | null');

const metricResultSchema = type({
  metric: metricSchema,
  state: "'ok' | 'flagged' | 'notVisible' | 'notApplicable' | 'notCompared'",
  reason: optionalTextSchema,
  unit: 'string',
  bestValue: optionalNumberSchema,
  worstValue: optionalNumberSchema,
  worstRepIndex: optionalNumberSchema,
  tolerance: 'number',
  deviation: optionalNumberSchema,
  repValues: optionalNumberSchema.array(),
  repTimesMs: optionalNumberSchema.array(),
  text: 'string',
});

// The checksum vouches for the remaining fields, which pass through as the app wrote them.
const reportSchema = type({
  status: "'analysed' | 'failed'",
  failureReason: "'noPerson' | 'noReps' | 'noVisibleMetric' | null",
  reps: type({ index: 'number', startMs: 'number', bottomMs: 'number', endMs: 'number' }).array(),
  bestRepIndex: optionalNumberSchema,
  worstRepIndex: optionalNumberSchema,
  metrics: metricResultSchema.array(),
  femurTibiaSample: optionalNumberSchema,
}).as<SetReport>();

export const headerSchema = type({
  format: type.unit(BACKUP_FORMAT),
  version: 'number.integer >= 1',
});

export const settingsRecordSchema = type({
  type: "'settings'",
  createdAtMs: timeSchema,
  settings: settingsSchema,
  targetHistory: type({ fromWeek: localDateSchema, weeklyTarget: weeklyTargetSchema }).array(),
});

const sessionRecordSchema = type({
  type: "'session'",
  id: idSchema,
  localDate: localDateSchema,
  startedAtMs: timeSchema,
  lastSetAtMs: timeSchema,
  endedAtMs: timeSchema,
});

const setRecordSchema = setValuesSchema.merge({
  type: "'set'",
  id: idSchema,
  exerciseId: type.enumerated(...EXERCISE_IDS),
  performedAtMs: timeSchema,
  cameraAngle: type.enumerated(...CAMERA_ANGLES).or('null'),
  videoDurationMs: optionalNumberSchema,
  keypoints: type('string').narrow(isKeypointRecord).or('null'),
  report: reportSchema.or('null'),
});

export const bodyRecordSchema = sessionRecordSchema
  .or(setRecordSchema)
  .or({ type: "'end'", checksum: 'number' });

export type SettingsRecord = typeof settingsRecordSchema.infer;
export type SessionRecord = typeof sessionRecordSchema.infer;
export type SetRecord = typeof setRecordSchema.infer;
export type BodyRecord = typeof bodyRecordSchema.infer;
