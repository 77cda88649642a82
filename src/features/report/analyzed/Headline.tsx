import type { ReactNode } from 'react';

import type { Lead } from '@/reportText/lead';
import { StyledText } from '@/ui/content/StyledText';
import { Column } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

export function Headline({ headline, sentence }: Lead): ReactNode {
  return (
    <Column gap={SPACING.xs}>
      <StyledText preset="title2" role="heading" text={headline} />
      <StyledText testID="lead-sentence" aria-live="polite" color="textSecondary" text={sentence} />
    </Column>
  );
}
