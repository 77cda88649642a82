import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Rep, SetReport } from '@/analysis/setReport';
import type { RepComparison } from '@/figure/overlay/comparison';
import type { OverlaySource } from '@/figure/overlay/overlaySource';
import { clamp } from '@/math/clamp';
import { formatValue } from '@/reportText/formatValue';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import type { ColorName } from '@/ui/theme/colors';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { createThumbnailPoseSource, RepThumbnail } from './RepThumbnail';

const TILE_GAP = 6;
const MIN_TILE_WIDTH = 50;
const MAX_VISIBLE_TILE_COUNT = 5;
const THUMBNAIL_HEIGHT = 56;
/** Number of tiles on each side of the viewport whose thumbnails are drawn. */
const THUMBNAIL_MARGIN_COUNT = 3;
const MAX_TEXT_SCALE = 1.5;

interface TileAppearance {
  rank: 'Best' | 'Worst' | null;
  fill: ColorName;
  color?: ColorName;
}

function getTileAppearance({ result }: RepComparison, repIndex: number): TileAppearance {
  if (repIndex === result.bestRepIndex) {
    return { rank: 'Best', fill: 'accentSurface', color: 'accent' };
  }
  if (repIndex !== result.worstRepIndex) return { rank: null, fill: 'surface' };
  return result.state === 'flagged'
    ? { rank: 'Worst', fill: 'flaggedSurface', color: 'flagged' }
    : { rank: 'Worst', fill: 'surfaceRaised', color: 'textPrimary' };
}

/** Tiles fill rowWidth when all fit. Otherwise the last visible one is halved, to show overflow. */
function getTileWidth(rowWidth: number, repCount: number, textScale: number): number {
  const fittingCount = Math.floor((rowWidth + TILE_GAP) / (MIN_TILE_WIDTH * textScale + TILE_GAP));
  const wholeCount = Math.min(MAX_VISIBLE_TILE_COUNT, fittingCount);
  if (repCount <= wholeCount) return (rowWidth + TILE_GAP) / repCount - TILE_GAP;
  return Math.max(MIN_TILE_WIDTH * textScale, (rowWidth + GUTTER) / (wholeCount + 0.5) - TILE_GAP);
}

interface RepStripProps {
  setId: string;
  report: SetReport;
  source: OverlaySource | null;
  comparison: RepComparison;
  onSelect(repIndex: number): void;
}

/** Shows each rep's value of the selected metric. Tapping a rep compares it with the best. */
export function RepStrip({
  setId,
  report,
  source,
  comparison,
  onSelect,
}: RepStripProps): ReactNode {
  const { result, subject } = comparison;
  const { colors, fontScale } = useTheme();
  const rowWidth = useWindowDimensions().width - 2 * GUTTER;
  const textScale = clamp(fontScale, 1, MAX_TEXT_SCALE);
  const tileWidth = getTileWidth(rowWidth, report.reps.length, textScale);
  const stride = tileWidth + TILE_GAP;
  const poseSource = useMemo(
    () => source && createThumbnailPoseSource(source, result),
    [source, result],
  );

  const scrollRef = useRef<ScrollView>(null);
  const maxOffset = Math.max(0, report.reps.length * stride - TILE_GAP - rowWidth);
  const centeredOffset = (result.worstRepIndex ?? 0) * stride - (rowWidth - tileWidth) / 2;
  const offset = clamp(centeredOffset, 0, maxOffset);
  const scrollToWorst = (): void => scrollRef.current?.scrollTo({ x: offset, animated: false });
  useEffect(scrollToWorst, [offset]);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(Math.floor(offset / stride));

  function renderTile({ index }: Rep): ReactNode {
    const { rank, fill, color } = getTileAppearance(comparison, index);
    const value = result.repValues[index] ?? null;
    const valueText = value === null ? null : formatValue(value, result.unit);
    const isNearView =
      index >= firstVisibleIndex - THUMBNAIL_MARGIN_COUNT &&
      index <= firstVisibleIndex + MAX_VISIBLE_TILE_COUNT + THUMBNAIL_MARGIN_COUNT;
    const isSelected = index === subject.rep.index;
    const isOutlined = isSelected && index !== result.worstRepIndex;
    return (
      <Pressable
        key={index}
        aria-label={[`Rep ${index + 1}`, valueText ?? 'not measured', rank]
          .filter(Boolean)
          .join(', ')}
        aria-selected={isSelected}
        isDisabled={value === null}
        onPress={() => onSelect(index)}
        style={[
          styles.tile,
          { width: tileWidth, backgroundColor: colors[fill] },
          isOutlined && { borderColor: colors[color ?? 'textPrimary'] },
        ]}
      >
        <View style={styles.thumbnail}>
          {value === null && <Icon icon={EyeOff} color="textSecondary" />}
          {value !== null && poseSource && isNearView && (
            <RepThumbnail
              cacheKey={`${setId}:${result.metric}`}
              poseSource={poseSource}
              repIndex={index}
              width={Math.min(Math.floor(tileWidth) - SPACING.xs, 1.5 * THUMBNAIL_HEIGHT)}
              height={THUMBNAIL_HEIGHT}
            />
          )}
        </View>
        <Text preset="numeralS" color={color} maxFontScale={MAX_TEXT_SCALE}>
          {valueText ?? '–'}
        </Text>
        <Text preset="footnote" color={color ?? 'textSecondary'} maxFontScale={MAX_TEXT_SCALE}>
          {rank ? `${index + 1} · ${rank}` : `Rep ${index + 1}`}
        </Text>
      </Pressable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onContentSizeChange={scrollToWorst}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) =>
        setFirstVisibleIndex(Math.floor(nativeEvent.contentOffset.x / stride))
      }
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {report.reps.map(renderTile)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.md, marginHorizontal: -GUTTER },
  content: { paddingLeft: GUTTER, paddingRight: GUTTER - TILE_GAP },
  tile: {
    alignItems: 'center',
    marginRight: TILE_GAP,
    paddingVertical: 5,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: SPACING.lg,
  },
  thumbnail: { height: THUMBNAIL_HEIGHT, justifyContent: 'center' },
});
