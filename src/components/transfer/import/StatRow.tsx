import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/content/Text';
import { Card } from '@/ui/layout/Card';
import { Column } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

/** From this value on, numeralM is wider than a third of a narrow card. */
const LONG_VALUE = 10_000;

export function StatRow({ stats }: { stats: { value: number; label: string }[] }): ReactNode {
  const { colors } = useTheme();
  const isTight = useBreakpoints().isCompactWidth && stats.some(({ value }) => value >= LONG_VALUE);
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }, index) => (
        <Column
          key={label}
          accessible
          isFlexible
          align="center"
          style={index > 0 && { borderLeftWidth: 1, borderLeftColor: colors.divider }}
        >
          <Text preset={isTight ? 'title2' : 'numeralM'} maxFontScale={1}>
            {value.toLocaleString('en-GB')}
          </Text>
          <Text preset="caption" align="center" maxFontScale={1.4}>
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingVertical: 14 },
});
