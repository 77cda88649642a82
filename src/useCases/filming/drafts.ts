import { analyzeSequence } from '@/analysis/analyzeSequence';
import type { FailureReason } from '@/analysis/setReport';
import type { ReadRepositories } from '@/database/repositories/createRepositories';
import type { Draft } from '@/domain/draft';
import { getAnalysisSetup, type FilmingSetup } from '@/domain/filmingSetup';
import { isTrackingSparse } from '@/domain/trackingDensity';
import type { ProfileId } from '@/exercises/identifiers';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';
import {
  deleteUnreferencedVideos,
  findVideoUri,
  getVideoFileName,
  probeDurationMs,
} from './videoFiles';

interface DraftKeypoints {
  draftId: string;
  sequence: PoseSequence;
}

interface DraftContent {
  draft: Draft;
  sequence: PoseSequence | null;
  /** Is null when the video is missing or unplayable. */
  videoUri: string | null;
  durationMs: number;
  /** Is false when there are neither usable keypoints nor a playable video. */
  canAnalyze: boolean;
}

export interface DraftDetails extends Omit<DraftContent, 'sequence'> {
  /** Is null when no rep was found. */
  detectedRepCount: number | null;
  /** Is why an analysis of the recorded keypoints would fail, or null. */
  failureReason: FailureReason | null;
}

/** Rejects when the exercise cannot be filmed. */
export async function readProfileId(
  { exercises }: ReadRepositories,
  exerciseId: ExerciseId,
): Promise<ProfileId> {
  const { profileId } = await exercises.get(exerciseId);
  if (profileId === null) throw new Error('exerciseId names an exercise without a profileId.');
  return profileId;
}

/** Call it before the recording starts, so that the video file is never unreferenced. */
export function createDraft(
  { database, clock }: Services,
  { exerciseId, cameraAngle }: Omit<FilmingSetup, 'profileId'>,
): Promise<Draft> {
  const id = database.createId();
  return database.write(async (repositories) => {
    const draft: Draft = {
      id,
      exerciseId,
      profileId: await readProfileId(repositories, exerciseId),
      cameraAngle,
      source: 'camera',
      startedAtMs: clock.getNowMs(),
      videoFileName: getVideoFileName(id, 'mp4'),
      durationMs: null,
      // It stays true unless finishDraft is reached.
      isInterrupted: true,
      cue: null,
    };
    repositories.drafts.insert(draft);
    return draft;
  });
}

/** Autosaves the frames recorded since the last call. Does nothing after finishDraft. */
export async function appendDraftKeypoints(
  { database }: Services,
  { draftId, sequence }: DraftKeypoints,
): Promise<void> {
  await database.write(
    async (repositories) => {
      const draft = await repositories.drafts.find(draftId);
      if (draft?.durationMs === null) repositories.keypoints.insertDraftChunk(draftId, sequence);
    },
    { isSilent: true },
  );
}

/** sequence holds every frame of the recording and replaces the autosaves. */
export function finishDraft(
  { database }: Services,
  input: DraftKeypoints & { durationMs: number; isInterrupted: boolean; cue?: Draft['cue'] },
): Promise<void> {
  const { draftId, sequence, durationMs, isInterrupted, cue = null } = input;
  return database.write(async (repositories) => {
    const draft = await repositories.drafts.find(draftId);
    if (!draft) return;
    repositories.drafts.update(draft, { durationMs, isInterrupted, cue });
    await repositories.keypoints.save(draftId, sequence);
    await repositories.keypoints.deleteDraftChunks(draftId);
  });
}

/** Deletes a draft with its keypoints and video. Does nothing once the draft is a set. */
export async function discardDraft(
  services: Services,
  { draftId }: { draftId: string },
): Promise<void> {
  const fileNames = await services.database.write(async (repositories) => {
    const draft = await repositories.drafts.find(draftId);
    if (!draft) return [];
    repositories.drafts.delete(draftId);
    repositories.keypoints.delete(draftId);
    await repositories.keypoints.deleteDraftChunks(draftId);
    return [draft.videoFileName];
  });
  await deleteUnreferencedVideos(services, fileNames);
}

/** Returns the drafts, oldest first. */
export function listDrafts({ database }: Services): Promise<Draft[]> {
  return database.read(({ drafts }) => drafts.listAll());
}

/** Returns a draft's usable content, or null when it has been saved or discarded. */
export async function loadDraftContent(
  services: Services,
  draftId: string,
): Promise<DraftContent | null> {
  const { draft, sequence } = await services.database.read(async (repositories) => ({
    draft: await repositories.drafts.find(draftId),
    sequence: await repositories.keypoints.findByDraft(draftId),
  }));
  if (!draft) return null;
  const uri = await findVideoUri(services, draft.videoFileName);
  // Only an interrupted draft is probed, so a transient decoder error discards no complete video.
  const videoDurationMs =
    uri !== null && draft.isInterrupted ? await probeDurationMs(services, uri) : draft.durationMs;
  const videoUri = videoDurationMs === null ? null : uri;
  const frames = sequence?.frames ?? [];
  const hasPerson = frames.some(({ joints }) => joints !== null);
  const hasUsableKeypoints = sequence !== null && hasPerson && !isTrackingSparse(sequence, 0);
  return {
    draft,
    sequence,
    videoUri,
    durationMs: videoDurationMs ?? frames.at(-1)?.t ?? 0,
    canAnalyze: videoUri !== null || hasUsableKeypoints,
  };
}

export async function getDraftDetails(
  services: Services,
  { draftId }: { draftId: string },
): Promise<DraftDetails | null> {
  const content = await loadDraftContent(services, draftId);
  if (!content) return null;
  const { sequence, ...details } = content;
  const report = sequence && analyzeSequence(sequence, getAnalysisSetup(content.draft));
  // Sparse keypoints say little about the video, which the analysis then tracks again.
  const isConclusive = sequence !== null && !isTrackingSparse(sequence, content.durationMs);
  return {
    ...details,
    detectedRepCount: report?.reps.length || null,
    failureReason: isConclusive ? (report?.failureReason ?? null) : null,
  };
}
