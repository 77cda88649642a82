import { type } from 'arktype';

import { isKeypointRecord } from '@/database/keypointRecord';
import { isLocalDate } from '@/domain/localDate';
import { DEFAULT_SETTINGS, settingsSchema, weeklyTargetSchema } from '@/domain/settings';
import { setFieldsSchema } from '@/domain/setValues';
import { MEGABYTE } from '@/domain/storage';
import { CAMERA_ANGLES, PROFILE_IDS } from '@/exercises/identifiers';
import { storedReportSchema } from './reportSchema';

/*
 * A backup is JSON Lines: a header, the settings, each session followed by its sets, and an end
 * record with the CRC-32 of all bytes before it. docs/backup.md describes the fields.
 */
export const BACKUP_FORMAT = 'formline-backup';
export const BACKUP_VERSION = 1;
export const MAX_RECORD_BYTES = 10 * MEGABYTE;

const idSchema = type(/^\w{1,64}$/);
/** The bounds are those of a Date. */
const timeSchema = type('-8640000000000000 <= number <= 8640000000000000');
const localDateSchema = type('string').narrow(isLocalDate);

export const headerSchema = type({
  format: type.unit(BACKUP_FORMAT),
  version: 'number.integer >= 1',
});

export const settingsRecordSchema = type({
  type: "'settings'",
  createdAtMs: timeSchema,
  settings: type('object').pipe((stored) => ({ ...DEFAULT_SETTINGS, ...stored }), settingsSchema),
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

const setRecordSchema = setFieldsSchema.pick('weight', 'repCount').merge({
  type: "'set'",
  id: idSchema,
  exerciseId: type.enumerated(...PROFILE_IDS),
  performedAtMs: timeSchema,
  cameraAngle: type.enumerated(...CAMERA_ANGLES).or('null'),
  videoDurationMs: 'number | null',
  keypoints: type('string').narrow(isKeypointRecord).or('null'),
  report: storedReportSchema.or('null'),
});

export const bodyRecordSchema = sessionRecordSchema
  .or(setRecordSchema)
  .or({ type: "'end'", checksum: 'number' });

export type SettingsRecord = typeof settingsRecordSchema.infer;
export type SessionRecord = typeof sessionRecordSchema.infer;
export type SetRecord = typeof setRecordSchema.infer;
export type BodyRecord = typeof bodyRecordSchema.infer;
