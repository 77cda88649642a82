import { rebuildIssues } from '@/database/repositories/formIssueRepository';
import {
  deleteDraftChunks,
  saveCueReference,
  saveKeypoints,
} from '@/database/repositories/keypointRepository';
import { getSet, listSessionSets } from '@/database/repositories/setRepository';
import { readState, writeState } from '@/database/repositories/stateRepository';
import { changeSessionCount } from '@/database/repositories/weekRepository';
import {
  cueReferencesTable,
  draftsTable,
  keypointsTable,
  reportsTable,
  sessionsTable,
  setsTable,
} from '@/database/tables';
import type { Transaction } from '@/database/transaction';
import { removeFemurSample } from '@/domain/femurRatio';
import type { LocalDate } from '@/domain/localDate';
import { setValuesSchema, type SetValues } from '@/domain/setEntry';
import { UNFILMED_SET_FIELDS, type WorkoutSet } from '@/domain/workoutSet';
import type { ExerciseId } from '@/exercises/identifiers';
import type { Services } from '@/services/services';
import { loadDraftContent } from '../filming/drafts';
import { deleteUnreferencedVideos } from '../filming/videoFiles';
import { assignSession } from './assignSession';

type SaveSetInput = SetValues &
  ({ exerciseId: ExerciseId; date?: LocalDate } | { draftId: string });

function validateValues({ weight, repCount }: SetValues): SetValues {
  return setValuesSchema.assert({ weight, repCount });
}

async function saveDraftAsSet(
  services: Services,
  draftId: string,
  values: SetValues,
): Promise<WorkoutSet> {
  const content = await loadDraftContent(services, draftId);
  const set = await services.database.write(async (transaction) => {
    const draft = await transaction.find(draftsTable, draftId);
    if (!draft || !content) return getSet(transaction, draftId);
    const { sequence, videoUri, durationMs, canAnalyze } = content;
    const recordedAtMs = draft.source === 'camera' ? draft.startedAtMs + durationMs : undefined;
    const newSet: WorkoutSet = {
      ...UNFILMED_SET_FIELDS,
      ...values,
      ...(await assignSession(services, transaction, { recordedAtMs })),
      id: draft.id,
      exerciseId: draft.exerciseId,
      ...(canAnalyze && { status: 'pending', cameraAngle: draft.cameraAngle }),
      ...(videoUri !== null && { videoFileName: draft.videoFileName, videoDurationMs: durationMs }),
    };
    transaction.insert(setsTable, newSet);
    transaction.delete(draftsTable, [draft.id]);
    await deleteDraftChunks(transaction, draft.id);
    if (!canAnalyze) transaction.delete(keypointsTable, [draft.id]);
    else if (sequence) {
      if (draft.durationMs === null) await saveKeypoints(transaction, draft.id, sequence);
      await saveCueReference(transaction, draft.id, sequence, draft);
    }
    return newSet;
  });
  if (content && set.videoFileName === null) {
    await deleteUnreferencedVideos(services, [content.draft.videoFileName]);
  }
  return set;
}

/** Stores a logged set, or a draft as a pending set. A draft that is already saved returns its set. */
export async function saveSet(services: Services, input: SaveSetInput): Promise<WorkoutSet> {
  const values = validateValues(input);
  if ('draftId' in input) return saveDraftAsSet(services, input.draftId, values);
  return services.database.write(async (transaction) => {
    const set: WorkoutSet = {
      ...UNFILMED_SET_FIELDS,
      ...values,
      ...(await assignSession(services, transaction, { date: input.date })),
      id: services.database.createId(),
      exerciseId: input.exerciseId,
    };
    transaction.insert(setsTable, set);
    return set;
  });
}

/** Logs the exercise, weight and reps of setId again, now. */
export async function repeatSet(
  services: Services,
  { setId }: { setId: string },
): Promise<WorkoutSet> {
  const set = await services.database.read((reader) => getSet(reader, setId));
  return saveSet(services, { exerciseId: set.exerciseId, ...validateValues(set) });
}

export function updateSet(
  { database }: Services,
  input: SetValues & { setId: string },
): Promise<void> {
  return database.write(async (transaction) => {
    const set = await getSet(transaction, input.setId);
    transaction.update(setsTable, { ...set, ...validateValues(input) });
  });
}

async function removeFromSession(transaction: Transaction, set: WorkoutSet): Promise<void> {
  const session = await transaction.find(sessionsTable, set.sessionId);
  const sessionSets = await listSessionSets(transaction, [set.sessionId]);
  if (!session || sessionSets.length > 1) return;
  await changeSessionCount(transaction, session.localDate, -1);
  if (session.endedAtMs !== null) transaction.delete(sessionsTable, [session.id]);
  else transaction.update(sessionsTable, { ...session, lastSetAtMs: null, restTimer: null });
}

/** Deletes a set with its keypoints, report and video. The analysis is not refunded. */
export async function deleteSet(services: Services, { setId }: { setId: string }): Promise<void> {
  const videoFileName = await services.database.write(async (transaction) => {
    const set = await transaction.find(setsTable, setId);
    if (!set) return null;
    for (const table of [setsTable, keypointsTable, reportsTable, cueReferencesTable]) {
      transaction.delete(table, [setId]);
    }
    await removeFromSession(transaction, set);
    if (set.status === 'analysed') {
      await rebuildIssues(transaction, set.exerciseId, (sets) =>
        sets.filter(({ id }) => id !== setId),
      );
    }
    if (set.femurTibiaRatio !== null) {
      const samples = await readState(transaction, 'femurSamples');
      await writeState(
        transaction,
        'femurSamples',
        removeFemurSample(samples, set.femurTibiaRatio),
      );
    }
    return set.videoFileName;
  });
  if (videoFileName !== null) await deleteUnreferencedVideos(services, [videoFileName]);
}
