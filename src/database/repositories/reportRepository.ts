import { upgradeReport } from '@/analysis/reportUpgrade';
import type { SetReport } from '@/analysis/setReport';
import type { FilmedSetChanges } from '../filmedSetChanges';
import { reportsTable } from '../tables';
import type { Transaction } from '../transaction';

export class ReportRepository {
  constructor(
    private readonly transaction: Transaction,
    private readonly changes: FilmedSetChanges,
  ) {}

  /** Returns null when the report is missing or its JSON is damaged. */
  async find(setId: string): Promise<SetReport | null> {
    const row = await this.transaction.find(reportsTable, setId);
    return row?.report ? upgradeReport(row.report) : null;
  }

  insert(setId: string, report: SetReport): void {
    this.transaction.insert(reportsTable, { id: setId, report });
  }

  save(setId: string, report: SetReport): Promise<void> {
    this.changes.reports.set(setId, report);
    return this.transaction.upsert(reportsTable, { id: setId, report });
  }

  /** The report must be stored already, or saved earlier in this write. */
  update(setId: string, report: SetReport): void {
    this.transaction.update(reportsTable, { id: setId, report });
  }

  delete(setId: string): void {
    this.transaction.delete(reportsTable, [setId]);
  }
}
