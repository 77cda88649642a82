import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Chip, type SelectorProps } from './Chip';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SelectorProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }, style]}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          isSegment
          label={option.label}
          icon={option.value === value ? option.icon : undefined}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.round },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
