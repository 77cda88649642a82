import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { addLocalMonths, type LocalMonth } from '@/domain/localDate';
import { StepIconButton } from '@/ui/controls/StepButton';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

interface MonthButtonsProps {
  month: LocalMonth;
  lastMonth: LocalMonth;
  onChange(month: LocalMonth): void;
}

export function MonthButtons({ month, lastMonth, onChange }: MonthButtonsProps): ReactNode {
  return (
    <Row gap={SPACING.sm}>
      <StepIconButton
        label="Previous month"
        icon={ChevronLeft}
        onPress={() => onChange(addLocalMonths(month, -1))}
      />
      <StepIconButton
        label="Next month"
        icon={ChevronRight}
        isDisabled={month >= lastMonth}
        onPress={() => onChange(addLocalMonths(month, 1))}
      />
    </Row>
  );
}
