import { useSetDetails } from '@/components/hooks/useSetQueries';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { Metric } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import { getSetAnswer } from '@/reportText/setAnswer';

interface LeadingFinding {
  metric: Metric;
  /** "Chest up at the bottom" */
  cue: string;
  /** "Trunk angle 31° → 41°" */
  summary: string;
}

/** Returns the flag that the set's report leads with, or null while there is none to show. */
export function useLeadingFinding({ id, profileId }: WorkoutSet): LeadingFinding | null {
  const report = useSetDetails(id).data?.report;
  if (!report || profileId === null) return null;
  const { metric, cue, values } = getSetAnswer(report, { profileId });
  if (metric === null || cue === null) return null;
  const title = getMetricTitle(getProfile(profileId), metric);
  return { metric, cue, summary: values === null ? title : `${title} ${values}` };
}
