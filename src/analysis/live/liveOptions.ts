import type { Size } from '@/math/size';
import type { AnalysisOptions } from '../analyzeSequence';
import type { SetSummary } from '../comparison/setSummary';

export interface LiveOptions extends AnalysisOptions {
  size: Size;
  /** This session's earlier sets of the same exercise and angle. */
  references?: readonly SetSummary[];
}
