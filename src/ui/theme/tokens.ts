export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

/** Horizontal margin of a screen's content. */
export const GUTTER = SPACING.xl;
export const CARD_GAP = 10;

export const RADII = { thumbnail: 14, tile: 20, card: 24, sheet: 32, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
