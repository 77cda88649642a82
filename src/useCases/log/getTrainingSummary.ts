import type { SetReport } from '@/analysis/setReport';
import type { ReadRepositories } from '@/database/repositories/createRepositories';
import type { Allowance } from '@/domain/allowance';
import { getWeekEnd, getWeekStart, toLocalDate, type LocalDate } from '@/domain/localDate';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { FormIssue } from '@/domain/progress/formIssue';
import {
  computeStreak,
  getPreviousWeek,
  getWeekProgress,
  type WeekProgress,
} from '@/domain/progress/streak';
import type { Services } from '@/services/services';
import { summarizeSession, type SessionSummary } from './sessionSummary';

/** The focus is the latest flag that is not resolved. */
export interface TrainingFocus {
  set: WorkoutSet;
  report: SetReport;
  issue: FormIssue;
}

export interface TrainingSummary {
  today: LocalDate;
  week: WeekProgress;
  /** Lists the days of this week that have a set. */
  trainedDates: LocalDate[];
  streakWeekCount: number;
  allowance: Allowance;
  focus: TrainingFocus | null;
  activeSession: SessionSummary | null;
}

async function readFocus(repositories: ReadRepositories): Promise<TrainingFocus | null> {
  const openIssues = await repositories.formIssues.listOpen();
  const [latestIssue] = openIssues;
  if (!latestIssue) return null;
  const set = await repositories.sets.find(latestIssue.lastFlaggedSetId);
  if (!set) return null;
  const report = await repositories.reports.find(set.id);
  if (!report) return null;
  const headlineIssue = openIssues.find(
    (issue) => issue.lastFlaggedSetId === set.id && issue.metric === report.headlineMetric,
  );
  return { set, report, issue: headlineIssue ?? latestIssue };
}

export function getTrainingSummary({ database, clock }: Services): Promise<TrainingSummary> {
  return database.read(async (repositories) => {
    const nowMs = clock.getNowMs();
    const today = toLocalDate(nowMs);
    const weekStart = getWeekStart(today);
    const weeks = await repositories.weeks.listByDateRange(getPreviousWeek(weekStart), weekStart);
    const activeSession = await repositories.sessions.findActive(nowMs);
    return {
      today,
      week: getWeekProgress(weekStart, weeks, await repositories.state.get('targetHistory')),
      trainedDates: await repositories.sessions.listTrainedDates(weekStart, getWeekEnd(weekStart)),
      streakWeekCount: computeStreak(weeks, today),
      allowance: await repositories.allowance.get(nowMs),
      focus: await readFocus(repositories),
      activeSession: activeSession && (await summarizeSession(repositories, activeSession)),
    };
  });
}
