import { Q } from '@nozbe/watermelondb';
import randomId from '@nozbe/watermelondb/utils/common/randomId';

import type { PoseSequence } from '@/pose/poseSequence';
import type { ErrorListener } from '../errorListener';
import { decodeKeypoints, encodeKeypoints } from '../keypointRecord';
import { draftChunksTable, keypointsTable } from '../tables';
import type { Transaction } from '../transaction';

function decodeStoredRecord(record: string, logError: ErrorListener): PoseSequence | null {
  try {
    return decodeKeypoints(record);
  } catch (error) {
    logError('decodeKeypoints', error);
    return null;
  }
}

/** ownerId is the id of a set or of a finished draft. */
export class KeypointRepository {
  constructor(private readonly transaction: Transaction) {}

  /** Returns null when the record is missing or damaged. */
  async find(ownerId: string): Promise<PoseSequence | null> {
    const row = await this.transaction.find(keypointsTable, ownerId);
    return row && decodeStoredRecord(row.record, this.transaction.logError);
  }

  /** Returns the encoded record without validating it. */
  async findRecord(ownerId: string): Promise<string | null> {
    const row = await this.transaction.find(keypointsTable, ownerId);
    return row?.record ?? null;
  }

  /** Returns the keypoints of a finished draft, or the autosaved chunks of an unfinished one. */
  async findByDraft(draftId: string): Promise<PoseSequence | null> {
    const finishedSequence = await this.find(draftId);
    if (finishedSequence) return finishedSequence;
    const rows = await this.transaction.list(
      draftChunksTable,
      Q.where('draftId', draftId),
      Q.sortBy('startMs'),
    );
    const chunks = rows
      .map(({ record }) => decodeStoredRecord(record, this.transaction.logError))
      .filter((chunk) => chunk !== null);
    const [firstChunk] = chunks;
    return firstChunk ? { ...firstChunk, frames: chunks.flatMap((chunk) => chunk.frames) } : null;
  }

  save(ownerId: string, sequence: PoseSequence): Promise<void> {
    return this.saveRecord(ownerId, encodeKeypoints(sequence));
  }

  saveRecord(ownerId: string, record: string): Promise<void> {
    return this.transaction.upsert(keypointsTable, { id: ownerId, record });
  }

  insertRecord(ownerId: string, record: string): void {
    this.transaction.insert(keypointsTable, { id: ownerId, record });
  }

  delete(ownerId: string): void {
    this.transaction.delete(keypointsTable, [ownerId]);
  }

  /** Does nothing when sequence has no frames. */
  insertDraftChunk(draftId: string, sequence: PoseSequence): void {
    const startMs = sequence.frames[0]?.t;
    if (startMs === undefined) return;
    const record = encodeKeypoints(sequence);
    this.transaction.insert(draftChunksTable, { id: randomId(), draftId, startMs, record });
  }

  async deleteDraftChunks(draftId: string): Promise<void> {
    const ids = await this.transaction.listIds(draftChunksTable, Q.where('draftId', draftId));
    this.transaction.delete(draftChunksTable, ids);
  }
}
