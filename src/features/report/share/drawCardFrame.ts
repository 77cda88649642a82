import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';

import { LOGO_GEOMETRY, LOGO_PATHS } from '@/ui/content/logoGeometry';
import { DARK_COLORS } from '@/ui/theme/colors';
import type { Rectangle } from '../comparison/frameSamples';
import {
  CARD_CONTENT_WIDTH,
  CARD_MARGIN,
  CARD_SIZE,
  drawTransformed,
  layOutText,
  strokePath,
  type CardContext,
} from './cardCanvas';

/** A video frame with its bounds on the card. */
export interface CardPicture {
  image: SkImage;
  bounds: Rectangle;
}

/** The part of the card that its text leaves free. */
export const CARD_STAGE: Rectangle = { x: 0, y: 118, width: CARD_SIZE.width, height: 262 };

const HEADER_Y = 21;
const LOGO_SIZE = 17;
const GLOW = { center: { x: CARD_SIZE.width / 2, y: 265 }, radius: 215, color: '#1B463B' };
/** Alpha of the background over a picture, at fractions of the card's height. */
const SCRIM_STOPS = [
  { position: 0, alpha: 'F0' },
  { position: 0.25, alpha: 'C0' },
  { position: 0.36, alpha: '00' },
  { position: 0.76, alpha: '00' },
  { position: 0.87, alpha: 'D0' },
  { position: 1, alpha: 'F8' },
];

function fillCard(canvas: SkCanvas, shader: SkShader): void {
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setDither(true);
  canvas.drawPaint(paint);
  paint.dispose();
  shader.dispose();
}

function drawPicture(canvas: SkCanvas, { image, bounds }: CardPicture): void {
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height),
    FilterMode.Linear,
    MipmapMode.None,
  );
  const colors = SCRIM_STOPS.map(({ alpha }) => Skia.Color(DARK_COLORS.background + alpha));
  const positions = SCRIM_STOPS.map(({ position }) => position);
  const [top, bottom] = [Skia.Point(0, 0), Skia.Point(0, CARD_SIZE.height)];
  fillCard(canvas, Skia.Shader.MakeLinearGradient(top, bottom, colors, positions, TileMode.Clamp));
}

function drawGlow(canvas: SkCanvas): void {
  const colors = [GLOW.color, DARK_COLORS.background].map((color) => Skia.Color(color));
  const center = Skia.Point(GLOW.center.x, GLOW.center.y);
  fillCard(
    canvas,
    Skia.Shader.MakeRadialGradient(center, GLOW.radius, colors, null, TileMode.Clamp),
  );
}

/** Draws what every card has: the background or the picture, the title and the logo. */
export function drawCardFrame(
  context: CardContext,
  title: string,
  picture: CardPicture | null,
): void {
  const { canvas } = context;
  canvas.drawColor(Skia.Color(DARK_COLORS.background));
  if (picture) drawPicture(canvas, picture);
  else drawGlow(canvas);

  const name = layOutText(context, [{ text: 'Formline', font: 'display', fontSize: 17 }]);
  const nameX = CARD_SIZE.width - CARD_MARGIN - name.width;
  name.draw({ x: nameX, y: HEADER_Y });
  const { gridSize, ticks, needle, hub } = LOGO_GEOMETRY;
  const logoPosition = { x: nameX - LOGO_SIZE - 5, y: HEADER_Y + 2 };
  drawTransformed(canvas, logoPosition, LOGO_SIZE / gridSize, () => {
    strokePath(canvas, LOGO_PATHS.ticks, 'accent', ticks.strokeWidth);
    strokePath(canvas, LOGO_PATHS.needle, 'textPrimary', needle.strokeWidth);
    strokePath(canvas, LOGO_PATHS.hub, 'textPrimary', 2 * hub.radius);
  });

  const maxWidth = CARD_CONTENT_WIDTH - name.width - 2 * LOGO_SIZE;
  layOutText(context, [{ text: title, font: 'semibold', fontSize: 15 }], { maxWidth }).draw({
    x: CARD_MARGIN,
    y: HEADER_Y + 1,
  });
}
