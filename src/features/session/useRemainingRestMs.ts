import type { RestTimer } from '@/domain/log/session';
import { useNowMs } from '@/ui/hooks/useNowMs';

const REFRESH_INTERVAL_MS = 250;

/** Counts down to the stored end time, so it is right after the app was in the background. */
export function useRemainingRestMs({ startedAtMs, endsAtMs }: RestTimer): number {
  // The last tick can precede the start of a new timer, as can a clock that was set back.
  return Math.min(endsAtMs - startedAtMs, endsAtMs - useNowMs(REFRESH_INTERVAL_MS));
}
