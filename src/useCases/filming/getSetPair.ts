import { compareProbes, type ProbeComparison } from '@/analysis/comparison/compareSets';
import { summarizeSet } from '@/analysis/comparison/setSummary';
import type { SetReport } from '@/analysis/setReport';
import type { NumberedSet } from '@/domain/log/workoutSet';
import type { AnalysisSetup } from '@/exercises/identifiers';
import type { Services } from '@/services/services';
import { getSetDetails, getSetKeypoints } from './getSetDetails';
import { findCurrentSummary, isApproximatePair, type SummarizedSet } from './listComparableSets';
import { reanalyzeSet } from './recomputeReports';

export interface PairedSet extends NumberedSet, SummarizedSet {
  setup: AnalysisSetup;
  report: SetReport;
  videoUri: string | null;
}

export interface SetPair {
  current: PairedSet;
  reference: PairedSet;
  isApproximate: boolean;
  /** Has a flag only where the current set's report has it against this reference. */
  differences: ProbeComparison[];
}

async function readPairedSet(
  services: Services,
  setId: string,
  femurTibiaRatio: number | null,
): Promise<PairedSet | null> {
  const details = await getSetDetails(services, { setId });
  if (!details) return null;
  const { set, setNumber, videoUri } = details;
  const { profileId, cameraAngle } = set;
  if (profileId === null || cameraAngle === null) return null;

  const setup = { profileId, cameraAngle };
  const storedSummary = await services.database.read((repositories) =>
    findCurrentSummary(repositories, setId),
  );
  // A report's reference can be a pending set, and an older set may not be recomputed yet.
  const sequence =
    storedSummary && details.report ? null : await getSetKeypoints(services, { setId });
  const summary = storedSummary ?? (sequence && summarizeSet(sequence, setup));
  const report = details.report ?? (sequence && reanalyzeSet(set, sequence, femurTibiaRatio));
  return report?.reps.length ? { set, setNumber, setup, report, summary, videoUri } : null;
}

/** Returns null when either set is deleted or has no rep, or when their profiles differ. */
export async function getSetPair(
  services: Services,
  { setId, referenceSetId }: { setId: string; referenceSetId: string },
): Promise<SetPair | null> {
  const { mean: femurTibiaRatio } = await services.database.read(({ state }) =>
    state.getFemurRatio(),
  );
  const current = await readPairedSet(services, setId, femurTibiaRatio);
  const reference = await readPairedSet(services, referenceSetId, femurTibiaRatio);
  if (current?.set.status !== 'analysed') return null;
  if (reference?.setup.profileId !== current.setup.profileId) return null;

  const { setComparison } = current.report;
  const reportedMetrics =
    setComparison?.referenceSetId === referenceSetId ? setComparison.metrics : [];
  const probes =
    reference.summary && current.summary
      ? compareProbes(reference.summary, current.summary, femurTibiaRatio)
      : [];
  const differences = probes.map(({ probe, comparison }): ProbeComparison => {
    const reported = reportedMetrics.find(({ metric }) => metric === probe.metric);
    const state = reported?.state === 'flagged' ? comparison.state : 'ok';
    return { probe, comparison: { ...comparison, state } };
  });
  return { current, reference, isApproximate: isApproximatePair(reference, current), differences };
}
