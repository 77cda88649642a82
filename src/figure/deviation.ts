import type { Metric } from '@/exercises/identifiers';

/** A row that a single rep can deviate in. */
type RepMetric = Exclude<Metric, 'consistency'>;

/**
 * The signed change of each row's measurement from the clean rep, in the row's own unit. Tempo is
 * a percentage of the lowering time. A row that the exercise lacks is ignored.
 */
export type Deviation = Partial<Record<RepMetric, number>>;
