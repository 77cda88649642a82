import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_WEEKLY_TARGET } from '@/domain/settings';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { formatCount } from '@/ui/format/formatCount';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Row } from '@/ui/layout/Stack';
import { GUTTER, MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const TARGETS = Array.from({ length: MAX_WEEKLY_TARGET }, (_, index) => index + 1);

interface WeeklyTargetPickerProps {
  value: number;
  onChange(weeklyTarget: number): void;
}

export function WeeklyTargetPicker({ value, onChange }: WeeklyTargetPickerProps): ReactNode {
  const { colors } = useTheme();
  const haptics = useHaptics();
  // In a narrow window the seven touch targets extend into the gutter, and the discs shrink.
  const overflow = TARGETS.length * MIN_TOUCH_SIZE + 2 * GUTTER - useWindowDimensions().width;
  const discSize = overflow > 0 ? 38 : MIN_TOUCH_SIZE;
  return (
    <Row
      role="radiogroup"
      aria-label="Sessions a week"
      justify="space-between"
      style={{ marginHorizontal: Math.min(0, -overflow / 2) }}
    >
      {TARGETS.map((target) => {
        const isSelected = target === value;
        const backgroundColor = isSelected ? colors.primary : colors.surfaceRaised;
        return (
          <Pressable
            key={target}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatCount(target, 'session')} a week`}
            onPress={() => {
              haptics.playSelection();
              onChange(target);
            }}
            style={styles.circle}
          >
            <View style={[styles.circle, { width: discSize, height: discSize, backgroundColor }]}>
              <Text preset="numeralS" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {target}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
