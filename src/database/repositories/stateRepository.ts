import type { Entitlement } from '@/domain/entitlement';
import type { ImportRecord } from '@/domain/importRecord';
import { summarizeFemurSamples, type FemurRatio } from '@/domain/progress/femurRatio';
import type { TargetChange } from '@/domain/progress/streak';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { LogChanges } from '../logChanges';
import { stateTable } from '../tables';
import type { Transaction } from '../transaction';

interface State {
  settings: Settings;
  targetHistory: TargetChange[];
  entitlement: Entitlement | null;
  /** Holds every set's femurTibiaRatio, so that the mean reads one row. It is derived data. */
  femurSamples: number[];
  /** Oldest first. */
  imports: ImportRecord[];
  lastBackupAtMs: number | null;
  backupPostponedAtMs: number | null;
}

const DEFAULT_STATE: State = {
  settings: DEFAULT_SETTINGS,
  targetHistory: [],
  entitlement: null,
  femurSamples: [],
  imports: [],
  lastBackupAtMs: null,
  backupPostponedAtMs: null,
};

export class StateRepository {
  constructor(
    private readonly transaction: Transaction,
    private readonly changes: LogChanges,
  ) {}

  get<Key extends Exclude<keyof State, 'settings'>>(key: Key): Promise<State[Key]> {
    return this.readValue(key);
  }

  /** A setting that is not stored has its default, so that a new setting needs no migration. */
  async getSettings(): Promise<Settings> {
    return { ...DEFAULT_SETTINGS, ...(await this.readValue('settings')) };
  }

  async getFemurRatio(): Promise<FemurRatio> {
    return summarizeFemurSamples(await this.get('femurSamples'));
  }

  save<Key extends Exclude<keyof State, 'targetHistory'>>(
    key: Key,
    value: State[Key],
  ): Promise<void> {
    return this.transaction.upsert(stateTable, { id: key, value });
  }

  saveTargetHistory(targetHistory: TargetChange[]): Promise<void> {
    this.changes.targetHistory = targetHistory;
    return this.transaction.upsert(stateTable, { id: 'targetHistory', value: targetHistory });
  }

  resetToDefaults(keys: (keyof State)[]): void {
    this.transaction.delete(stateTable, keys);
  }

  private async readValue<Key extends keyof State>(key: Key): Promise<State[Key]> {
    const row = await this.transaction.find(stateTable, key);
    return row ? (row.value as State[Key]) : DEFAULT_STATE[key];
  }
}
