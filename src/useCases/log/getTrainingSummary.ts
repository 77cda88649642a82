import type { MetricResult } from '@/analysis/setReport';
import type { Reader } from '@/database/reader';
import { readAllowance } from '@/database/repositories/allowanceRepository';
import { listOpenIssues } from '@/database/repositories/formIssueRepository';
import {
  findActiveSession,
  listLatestSessions,
  listTrainedDates,
} from '@/database/repositories/sessionRepository';
import { readState } from '@/database/repositories/stateRepository';
import { listWeeks } from '@/database/repositories/weekRepository';
import { reportsTable, setsTable } from '@/database/tables';
import type { Allowance } from '@/domain/allowance';
import type { FormIssue } from '@/domain/formIssue';
import { getWeekEnd, getWeekStart, toLocalDate, type LocalDate } from '@/domain/localDate';
import {
  computeStreak,
  getPreviousWeek,
  getWeekProgress,
  type WeekProgress,
} from '@/domain/streak';
import type { WorkoutSet } from '@/domain/workoutSet';
import type { Services } from '@/services/services';
import { summarizeSession, type SessionSummary } from './sessionSummary';

const RECENT_SESSION_COUNT = 3;

/** The latest flag that is not resolved. */
export interface TrainingFocus {
  set: WorkoutSet;
  result: MetricResult;
  issue: FormIssue;
}

export interface TrainingSummary {
  today: LocalDate;
  week: WeekProgress;
  /** The days of this week that have a set. */
  trainedDates: LocalDate[];
  streakWeekCount: number;
  allowance: Allowance;
  focus: TrainingFocus | null;
  /** Newest first, without the active session. */
  recentSessions: SessionSummary[];
  activeSession: SessionSummary | null;
  hasSets: boolean;
}

async function readFocus(reader: Reader): Promise<TrainingFocus | null> {
  const openIssues = await listOpenIssues(reader);
  const [latestIssue] = openIssues;
  if (!latestIssue) return null;
  const set = await reader.find(setsTable, latestIssue.lastFlaggedSetId);
  if (!set) return null;
  const report = (await reader.find(reportsTable, set.id))?.report;
  const headlineIssue = openIssues.find(
    (issue) => issue.lastFlaggedSetId === set.id && issue.metric === report?.headlineMetric,
  );
  const issue = headlineIssue ?? latestIssue;
  const result = report?.metrics.find(({ metric }) => metric === issue.metric);
  return result ? { set, result, issue } : null;
}

export function getTrainingSummary({ database, clock }: Services): Promise<TrainingSummary> {
  return database.read(async (reader) => {
    const nowMs = clock.getNowMs();
    const today = toLocalDate(nowMs);
    const weekStart = getWeekStart(today);
    const weeks = await listWeeks(reader, getPreviousWeek(weekStart), weekStart);
    const activeSession = await findActiveSession(reader, nowMs);
    const latestSessions = await listLatestSessions(reader, RECENT_SESSION_COUNT + 1);
    const recentSessions = latestSessions
      .filter(({ id }) => id !== activeSession?.id)
      .slice(0, RECENT_SESSION_COUNT);
    return {
      today,
      week: getWeekProgress(weekStart, weeks, await readState(reader, 'targetHistory')),
      trainedDates: await listTrainedDates(reader, weekStart, getWeekEnd(weekStart)),
      streakWeekCount: computeStreak(weeks, today),
      allowance: await readAllowance(reader, nowMs),
      focus: await readFocus(reader),
      recentSessions: await Promise.all(
        recentSessions.map((session) => summarizeSession(reader, session)),
      ),
      activeSession: activeSession && (await summarizeSession(reader, activeSession)),
      hasSets: latestSessions.length > 0,
    };
  });
}
