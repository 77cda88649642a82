import { Skia } from '@shopify/react-native-skia';

import type { ProfileId } from '@/exercises/identifiers';
import { listIntegers } from '@/math/arrays';
import { formatRadialTick } from '@/math/polarPoint';
import { computeSum } from '@/math/statistics';
import { drawStill } from '@/ui/figure/drawStill';
import { getFigurePalette } from '@/ui/figure/figurePalette';
import { DARK_COLORS, type ColorName } from '@/ui/theme/colors';
import {
  CARD_CONTENT_WIDTH,
  CARD_MARGIN,
  CARD_SIZE,
  drawTransformed,
  layOutText,
  strokePath,
  type CardContext,
  type TextSpan,
} from './cardCanvas';
import type { CardStatistic, RepState } from './cardContent';
import { drawCardFrame, type CardPicture } from './drawCardFrame';

export interface SetCard {
  exerciseName: string;
  profileId: ProfileId;
  /** "110 kg × 5" */
  loadText: string;
  /** Null unless the set was a record. */
  recordLabel: string | null;
  repStates: RepState[];
  statistics: CardStatistic[];
}

const LOAD = { baselineY: 114, numeralSize: 80, unitSize: 32 };
const BADGE = { height: 27, padding: 10, iconSize: 13, gap: 5, margin: 10 };
/** A trophy on a grid of 24 units. */
const TROPHY_PATH =
  'M6 3h12v6a6 6 0 0 1-12 0zM6 5H2v2a4 4 0 0 0 4.4 4M18 5h4v2a4 4 0 0 1-4.4 4M12 15v6M7 21h10';
const ARC = {
  center: { x: CARD_SIZE.width / 2, y: 288 },
  innerRadius: 145,
  outerRadius: 158,
  spanDeg: 214,
  /** The approximate number of tick positions. One is left empty between two reps. */
  positionCount: 70,
};
const FIGURE_BOX = { x: 72, y: 176, width: 216, height: 196, padding: 0 };
const STATISTICS = { y: 385, minGap: 14 };
const REP_COLORS: Record<RepState, ColorName> = {
  ok: 'accent',
  flagged: 'flagged',
  unmeasured: 'outline',
};

/** Returns the badge's width. */
function drawBadge(context: CardContext, label: string): number {
  const { canvas } = context;
  const { height, padding, iconSize, gap } = BADGE;
  const text = layOutText(context, [
    { text: label, font: 'semibold', fontSize: 12, color: 'onPrimary' },
  ]);
  const width = text.width + iconSize + gap + 2 * padding;
  const [x, y] = [CARD_SIZE.width - CARD_MARGIN - width, LOAD.baselineY - height];
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(DARK_COLORS.accent));
  canvas.drawRRect(Skia.RRectXY(Skia.XYWHRect(x, y, width, height), height / 2, height / 2), paint);
  paint.dispose();
  drawTransformed(canvas, { x: x + padding, y: y + (height - iconSize) / 2 }, iconSize / 24, () =>
    strokePath(canvas, TROPHY_PATH, 'onPrimary', 2.4),
  );
  text.draw({ x: x + padding + iconSize + gap, y: y + (height - text.height) / 2 });
  return width;
}

/** Draws numbers large and words small, scaled down where they are wider than maxWidth. */
function drawLoad(context: CardContext, loadText: string, maxWidth: number): void {
  const spans = loadText
    .split(/([+−]?[\d.,:]+)/)
    .map((text, index): TextSpan =>
      index % 2 === 1
        ? { text, font: 'display', fontSize: LOAD.numeralSize }
        : { text, font: 'display', fontSize: LOAD.unitSize, color: 'textSecondary' },
    );
  const text = layOutText(context, spans, { maxWidth: 3 * CARD_SIZE.width });
  const scale = Math.min(1, maxWidth / text.width);
  // The display typeface has an ascent of one em.
  drawTransformed(context.canvas, { x: CARD_MARGIN, y: LOAD.baselineY }, scale, () =>
    text.draw({ x: 0, y: -LOAD.numeralSize }),
  );
}

/** Draws one sector of ticks per rep. */
function drawRepArc({ canvas }: CardContext, repStates: readonly RepState[]): void {
  const positionsPerRep = Math.max(2, Math.round(ARC.positionCount / repStates.length));
  const stepDeg = ARC.spanDeg / Math.max(1, positionsPerRep * repStates.length - 2);
  repStates.forEach((state, repIndex) => {
    const ticks = listIntegers(0, positionsPerRep - 2).map((tickIndex) => {
      const angleDeg = (repIndex * positionsPerRep + tickIndex) * stepDeg - ARC.spanDeg / 2;
      return formatRadialTick(ARC.center, ARC.innerRadius, ARC.outerRadius, angleDeg);
    });
    strokePath(canvas, ticks.join(''), REP_COLORS[state], 2.2);
  });
}

function drawStatistics(context: CardContext, statistics: readonly CardStatistic[]): void {
  const columns = statistics.map(({ value, label }) => {
    const valueText = layOutText(context, [{ text: value, font: 'display', fontSize: 29 }]);
    const labelText = layOutText(context, [
      { text: label, font: 'regular', fontSize: 12, color: 'textSecondary' },
    ]);
    return { valueText, labelText, width: Math.max(valueText.width, labelText.width) };
  });
  const gapCount = Math.max(1, columns.length - 1);
  const columnsWidth = computeSum(columns.map(({ width }) => width));
  const gap = Math.max(STATISTICS.minGap, (CARD_CONTENT_WIDTH - columnsWidth) / gapCount);
  const scale = CARD_CONTENT_WIDTH / (columnsWidth + gap * gapCount);
  drawTransformed(context.canvas, { x: CARD_MARGIN, y: STATISTICS.y }, scale, () => {
    let x = 0;
    for (const { valueText, labelText, width } of columns) {
      valueText.draw({ x, y: 0 });
      labelText.draw({ x, y: valueText.height - 2 });
      x += width + gap;
    }
  });
}

export function drawSetCard(
  context: CardContext,
  card: SetCard,
  picture: CardPicture | null,
): void {
  const { canvas, renderer } = context;
  drawCardFrame(context, card.exerciseName, picture);
  const badgeWidth =
    card.recordLabel === null ? 0 : drawBadge(context, card.recordLabel) + BADGE.margin;
  drawLoad(context, card.loadText, CARD_CONTENT_WIDTH - badgeWidth);
  if (!picture) {
    drawRepArc(context, card.repStates);
    const options = { profileId: card.profileId, floor: 'ring' } as const;
    drawTransformed(canvas, FIGURE_BOX, 1, () =>
      drawStill(canvas, renderer, options, FIGURE_BOX, getFigurePalette(true)),
    );
  }
  drawStatistics(context, card.statistics);
}
