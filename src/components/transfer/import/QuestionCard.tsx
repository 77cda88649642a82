import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface QuestionCardProps<Value> {
  overline: string;
  question: string;
  picture?: ReactNode;
  options: { value: Value; label: string; detail: string }[];
  /** No option is chosen for the lifter. */
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Asks for something that the file does not state. */
export function QuestionCard<Value>({
  overline,
  question,
  picture,
  options,
  value,
  onChange,
}: QuestionCardProps<Value>): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { isNarrow } = useBreakpoints();
  const haptics = useHaptics();
  return (
    <Card style={styles.card}>
      <Row>
        <Column isFlexible gap={SPACING.xs}>
          <Text preset="overline">{overline}</Text>
          <Text preset="title2" role="heading">
            {question}
          </Text>
          <Text preset="caption">The file doesn’t say.</Text>
        </Column>
        {!isLargeText && !isNarrow && picture}
      </Row>
      <Row
        role="radiogroup"
        aria-label={question}
        align="stretch"
        gap={SPACING.sm}
        style={isLargeText && styles.stacked}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onPrimary' : 'textPrimary';
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${option.label}, ${option.detail}`}
              onPress={() => {
                haptics.playSelection();
                onChange(option.value);
              }}
              style={[
                styles.option,
                !isLargeText && styles.shared,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceRaised },
              ]}
            >
              {isSelected && <Icon icon={Check} size={16} strokeWidth={2.5} color={color} />}
              <Row canWrap align="baseline" justify="center" style={styles.labels}>
                <Text preset="numeralS" color={color}>
                  {option.label}
                </Text>
                <Text
                  preset="caption"
                  color={isSelected ? color : 'textSecondary'}
                  maxFontScale={1.6}
                >
                  {option.detail}
                </Text>
              </Row>
            </Pressable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  stacked: { flexDirection: 'column' },
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
  shared: { flex: 1 },
  labels: { flexShrink: 1, columnGap: 6 },
});
