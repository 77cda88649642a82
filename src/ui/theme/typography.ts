import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  display: 'BarlowSemiCondensed_600SemiBold',
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
} as const;

interface TextPreset extends TextStyle {
  fontSize: number;
  lineHeight: number;
  /** Upper limit of fontScale. It is lower for large presets, which would overflow the screen. */
  maxFontScale: number;
}

const { display, regular, medium, semibold } = FONT_FAMILIES;

function createPreset(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxFontScale: number,
  style?: TextStyle,
): TextPreset {
  return { ...style, fontFamily, fontSize, lineHeight, maxFontScale };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

const TEXT_PRESETS = {
  numeralXL: createPreset(display, 88, 92, 1, { ...TABULAR, letterSpacing: -1.5 }),
  numeralL: createPreset(display, 56, 60, 1.1, { ...TABULAR, letterSpacing: -0.5 }),
  numeralM: createPreset(display, 32, 36, 1.3, TABULAR),
  numeralS: createPreset(display, 21, 24, 1.6, TABULAR),
  numeralXS: createPreset(display, 16, 20, 2, TABULAR),
  banner: createPreset(display, 64, 72, 1, { letterSpacing: -1.5 }),
  title1: createPreset(display, 36, 40, 1.3, { letterSpacing: -0.3 }),
  title2: createPreset(display, 26, 30, 1.5),
  title3: createPreset(display, 22, 26, 1.6),
  headline: createPreset(semibold, 17, 22, 2, { letterSpacing: -0.2 }),
  labelStrong: createPreset(semibold, 15, 21, 2),
  label: createPreset(medium, 15, 21, 2),
  body: createPreset(regular, 15, 21, 2),
  captionStrong: createPreset(semibold, 13, 18, 2),
  caption: createPreset(regular, 13, 18, 2),
  overline: createPreset(semibold, 11, 14, 2, { letterSpacing: 0.9, textTransform: 'uppercase' }),
  footnote: createPreset(medium, 11, 14, 2),
};

export type TextPresetName = keyof typeof TEXT_PRESETS;

/** Use with allowFontScaling={false}, because the result is already scaled. */
export function getTextStyle(presetName: TextPresetName, fontScale: number): TextStyle {
  const { maxFontScale, fontSize, lineHeight, ...style } = TEXT_PRESETS[presetName];
  const scale = Math.min(fontScale, maxFontScale);
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
