import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';

import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { RESOLVING_SET_COUNT, type FormIssue } from '@/domain/progress/formIssue';
import { Icon } from '@/ui/content/Icon';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

export function describeIssue({ okSetCount, resolvedAtMs }: FormIssue, today: LocalDate): string {
  if (resolvedAtMs !== null) {
    return `Resolved on ${formatCalendarDate(toLocalDate(resolvedAtMs), today)}`;
  }
  const remainingCount = RESOLVING_SET_COUNT - okSetCount;
  if (remainingCount === 1) return 'One more set without this flag resolves it';
  return `${remainingCount} ${okSetCount > 0 ? 'more ' : ''}sets without this flag resolve it`;
}

/** Draws RESOLVING_SET_COUNT circles, okSetCount of them checked. describeIssue is its text. */
export function IssueProgress({ issue }: { issue: FormIssue }): ReactNode {
  return (
    <Row gap={SPACING.xs}>
      {Array.from({ length: RESOLVING_SET_COUNT }, (_, index) =>
        index < issue.okSetCount ? (
          <Icon key={index} icon={CircleCheck} size={18} color="accent" />
        ) : (
          <Icon key={index} icon={CircleDashed} size={18} color="textSecondary" />
        ),
      )}
    </Row>
  );
}
