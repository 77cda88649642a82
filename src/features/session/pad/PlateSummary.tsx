import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { computePlateLoad, getBarbell, getDefaultBarWeight } from '@/domain/log/plates';
import { convertWeight, type Weight } from '@/domain/weight';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const SLEEVE_WIDTH = 64;
const MAX_DRAWN_PLATE_COUNT = 6;
/** A longer list of plates is set in smaller type. */
const MAX_LARGE_TEXT_LENGTH = 16;

/** Returns "25 + 5 + 1.25", or "3×25 + 10". */
function formatPlates(plates: number[]): string {
  return [...new Set(plates)]
    .map((weight) => {
      const count = plates.filter((plate) => plate === weight).length;
      return count > 1 ? `${count}×${weight}` : weight;
    })
    .join(' + ');
}

function LoadedSleeve({ plates }: { plates: number[] }): ReactNode {
  const { colors } = useTheme();
  // A full-size plate weighs about as much as a standard bar.
  const fullSizeWeight = getDefaultBarWeight(useSettings().unit);
  const barStyle = { backgroundColor: colors.outline };
  return (
    <Row aria-hidden gap={1.5} style={styles.sleeve}>
      <View style={[styles.bar, barStyle]} />
      <View style={[styles.collar, barStyle]} />
      {plates.slice(0, MAX_DRAWN_PLATE_COUNT).map((weight, index) => {
        const scale = Math.sqrt(Math.min(1, weight / fullSizeWeight));
        const size = { width: 3 + 7 * scale, height: 10 + 34 * scale };
        return (
          <View key={index} style={[styles.plate, size, { backgroundColor: colors.accent }]} />
        );
      })}
    </Row>
  );
}

interface PlateSummaryProps {
  exerciseId: string;
  weight: Weight | null;
  onPress(): void;
}

export function PlateSummary({ exerciseId, weight, onPress }: PlateSummaryProps): ReactNode {
  const settings = useSettings();
  const { isCompactWidth } = useBreakpoints();
  const { unit } = settings;
  const barbell = getBarbell(settings, exerciseId);
  const totalWeight = weight && convertWeight(weight, unit);
  const load = totalWeight === null ? null : computePlateLoad(totalWeight, barbell);
  const barText = `${barbell.barWeight} ${unit} bar`;
  let title = totalWeight === null ? 'Plates' : 'Under the bar';
  let caption = barText;
  if (load) {
    title = formatPlates(load.plates) || 'Empty bar';
    if (load.plates.length > 0) caption = `per side · ${barText}`;
  }
  const isInexact = load !== null && load.loadedWeight !== totalWeight;
  if (isInexact) caption = `per side makes ${load.loadedWeight} ${unit}`;
  const isLong = title.length > MAX_LARGE_TEXT_LENGTH;
  return (
    <Pressable
      aria-label={`${title}, ${caption}`}
      accessibilityHint="Changes the bar or the plates"
      onPress={onPress}
      style={styles.summary}
    >
      {!isCompactWidth && <LoadedSleeve plates={load?.plates ?? []} />}
      <Column isFlexible>
        <Text preset="numeralS" maxFontScale={1} style={isLong && styles.longTitle}>
          {title}
        </Text>
        <Text preset="caption" color={isInexact ? 'flagged' : undefined} maxFontScale={1.15}>
          {caption}
        </Text>
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  sleeve: { width: SLEEVE_WIDTH, height: MIN_TOUCH_SIZE },
  bar: { position: 'absolute', left: 0, right: 0, height: 6, borderRadius: 2 },
  collar: { width: 4, height: 16, marginLeft: 8, borderRadius: 2 },
  plate: { flexShrink: 1, borderRadius: 3 },
  longTitle: { fontSize: 15, lineHeight: 18 },
});
