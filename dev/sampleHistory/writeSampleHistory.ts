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
import type { Weight } from '@/domain/weight';
import type { ProfileId } from '@/exercises/identifiers';
import type { Services } from '@/services/services';
import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { createDraft, finishDraft } from '@/useCases/filming/drafts';
import { getHistoryDay } from '@/useCases/log/history';
import { finishSession } from '@/useCases/log/sessions';
import { saveSet } from '@/useCases/log/sets';
import { FakeClock } from '../fakes/FakeClock';
import { createDemonstrationSet } from '../figure/demonstrationSet';
import { projectSet } from '../figure/projectSet';
import {
  SAMPLE_SESSIONS,
  SAMPLE_WEEK_COUNT,
  type PlannedExercise,
  type PlannedFilming,
} from './samplePlan';

const SESSION_HOUR = 18;
const SET_INTERVAL_MS = 4.5 * 60_000;
const REMAINING_ANALYSIS_COUNT = 2;
const WEEKS_PER_EXTRA_REP = 4;
/** One session is missed in this week, so that the streak is shorter than the history. */
const SHORT_WEEK_INDEX = 3;

type SetValues = { weight: Weight | null; repCount: number };
type SampleServices = Services & { clock: FakeClock };

function getSetValues({ load }: PlannedExercise, repCount: number, weekIndex: number): SetValues {
  if (!load)
    return { weight: null, repCount: repCount + Math.floor(weekIndex / WEEKS_PER_EXTRA_REP) };
  const value = load.startKg + load.stepKg * Math.floor(weekIndex / load.weeksPerStep);
  return { weight: { value, unit: 'kg' }, repCount };
}

/** The set has real keypoints of the figure, and no video. */
async function writeFilmedSet(
  services: SampleServices,
  exerciseId: ProfileId,
  values: SetValues,
  { cameraAngle, deviations, lastStatus }: PlannedFilming,
  laterSessionCount: number,
): Promise<void> {
  const status = laterSessionCount === 0 ? lastStatus : undefined;
  const deviation = deviations.at(-1 - laterSessionCount) ?? {};
  const set = createDemonstrationSet({
    profileId: exerciseId,
    cameraAngle,
    framesPerSecond: 15,
    ...(status === 'failed'
      ? { repCount: 0, leadInMs: 4000 }
      : { repCount: values.repCount, faults: [{ repIndex: values.repCount - 2, deviation }] }),
  });
  const { id } = await createDraft(services, { exerciseId, cameraAngle });
  const recording = { sequence: projectSet(set), durationMs: set.durationMs, isInterrupted: false };
  await finishDraft(services, { draftId: id, ...recording });
  await saveSet(services, { draftId: id, ...values });
  if (status !== 'pending') await analyzeSet(services, { setId: id, isAngleConfirmed: true });
}

async function writeSession(
  services: SampleServices,
  exercises: PlannedExercise[],
  { weekIndex, laterSessionCount }: { weekIndex: number; laterSessionCount: number },
): Promise<void> {
  for (const exercise of exercises) {
    const { exerciseId, filmings } = exercise;
    for (const [setIndex, repCount] of exercise.repCounts.entries()) {
      const values = getSetValues(exercise, repCount, weekIndex);
      const filming = filmings?.find((candidate) => candidate.setIndex === setIndex);
      if (filming && laterSessionCount < filming.deviations.length) {
        await writeFilmedSet(services, exerciseId, values, filming, laterSessionCount);
      } else {
        await saveSet(services, { exerciseId, ...values });
      }
      services.clock.advance(SET_INTERVAL_MS);
    }
  }
  await finishSession(services);
}

async function writeSessions(services: SampleServices, today: LocalDate): Promise<void> {
  const firstDate = addLocalDays(getWeekStart(today), -SAMPLE_WEEK_COUNT * DAYS_PER_WEEK);
  const dates: LocalDate[] = [];
  for (let date = firstDate; date < today; date = addLocalDays(date, 1)) dates.push(date);
  for (const [dayIndex, date] of dates.entries()) {
    const weekIndex = Math.floor(dayIndex / DAYS_PER_WEEK);
    const exercises = SAMPLE_SESSIONS[dayIndex % DAYS_PER_WEEK];
    const isMissed = weekIndex === SHORT_WEEK_INDEX && dayIndex % DAYS_PER_WEEK === 2;
    if (!exercises || isMissed || (await getHistoryDay(services, { date })).sets.length > 0)
      continue;
    services.clock.setNow(setHours(toDate(date), SESSION_HOUR).getTime());
    const laterSessionCount = Math.floor((dates.length - 1 - dayIndex) / DAYS_PER_WEEK);
    await writeSession(services, exercises, { weekIndex, laterSessionCount });
  }
}

/** Logs three sessions a week up to yesterday through the use cases, skipping days with sets. */
export async function writeSampleHistory(services: Services): Promise<void> {
  const { database } = services;
  const nowMs = services.clock.getNowMs();
  const today = toLocalDate(nowMs);
  const sampleServices: SampleServices = {
    ...services,
    clock: new FakeClock(nowMs),
    // Screens refetch once at the end instead of after each of several hundred sets.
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
