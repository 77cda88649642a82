import { Skia } from '@shopify/react-native-skia';
import { render, screen } from '@testing-library/react-native';
import { Image, PixelRatio } from 'react-native';

import { CachedDrawing } from './CachedDrawing';

const getUri = () => screen.UNSAFE_getByType(Image).props.source.uri;
const createFill = (color) => jest.fn((canvas) => canvas.clear(Skia.Color(color)));

test('shows the drawing as a PNG at the pixel density of the screen', () => {
  render(<CachedDrawing cacheKey="density" width={20} height={10} draw={createFill('red')} />);

  const data = Skia.Data.fromBase64(getUri().replace('data:image/png;base64,', ''));

  expect(Skia.Image.MakeImageFromEncoded(data).width()).toBe(20 * PixelRatio.get());
});

test('draws once for two components with one key and size', () => {
  const draw = createFill('red');

  render(<CachedDrawing cacheKey="shared" width={8} height={8} draw={draw} />);
  render(<CachedDrawing cacheKey="shared" width={8} height={8} draw={draw} />);

  expect(draw).toHaveBeenCalledTimes(1);
});

test('draws again when cacheKey changes', () => {
  render(<CachedDrawing cacheKey="red" width={8} height={8} draw={createFill('red')} />);
  const redUri = getUri();

  screen.rerender(<CachedDrawing cacheKey="blue" width={8} height={8} draw={createFill('blue')} />);

  expect(getUri()).not.toBe(redUri);
});

test('draws nothing before its width is measured', () => {
  const draw = createFill('red');

  render(<CachedDrawing cacheKey="unmeasured" width={0} height={8} draw={draw} />);

  expect(draw).not.toHaveBeenCalled();
});

test('is an image to a screen reader when it has a label', () => {
  const draw = createFill('red');

  render(
    <CachedDrawing
      cacheKey="label"
      width={8}
      height={8}
      draw={draw}
      accessibilityLabel="A squat"
    />,
  );

  expect(screen.getByRole('img', { name: 'A squat' })).toBeTruthy();
});
