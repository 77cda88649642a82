import { Q } from '@nozbe/watermelondb';

export interface Period {
  sinceMs: number;
  untilMs: number;
}

/** Limits performedAtMs to period, both ends included. Without a period it limits nothing. */
export function listPeriodClauses(period?: Period): Q.Clause[] {
  if (!period) return [];
  return [
    Q.where('performedAtMs', Q.gte(period.sinceMs)),
    Q.where('performedAtMs', Q.lte(period.untilMs)),
  ];
}
