import type { AnalysisProfile, Phase } from '@/exercises/profiles/profile';
import type { ReportedPhase } from '../setReport';

/** An early-concentric extreme within this fraction of the lift counts as being at the bottom. */
const BOTTOM_FRACTION = 0.2;

export function getReportedPhase(
  profile: AnalysisProfile,
  phase: Phase,
  liftedFraction: number,
): ReportedPhase {
  switch (phase) {
    case 'start':
    case 'turnaround': {
      const wording = phase === 'start' ? profile.startWording : profile.turnaroundWording;
      return (['bottom', 'top'] as const).find((name) => wording.endsWith(name)) ?? 'end';
    }
    case 'concentric':
      return 'ascent';
    case 'earlyConcentric':
      return liftedFraction <= BOTTOM_FRACTION ? 'bottom' : 'ascent';
    case 'rep':
      return 'rep';
  }
}
