import type { Entitlement } from '@/domain/entitlement';
import { summarizeFemurSamples, type FemurRatio } from '@/domain/femurRatio';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { TargetChange } from '@/domain/streak';
import type { Reader } from '../reader';
import { stateTable } from '../tables';
import type { Transaction } from '../transaction';

interface State {
  settings: Settings;
  targetHistory: TargetChange[];
  entitlement: Entitlement | null;
  /** The femurTibiaRatio of every set that has one, kept here so that the mean reads one row. */
  femurSamples: number[];
}

const DEFAULT_STATE: State = {
  settings: DEFAULT_SETTINGS,
  targetHistory: [],
  entitlement: null,
  femurSamples: [],
};

export async function readState<Key extends keyof State>(
  reader: Reader,
  key: Key,
): Promise<State[Key]> {
  const row = await reader.find(stateTable, key);
  return row ? (row.value as State[Key]) : DEFAULT_STATE[key];
}

export function writeState<Key extends keyof State>(
  transaction: Transaction,
  key: Key,
  value: State[Key],
): Promise<void> {
  return transaction.upsert(stateTable, { id: key, value });
}

export function resetState(transaction: Transaction, keys: (keyof State)[]): void {
  transaction.delete(stateTable, keys);
}

export async function readFemurRatio(reader: Reader): Promise<FemurRatio> {
  return summarizeFemurSamples(await readState(reader, 'femurSamples'));
}
