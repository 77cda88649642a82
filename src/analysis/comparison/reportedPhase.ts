import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { Probe } from '../measurement/series';
import type { ReportedPhase } from '../setReport';

export function getReportedPhase(
  profile: AnalysisProfile,
  { metric, phase, liftedFraction }: Probe,
): ReportedPhase {
  if (metric === 'tempo') return 'descent';
  if (metric === 'consistency') return 'set';
  switch (phase) {
    case 'start':
    case 'turnaround': {
      const wording = phase === 'start' ? profile.startWording : profile.turnaroundWording;
      return (['bottom', 'top'] as const).find((name) => wording.endsWith(name)) ?? 'end';
    }
    case 'leadIn':
    case 'concentric':
    case 'earlyConcentric':
      return liftedFraction === 0 ? 'bottom' : 'ascent';
    case 'rep':
      return 'rep';
  }
}
