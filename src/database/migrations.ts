import {
  addColumns,
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
  type MigrationStep,
} from '@nozbe/watermelondb/Schema/migrations';

import { encodeIndexes, toColumnSchemas } from './schema';

type Columns = Parameters<typeof toColumnSchemas>[0];

/** LokiJS skips SQL steps, so SQL may only create indexes. */
function listIndexSteps(table: string, indexes: string[][]): MigrationStep[] {
  return indexes.map((index) => unsafeExecuteSql(encodeIndexes(table, [index])));
}

function listCreateSteps(name: string, columns: Columns, indexes: string[][]): MigrationStep[] {
  return [
    createTable({ name, columns: toColumnSchemas(columns) }),
    ...listIndexSteps(name, indexes),
  ];
}

function listExtendSteps(table: string, columns: Columns, indexes: string[][]): MigrationStep[] {
  return [
    addColumns({ table, columns: toColumnSchemas(columns) }),
    ...listIndexSteps(table, indexes),
  ];
}

/** The columns are written out, since tables.ts changes. upgradeRows.ts fills them. */
const VERSION_2_STEPS = [
  ...listExtendSteps(
    'sessions',
    {
      name: 'string',
      note: 'string',
      routineId: 'string',
      exercises: 'json',
      modifiedAtMs: 'number',
      importId: 'string',
    },
    [
      ['routineId', 'startedAtMs'],
      ['name', 'startedAtMs'],
      ['importId', 'startedAtMs'],
      ['modifiedAtMs'],
    ],
  ),
  ...listExtendSteps(
    'sets',
    {
      position: 'number',
      type: 'string',
      durationSec: 'number',
      distanceM: 'number',
      rpe: 'number',
      note: 'string',
      profileId: 'string',
      modifiedAtMs: 'number',
      importId: 'string',
      cue: 'json',
      isRecordingCutShort: 'boolean',
      analysisVersion: 'number',
    },
    [['importId'], ['status', 'analysisVersion']],
  ),
  ...listExtendSteps('drafts', { profileId: 'string', cue: 'json' }, []),
  ...listCreateSteps(
    'exercises',
    {
      stagingId: 'string',
      name: 'string',
      area: 'string',
      equipment: 'string',
      loggingMode: 'string',
      profileId: 'string',
      isArchived: 'boolean',
      modifiedAtMs: 'number',
      importId: 'string',
    },
    [],
  ),
  ...listCreateSteps(
    'routines',
    {
      stagingId: 'string',
      name: 'string',
      exercises: 'json',
      modifiedAtMs: 'number',
      importId: 'string',
    },
    [],
  ),
  ...listCreateSteps(
    'records',
    {
      exerciseId: 'string',
      sessionId: 'string',
      localDate: 'string',
      performedAtMs: 'number',
      weight: 'json',
      repCount: 'number',
      durationSec: 'number',
      distanceM: 'number',
      marks: 'json',
      isStanding: 'boolean',
      isFirstSession: 'boolean',
    },
    [['sessionId'], ['exerciseId', 'isStanding'], ['exerciseId', 'performedAtMs']],
  ),
  ...listCreateSteps('exercise_usage', { lastSetAtMs: 'number' }, []),
];

/** Needs one entry for each schema version above 1. */
export const migrations = schemaMigrations({
  migrations: [{ toVersion: 2, steps: VERSION_2_STEPS }],
});
