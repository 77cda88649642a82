import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** Needs one entry for each schema version above 1. */
export const migrations = schemaMigrations({ migrations: [] });
