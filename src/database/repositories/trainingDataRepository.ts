import { TRAINING_TABLES } from '../tables';
import type { Transaction } from '../transaction';
import type { StateRepository } from './stateRepository';

export class TrainingDataRepository {
  constructor(
    private readonly transaction: Transaction,
    private readonly state: StateRepository,
  ) {}

  /** Deletes every row except the entitlement and the analysis usage. */
  async deleteAll(): Promise<void> {
    for (const table of TRAINING_TABLES) {
      this.transaction.delete(table, await this.transaction.listIds(table));
    }
    this.state.resetToDefaults([
      'settings',
      'targetHistory',
      'femurSamples',
      'imports',
      'lastBackupAtMs',
      'backupPostponedAtMs',
    ]);
  }
}
