import type { PlanStatus } from '@/domain/entitlement';
import { toLocalDate } from '@/domain/localDate';
import { formatDayAndMonth } from '@/ui/format/formatDate';

interface PlanText {
  /** A few words, for a row or a notice's title. */
  summary: string;
  /** What it means, and what to do about it. */
  detail: string;
}

/** Returns null for the free plan with nothing to report. */
export function getPlanText(status: PlanStatus): PlanText | null {
  const dateMs = 'dateMs' in status ? status.dateMs : null;
  const date =
    dateMs === null ? null : formatDayAndMonth(toLocalDate(dateMs)).replace(' ', '\u00A0');
  switch (status.kind) {
    case 'free':
      return null;
    case 'pending':
      return {
        summary: 'Waiting for approval',
        detail: 'Pro starts by itself once the store completes the payment.',
      };
    case 'automatic':
      return {
        summary: date ? `Renews on ${date}` : 'Renews monthly',
        detail: 'You can cancel at any time, and keep Pro for the month you have paid for.',
      };
    case 'cancelled':
      return {
        summary: date ? `Ends on ${date}` : 'Ends after the paid month',
        detail: 'It will not renew. Your sets, videos and reports stay.',
      };
    case 'paymentFailed':
      return {
        summary: date ? `Payment needed by ${date}` : 'Payment needed',
        detail:
          'The store could not take your payment. Update your payment method there to keep Pro.',
      };
    case 'unconfirmed':
      return {
        summary: `Pro lasts until ${date}`,
        detail: 'The store has not confirmed a renewal. Go online and tap Restore to keep Pro.',
      };
    case 'lapsed':
      return {
        summary: `Pro stopped on ${date}`,
        detail:
          'The store did not confirm a renewal. If you are still subscribed, go online and tap Restore.',
      };
    case 'ended':
      return {
        summary: date ? `Pro ended on ${date}` : 'Pro has ended',
        detail: 'Your sets, videos and reports are all still here.',
      };
  }
}
