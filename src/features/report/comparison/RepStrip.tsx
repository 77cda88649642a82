import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Rep, SetReport } from '@/analysis/setReport';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { RepComparison } from '@/figure/overlay/comparison';
import { clamp } from '@/math/clamp';
import { formatValue } from '@/reportText/formatValue';
import { listOtherFlags } from '@/reportText/lead';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { isBestRep } from './describeComparison';
import { layOutRepStrip } from './repStripLayout';
import { MAX_TILE_TEXT_SCALE, RepTile, type RepTileContent } from './RepTile';

const DRAG_THRESHOLD = 8;

interface RepStripProps {
  profile: AnalysisProfile;
  report: SetReport;
  comparison: RepComparison;
  onSelect(repIndex: number): void;
}

function describeRep({ profile, report, comparison }: RepStripProps, rep: Rep): RepTileContent {
  const { result, subject, reference } = comparison;
  const value = result.repValues[rep.index] ?? null;
  const unflaggedRank = isBestRep(result, rep.index) ? 'best' : null;
  const otherRole = rep.index === reference?.rep.index ? 'reference' : null;
  return {
    rep,
    valueText: value === null ? null : formatValue(value, result.unit),
    rank: result.flaggedRepIndices.includes(rep.index) ? 'flagged' : unflaggedRank,
    otherFlagTitles: listOtherFlags(report, result, rep.index).map((metric) =>
      getMetricTitle(profile, metric),
    ),
    role: rep.index === subject.rep.index ? 'subject' : otherRole,
  };
}

/** Shows every rep with its value of the selected metric and its lift speed. */
export function RepStrip(props: RepStripProps): ReactNode {
  const { report, comparison, onSelect } = props;
  const { result, subject } = comparison;
  const repCount = report.reps.length;
  const rowWidth = useWindowDimensions().width - 2 * GUTTER;
  const textScale = clamp(useTheme().fontScale, 1, MAX_TILE_TEXT_SCALE);
  const { tileWidth, gap, isWide, isScrollable } = layOutRepStrip(rowWidth, repCount, textScale);
  const stride = tileWidth + gap;

  const scrollRef = useRef<ScrollView>(null);
  const centeredOffset = (result.worstRepIndex ?? 0) * stride - (rowWidth - tileWidth) / 2;
  const offset = clamp(centeredOffset, 0, Math.max(0, repCount * stride - gap - rowWidth));
  const scrollToWorst = (): void => scrollRef.current?.scrollTo({ x: offset, animated: false });
  useEffect(scrollToWorst, [offset]);

  const contents = report.reps.map((rep) => describeRep(props, rep));
  const maxValueLength = Math.max(...contents.map(({ valueText }) => valueText?.length ?? 1));
  const tiles = contents.map((content) => (
    <RepTile
      key={content.rep.index}
      {...content}
      width={tileWidth}
      isWide={isWide}
      textScale={textScale}
      maxValueLength={maxValueLength}
      onPress={() => onSelect(content.rep.index)}
    />
  ));

  if (isScrollable) {
    return (
      <ScrollView
        ref={scrollRef}
        horizontal
        onContentSizeChange={scrollToWorst}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={{ gap, paddingHorizontal: GUTTER }}
      >
        {tiles}
      </ScrollView>
    );
  }

  // Narrow tiles are smaller than a thumb, so a drag selects too. It skips an unmeasured rep,
  // whose selection would scroll the screen to the video.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isWide)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      const repIndex = clamp(Math.floor(x / stride), 0, repCount - 1);
      if (repIndex !== subject.rep.index && result.repValues[repIndex] !== null) onSelect(repIndex);
    });
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={[styles.row, { gap }]}>
        {tiles}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.sm, marginHorizontal: -GUTTER },
  row: { flexDirection: 'row', marginTop: SPACING.sm },
});
