import { format } from 'date-fns';

import { toDate, type LocalDate } from '@/domain/localDate';
import { getSessionDurationMs, MAX_SESSION_DURATION_MS, type Session } from '@/domain/log/session';
import { fromWallClock, toWallClock } from '@/domain/timeZone';
import { toMinuteCount } from '@/ui/format/formatSession';

const MS_PER_MINUTE = 60_000;
const MAX_HOUR = 23;
const MAX_MINUTE = 59;
const MAX_MINUTE_COUNT = MAX_SESSION_DURATION_MS / MS_PER_MINUTE;
const SCHEDULE_FIELDS = ['date', 'hourText', 'minuteText', 'durationText'] as const;

export interface WorkoutForm {
  name: string;
  note: string;
  date: LocalDate;
  hourText: string;
  minuteText: string;
  /** Is in minutes. Blank means unknown. */
  durationText: string;
}

export function createWorkoutForm(session: Session): WorkoutForm {
  const start = toWallClock(session.startedAtMs);
  const minuteCount = toMinuteCount(getSessionDurationMs(session));
  return {
    name: session.name,
    note: session.note,
    date: session.localDate,
    hourText: format(start, 'HH'),
    minuteText: format(start, 'mm'),
    durationText: minuteCount > 0 ? String(minuteCount) : '',
  };
}

function parseWholeNumber(text: string): number | null {
  const digits = text.trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

type ParsedSchedule =
  { error: string } | { error: null; schedule?: { startedAtMs: number; durationMs: number } };

/** Returns no schedule when its fields are unchanged, so that a rename never moves a set. */
export function parseSchedule(form: WorkoutForm, session: Session, nowMs: number): ParsedSchedule {
  const initialForm = createWorkoutForm(session);
  if (SCHEDULE_FIELDS.every((field) => form[field] === initialForm[field])) return { error: null };
  const hour = parseWholeNumber(form.hourText);
  const minute = parseWholeNumber(form.minuteText);
  if (hour === null || minute === null || hour > MAX_HOUR || minute > MAX_MINUTE) {
    return { error: 'Enter a start time from 00:00 to 23:59.' };
  }
  const minuteCount = form.durationText.trim() === '' ? 0 : parseWholeNumber(form.durationText);
  if (minuteCount === null || minuteCount > MAX_MINUTE_COUNT) {
    return { error: `Enter up to ${MAX_MINUTE_COUNT} minutes, or leave it blank.` };
  }
  const start = toDate(form.date);
  start.setHours(hour, minute);
  const startedAtMs = fromWallClock(start);
  const durationMs = minuteCount * MS_PER_MINUTE;
  // The shown duration is rounded, so the end may lie up to a minute after the true one.
  if (startedAtMs + durationMs > nowMs + MS_PER_MINUTE) {
    return { error: 'That would end in the future. Choose an earlier time.' };
  }
  return { error: null, schedule: { startedAtMs, durationMs } };
}
