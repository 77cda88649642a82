import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStableCallback } from '@/ui/hooks/useStableCallback';

/** Keeps the exercise's name, or the row before, in view where the viewport has the room. */
const TOP_MARGIN = 100;
const BOTTOM_MARGIN = 56;

interface RowInView {
  scrollRef: RefObject<ScrollView | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
  isScrolled: boolean;
  /** Attach it to a View that wraps all of the ScrollView's content. */
  contentRef: RefObject<View | null>;
  /** Attach it to the row setId. */
  rowRef: RefObject<View | null>;
}

/** Scrolls as little as will show the row setId, when it changes and when the viewport shrinks. */
export function useRowInView(setId: string | null): RowInView {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowRef = useRef<View>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });
  const [isScrolled, setIsScrolled] = useState(false);
  const isMotionReduced = useReducedMotion();

  const revealRow = useStableCallback(() => {
    if (!contentRef.current) return;
    rowRef.current?.measureLayout(contentRef.current, (_x, rowY, _width, rowHeight) => {
      const { offsetY, height } = viewport.current;
      if (height === 0) return;
      const marginScale = Math.min(1, (height - rowHeight) / (TOP_MARGIN + BOTTOM_MARGIN));
      const minOffsetY = rowY + rowHeight + BOTTOM_MARGIN * marginScale - height;
      const maxOffsetY = rowY - TOP_MARGIN * marginScale;
      const y = Math.max(0, Math.min(maxOffsetY, Math.max(minOffsetY, offsetY)));
      if (y !== offsetY) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  });

  useEffect(() => revealRow(), [setId, revealRow]);

  return {
    scrollRef,
    isScrolled,
    contentRef,
    rowRef,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll({ nativeEvent: { contentOffset } }) {
        viewport.current.offsetY = contentOffset.y;
        setIsScrolled(contentOffset.y > 0);
      },
      onLayout({ nativeEvent: { layout } }) {
        const previousHeight = viewport.current.height;
        viewport.current.height = layout.height;
        // The end of a rest enlarges the viewport, and must not move what the lifter is reading.
        if (previousHeight === 0 || layout.height < previousHeight) revealRow();
      },
    },
  };
}
