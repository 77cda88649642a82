import type { Metric } from '@/exercises/identifiers';
import { getMeasurement } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { SetFinding } from './setFinding';
import { getPhaseWording } from './wording';

export interface NextSetCue {
  /** "Chest up" */
  phrase: string;
  /** "Chest up at the bottom" */
  text: string;
}

/** For the metrics whose measurement has no live cue, or one that refers to the next rep. */
const DEFAULT_PHRASES: Partial<Record<Metric, string>> = {
  headNeck: 'Keep your head steady',
  tempo: 'Keep an even pace',
};

function getPhrase(profile: AnalysisProfile, { metric, change }: SetFinding): string {
  // The live cue for a squat's depth refers to the next rep.
  if (metric === 'depth' && profile.pattern === 'squat') return 'Match your best depth';
  if (!change || metric === 'consistency') return 'Full range on every rep';
  // An exercise's cue corrects one direction, and a two-sided measurement has two.
  const sign = Math.sign(change.toValue - change.fromValue);
  const fault = profile.faults.find(
    (candidate) => candidate.metric === metric && Math.sign(candidate.change) === sign,
  );
  if (fault) return fault.cue;
  if (metric === 'depth' && profile.metrics.depth?.faultDirection === 'either')
    return 'Match your depth';
  return (
    getMeasurement(change.measurementId).cue ?? DEFAULT_PHRASES[metric] ?? 'Match your best rep'
  );
}

export function getNextSetCue(profile: AnalysisProfile, finding: SetFinding): NextSetCue {
  const phrase = getPhrase(profile, finding);
  const phase = finding.metric === 'depth' ? undefined : finding.change?.phase;
  const isAtEnd = phase === 'bottom' || phase === 'top';
  return { phrase, text: isAtEnd ? `${phrase} ${getPhaseWording(phase)}` : phrase };
}
