import type { AnnotationLabel } from '@/figure/overlay/annotation';
import type { RepComparison } from '@/figure/overlay/comparison';
import { layOutOverlay } from '@/figure/overlay/overlayLayout';
import type { OverlayScene } from '@/figure/overlay/overlayScene';
import type { Lead } from '@/reportText/lead';
import { getFigurePalette } from '@/ui/figure/figurePalette';
import { drawOverlay, STILL_MOTION } from '@/ui/overlay/drawOverlay';
import {
  createAnnotationStyle,
  formatLabel,
  getLabelColor,
  getSubjectColor,
} from '@/ui/overlay/overlayStyle';
import { DARK_COLORS } from '@/ui/theme/colors';
import type { Rectangle } from '../comparison/frameSamples';
import {
  CARD_CONTENT_WIDTH,
  CARD_MARGIN,
  CARD_SIZE,
  drawTransformed,
  layOutText,
  type CardContext,
  type TextBlock,
  type TextSpan,
} from './cardCanvas';
import { drawCardFrame, type CardPicture } from './drawCardFrame';

export interface FindingCard extends Lead {
  /** "Back squat · 110 kg × 5" */
  title: string;
  comparison: RepComparison;
  scene: OverlayScene;
}

const HEADLINE_Y = 50;
const BLOCK_GAP = 6;
const LEGEND_HEIGHT = 16;

function drawComparison(
  context: CardContext,
  { comparison, scene }: FindingCard,
  box: Rectangle,
): void {
  const { canvas, renderer } = context;
  const layOutLabel = (role: AnnotationLabel['role']): TextBlock =>
    layOutText(context, [
      {
        text: formatLabel(comparison, role),
        font: 'display',
        fontSize: role === 'zero' ? 12 : 28,
        color: getLabelColor(comparison, role),
      },
    ]);
  const labels = {
    zero: layOutLabel('zero'),
    reference: layOutLabel('reference'),
    subject: layOutLabel('subject'),
  };
  const layout = layOutOverlay(scene, { ...box, getLabelSize: (role) => labels[role] });
  const style = createAnnotationStyle(DARK_COLORS, getSubjectColor(comparison));
  drawTransformed(canvas, box, 1, () => {
    drawOverlay(
      canvas,
      renderer,
      { scene, layout, palette: getFigurePalette(true), style },
      STILL_MOTION,
    );
    for (const { role, left, top } of layout.labels) labels[role].draw({ x: left, y: top });
  });
}

/** Names the reps in the colors of their figures. */
function drawLegend(context: CardContext, comparison: RepComparison, y: number): void {
  const spans = (['reference', 'subject'] as const).flatMap((role): TextSpan[] => {
    const comparedRep = comparison[role];
    if (!comparedRep) return [];
    const text = `${role === 'reference' ? 'Outline' : 'Solid'}: rep ${comparedRep.rep.index + 1}     `;
    return [{ text, font: 'semibold', fontSize: 11, color: getLabelColor(comparison, role) }];
  });
  layOutText(context, spans).draw({ x: CARD_MARGIN, y });
}

/** Draws the card for a coach: the headline, the overlay or the picture, and the measured sentence. */
export function drawFindingCard(
  context: CardContext,
  card: FindingCard,
  picture: CardPicture | null,
): void {
  drawCardFrame(context, card.title, picture);
  const headline = layOutText(
    context,
    card.headline.map(({ text, tone }) => ({
      text,
      font: 'display',
      fontSize: 27,
      color: tone === 'flagged' ? 'flagged' : 'textPrimary',
    })),
    { maxLines: 3 },
  );
  const sentence = layOutText(
    context,
    card.sentence.map(({ text, tone }) => ({
      text,
      font: tone ? 'semibold' : 'regular',
      fontSize: 13,
      color: tone || picture ? 'textPrimary' : 'textSecondary',
    })),
    { maxLines: 6 },
  );
  const sentenceY = CARD_SIZE.height - CARD_MARGIN - sentence.height;
  if (!picture) {
    const legendY = sentenceY - BLOCK_GAP - LEGEND_HEIGHT;
    const y = HEADLINE_Y + headline.height;
    drawComparison(context, card, {
      x: CARD_MARGIN,
      y,
      width: CARD_CONTENT_WIDTH,
      height: legendY - y,
    });
    drawLegend(context, card.comparison, legendY);
  }
  headline.draw({ x: CARD_MARGIN, y: HEADLINE_Y });
  sentence.draw({ x: CARD_MARGIN, y: sentenceY });
}
