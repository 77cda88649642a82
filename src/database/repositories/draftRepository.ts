import type { Draft } from '@/domain/draft';
import { draftsTable } from '../tables';
import type { Transaction } from '../transaction';

export class DraftRepository {
  constructor(private readonly transaction: Transaction) {}

  find(draftId: string): Promise<Draft | null> {
    return this.transaction.find(draftsTable, draftId);
  }

  /** Returns the drafts, oldest first. */
  async listAll(): Promise<Draft[]> {
    const drafts = await this.transaction.list(draftsTable);
    return drafts.sort((first, second) => first.startedAtMs - second.startedAtMs);
  }

  listIds(): Promise<string[]> {
    return this.transaction.listIds(draftsTable);
  }

  insert(draft: Draft): void {
    this.transaction.insert(draftsTable, draft);
  }

  update(draft: Draft, fields: Partial<Omit<Draft, 'id'>>): void {
    this.transaction.update(draftsTable, { ...draft, ...fields });
  }

  /** Leaves the draft's keypoints, because a set with the same id may use them. */
  delete(draftId: string): void {
    this.transaction.delete(draftsTable, [draftId]);
  }
}
