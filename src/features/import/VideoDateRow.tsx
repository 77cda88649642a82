import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';

import { DatePicker } from '@/components/calendar/DatePicker';
import { useToday } from '@/components/hooks/useToday';
import type { LocalDate } from '@/domain/localDate';
import { Icon } from '@/ui/content/Icon';
import { ListRow } from '@/ui/controls/ListRow';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { ListCard } from '@/ui/layout/Card';
import { SPACING } from '@/ui/theme/tokens';

interface VideoDateRowProps {
  date: LocalDate;
  /** Null when the file has no date. */
  fileDate: LocalDate | null;
  onChange(date: LocalDate): void;
}

export function VideoDateRow({ date, fileDate, onChange }: VideoDateRowProps): ReactNode {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectDate = (selectedDate: LocalDate): void => {
    setIsPickerOpen(false);
    onChange(selectedDate);
  };
  const subtitle =
    fileDate === null
      ? 'The video has no date. Tap to change.'
      : `The date ${date === fileDate ? 'of the video' : 'you chose'}. Tap to change.`;
  return (
    <>
      <ListCard style={{ marginTop: SPACING.md }}>
        <ListRow
          title={formatRelativeDate(date, today)}
          subtitle={subtitle}
          leading={<Icon icon={CalendarDays} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <BottomSheet
        isVisible={isPickerOpen}
        title="When was it filmed?"
        onClose={() => setIsPickerOpen(false)}
      >
        <DatePicker value={date} onChange={selectDate} />
      </BottomSheet>
    </>
  );
}
