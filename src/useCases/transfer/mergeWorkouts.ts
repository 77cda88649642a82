import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { isInContinuationWindow, type Session } from '@/domain/log/session';
import { pickSetFields } from '@/domain/log/setValues';
import { summarizeReport, type WorkoutSet } from '@/domain/log/workoutSet';
import { getVideoFileName } from '../filming/videoFiles';
import type { ByteSource } from './byteSource';
import type { BackupSet, BackupWorkout } from './readBackup';

const STATUS_RANKS = { logged: 0, pending: 1, failed: 2, analysed: 3 };

export interface VideoSources {
  archiveFiles: Map<string, ByteSource>;
  storedFileNames: Set<string | null>;
}

/** merged is stored itself when the restore leaves the row alone. */
export interface RowMerge<Row> {
  stored: Row | null;
  merged: Row;
}

export interface SetMerge extends RowMerge<WorkoutSet> {
  backup: BackupSet;
  /** Is true when the backup has the later edit. */
  isEdited: boolean;
  /** Is true when the set takes the backup's keypoints and report. */
  isTakingAnalysis: boolean;
  video: { fileName: string; source: ByteSource } | null;
}

export interface WorkoutMerge extends RowMerge<Session> {
  sets: SetMerge[];
}

function applyFields<Row extends object>(row: Row, fields: Partial<Row>): Row {
  const names = Object.keys(fields) as (keyof Row)[];
  const isChanged = names.some(
    (name) => JSON.stringify(fields[name]) !== JSON.stringify(row[name]),
  );
  return isChanged ? { ...row, ...fields } : row;
}

/** The later edit wins, and a tie leaves the stored row alone. */
export function mergeRow<Row extends { modifiedAtMs: number }>(
  stored: Row | undefined,
  backup: Row,
): RowMerge<Row> {
  if (!stored) return { stored: null, merged: backup };
  return { stored, merged: backup.modifiedAtMs > stored.modifiedAtMs ? backup : stored };
}

function findVideo(set: WorkoutSet, videos: VideoSources): SetMerge['video'] {
  if (set.status === 'logged' || videos.storedFileNames.has(set.videoFileName)) return null;
  for (const fileName of [getVideoFileName(set.id, 'mp4'), getVideoFileName(set.id, 'mov')]) {
    const source = videos.archiveFiles.get(fileName);
    if (source) return { fileName, source };
  }
  return null;
}

interface SessionVersions {
  /** Is the version that the restore keeps. */
  session: Session;
  /** Is the other phone's version, or session itself when only the backup has one. */
  discardedSession: Session;
}

/** Returns the date and time of a set that only discardedSession has, after a move of the workout. */
function getMovedTiming(
  { performedAtMs }: WorkoutSet,
  { session, discardedSession }: SessionVersions,
): Pick<WorkoutSet, 'localDate' | 'performedAtMs'> {
  const offsetMs = isInContinuationWindow(session, performedAtMs)
    ? 0
    : session.startedAtMs - discardedSession.startedAtMs;
  return { localDate: session.localDate, performedAtMs: performedAtMs + offsetMs };
}

interface SetContext extends SessionVersions {
  /** A session's times and those of its sets come from the same phone. */
  isSessionEdited: boolean;
  hasStoredReport: boolean;
  videos: VideoSources;
}

function mergeSet(stored: WorkoutSet | null, backup: BackupSet, context: SetContext): SetMerge {
  const { set, report } = backup;
  const isEdited = stored !== null && set.modifiedAtMs > stored.modifiedAtMs;
  const storedRank = Math.min(
    STATUS_RANKS[stored?.status ?? 'logged'],
    context.hasStoredReport ? Infinity : STATUS_RANKS.pending,
  );
  const { exerciseId, position, modifiedAtMs } = set;
  const { status, profileId, cameraAngle, videoDurationMs, isRecordingCutShort, cue } = set;
  const isSetupCorrected =
    Boolean(stored?.profileId && profileId) &&
    (stored?.profileId !== profileId || stored.cameraAngle !== cameraAngle);
  const rankDifference = STATUS_RANKS[status] - storedRank;
  const isTakingAnalysis =
    !stored || rankDifference > 0 || (rankDifference === 0 && isSetupCorrected && isEdited);
  // A report describes one exercise, so after a correction both come from the same phone.
  const isTakingExercise = isSetupCorrected ? isTakingAnalysis : isEdited;
  const row = applyFields(stored ?? set, {
    localDate: context.session.localDate,
    ...(context.isSessionEdited
      ? { performedAtMs: set.performedAtMs }
      : !stored && getMovedTiming(set, context)),
    ...(isEdited && { ...pickSetFields(set), modifiedAtMs }),
    ...(isTakingExercise && { exerciseId, position }),
    ...(isTakingAnalysis && {
      status,
      profileId,
      cameraAngle,
      videoDurationMs,
      isRecordingCutShort,
      cue,
    }),
    ...(isTakingAnalysis && report && summarizeReport(report)),
  });
  const video = findVideo(row, context.videos);
  const merged = video ? applyFields(row, { videoFileName: video.fileName }) : row;
  return { stored, merged, backup, isEdited, isTakingAnalysis, video };
}

/** A session in progress on this phone keeps its plan and stays open. */
function mergeSession(stored: Session | undefined, backup: Session): Session {
  return stored?.endedAtMs === null ? stored : mergeRow(stored, backup).merged;
}

function coverSets(session: Session, sets: WorkoutSet[]): Session {
  const lastSetAtMs = sets.reduce(
    (latestMs, set) => Math.max(latestMs, set.performedAtMs),
    -Infinity,
  );
  const endedAtMs = session.endedAtMs === null ? null : Math.max(session.endedAtMs, lastSetAtMs);
  return applyFields(session, { lastSetAtMs, endedAtMs });
}

/** Decides what each row of a page becomes, and changes nothing. */
export async function mergeWorkouts(
  repositories: ReadRepositories,
  workouts: BackupWorkout[],
  videos: VideoSources,
): Promise<WorkoutMerge[]> {
  const sessionIds = workouts.map(({ session }) => session.id);
  const setIds = workouts.flatMap(({ sets }) => sets.map(({ set }) => set.id));
  const storedSessions = await repositories.sessions.listByIds(sessionIds);
  const storedSets = await repositories.sets.listBySessions(sessionIds);
  const storedSetIds = await repositories.sets.findStoredIds(setIds);
  const merges: WorkoutMerge[] = [];

  for (const { session: backupSession, sets: backupSets } of workouts) {
    const stored = storedSessions.find(({ id }) => id === backupSession.id);
    const session = mergeSession(stored, backupSession);
    const isSessionEdited = session !== stored;
    const discardedSession = isSessionEdited ? (stored ?? session) : backupSession;
    const context = { session, discardedSession, isSessionEdited, videos };
    const localSets = new Map(
      storedSets.filter(({ sessionId }) => sessionId === session.id).map((set) => [set.id, set]),
    );
    const sets: SetMerge[] = [];
    for (const backup of backupSets) {
      const storedSet = localSets.get(backup.set.id) ?? null;
      localSets.delete(backup.set.id);
      // A set that this phone files under another session stays there.
      if (!storedSet && storedSetIds.has(backup.set.id)) continue;
      const isAnalyzed =
        storedSet !== null && STATUS_RANKS[storedSet.status] > STATUS_RANKS.pending;
      const hasStoredReport =
        isAnalyzed && (await repositories.reports.find(storedSet.id)) !== null;
      sets.push(mergeSet(storedSet, backup, { ...context, hasStoredReport }));
    }
    for (const set of localSets.values()) {
      const backup = { set, keypoints: null, report: null, summary: null, byteCount: 0 };
      const merged = isSessionEdited ? applyFields(set, getMovedTiming(set, context)) : set;
      if (merged === set) continue;
      localSets.set(set.id, merged);
      sets.push({
        stored: set,
        merged,
        backup,
        isEdited: true,
        isTakingAnalysis: false,
        video: null,
      });
    }
    const allSets = [...sets.map(({ merged }) => merged), ...localSets.values()];
    if (allSets.length > 0)
      merges.push({ stored: stored ?? null, merged: coverSets(session, allSets), sets });
  }
  return merges;
}
