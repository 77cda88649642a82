import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { Size } from '@/math/size';
import type { Vector2 } from '@/math/vector';
import type { FigureRenderer } from '@/ui/figure/figureRenderer';
import { DARK_COLORS, type ColorName } from '@/ui/theme/colors';
import { FONT_FAMILIES } from '@/ui/theme/typography';

/** The card in drawing units. CARD_PIXEL_RATIO makes it 1080 × 1350 pixels. */
export const CARD_SIZE: Size = { width: 360, height: 450 };
export const CARD_PIXEL_RATIO = 3;
export const CARD_MARGIN = 22;
export const CARD_CONTENT_WIDTH = CARD_SIZE.width - 2 * CARD_MARGIN;

export interface CardContext {
  canvas: SkCanvas;
  renderer: FigureRenderer;
  fonts: SkTypefaceFontProvider;
}

export interface TextSpan {
  text: string;
  font: keyof typeof FONT_FAMILIES;
  fontSize: number;
  color?: ColorName;
}

export interface TextBlock extends Size {
  /** Draws the text with its top left corner at position. It can be called once. */
  draw(position: Vector2): void;
}

/** Wraps spans at maxWidth, and ends the last line with an ellipsis when they need more lines. */
export function layOutText(
  { canvas, fonts }: CardContext,
  spans: readonly TextSpan[],
  { maxWidth = CARD_CONTENT_WIDTH, maxLines = 1 } = {},
): TextBlock {
  const builder = Skia.ParagraphBuilder.Make({ maxLines, ellipsis: '…' }, fonts);
  for (const { text, font, fontSize, color = 'textPrimary' } of spans) {
    // The display typeface lacks "→".
    const fontFamilies = [FONT_FAMILIES[font], FONT_FAMILIES.semibold];
    builder.pushStyle({ fontFamilies, fontSize, color: Skia.Color(DARK_COLORS[color]) });
    builder.addText(text).pop();
  }
  const paragraph = builder.build();
  paragraph.layout(maxWidth);
  return {
    width: paragraph.getLongestLine(),
    height: paragraph.getHeight(),
    draw({ x, y }) {
      paragraph.paint(canvas, x, y);
      paragraph.dispose();
    },
  };
}

/** pathData is SVG path data. */
export function strokePath(
  canvas: SkCanvas,
  pathData: string,
  color: ColorName,
  strokeWidth: number,
): void {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`pathData is "${pathData}"; expected SVG path data`);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(DARK_COLORS[color]));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

/** Calls draw with the origin at position, and with units of `scale` card units. */
export function drawTransformed(
  canvas: SkCanvas,
  position: Vector2,
  scale: number,
  draw: () => void,
): void {
  canvas.save();
  canvas.translate(position.x, position.y);
  canvas.scale(scale, scale);
  draw();
  canvas.restore();
}
