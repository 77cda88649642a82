import type { Repositories } from '@/database/repositories/createRepositories';
import { getRecordedAtMs } from '@/domain/draft';
import type { LocalDate } from '@/domain/localDate';
import { insertLoggedSet, removeSetEntry } from '@/domain/log/setEdits';
import { findNextPlannedSet } from '@/domain/log/setOrder';
import {
  BLANK_SET_FIELDS,
  BLANK_SET_VALUES,
  hasResult,
  mergeSetFields,
  type SetFields,
} from '@/domain/log/setValues';
import { createLoggedSet, type WorkoutSet } from '@/domain/log/workoutSet';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { loadDraftContent } from '../filming/drafts';
import { deleteUnreferencedVideos } from '../filming/videoFiles';
import { assignSession, type SetTiming } from './assignSession';
import { startRestTimer } from './restTimer';
import { changeWorkout, getModificationMs, saveWorkout } from './workoutStore';

type SaveSetInput = Partial<SetFields> &
  ({ exerciseId: ExerciseId; date?: LocalDate } | { draftId: string });

interface NewSet {
  exerciseId: ExerciseId;
  changes: Partial<SetFields>;
  timing: SetTiming;
  /** Holds the id and the video fields of a filmed set. */
  filmedFields?: Partial<WorkoutSet>;
}

export function assertHasResult(fields: SetFields): SetFields {
  if (hasResult(fields)) return fields;
  throw new Error('repCount, durationSec and distanceM are null; expected at least one value.');
}

async function insertSet(
  { clock, database }: Services,
  repositories: Repositories,
  { exerciseId, changes, timing, filmedFields }: NewSet,
): Promise<WorkoutSet> {
  const nowMs = clock.getNowMs();
  const activeSession = await repositories.sessions.endIfTimedOut(nowMs);
  const { storedWorkout, workout, performedAtMs } = await assignSession(repositories, timing, {
    activeSession,
    nowMs,
    newSessionId: database.createId(),
  });
  const plannedSet = findNextPlannedSet(workout, exerciseId, performedAtMs);
  const defaults = { ...(plannedSet ?? BLANK_SET_FIELDS), ...BLANK_SET_VALUES };
  const set = createLoggedSet({
    ...assertHasResult(mergeSetFields(defaults, changes)),
    id: plannedSet?.id ?? database.createId(),
    sessionId: workout.session.id,
    localDate: workout.session.localDate,
    exerciseId,
    performedAtMs,
    modifiedAtMs: nowMs,
    ...filmedFields,
  });
  const changed = await startRestTimer(
    repositories,
    insertLoggedSet(workout, set, plannedSet),
    set,
    {
      startedAtMs: timing.recordedAtMs ?? nowMs,
      nowMs,
    },
  );
  const { sets } = saveWorkout(repositories, storedWorkout, changed, nowMs);
  return sets.find(({ id }) => id === set.id) ?? set;
}

async function saveDraftAsSet(
  services: Services,
  draftId: string,
  changes: Partial<SetFields>,
): Promise<WorkoutSet> {
  const content = await loadDraftContent(services, draftId);
  const set = await services.database.write(async (repositories) => {
    const draft = await repositories.drafts.find(draftId);
    if (!draft || !content) return repositories.sets.get(draftId);
    const { sequence, videoUri, durationMs, canAnalyze } = content;
    const { id, exerciseId, profileId, cameraAngle, videoFileName } = draft;
    const newSet = await insertSet(services, repositories, {
      exerciseId,
      changes,
      timing: { recordedAtMs: getRecordedAtMs(draft, durationMs) },
      filmedFields: {
        id,
        ...(canAnalyze && { status: 'pending', profileId, cameraAngle, cue: draft.cue }),
        isRecordingCutShort: canAnalyze && draft.isInterrupted,
        ...(videoUri !== null && { videoFileName, videoDurationMs: durationMs }),
      },
    });
    repositories.drafts.delete(id);
    await repositories.keypoints.deleteDraftChunks(id);
    if (!canAnalyze) repositories.keypoints.delete(id);
    else if (sequence) {
      if (draft.durationMs === null) await repositories.keypoints.save(id, sequence);
      await repositories.cueReferences.save(id, sequence, draft);
    }
    return newSet;
  });
  if (content && set.videoFileName === null) {
    await deleteUnreferencedVideos(services, [content.draft.videoFileName]);
  }
  return set;
}

/**
 * Stores a logged set, or a draft as a pending set, in place of the exercise's next planned set if
 * it has one. A draft that is already saved returns its set.
 */
export async function saveSet(services: Services, input: SaveSetInput): Promise<WorkoutSet> {
  if ('draftId' in input) return saveDraftAsSet(services, input.draftId, input);
  const { exerciseId, date } = input;
  return services.database.write((repositories) =>
    insertSet(services, repositories, { exerciseId, changes: input, timing: { date } }),
  );
}

/** Changes one logged set. Unlike editSet, it carries nothing to planned sets. */
export function updateSet(
  { clock, database }: Services,
  input: Partial<SetFields> & { setId: string },
): Promise<void> {
  return database.write(async (repositories) => {
    const set = await repositories.sets.get(input.setId);
    repositories.sets.update(set, {
      ...assertHasResult(mergeSetFields(set, input)),
      modifiedAtMs: getModificationMs(set, clock.getNowMs()),
    });
  });
}

/** Deletes a set with its keypoints, report and video. The analysis is not refunded. */
export function deleteSet(services: Services, { setId }: { setId: string }): Promise<void> {
  return changeWorkout(services, { setId }, (workout) => removeSetEntry(workout, setId));
}
