import { format } from 'date-fns';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MonthButtons } from '@/components/calendar/MonthButtons';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useToday } from '@/components/hooks/useToday';
import {
  getFirstDay,
  getMonth,
  isLocalDate,
  toDate,
  type LocalDate,
  type LocalMonth,
} from '@/domain/localDate';
import type { Services } from '@/services/services';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { LargeHeader } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import {
  getHistoryDay,
  getHistoryMonth,
  type HistoryDay,
  type HistoryMonth,
} from '@/useCases/log/history';
import { DayWorkouts } from './DayWorkouts';

/** Without a date, shows the month's latest training day, or else today or the month's first day. */
async function loadHistory(
  services: Services,
  month: LocalMonth,
  date: LocalDate | null,
): Promise<{ history: HistoryMonth; day: HistoryDay }> {
  const history = await getHistoryMonth(services, { month });
  const latestTrainedDate = history.trainedDates
    .filter((trainedDate) => getMonth(trainedDate) === month)
    .sort()
    .at(-1);
  const fallbackDate = getMonth(history.today) === month ? history.today : getFirstDay(month);
  const day = await getHistoryDay(services, { date: date ?? latestTrainedDate ?? fallbackDate });
  return { history, day };
}

export function HistoryScreen(): ReactNode {
  const today = useToday();
  const haptics = useHaptics();
  const { canFitFullTitle } = useBreakpoints();
  const params = useLocalSearchParams<{ date?: string; month?: string }>();
  const parseDate = (text = ''): LocalDate | null => (isLocalDate(text) ? text : null);
  const date = parseDate(params.date);
  const month = getMonth(date ?? parseDate(`${params.month}-01`) ?? today);
  const query = useAppQuery(
    ['history', month, date],
    (services) => loadHistory(services, month, date),
    { isPreviousDataKept: true },
  );

  function showMonth(nextMonth: LocalMonth): void {
    router.setParams({ date: undefined, month: nextMonth });
  }

  function showDate(nextDate: LocalDate): void {
    haptics.playSelection();
    router.setParams({ date: nextDate, month: undefined });
  }

  const firstDay = toDate(getFirstDay(month));
  const isCurrentMonth = month === getMonth(today);
  // A flight west, or a wrong clock, leaves workouts after today.
  const lastDate = query.data?.history.lastDate ?? today;
  const header = (
    <LargeHeader
      title={
        <>
          {format(firstDay, canFitFullTitle ? 'MMMM ' : 'MMM ')}
          <Text preset="title1" color="textSecondary">
            {firstDay.getFullYear()}
          </Text>
        </>
      }
      trailing={<MonthButtons month={month} lastMonth={getMonth(lastDate)} onChange={showMonth} />}
    />
  );
  if (!query.data) return <QueryFallback isTab query={query} header={header} />;
  const { history, day } = query.data;
  return (
    <Screen isTab header={header}>
      <MonthGrid history={history} selectedDate={day.date} onSelect={showDate} />
      {!isCurrentMonth && (
        <Button
          isSmall
          label="Back to today"
          variant="surface"
          onPress={() => showDate(today)}
          style={{ alignSelf: 'center', marginTop: SPACING.xs }}
        />
      )}
      <DayWorkouts day={day} today={today} />
    </Screen>
  );
}
