import type { Allowance } from '@/domain/allowance';
import { getOldRecordingDate, getRecordedAtMs } from '@/domain/draft';
import { isLocalDate, toLocalDate, type LocalDate } from '@/domain/localDate';
import type { WorkoutSet } from '@/domain/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';
import type { Services } from '@/services/services';
import { getDraftDetails, type DraftDetails } from '@/useCases/filming/drafts';
import { getSetDetails } from '@/useCases/filming/getSetDetails';
import { getSetEntryDefaults, type SetEntryDefaults } from '@/useCases/log/getSetEntryDefaults';
import { getAllowance } from '@/useCases/subscription/subscription';

export interface NewSetEntry {
  kind: 'new';
  exerciseId: ProfileId;
  date?: LocalDate;
  defaults: SetEntryDefaults;
}

export interface DraftSetEntry {
  kind: 'draft';
  details: DraftDetails;
  /** The day of a recording from an earlier session. */
  date?: LocalDate;
  defaults: SetEntryDefaults;
  initialAllowance: Allowance;
}

export interface EditedSetEntry {
  kind: 'edit';
  set: WorkoutSet;
  setNumber: number;
}

interface SetEntryParams {
  exerciseId: ProfileId | null;
  date?: string;
  draftId?: string;
  setId?: string;
}

async function loadDraftEntry(services: Services, draftId: string): Promise<DraftSetEntry | null> {
  const details = await getDraftDetails(services, { draftId });
  if (!details) return null;
  const { exerciseId } = details.draft;
  const recordedAtMs = getRecordedAtMs(details.draft, details.durationMs);
  const date = getOldRecordingDate(recordedAtMs, services.clock.getNowMs());
  const defaults = await getSetEntryDefaults(services, { exerciseId, date });
  return { kind: 'draft', details, date, defaults, initialAllowance: await getAllowance(services) };
}

/** Resolves to null when the parameters identify no set, draft or exercise, or date is invalid. */
export async function loadSetEntry(
  services: Services,
  { exerciseId, date, draftId, setId }: SetEntryParams,
): Promise<NewSetEntry | DraftSetEntry | EditedSetEntry | null> {
  if (setId !== undefined) {
    const details = await getSetDetails(services, { setId });
    return details && { kind: 'edit', set: details.set, setNumber: details.setNumber };
  }
  if (draftId !== undefined) return loadDraftEntry(services, draftId);
  const today = toLocalDate(services.clock.getNowMs());
  const isDateValid = date === undefined || (isLocalDate(date) && date <= today);
  if (exerciseId === null || !isDateValid) return null;
  const defaults = await getSetEntryDefaults(services, { exerciseId, date });
  return { kind: 'new', exerciseId, date, defaults };
}
