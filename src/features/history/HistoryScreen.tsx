import { format } from 'date-fns';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useToday } from '@/components/hooks/useToday';
import {
  addLocalMonths,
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
import { StepIconButton } from '@/ui/controls/StepButton';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { LargeHeader } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import {
  getHistoryDay,
  getHistoryMonth,
  type HistoryDay,
  type HistoryMonth,
} from '@/useCases/log/history';
import { DaySets } from './DaySets';
import { MonthGrid } from './MonthGrid';

/** Without a date, shows the month's latest training day, or else today or the month's first day. */
async function loadHistory(
  services: Services,
  month: LocalMonth,
  date: LocalDate | null,
): Promise<{ history: HistoryMonth; day: HistoryDay }> {
  const history = await getHistoryMonth(services, { month });
  const latestTrainedDate = history.trainedDates
    .filter((trainedDate) => getMonth(trainedDate) === month && trainedDate <= history.today)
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
  const toPastDate = (text = ''): LocalDate | null =>
    isLocalDate(text) && text <= today ? text : null;
  const date = toPastDate(params.date);
  const month = getMonth(date ?? toPastDate(`${params.month}-01`) ?? today);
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
      trailing={
        <Row gap={SPACING.sm}>
          <StepIconButton
            label="Previous month"
            icon={ChevronLeft}
            onPress={() => showMonth(addLocalMonths(month, -1))}
          />
          <StepIconButton
            label="Next month"
            icon={ChevronRight}
            isDisabled={isCurrentMonth}
            onPress={() => showMonth(addLocalMonths(month, 1))}
          />
        </Row>
      }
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
      <DaySets day={day} today={today} />
    </Screen>
  );
}
