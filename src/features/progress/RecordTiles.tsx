import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import type { ExerciseRecords, RecordEntry, RecordKind } from '@/domain/progress/records';
import { measureEffort } from '@/domain/progress/strength';
import type { WeightUnit } from '@/domain/weight';
import type { LoggingMode } from '@/exercises/library/exercise';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { formatShortDate } from '@/ui/format/formatDate';
import { formatEffort, getRecordLabel } from '@/ui/format/formatRecord';
import { formatLoad } from '@/ui/format/formatSet';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const MAX_TILE_COUNT = 3;
const SINGLE_KINDS = ['duration', 'distance'] as const;

interface Tile {
  kind: RecordKind;
  entry: RecordEntry;
  /** Starts with the numeral. */
  text: string;
}

/** Returns the heaviest set, a rep count between, and the most reps. Volume fills a free tile. */
function listTiles(
  { bests, repBests }: ExerciseRecords,
  loggingMode: LoggingMode,
  unit: WeightUnit,
): Tile[] {
  const formatWeight = ({ weight }: RecordEntry): string | null =>
    loggingMode === 'assisted'
      ? (formatLoad(weight, 'weightReps', unit) ?? `0 ${unit}`)
      : formatLoad(weight, loggingMode, unit);
  const tiles: Tile[] = SINGLE_KINDS.flatMap((kind) => {
    const entry = bests[kind];
    const value = entry && measureEffort(kind, entry, loggingMode, unit);
    return entry && value ? { kind, entry, text: formatEffort(kind, value, unit) } : [];
  });
  const middleBests = repBests.slice(1, -1);
  for (const [kind, entry] of [
    ['weight', bests.weight],
    ['repWeight', middleBests[Math.floor(middleBests.length / 2)]],
  ] as const) {
    if (entry) tiles.push({ kind, entry, text: formatWeight(entry) ?? '' });
  }
  const longest = repBests.at(-1);
  if (longest) {
    const load = formatLoad(longest.weight, loggingMode, unit);
    const text = load
      ? `${longest.repCount} at ${load}`
      : formatEffort('reps', longest.repCount ?? 0, unit);
    tiles.push({ kind: 'reps', entry: longest, text });
  }
  const volume = bests.volume && measureEffort('volume', bests.volume, loggingMode, unit);
  if (bests.volume && volume) {
    tiles.push({ kind: 'volume', entry: bests.volume, text: formatEffort('volume', volume, unit) });
  }
  return tiles.slice(0, MAX_TILE_COUNT);
}

interface RecordTilesProps {
  records: ExerciseRecords;
  loggingMode: LoggingMode;
}

/** Each tile opens the workout of its record. */
export function RecordTiles({ records, loggingMode }: RecordTilesProps): ReactNode {
  const { unit } = useSettings();
  const today = useToday();
  const { colors, isLargeText } = useTheme();
  const isWrapped = useBreakpoints().isNarrow || isLargeText;
  const tiles = listTiles(records, loggingMode, unit);
  if (tiles.length === 0) return null;
  return (
    <Row canWrap={isWrapped} align="stretch" gap={SPACING.sm} style={styles.tiles}>
      {tiles.map(({ kind, entry, text }) => {
        const [numeral, ...words] = text.split(' ');
        const isNew = entry.localDate === today && entry.marks.length > 0;
        return (
          <Pressable
            key={kind}
            accessibilityHint="Opens the workout"
            onPress={() => router.navigate(`/history?date=${entry.localDate}`)}
            style={[
              styles.tile,
              isWrapped && styles.wrappedTile,
              { backgroundColor: colors.surface },
            ]}
          >
            <Text preset="overline" maxFontScale={1.5} style={styles.title}>
              {getRecordLabel(kind, entry, loggingMode)}
            </Text>
            <Text preset="numeralS">
              {numeral}
              <Text preset="caption" maxFontScale={1.5}>{` ${words.join('\u00A0')}`}</Text>
            </Text>
            <Row gap={SPACING.xs}>
              {isNew && <Icon icon={Trophy} size={14} color="accent" />}
              <Text
                preset={isNew ? 'captionStrong' : 'caption'}
                color={isNew ? 'accent' : 'textSecondary'}
                maxFontScale={1.5}
              >
                {formatShortDate(entry.localDate, today)}
              </Text>
            </Row>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { marginBottom: CARD_GAP },
  tile: { flexGrow: 1, flexShrink: 1, gap: 2, padding: SPACING.md, borderRadius: RADII.tile },
  wrappedTile: { flexBasis: '40%' },
  title: { letterSpacing: 0.6 },
});
