import { toRoutineExercises } from '@/domain/log/routine';
import { createExercisePlan, createSession, type Session } from '@/domain/log/session';
import { BLANK_SET_FIELDS, type SetFields } from '@/domain/log/setValues';
import { createLoggedSet } from '@/domain/log/workoutSet';
import type { Services } from '@/services/services';
import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { createDraft, finishDraft } from '@/useCases/filming/drafts';
import { saveSet } from '@/useCases/log/sets';
import { saveWorkout } from '@/useCases/log/workoutStore';
import type { FakeClock } from '../fakes/FakeClock';
import { createDemonstrationSet } from '../figure/demonstrationSet';
import { projectSet } from '../figure/projectSet';
import type { SampleExercise, SampleFilming, SampleWorkout } from './samplePlan';

const SET_INTERVAL_MS = 3 * 60_000;
const WEEKS_PER_EXTRA_REP = 4;
const EXTRA_SECONDS_PER_WEEK = 3;
/** In this week every loaded lift is lighter, so that no chart is a straight line. */
const DELOAD_WEEK_INDEX = 6;
const DELOAD_STEP_COUNT = 2;

export type SampleServices = Services & { clock: FakeClock };

interface SessionContext {
  startedAtMs: number;
  weekIndex: number;
  laterSessionCount: number;
}

interface SampleSet {
  exerciseId: string;
  fields: SetFields;
  filming?: SampleFilming;
}

function getWorkingFields(exercise: SampleExercise, count: number, weekIndex: number): SetFields {
  if (exercise.isTimed) {
    return { ...BLANK_SET_FIELDS, durationSec: count + weekIndex * EXTRA_SECONDS_PER_WEEK };
  }
  if (!exercise.load) {
    return { ...BLANK_SET_FIELDS, repCount: count + Math.floor(weekIndex / WEEKS_PER_EXTRA_REP) };
  }
  const [startKg, stepKg, weeksPerStep] = exercise.load;
  const deloadCount = weekIndex === DELOAD_WEEK_INDEX ? DELOAD_STEP_COUNT : 0;
  const value = startKg + stepKg * (Math.floor(weekIndex / weeksPerStep) - deloadCount);
  return { ...BLANK_SET_FIELDS, weight: { value, unit: 'kg' }, repCount: count };
}

function listSampleSets(exercise: SampleExercise, context: SessionContext): SampleSet[] {
  const { exerciseId, counts, warmUps = [], filmings = [], lastSetFields } = exercise;
  const warmUpSets = warmUps.map(([value, repCount]): SampleSet => ({
    exerciseId,
    fields: { ...BLANK_SET_FIELDS, type: 'warmUp', weight: { value, unit: 'kg' }, repCount },
  }));
  const workingSets = counts.map((count, index) => ({
    exerciseId,
    fields: {
      ...getWorkingFields(exercise, count, context.weekIndex),
      ...(index === counts.length - 1 && lastSetFields),
    },
    filming: filmings.find(
      ({ setIndex, deviations }) =>
        setIndex === index && context.laterSessionCount < deviations.length,
    ),
  }));
  return [...warmUpSets, ...workingSets];
}

/** The set has real keypoints of the figure, and no video. */
async function writeFilmedSet(
  services: SampleServices,
  { exerciseId, fields }: SampleSet,
  { cameraAngle, deviations, lastStatus }: SampleFilming,
  laterSessionCount: number,
): Promise<void> {
  const status = laterSessionCount === 0 ? lastStatus : undefined;
  const deviation = deviations.at(-1 - laterSessionCount) ?? {};
  const repCount = fields.repCount ?? 0;
  const { id, profileId } = await createDraft(services, { exerciseId, cameraAngle });
  const set = createDemonstrationSet({
    profileId,
    cameraAngle,
    framesPerSecond: 15,
    ...(status === 'failed'
      ? { repCount: 0, leadInMs: 4000 }
      : { repCount, faults: [{ repIndex: repCount - 2, deviation }] }),
  });
  const recording = { sequence: projectSet(set), durationMs: set.durationMs, isInterrupted: false };
  await finishDraft(services, { draftId: id, ...recording });
  await saveSet(services, { draftId: id, ...fields });
  if (status !== 'pending') await analyzeSet(services, { setId: id, isAngleConfirmed: true });
}

/** Writes the workout's routine too, the first time that it is done. */
function writeUnfilmedSets(
  { database }: Services,
  { name, exercises }: SampleWorkout,
  sampleSets: SampleSet[],
  startedAtMs: number,
): Promise<void> {
  const routineId = `sample${name}`;
  const session: Session = {
    ...createSession(database.createId(), startedAtMs),
    name,
    routineId,
    endedAtMs: startedAtMs + (sampleSets.length + 1) * SET_INTERVAL_MS,
    exercises: exercises.map(({ exerciseId, note = '', restDurationSec, supersetId }) => ({
      ...createExercisePlan(exerciseId),
      note,
      restDurationSec: restDurationSec ?? null,
      supersetId: supersetId ?? null,
      plannedSets: [],
    })),
  };
  const sets = sampleSets.map(({ exerciseId, fields }, index) =>
    createLoggedSet({
      ...fields,
      id: database.createId(),
      sessionId: session.id,
      exerciseId,
      localDate: session.localDate,
      performedAtMs: startedAtMs + (index + 1) * SET_INTERVAL_MS,
      position: index,
    }),
  );
  return database.write(async (repositories) => {
    const unfilmedSets = sets.filter((_, index) => !sampleSets[index]?.filming);
    saveWorkout(repositories, null, { session, sets: unfilmedSets }, startedAtMs);
    if (await repositories.routines.find(routineId)) return;
    const routine = { id: routineId, name, modifiedAtMs: startedAtMs, importId: null };
    repositories.routines.insert({ ...routine, exercises: toRoutineExercises(session, sets) });
  });
}

/** The unfilmed sets are one write. Each filmed set then joins them as a recording saved late. */
export async function writeSampleSession(
  services: SampleServices,
  workout: SampleWorkout,
  context: SessionContext,
): Promise<void> {
  const { startedAtMs, laterSessionCount } = context;
  const sampleSets = workout.exercises.flatMap((exercise) => listSampleSets(exercise, context));
  await writeUnfilmedSets(services, workout, sampleSets, startedAtMs);
  for (const [index, sampleSet] of sampleSets.entries()) {
    if (!sampleSet.filming) continue;
    services.clock.setNow(startedAtMs + (index + 1) * SET_INTERVAL_MS);
    await writeFilmedSet(services, sampleSet, sampleSet.filming, laterSessionCount);
  }
}
