import type { Materials, Rgb } from '@/figure/mesh/shape';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../theme/colors';

export interface FigurePalette extends Materials {
  /** The contour of the best rep. */
  reference: Rgb;
  /** The ticks of the floor ring. */
  floor: Rgb;
  /** Alpha of the glow inside the ring, which makes the shadow visible in the dark theme. */
  floorGlowAlpha: number;
  shadowAlpha: number;
}

/** hexColor is #RRGGBB. */
export function parseColor(hexColor: string): Rgb {
  const getChannel = (index: number): number =>
    parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return { red: getChannel(1), green: getChannel(3), blue: getChannel(5) };
}

function getTokenColors(
  colors: ThemeColors,
): Pick<FigurePalette, 'body' | 'shirt' | 'shorts' | 'shoe' | 'highlight' | 'reference' | 'floor'> {
  return {
    body: parseColor(colors.figureBody),
    shirt: parseColor(colors.figureBody),
    shorts: parseColor(colors.figureShorts),
    shoe: parseColor(colors.figureShoe),
    highlight: parseColor(colors.figureHighlight),
    reference: parseColor(colors.accent),
    floor: parseColor(colors.textPrimary),
  };
}

const DARK_PALETTE: FigurePalette = {
  ...getTokenColors(DARK_COLORS),
  plate: parseColor('#546263'),
  frame: parseColor('#607071'),
  steel: parseColor('#DCE6E6'),
  depthDarkening: 0.3,
  floorGlowAlpha: 0.13,
  shadowAlpha: 0.6,
};

const LIGHT_PALETTE: FigurePalette = {
  ...getTokenColors(LIGHT_COLORS),
  plate: parseColor('#5A6768'),
  frame: parseColor('#8E9A9A'),
  steel: parseColor('#AEB9B9'),
  depthDarkening: 0.18,
  floorGlowAlpha: 0,
  shadowAlpha: 0.2,
};

export function getFigurePalette(isDark: boolean): FigurePalette {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}

/** The gray figure of an exercise that has no demonstration. `highlight` is its worked area. */
export function getAreaMaterials(isDark: boolean): Materials {
  const gray = parseColor(isDark ? '#98A4A3' : '#BAC2C0');
  return {
    ...getFigurePalette(isDark),
    body: gray,
    shirt: gray,
    shoe: gray,
    shorts: parseColor(isDark ? '#667373' : '#97A2A1'),
    highlight: parseColor(isDark ? '#86F5D4' : '#1FC79C'),
  };
}
