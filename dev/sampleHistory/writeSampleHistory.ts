import { setHours } from 'date-fns';

import { FREE_ANALYSES_PER_MONTH } from '@/domain/allowance';
import { confirmEntitlement } from '@/domain/entitlement';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  toDate,
  toLocalDate,
  type LocalDate,
} from '@/domain/localDate';
import type { Services } from '@/services/services';
import { FakeClock } from '../fakes/FakeClock';
import { SAMPLE_WEEK_COUNT, SAMPLE_WORKOUTS } from './samplePlan';
import { writeSampleSession, type SampleServices } from './writeSampleSession';

const SESSION_HOUR = 18;
const REMAINING_ANALYSIS_COUNT = 2;
/** One session is missed in this week, so that the streak is shorter than the history. */
const SHORT_WEEK_INDEX = 3;

async function writeSessions(services: SampleServices, today: LocalDate): Promise<void> {
  const firstDate = addLocalDays(getWeekStart(today), -SAMPLE_WEEK_COUNT * DAYS_PER_WEEK);
  const dates: LocalDate[] = [];
  for (let date = firstDate; date < today; date = addLocalDays(date, 1)) dates.push(date);
  const trainedDates = await services.database.read(({ sessions }) =>
    sessions.listTrainedDates(firstDate, today),
  );
  for (const [dayIndex, date] of dates.entries()) {
    const weekIndex = Math.floor(dayIndex / DAYS_PER_WEEK);
    const workout = SAMPLE_WORKOUTS[dayIndex % DAYS_PER_WEEK];
    const isMissed = weekIndex === SHORT_WEEK_INDEX && workout?.name === 'Push';
    if (!workout || isMissed || trainedDates.includes(date)) continue;
    await writeSampleSession(services, workout, {
      startedAtMs: setHours(toDate(date), SESSION_HOUR).getTime(),
      weekIndex,
      laterSessionCount: Math.floor((dates.length - 1 - dayIndex) / DAYS_PER_WEEK),
    });
  }
}

/** Logs legs, push and pull each week up to yesterday, with their routines, skipping days with sets. */
export async function writeSampleHistory(services: Services): Promise<void> {
  const { database } = services;
  const nowMs = services.clock.getNowMs();
  const today = toLocalDate(nowMs);
  const sampleServices: SampleServices = {
    ...services,
    clock: new FakeClock(nowMs),
    // Screens refetch once at the end instead of after each of many writes.
    database: { ...database, write: (work) => database.write(work, { isSilent: true }) },
  };
  const entitlement = await database.read(({ state }) => state.get('entitlement'));
  const temporaryPro = confirmEntitlement({ isActive: true, expiresAtMs: null }, nowMs);
  await sampleServices.database.write(({ state }) => state.save('entitlement', temporaryPro));
  try {
    await writeSessions(sampleServices, today);
  } finally {
    await database.write(async (repositories) => {
      await repositories.state.save('entitlement', entitlement);
      const analysisCount = FREE_ANALYSES_PER_MONTH - REMAINING_ANALYSIS_COUNT;
      await repositories.allowance.saveUsedCount(nowMs, analysisCount);
    });
  }
}
