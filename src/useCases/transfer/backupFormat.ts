import { type } from 'arktype';
import { str as computeCrc32 } from 'crc-32';

import { isKeypointRecord } from '@/database/keypointRecord';
import { importRecordSchema } from '@/domain/importRecord';
import { isLocalDate } from '@/domain/localDate';
import { exercisePlanSchema, routineContentSchema } from '@/domain/log/routine';
import { BLANK_SET_FIELDS, nameSchema, noteSchema, setFieldsSchema } from '@/domain/log/setValues';
import { DEFAULT_SETTINGS, settingsSchema, weeklyTargetSchema } from '@/domain/settings';
import { MEGABYTE } from '@/domain/storage';
import { CAMERA_ANGLES, METRICS } from '@/exercises/identifiers';
import { BODY_AREAS, EQUIPMENT_TYPES, LOGGING_MODES } from '@/exercises/library/exercise';
import { PROFILE_IDS } from '@/exercises/profiles/catalog';

/*
 * A backup is JSON Lines: a header, the settings, the custom exercises, the routines, each session
 * followed by its sets, and an end record with a checksum. docs/backup.md describes the fields.
 */
export const BACKUP_FORMAT = 'formline-backup';
export const BACKUP_VERSION = 2;
export const MAX_RECORD_BYTES = 10 * MEGABYTE;
/** A backup with videos is a tar archive that holds this file. */
export const ARCHIVE_LOG_NAME = 'formline-backup.jsonl';

const idSchema = type(/^\w{1,64}$/);
/** The bounds are those of a Date. */
const timeSchema = type('-8640000000000000 <= number <= 8640000000000000');
const localDateSchema = type('string').narrow(isLocalDate);
const profileIdSchema = type.enumerated(...PROFILE_IDS).or('null');
const rowSchema = type({ id: idSchema, modifiedAtMs: timeSchema, importId: 'string | null' });

/** A SetSummary. Its readers ignore one of another analysisVersion, so its shape may change. */
export const summarySchema = type({ analysisVersion: 'number' });

export const headerSchema = type({
  format: type.unit(BACKUP_FORMAT),
  version: 'number.integer >= 1',
});

/** The key is the type of a record, and the schema describes its other fields. */
export const RECORD_SCHEMAS = {
  settings: type({
    createdAtMs: timeSchema,
    settings: type('object').pipe(
      (settings) => ({ ...DEFAULT_SETTINGS, ...settings }),
      settingsSchema,
    ),
    targetHistory: type({ fromWeek: localDateSchema, weeklyTarget: weeklyTargetSchema }).array(),
    imports: importRecordSchema.array(),
  }),
  exercise: rowSchema.merge({
    name: nameSchema,
    area: type.enumerated(...BODY_AREAS),
    equipment: type.enumerated(...EQUIPMENT_TYPES),
    loggingMode: type.enumerated(...LOGGING_MODES),
    profileId: profileIdSchema,
    isArchived: 'boolean',
  }),
  routine: rowSchema.merge(routineContentSchema),
  session: rowSchema.merge({
    name: nameSchema,
    note: noteSchema,
    routineId: 'string | null',
    exercises: exercisePlanSchema
      .merge({ plannedSets: setFieldsSchema.merge({ id: 'string', position: 'number' }).array() })
      .array(),
    localDate: localDateSchema,
    startedAtMs: timeSchema,
    lastSetAtMs: timeSchema,
    endedAtMs: timeSchema,
  }),
  set: rowSchema.merge(setFieldsSchema.omit('type')).merge({
    setType: setFieldsSchema.get('type'),
    exerciseId: 'string',
    position: 'number',
    performedAtMs: timeSchema,
    profileId: profileIdSchema,
    cameraAngle: type.enumerated(...CAMERA_ANGLES).or('null'),
    videoDurationMs: 'number | null',
    isRecordingCutShort: 'boolean',
    cue: type({ metric: type.enumerated(...METRICS), timeMs: 'number', text: 'string' }).or('null'),
    keypoints: type('string').narrow(isKeypointRecord).or('null'),
    report: 'object | null',
    summary: summarySchema.or('null'),
  }),
  end: type({ checksum: 'number' }),
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordFields<Type extends RecordType> = (typeof RECORD_SCHEMAS)[Type]['infer'];

/** Gives a version 1 record the values that the database's migration gives its row. */
export function upgradeVersionOneRecord(record: Record<string, unknown>): Record<string, unknown> {
  switch (record.type) {
    case 'settings':
      return { ...record, imports: [] };
    case 'session': {
      const fields = { name: '', note: '', routineId: null, exercises: [], importId: null };
      return { ...record, ...fields, modifiedAtMs: record.lastSetAtMs };
    }
    case 'set':
      return {
        ...BLANK_SET_FIELDS,
        ...record,
        setType: BLANK_SET_FIELDS.type,
        position: record.performedAtMs,
        isRecordingCutShort: false,
        cue: null,
        summary: null,
        profileId: record.cameraAngle ? record.exerciseId : null,
        modifiedAtMs: record.performedAtMs,
        importId: null,
      };
    default:
      return record;
  }
}

/**
 * The checksum is the CRC-32 of the lines as Formline writes them. A reader formats each record
 * again, so that line ends, spacing and escapes do not count and every value does.
 */
export function formatRecord(record: object, checksum: number): { line: string; checksum: number } {
  const line = `${JSON.stringify(record)}\n`;
  return { line, checksum: computeCrc32(line, checksum) };
}
