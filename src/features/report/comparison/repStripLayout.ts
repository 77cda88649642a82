import { GUTTER, MIN_TOUCH_SIZE } from '@/ui/theme/tokens';

const WIDE_TILES = { maxCount: 6, minWidth: 50, gap: 6 };
const NARROW_TILES = { maxCount: 12, minWidth: 25, gap: 3 };

export interface RepStripLayout {
  tileWidth: number;
  gap: number;
  isWide: boolean;
  isScrollable: boolean;
}

/** Tiles fill rowWidth when all fit. Otherwise the last visible one is halved, to show overflow. */
export function layOutRepStrip(
  rowWidth: number,
  repCount: number,
  textScale: number,
): RepStripLayout {
  for (const { maxCount, minWidth, gap } of [WIDE_TILES, NARROW_TILES]) {
    const tileWidth = (rowWidth + gap) / repCount - gap;
    if (repCount <= maxCount && tileWidth >= minWidth * textScale) {
      return { tileWidth, gap, isWide: gap === WIDE_TILES.gap, isScrollable: false };
    }
  }
  const { gap } = NARROW_TILES;
  const visibleCount = Math.floor((rowWidth + GUTTER) / (MIN_TOUCH_SIZE + gap) - 0.5) + 0.5;
  return {
    tileWidth: (rowWidth + GUTTER) / visibleCount - gap,
    gap,
    isWide: false,
    isScrollable: true,
  };
}
