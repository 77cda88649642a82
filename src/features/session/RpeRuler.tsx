import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const RPE_VALUES = [6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

interface RpeRulerProps {
  rpe: number | null;
  /** Receives null when the selected value is tapped again. */
  onChange(rpe: number | null): void;
}

export function RpeRuler({ rpe, onChange }: RpeRulerProps): ReactNode {
  const { colors } = useTheme();
  const haptics = useHaptics();
  return (
    <Row role="radiogroup" aria-label="RPE" align="flex-end">
      <Text aria-hidden preset="overline" maxFontScale={1.2} style={styles.title}>
        RPE
      </Text>
      {RPE_VALUES.map((value) => {
        const isSelected = value === rpe;
        const isWhole = Number.isInteger(value);
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={`RPE ${value}`}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playSelection();
              onChange(isSelected ? null : value);
            }}
            style={styles.option}
          >
            {(isWhole || isSelected) && (
              <Text
                preset="numeralS"
                color={isSelected ? 'accent' : 'textSecondary'}
                maxFontScale={1}
                style={!isSelected && styles.unselectedLabel}
              >
                {value}
              </Text>
            )}
            <View
              style={[
                styles.tick,
                { height: isWhole ? 14 : 8, backgroundColor: colors.outline },
                isSelected && [styles.selectedTick, { backgroundColor: colors.accent }],
              ]}
            />
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: 8, paddingRight: 4, paddingBottom: 4, flexShrink: 0 },
  option: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
  },
  unselectedLabel: { fontSize: 16 },
  tick: { width: 1.5, borderRadius: 2 },
  selectedTick: { width: 3, height: 18 },
});
