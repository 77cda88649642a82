import { computeAllowance, type Allowance } from '@/domain/allowance';
import { getMonth, toLocalDate } from '@/domain/localDate';
import { analysisUsageTable } from '../tables';
import type { Transaction } from '../transaction';
import type { StateRepository } from './stateRepository';

export class AllowanceRepository {
  constructor(
    private readonly transaction: Transaction,
    private readonly state: StateRepository,
  ) {}

  async get(nowMs: number): Promise<Allowance> {
    const usage = await this.transaction.find(analysisUsageTable, getMonth(toLocalDate(nowMs)));
    const entitlement = await this.state.get('entitlement');
    return computeAllowance(usage?.analysisCount ?? 0, entitlement, nowMs);
  }

  /**
   * Returns false, and changes nothing, when no analysis remains in the month of nowMs. An analysis
   * on Pro is not counted, so that it is never taken for a free one after Pro lapses.
   */
  async chargeAnalysis(nowMs: number): Promise<boolean> {
    const { isPro, canAnalyze, usedCount } = await this.get(nowMs);
    if (canAnalyze && !isPro) await this.saveUsedCount(nowMs, usedCount + 1);
    return canAnalyze;
  }

  saveUsedCount(nowMs: number, analysisCount: number): Promise<void> {
    const id = getMonth(toLocalDate(nowMs));
    return this.transaction.upsert(analysisUsageTable, { id, analysisCount });
  }
}
