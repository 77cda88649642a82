import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_ANALYSES_PER_MONTH, type Allowance } from '@/domain/allowance';
import { Logo } from '@/ui/content/Logo';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { formatCount } from '@/ui/format/formatCount';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

function AllowanceTicks({ remainingCount }: { remainingCount: number }): ReactNode {
  const { colors } = useTheme();
  const remainingStyle = { height: 14, backgroundColor: colors.accent };
  const usedStyle = { height: 6, backgroundColor: colors.outline };
  return (
    <Row align="flex-end" gap={2} style={styles.ticks}>
      {Array.from({ length: FREE_ANALYSES_PER_MONTH }, (_, index) => (
        <View
          key={index}
          style={[styles.tick, index < remainingCount ? remainingStyle : usedStyle]}
        />
      ))}
    </Row>
  );
}

export function AllowanceChip({ allowance }: { allowance: Allowance }): ReactNode {
  const { colors } = useTheme();
  const { isPro, remainingCount } = allowance;
  return (
    <Pressable
      onPress={() => router.push('/paywall')}
      style={[styles.chip, { backgroundColor: colors.surface }]}
    >
      {isPro ? <Logo size={16} /> : <AllowanceTicks remainingCount={remainingCount} />}
      <Text preset="captionStrong" maxFontScale={1.2}>
        {isPro ? 'Pro' : `${formatCount(remainingCount, 'analysis', 'analyses')} left`}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
  ticks: { height: 14 },
  tick: { width: 2, borderRadius: 1 },
});
