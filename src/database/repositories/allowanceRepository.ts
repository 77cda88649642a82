import { computeAllowance, type Allowance } from '@/domain/allowance';
import { getMonth, toLocalDate } from '@/domain/localDate';
import type { Reader } from '../reader';
import { analysisUsageTable } from '../tables';
import type { Transaction } from '../transaction';
import { readState } from './stateRepository';

export async function readAllowance(reader: Reader, nowMs: number): Promise<Allowance> {
  const usage = await reader.find(analysisUsageTable, getMonth(toLocalDate(nowMs)));
  const entitlement = await readState(reader, 'entitlement');
  return computeAllowance(usage?.analysisCount ?? 0, entitlement, nowMs);
}

/** Returns false, and changes nothing, when the allowance is used up. */
export async function chargeAnalysis(transaction: Transaction, nowMs: number): Promise<boolean> {
  const { canAnalyze, usedCount } = await readAllowance(transaction, nowMs);
  if (!canAnalyze) return false;
  const id = getMonth(toLocalDate(nowMs));
  await transaction.upsert(analysisUsageTable, { id, analysisCount: usedCount + 1 });
  return true;
}
