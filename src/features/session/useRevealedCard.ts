import { useRef, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The navigation bar and the panel with its rest timer take about this much of the window. */
const CHROME_HEIGHT = 270;
const CHROME_WINDOW_FRACTION = 0.08;

interface RevealedCard {
  scrollRef: RefObject<ScrollView | null>;
  /** Call from the card's onLayout, which fires when it gains a row or becomes current. */
  revealCard(event: LayoutChangeEvent): void;
}

/** Keeps the end of the current exercise's card, where the next set is offered, above the panel. */
export function useRevealedCard(): RevealedCard {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const visibleHeight = useWindowDimensions().height * (1 - CHROME_WINDOW_FRACTION) - CHROME_HEIGHT;
  return {
    scrollRef,
    revealCard({ nativeEvent: { layout } }) {
      const y = Math.max(0, layout.y + layout.height - visibleHeight);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    },
  };
}
