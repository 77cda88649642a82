import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one section of a card, since a virtualized list cannot wrap its rows in a Card. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: colors.surface },
        isFirst && styles.top,
        isLast && styles.bottom,
      ]}
    >
      <View style={!isFirst && { borderTopWidth: 1, borderTopColor: colors.divider }}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: SPACING.lg },
  top: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  bottom: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
