import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon, type Glyph } from '../content/Icon';
import { Text } from '../content/Text';
import { useHaptics } from '../hooks/useHaptics';
import { GUTTER, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Pressable } from './Pressable';

interface ChipProps {
  label: string;
  icon?: Glyph;
  /** Omit for a chip that is an action and not one of several options. */
  isSelected?: boolean;
  /** Pass 'checkbox' where several options can be selected. */
  role?: 'radio' | 'checkbox';
  /** Uses the secondary text color while unselected, as a SegmentedControl requires. */
  isSegment?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  isSelected,
  role = 'radio',
  isSegment,
  onPress,
  style,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const haptics = useHaptics();
  const unselectedColor = isSegment ? 'textSecondary' : 'textPrimary';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  const backgroundColor = isSelected ? colors.primary : colors.surfaceRaised;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.chip, { backgroundColor }, style]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text
        preset={isSelected ? 'labelStrong' : 'label'}
        color={color}
        align="center"
        maxFontScale={isSegment ? 1.3 : 1.6}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown while the option is selected. */
  icon?: Glyph;
}

export interface SelectorProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** One row of options that scrolls to the edges of the screen, past the gutter. */
export function ChipSelector<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SelectorProps<Value>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  // Selection widens a chip, so the selected one always gets a layout event.
  const centerChip = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scrollView.current?.scrollTo({ x: Math.max(0, layout.x + (layout.width - width) / 2) });
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {options.map((option) => (
        <View key={option.label} onLayout={(event) => option.value === value && centerChip(event)}>
          <Chip
            label={option.label}
            icon={option.value === value ? option.icon : undefined}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollContent: { gap: 6, paddingHorizontal: GUTTER },
});
