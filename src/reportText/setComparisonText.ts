import type { SetMetricComparison } from '@/analysis/setReport';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { formatChangeSentence } from './changeSentence';
import type { RichText } from './richText';
import { toChange } from './setFinding';

export interface SetNames {
  /** "set 1 at 100 kg" */
  referenceName: string;
  /** "110 kg"; null when the weight is unknown or there is none. */
  weightText: string | null;
}

/** The values are medians, so the sentence is about the typical rep and never about every rep. */
export function formatSetComparisonSentence(
  profile: AnalysisProfile,
  comparison: SetMetricComparison,
  { referenceName, weightText }: SetNames,
): RichText {
  const subjectName = weightText ? `a typical rep at ${weightText}` : 'a typical rep of this set';
  return formatChangeSentence(profile, toChange(comparison), { subjectName, referenceName });
}
