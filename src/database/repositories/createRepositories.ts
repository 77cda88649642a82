import type { LogChanges } from '../logChanges';
import type { Transaction } from '../transaction';
import { AllowanceRepository } from './allowanceRepository';
import { CueReferenceRepository } from './cueReferenceRepository';
import { DraftRepository } from './draftRepository';
import { ExerciseRepository } from './exerciseRepository';
import { ExerciseUsageRepository } from './exerciseUsageRepository';
import { FormIssueRepository } from './formIssueRepository';
import { KeypointRepository } from './keypointRepository';
import { RecordRepository } from './recordRepository';
import { ReportRepository } from './reportRepository';
import { RoutineRepository } from './routineRepository';
import { SessionRepository } from './sessionRepository';
import { SetRepository } from './setRepository';
import { StateRepository } from './stateRepository';
import { TrainingDataRepository } from './trainingDataRepository';
import { WeekRepository } from './weekRepository';

/** The repositories of one write. Their queries do not see that write's uncommitted changes. */
export interface Repositories {
  allowance: AllowanceRepository;
  cueReferences: CueReferenceRepository;
  drafts: DraftRepository;
  exercises: ExerciseRepository;
  exerciseUsage: ExerciseUsageRepository;
  formIssues: FormIssueRepository;
  keypoints: KeypointRepository;
  records: RecordRepository;
  reports: ReportRepository;
  routines: RoutineRepository;
  sessions: SessionRepository;
  sets: SetRepository;
  state: StateRepository;
  trainingData: TrainingDataRepository;
  weeks: WeekRepository;
}

type QueryMethodName = `${'count' | 'find' | 'get' | 'list'}${string}`;

/** The repositories of one read. They have only the methods that QueryMethodName matches. */
export type ReadRepositories = {
  [Name in keyof Repositories]: Pick<
    Repositories[Name],
    Extract<keyof Repositories[Name], QueryMethodName>
  >;
};

export function createRepositories(transaction: Transaction, changes: LogChanges): Repositories {
  const state = new StateRepository(transaction, changes);
  return {
    allowance: new AllowanceRepository(transaction, state),
    cueReferences: new CueReferenceRepository(transaction, changes.filmedSets),
    drafts: new DraftRepository(transaction),
    exercises: new ExerciseRepository(transaction, changes),
    exerciseUsage: new ExerciseUsageRepository(transaction),
    formIssues: new FormIssueRepository(transaction),
    keypoints: new KeypointRepository(transaction),
    records: new RecordRepository(transaction),
    reports: new ReportRepository(transaction, changes.filmedSets),
    routines: new RoutineRepository(transaction),
    sessions: new SessionRepository(transaction, changes),
    sets: new SetRepository(transaction, changes),
    state,
    trainingData: new TrainingDataRepository(transaction, state),
    weeks: new WeekRepository(transaction),
  };
}
