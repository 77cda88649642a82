export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return value < minimum ? minimum : value > maximum ? maximum : value;
}
