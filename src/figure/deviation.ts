import type { Metric } from '@/exercises/identifiers';

/** A metric that a single rep can deviate in. */
type RepMetric = Exclude<Metric, 'consistency'>;

/**
 * The signed change of each metric's measurement from the clean rep, in the metric's own unit. Tempo is
 * a percentage of the lowering time. A metric that the exercise lacks is ignored.
 */
export type Deviation = Partial<Record<RepMetric, number>>;
