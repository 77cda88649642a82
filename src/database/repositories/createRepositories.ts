import type { LogChanges } from '../logChanges';
import type { Transaction } from '../transaction';
import { AllowanceRepository } from './allowanceRepository';
import { CueReferenceRepository } from './cueReferenceRepository';
import { DraftRepository } from './draftRepository';
import { FormIssueRepository } from './formIssueRepository';
import { KeypointRepository } from './keypointRepository';
import { ReportRepository } from './reportRepository';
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
  formIssues: FormIssueRepository;
  keypoints: KeypointRepository;
  reports: ReportRepository;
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
    cueReferences: new CueReferenceRepository(transaction),
    drafts: new DraftRepository(transaction),
    formIssues: new FormIssueRepository(transaction),
    keypoints: new KeypointRepository(transaction),
    reports: new ReportRepository(transaction),
    sessions: new SessionRepository(transaction, changes),
    sets: new SetRepository(transaction, changes),
    state,
    trainingData: new TrainingDataRepository(transaction, state),
    weeks: new WeekRepository(transaction),
  };
}
