import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import type { Session } from '@/domain/session';
import { Text } from '@/ui/content/Text';
import { TickRuler } from '@/ui/content/TickRuler';
import { Button } from '@/ui/controls/Button';
import { StepButton } from '@/ui/controls/StepButton';
import { formatCountdown } from '@/ui/format/formatDuration';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useNowMs } from '@/ui/hooks/useNowMs';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import { extendRestTimer, skipRestTimer } from '@/useCases/log/sessions';

const EXTENSION_SEC = 15;
const REFRESH_INTERVAL_MS = 250;
const FAILURE_MESSAGE = 'The rest timer could not be changed. Try again.';

/** Counts down to a stored end time, so it is right after the app was in the background. */
export function RestTimer({ timer }: { timer: NonNullable<Session['restTimer']> }): ReactNode {
  const haptics = useHaptics();
  const isCompact = useBreakpoints().isShort;
  const durationMs = timer.endsAtMs - timer.startedAtMs;
  // The last tick can precede the start of a new timer.
  const remainingMs = Math.min(durationMs, timer.endsAtMs - useNowMs(REFRESH_INTERVAL_MS));
  const extendAction = useAction(async (services) => {
    haptics.playSelection();
    await extendRestTimer(services, { extensionMs: EXTENSION_SEC * 1000 });
  }, FAILURE_MESSAGE);
  const skipAction = useAction((services) => skipRestTimer(services), FAILURE_MESSAGE);
  if (remainingMs <= 0) return null;
  const countdown = formatCountdown(remainingMs);
  return (
    <Column gap={isCompact ? SPACING.xs : SPACING.sm}>
      <Row gap={SPACING.sm}>
        <Row
          accessible
          isFlexible
          role="timer"
          aria-label={`${countdown} of rest left`}
          align="baseline"
          gap={SPACING.sm}
        >
          <Text preset={isCompact ? 'numeralM' : 'numeralL'} maxFontScale={1} style={styles.time}>
            {countdown}
          </Text>
          <Text preset="caption" maxFontScale={1.2} numberOfLines={1}>
            rest
          </Text>
        </Row>
        <StepButton
          isSmall
          label={`+${EXTENSION_SEC} s`}
          aria-label={`Add ${EXTENSION_SEC} seconds of rest`}
          variant="tonal"
          onPress={extendAction.run}
        />
        <Button
          isSmall
          label="Skip"
          aria-label="Skip rest"
          variant="tonal"
          onPress={skipAction.run}
        />
      </Row>
      <TickRuler intervalCount={isCompact ? 48 : 60} progress={remainingMs / durationMs} />
    </Column>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
