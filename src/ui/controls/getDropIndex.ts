/** The index of a row that is dragged by translationY: it passes a row at half that row's height. */
export function getDropIndex(
  heights: readonly number[],
  fromIndex: number,
  translationY: number,
): number {
  'worklet';
  const step = translationY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(translationY);
  let index = fromIndex;
  for (let next = index + step; next >= 0 && next < heights.length; next += step) {
    const height = heights[next]!;
    if (remainingDistance <= height / 2) break;
    remainingDistance -= height;
    index = next;
  }
  return index;
}
