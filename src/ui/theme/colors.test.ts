import { DARK_COLORS, LIGHT_COLORS } from './colors';

const SURFACES = ['background', 'surface', 'surfaceRaised', 'accentSurface', 'flaggedSurface'];
const FILLS = ['primary', 'accent', 'flagged', 'danger'];

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme', (_, colors) => {
  function computeLowestContrast(colorName, backgroundNames) {
    const ratios = backgroundNames.map((backgroundName) => {
      const luminances = [colorName, backgroundName].map((name) => computeLuminance(colors[name]));
      return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    });
    return Math.min(...ratios);
  }

  test.each(['textPrimary', 'textSecondary', 'accent', 'flagged', 'danger'])(
    '%s has a contrast of at least 4.5 on every surface',
    (colorName) => expect(computeLowestContrast(colorName, SURFACES)).toBeGreaterThanOrEqual(4.5),
  );

  test('onPrimary has a contrast of at least 4.5 on every fill', () => {
    expect(computeLowestContrast('onPrimary', FILLS)).toBeGreaterThanOrEqual(4.5);
  });

  test('outline has a contrast of at least 3 on every surface', () => {
    expect(computeLowestContrast('outline', SURFACES)).toBeGreaterThanOrEqual(3);
  });
});
