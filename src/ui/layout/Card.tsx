import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

/** Draws a divider between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return Children.toArray(children).map((child, index) => (
    <View
      key={isValidElement(child) ? child.key : index}
      style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.divider }}
    >
      {child}
    </View>
  ));
}

export function ListCard({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <Card style={[styles.listCard, style]} {...props}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, overflow: 'hidden' },
  listCard: { paddingVertical: 0 },
});
