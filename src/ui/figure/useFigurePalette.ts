import { useTheme } from '../theme/useTheme';
import { getFigurePalette, type FigurePalette } from './figurePalette';

export function useFigurePalette(): FigurePalette {
  return getFigurePalette(useTheme().isDark);
}
