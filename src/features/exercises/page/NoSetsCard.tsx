import type { ReactNode } from 'react';

import { Text } from '@/ui/content/Text';
import { Card } from '@/ui/layout/Card';
import { SPACING } from '@/ui/theme/tokens';

interface NoSetsCardProps {
  title?: string;
  message: string;
}

export function NoSetsCard({ title = 'No sets yet', message }: NoSetsCardProps): ReactNode {
  return (
    <Card style={{ gap: 2, paddingVertical: SPACING.xxl }}>
      <Text preset="title2" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Card>
  );
}
