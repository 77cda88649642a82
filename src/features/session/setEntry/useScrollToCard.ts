import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/ui/theme/tokens';

interface ScrollToCard<Key> {
  /** Props to spread on the Screen. */
  screenProps: { scrollRef: RefObject<ScrollView | null>; onViewportResize(height: number): void };
  /** Returns the onLayout of a card, which must be a direct child of the Screen. */
  getCardLayoutHandler(key: Key): (event: LayoutChangeEvent) => void;
}

/** Scrolls so that the end of the card targetKey stays above the footer and the keyboard. */
export function useScrollToCard<Key extends string>(targetKey: Key | null): ScrollToCard<Key> {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [layouts, setLayouts] = useState<Partial<Record<Key, LayoutRectangle>>>({});
  const layout = targetKey === null ? undefined : layouts[targetKey];
  // A screen that another covers can report a height of 0.
  const offsetY =
    layout && viewportHeight > 0
      ? Math.max(0, layout.y + layout.height + SPACING.xl - viewportHeight)
      : null;

  useEffect(() => {
    if (offsetY !== null) scrollRef.current?.scrollTo({ y: offsetY, animated: !isMotionReduced });
  }, [offsetY, isMotionReduced]);

  return {
    screenProps: { scrollRef, onViewportResize: setViewportHeight },
    getCardLayoutHandler:
      (key) =>
      ({ nativeEvent }) =>
        setLayouts((previous) => ({ ...previous, [key]: nativeEvent.layout })),
  };
}
