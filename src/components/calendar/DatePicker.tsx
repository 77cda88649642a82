import { format } from 'date-fns';
import { useState, type ReactNode } from 'react';

import { getFirstDay, getMonth, toDate, type LocalDate } from '@/domain/localDate';
import { Text } from '@/ui/content/Text';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { getHistoryMonth } from '@/useCases/log/history';
import { useAppQuery } from '../hooks/useAppQuery';
import { useToday } from '../hooks/useToday';
import { MonthButtons } from './MonthButtons';
import { MonthGrid } from './MonthGrid';

interface DatePickerProps {
  value: LocalDate;
  onChange(date: LocalDate): void;
}

/** Is History's calendar, so that the days that already have a workout are marked. */
export function DatePicker({ value, onChange }: DatePickerProps): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(value > today ? today : value));
  const history = useAppQuery(
    ['historyMonth', month],
    (services) => getHistoryMonth(services, { month }),
    { isPreviousDataKept: true },
  ).data;
  return (
    <Column gap={SPACING.sm}>
      <Row justify="space-between" gap={SPACING.sm}>
        <Text preset="headline">{format(toDate(getFirstDay(month)), 'MMMM yyyy')}</Text>
        <MonthButtons month={month} lastMonth={getMonth(today)} onChange={setMonth} />
      </Row>
      {history && <MonthGrid history={history} selectedDate={value} onSelect={onChange} />}
    </Column>
  );
}
