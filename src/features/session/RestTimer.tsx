import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { useNotificationPermission } from '@/components/hooks/useNotificationPermission';
import { useSettings } from '@/components/hooks/useSettings';
import type { RestTimer as StoredRestTimer } from '@/domain/log/session';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { TickRuler } from '@/ui/content/TickRuler';
import { Button } from '@/ui/controls/Button';
import { Pressable } from '@/ui/controls/Pressable';
import { StepButton } from '@/ui/controls/StepButton';
import { formatCountdown } from '@/ui/format/formatDuration';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { extendRestTimer, skipRestTimer } from '@/useCases/log/sessions';
import { useRemainingRestMs } from './useRemainingRestMs';

const ADJUSTMENT_SEC = 15;
const FAILURE_MESSAGE = 'The rest timer could not be changed. Try again.';

interface RestTimerProps {
  timer: StoredRestTimer;
  onOpenOptions(): void;
}

export function RestTimer({ timer, onOpenOptions }: RestTimerProps): ReactNode {
  const haptics = useHaptics();
  const { isLargeText } = useTheme();
  const { isShort, isCompactWidth } = useBreakpoints();
  const hasPermission = useNotificationPermission().data;
  const willNotify = useSettings().isRestNotificationEnabled && hasPermission;
  const remainingMs = useRemainingRestMs(timer);
  const adjustAction = useAction(async (services, direction: number) => {
    haptics.playSelection();
    await extendRestTimer(services, { extensionMs: direction * ADJUSTMENT_SEC * 1000 });
  }, FAILURE_MESSAGE);
  const skipAction = useAction((services) => skipRestTimer(services), FAILURE_MESSAGE);
  if (remainingMs <= 0) return null;
  const countdown = formatCountdown(remainingMs);
  const isCompact = isShort || isCompactWidth || isLargeText;
  const buttonProps = { isSmall: true, variant: 'tonal', style: styles.button } as const;
  return (
    <Column gap={isShort ? SPACING.xs : SPACING.sm}>
      <Row gap={6}>
        <Pressable
          aria-label={`${countdown} of rest left`}
          accessibilityHint="Opens the rest time and its notification"
          onPress={onOpenOptions}
          style={styles.countdown}
        >
          <Text preset={isCompact ? 'numeralM' : 'numeralL'} maxFontScale={1} style={styles.time}>
            {countdown}
          </Text>
          <Column align="center" gap={2}>
            <Icon icon={willNotify ? Bell : BellOff} size={15} color="textSecondary" />
            <Text preset="caption" maxFontScale={1}>
              rest
            </Text>
          </Column>
        </Pressable>
        <StepButton
          {...buttonProps}
          label={`−${ADJUSTMENT_SEC}`}
          aria-label={`Take ${ADJUSTMENT_SEC} seconds off the rest`}
          onPress={() => adjustAction.run(-1)}
        />
        <StepButton
          {...buttonProps}
          label={`+${ADJUSTMENT_SEC}`}
          aria-label={`Add ${ADJUSTMENT_SEC} seconds of rest`}
          onPress={() => adjustAction.run(1)}
        />
        <Button {...buttonProps} label="Skip" aria-label="Skip rest" onPress={skipAction.run} />
      </Row>
      <TickRuler
        intervalCount={isCompactWidth ? 48 : 60}
        progress={remainingMs / (timer.endsAtMs - timer.startedAtMs)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  time: { flexShrink: 0 },
  button: { minWidth: 52, paddingHorizontal: SPACING.md },
});
