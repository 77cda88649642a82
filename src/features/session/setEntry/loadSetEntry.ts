import type { Allowance } from '@/domain/allowance';
import { getOldRecordingDate, getRecordedAtMs } from '@/domain/draft';
import { getMonth, isLocalDate, toLocalDate, type LocalDate } from '@/domain/localDate';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { Exercise } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { getDraftDetails, type DraftDetails } from '@/useCases/filming/drafts';
import { getSetDetails } from '@/useCases/filming/getSetDetails';
import {
  findExercise,
  getSetEntryDefaults,
  type SetEntryDefaults,
} from '@/useCases/log/getSetEntryDefaults';
import { getHistoryMonth } from '@/useCases/log/history';
import { getAllowance } from '@/useCases/subscription/subscription';

export interface NewSetEntry {
  kind: 'new';
  exercise: Exercise;
  date?: LocalDate;
  defaults: SetEntryDefaults;
}

export interface DraftSetEntry {
  kind: 'draft';
  exercise: Exercise;
  details: DraftDetails;
  /** The day of a recording from an earlier session. */
  date?: LocalDate;
  defaults: SetEntryDefaults;
  initialAllowance: Allowance;
}

export interface EditedSetEntry {
  kind: 'edit';
  exercise: Exercise;
  set: WorkoutSet;
  setNumber: number;
}

export type SetEntryParams = Partial<Record<'exerciseId' | 'date' | 'draftId' | 'setId', string>>;

async function loadDraftEntry(services: Services, draftId: string): Promise<DraftSetEntry | null> {
  const details = await getDraftDetails(services, { draftId });
  const exercise = details && (await findExercise(services, details.draft));
  if (!details || !exercise) return null;
  const recordedAtMs = getRecordedAtMs(details.draft, details.durationMs);
  const date = getOldRecordingDate(recordedAtMs, services.clock.getNowMs());
  const defaults = await getSetEntryDefaults(services, { exerciseId: exercise.id, recordedAtMs });
  const initialAllowance = await getAllowance(services);
  return { kind: 'draft', exercise, details, date, defaults, initialAllowance };
}

/** After a flight west, a day that has a workout can be later than today. */
async function canLogOnDate(services: Services, date: string): Promise<boolean> {
  if (!isLocalDate(date)) return false;
  if (date <= toLocalDate(services.clock.getNowMs())) return true;
  const { trainedDates } = await getHistoryMonth(services, { month: getMonth(date) });
  return trainedDates.includes(date);
}

/** Resolves to null when the parameters identify no set, draft or exercise, or date is invalid. */
export async function loadSetEntry(
  services: Services,
  { exerciseId, date, draftId, setId }: SetEntryParams,
): Promise<NewSetEntry | DraftSetEntry | EditedSetEntry | null> {
  if (setId !== undefined) {
    const details = await getSetDetails(services, { setId });
    const exercise = details && (await findExercise(services, details.set));
    if (!details || !exercise) return null;
    return { kind: 'edit', exercise, set: details.set, setNumber: details.setNumber };
  }
  if (draftId !== undefined) return loadDraftEntry(services, draftId);
  const isDateValid = date === undefined || (await canLogOnDate(services, date));
  const exercise = exerciseId === undefined ? null : await findExercise(services, { exerciseId });
  if (!exercise || !isDateValid) return null;
  const defaults = await getSetEntryDefaults(services, { exerciseId: exercise.id, date });
  return { kind: 'new', exercise, date, defaults };
}
