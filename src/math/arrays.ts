export interface Timed {
  timeMs: number;
}

/** A time interval that includes both ends. */
export interface TimeSpan {
  fromMs: number;
  toMs: number;
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index is ${index}; length is ${items.length}`);
  return item;
}

/** The first item with the highest key. */
export function findMaximum<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item | undefined {
  let maximumItem: Item | undefined;
  let maximumKey = -Infinity;
  for (const item of items) {
    const key = getKey(item);
    if (maximumItem === undefined || key > maximumKey) {
      maximumItem = item;
      maximumKey = key;
    }
  }
  return maximumItem;
}

/** The first item with the highest keys, of which each breaks the ties of those before it. */
export function findLexicographicMaximum<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => readonly number[],
): Item | undefined {
  let maximum: { item: Item; keys: readonly number[] } | undefined;
  for (const item of items) {
    const keys = getKeys(item);
    const maximumKeys = maximum?.keys ?? [];
    const index = keys.findIndex((key, keyIndex) => key !== maximumKeys[keyIndex]);
    if (!maximum || (keys[index] ?? 0) > (maximumKeys[index] ?? 0)) maximum = { item, keys };
  }
  return maximum?.item;
}

/** The one or two items with the middle key, in their original order, which negated keys keep. */
export function findMiddleItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  const sorted = [...items].sort((first, second) => getKey(first) - getKey(second));
  const middles = sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1);
  return items.filter((item) => middles.includes(item));
}

/** Index of the first item at or after timeMs, or items.length. items are in time order. */
export function findTimeIndex(items: readonly Timed[], timeMs: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getItem(items, middle).timeMs < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function sliceSpan<Item extends Timed>(items: readonly Item[], span: TimeSpan): Item[] {
  const lastIndex = findTimeIndex(items, span.toMs);
  const endIndex = items[lastIndex]?.timeMs === span.toMs ? lastIndex + 1 : lastIndex;
  return items.slice(findTimeIndex(items, span.fromMs), endIndex);
}

/** Returns the integers from `first` to `last`, inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
