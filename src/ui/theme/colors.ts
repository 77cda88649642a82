export const DARK_COLORS = {
  background: '#0B0F0E',
  surface: '#151B1A',
  surfaceRaised: '#212928',
  accentSurface: '#132E28',
  flaggedSurface: '#33200F',
  divider: '#2A3332',
  /** Color of lines and icons only: its contrast is too low for text. */
  outline: '#6B7876',
  scrim: '#000000A8',
  textPrimary: '#F3F1EA',
  textSecondary: '#A0ACA9',
  primary: '#F3F1EA',
  /** Text on a primary, accent, flagged or danger fill. */
  onPrimary: '#0B0F0E',
  accent: '#7FE3C6',
  flagged: '#FF9558',
  danger: '#FF6F66',
  figureBody: '#F1EEE6',
  figureShorts: '#667677',
  figureShoe: '#7D8B8C',
  figureHighlight: '#FF9150',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorName = keyof ThemeColors;

export const LIGHT_COLORS: ThemeColors = {
  background: '#F4F2EC',
  surface: '#FFFFFF',
  surfaceRaised: '#E9E7DF',
  accentSurface: '#D9F0E7',
  flaggedSurface: '#FDE8D9',
  divider: '#DEDCD3',
  outline: '#78827F',
  scrim: '#10151480',
  textPrimary: '#101514',
  textSecondary: '#535E5B',
  primary: '#101514',
  onPrimary: '#F8F7F2',
  accent: '#006B57',
  flagged: '#A84000',
  danger: '#B3261E',
  figureBody: '#E9E7E1',
  figureShorts: '#4A5859',
  figureShoe: '#667374',
  figureHighlight: '#FF8340',
};
