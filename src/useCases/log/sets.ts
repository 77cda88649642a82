import type { Repositories } from '@/database/repositories/createRepositories';
import { getRecordedAtMs } from '@/domain/draft';
import type { LocalDate } from '@/domain/localDate';
import { setValuesSchema, type SetValues } from '@/domain/setEntry';
import { UNFILMED_SET_FIELDS, type WorkoutSet } from '@/domain/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';
import type { Services } from '@/services/services';
import { loadDraftContent } from '../filming/drafts';
import { deleteUnreferencedVideos } from '../filming/videoFiles';
import { assignSession } from './assignSession';

type SaveSetInput = SetValues & ({ exerciseId: ProfileId; date?: LocalDate } | { draftId: string });

function validateValues({ weight, repCount }: SetValues): SetValues {
  return setValuesSchema.assert({ weight, repCount });
}

async function saveDraftAsSet(
  services: Services,
  draftId: string,
  values: SetValues,
): Promise<WorkoutSet> {
  const content = await loadDraftContent(services, draftId);
  const set = await services.database.write(async (repositories) => {
    const draft = await repositories.drafts.find(draftId);
    if (!draft || !content) return repositories.sets.get(draftId);
    const { sequence, videoUri, durationMs, canAnalyze } = content;
    const recordedAtMs = getRecordedAtMs(draft, durationMs);
    const newSet: WorkoutSet = {
      ...UNFILMED_SET_FIELDS,
      ...values,
      ...(await assignSession(services, repositories, { recordedAtMs })),
      id: draft.id,
      exerciseId: draft.exerciseId,
      ...(canAnalyze && { status: 'pending', cameraAngle: draft.cameraAngle }),
      ...(videoUri !== null && { videoFileName: draft.videoFileName, videoDurationMs: durationMs }),
    };
    repositories.sets.insert(newSet);
    repositories.drafts.delete(draft.id);
    await repositories.keypoints.deleteDraftChunks(draft.id);
    if (!canAnalyze) repositories.keypoints.delete(draft.id);
    else if (sequence) {
      if (draft.durationMs === null) await repositories.keypoints.save(draft.id, sequence);
      await repositories.cueReferences.save(draft.id, sequence, draft);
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
  return services.database.write(async (repositories) => {
    const set: WorkoutSet = {
      ...UNFILMED_SET_FIELDS,
      ...values,
      ...(await assignSession(services, repositories, { date: input.date })),
      id: services.database.createId(),
      exerciseId: input.exerciseId,
    };
    repositories.sets.insert(set);
    return set;
  });
}

/** Logs the exercise, weight and reps of setId again, now. */
export async function repeatSet(
  services: Services,
  { setId }: { setId: string },
): Promise<WorkoutSet> {
  const set = await services.database.read(({ sets }) => sets.get(setId));
  return saveSet(services, { exerciseId: set.exerciseId, ...validateValues(set) });
}

export function updateSet(
  { database }: Services,
  input: SetValues & { setId: string },
): Promise<void> {
  return database.write(async (repositories) => {
    const set = await repositories.sets.get(input.setId);
    repositories.sets.update(set, validateValues(input));
  });
}

async function removeFromSession(repositories: Repositories, set: WorkoutSet): Promise<void> {
  const session = await repositories.sessions.find(set.sessionId);
  const sessionSets = await repositories.sets.listBySessions([set.sessionId]);
  if (!session || sessionSets.length > 1) return;
  if (session.endedAtMs !== null) repositories.sessions.delete(session);
  else repositories.sessions.update(session, { lastSetAtMs: null, restTimer: null });
}

/** Deletes a set with its keypoints, report and video. The analysis is not refunded. */
export async function deleteSet(services: Services, { setId }: { setId: string }): Promise<void> {
  const videoFileName = await services.database.write(async (repositories) => {
    const set = await repositories.sets.find(setId);
    if (!set) return null;
    repositories.sets.delete(set);
    await removeFromSession(repositories, set);
    return set.videoFileName;
  });
  if (videoFileName !== null) await deleteUnreferencedVideos(services, [videoFileName]);
}
