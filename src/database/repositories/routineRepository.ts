import type { Routine } from '@/domain/log/routine';
import { routinesTable } from '../tables';
import type { Transaction } from '../transaction';

export class RoutineRepository {
  constructor(private readonly transaction: Transaction) {}

  find(routineId: string): Promise<Routine | null> {
    return this.transaction.find(routinesTable, routineId);
  }

  /** Returns the routines, least recently modified first. */
  async listAll(): Promise<Routine[]> {
    const routines = await this.transaction.list(routinesTable);
    return routines.sort(
      (first, second) =>
        first.modifiedAtMs - second.modifiedAtMs || (first.id < second.id ? -1 : 1),
    );
  }

  insert(routine: Routine): void {
    this.transaction.insert(routinesTable, routine);
  }

  update(routine: Routine, fields: Partial<Omit<Routine, 'id'>>): void {
    this.transaction.update(routinesTable, { ...routine, ...fields });
  }

  delete(routineId: string): void {
    this.transaction.delete(routinesTable, [routineId]);
  }
}
