import { Q } from '@nozbe/watermelondb';

import { summarizeCueReference } from '@/analysis/live/cueReference';
import type { FilmingSetup } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import { decodeKeypoints, encodeKeypoints } from '../keypointRecord';
import type { Reader } from '../reader';
import { cueReferencesTable, draftChunksTable, keypointsTable, type Entity } from '../tables';
import type { Transaction } from '../transaction';

function decodeStoredRecord({ id, record }: Entity & { record: string }): PoseSequence | null {
  try {
    return decodeKeypoints(record);
  } catch (error) {
    console.warn(`The keypoint record with id=${id} is damaged.`, error);
    return null;
  }
}

/** id is that of a set or a finished draft. A damaged record reads as missing. */
export async function readKeypoints(reader: Reader, id: string): Promise<PoseSequence | null> {
  const row = await reader.find(keypointsTable, id);
  return row && decodeStoredRecord(row);
}

/** Returns the draft's keypoints, or for an unfinished draft what was autosaved. */
export async function readDraftKeypoints(
  reader: Reader,
  draftId: string,
): Promise<PoseSequence | null> {
  const finishedSequence = await readKeypoints(reader, draftId);
  if (finishedSequence) return finishedSequence;
  const rows = await reader.list(
    draftChunksTable,
    Q.where('draftId', draftId),
    Q.sortBy('startMs'),
  );
  const chunks = rows.map(decodeStoredRecord).filter((chunk) => chunk !== null);
  const [firstChunk] = chunks;
  return firstChunk ? { ...firstChunk, frames: chunks.flatMap((chunk) => chunk.frames) } : null;
}

export async function deleteDraftChunks(transaction: Transaction, draftId: string): Promise<void> {
  const ids = await transaction.listIds(draftChunksTable, Q.where('draftId', draftId));
  transaction.delete(draftChunksTable, ids);
}

export function saveKeypoints(
  transaction: Transaction,
  id: string,
  sequence: PoseSequence,
): Promise<void> {
  return transaction.upsert(keypointsTable, { id, record: encodeKeypoints(sequence) });
}

/** Stored once per set, so that opening the camera decodes no keypoints. */
export async function saveCueReference(
  transaction: Transaction,
  setId: string,
  sequence: PoseSequence,
  { exerciseId, cameraAngle }: FilmingSetup,
): Promise<void> {
  const reference = summarizeCueReference(sequence, { exerciseId, cameraAngle });
  if (reference) await transaction.upsert(cueReferencesTable, { id: setId, reference });
  else transaction.delete(cueReferencesTable, [setId]);
}
