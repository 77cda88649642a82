import type { ReactNode } from 'react';

import type { PurchaseResult, RestoreResult } from '@/services/billing';
import { Button } from '@/ui/controls/Button';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { BottomSheet } from '@/ui/layout/BottomSheet';

export type StoreOutcome = PurchaseResult['outcome'] | RestoreResult['outcome'];

const PRO_BADGE = <StatusBadge status="ok" label="Pro is on" />;

const OUTCOME_CONTENT: Record<StoreOutcome, { badge?: ReactNode; title: string; message: string }> =
  {
    purchased: {
      badge: PRO_BADGE,
      title: 'Welcome to Pro',
      message: 'Analyse as many sets as you like. Sets you saved for later are waiting in History.',
    },
    alreadyOwned: {
      badge: PRO_BADGE,
      title: 'You already have Pro',
      message: 'This store account is already subscribed, so you were not charged again.',
    },
    restored: {
      badge: PRO_BADGE,
      title: 'Pro restored',
      message: 'Your subscription is active on this phone, with no limit on analyses.',
    },
    deferred: {
      badge: <StatusBadge status="pending" />,
      title: 'Waiting for approval',
      message: 'The store has not completed the payment yet. Pro starts by itself once it does.',
    },
    cancelled: {
      title: 'Cancelled',
      message: 'You were not charged, and your plan has not changed.',
    },
    refused: {
      badge: <StatusBadge status="failed" label="Not completed" />,
      title: 'The store declined the purchase',
      message: 'Check the payment method and purchase restrictions of your store account.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message:
        'This store account has no active Pro subscription. Check that you are signed in to the account that you subscribed with.',
    },
    unreachable: {
      badge: <StatusBadge status="failed" label="No connection" />,
      title: 'The store did not answer',
      message: 'Check your connection and try again. Filming and logging work without one.',
    },
  };

interface StoreOutcomeSheetProps {
  outcome: StoreOutcome | null;
  onClose(): void;
}

export function StoreOutcomeSheet({ outcome, onClose }: StoreOutcomeSheetProps): ReactNode {
  return (
    outcome && (
      <BottomSheet
        {...OUTCOME_CONTENT[outcome]}
        onClose={onClose}
        actions={<Button label="OK" onPress={onClose} />}
      />
    )
  );
}
