import type { ReactNode } from 'react';

import { StatusBadge } from '@/ui/feedback/StatusBadge';

export const FORM_CHECK_LABEL = 'Form check';

/** Marks an exercise that can be filmed. */
export function FormCheckBadge(): ReactNode {
  return <StatusBadge status="checked" label={FORM_CHECK_LABEL} />;
}
