import type { FilmingSetup } from '@/domain/filmingSetup';
import type { LocalDate } from '@/domain/localDate';
import { summarizeReport } from '@/domain/log/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { createDraft, finishDraft } from '@/useCases/filming/drafts';
import { saveSet } from '@/useCases/log/sets';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createReport, SIDE_BACK_SQUAT } from '../fixtures/reportBuilder';
import type { TestServices } from './createTestServices';

interface SetOptions {
  exerciseId?: ProfileId;
  weightKg?: number | null;
  repCount?: number;
}

type FilmOptions = SetOptions & Partial<FilmingSetup> & { sequence?: PoseSequence };

function toSetValues({ weightKg = 60, repCount = 5 }: SetOptions) {
  return { weight: weightKg === null ? null : { value: weightKg, unit: 'kg' as const }, repCount };
}

export function logSet(services: TestServices, options: SetOptions & { date?: LocalDate } = {}) {
  const { exerciseId = 'back-squat', date } = options;
  return saveSet(services, { exerciseId, date, ...toSetValues(options) });
}

/** Returns a finished draft. The default is five equal side-view bodyweight squats. */
export async function recordDraft(services: TestServices, options: FilmOptions = {}) {
  const { exerciseId = 'bodyweight-squat', cameraAngle = 'side' } = options;
  const sequence = options.sequence ?? createSquatSequence({ profileId: exerciseId, cameraAngle });
  const durationMs = sequence.frames.at(-1)?.t ?? 1000;
  const draft = await createDraft(services, { exerciseId, cameraAngle });
  services.videoStorage.writeVideo(draft.videoFileName, { durationMs });
  await finishDraft(services, { draftId: draft.id, sequence, durationMs, isInterrupted: false });
  return draft;
}

/** Returns a pending set. */
export async function filmSet(services: TestServices, options: FilmOptions = {}) {
  const draft = await recordDraft(services, options);
  return saveSet(services, { draftId: draft.id, ...toSetValues(options) });
}

/** Returns the set as it was before its analysis. */
export async function filmAnalyzedSet(services: TestServices, options: FilmOptions = {}) {
  const set = await filmSet(services, options);
  expect(await analyzeSet(services, { setId: set.id })).toEqual({ outcome: 'analysed' });
  return set;
}

/** Returns a set whose report is from analysis version 1, and flags depth whatever `sequence` shows. */
export async function filmOutdatedSet(services: TestServices, sequence: PoseSequence) {
  const set = await filmSet(services, { sequence });
  const report = createReport({ values: { depth: [0, 0, 20] }, analysisVersion: 1 });
  await services.database.write(async ({ sets, reports, cueReferences }) => {
    sets.update(set, { ...summarizeReport(report), analysisVersion: null });
    await reports.save(set.id, report);
    await cueReferences.save(set.id, { ...sequence, frames: [] }, SIDE_BACK_SQUAT);
  });
  return set;
}

/** Charges analysisCount to this month's allowance without adding a set. */
export async function chargeAnalyses({ database, clock }: TestServices, analysisCount: number) {
  for (let index = 0; index < analysisCount; index++) {
    await database.write(({ allowance }) => allowance.chargeAnalysis(clock.getNowMs()));
  }
}
