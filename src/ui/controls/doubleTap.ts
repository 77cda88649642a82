import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Maximum time from the first tap's release to the second tap's touch-down, as on Android. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** Maximum distance in points. It is below MIN_TOUCH_SIZE, so an adjacent row is out of range. */
const DOUBLE_TAP_SLOP = 32;

interface Tap {
  controlId: string;
  pageX: number;
  pageY: number;
  releaseTimeMs: number;
  isStep: boolean;
  /** Whether the same control accepts the next tap without a timeout. */
  canRetry: boolean;
}

// Module state, because the two taps can reach different screens and different Modal windows.
let previousTap: Tap | null = null;
let touchDownTimeMs: number | null = null;

/** Returns the time of the input itself, which a busy JavaScript thread does not delay. */
function getEventTimeMs(event: GestureResponderEvent): number {
  return event.nativeEvent.timestamp ?? event.timeStamp;
}

function isSecondTap({ nativeEvent }: GestureResponderEvent, firstTap: Tap): boolean {
  // A mouse sends no touch events. Its click count is in detail.
  if (touchDownTimeMs === null) return 'detail' in nativeEvent && nativeEvent.detail === 2;
  const distance = Math.hypot(
    nativeEvent.pageX - firstTap.pageX,
    nativeEvent.pageY - firstTap.pageY,
  );
  const intervalMs = touchDownTimeMs - firstTap.releaseTimeMs;
  return intervalMs <= DOUBLE_TAP_TIMEOUT_MS && distance <= DOUBLE_TAP_SLOP;
}

/** Lets the most recently tapped control be tapped again at once, after its action has failed. */
export function allowImmediateRetry(): void {
  if (previousTap) previousTap.canRetry = true;
}

interface TapHandlers {
  onTouchStart(event: GestureResponderEvent): void;
  onPress(event?: GestureResponderEvent): void;
}

/**
 * Returns Pressable props that call onPress unless the press is the second tap of a double tap,
 * whichever control received the first. Consecutive taps on controls with isStep all count, also on
 * adjacent ones, such as two keys of the number pad.
 */
export function useTapHandlers(onPress: () => void, isStep = false): TapHandlers {
  const controlId = useId();
  return {
    onTouchStart(event) {
      touchDownTimeMs = getEventTimeMs(event);
    },
    onPress(event) {
      // An activation by TalkBack or a keyboard has no position.
      if (event?.nativeEvent.pageX === undefined) return onPress();
      const isRetry = previousTap?.canRetry && previousTap.controlId === controlId;
      const isRepeat = isRetry || (isStep && previousTap?.isStep);
      const isIgnored = previousTap !== null && !isRepeat && isSecondTap(event, previousTap);
      touchDownTimeMs = null;
      if (isIgnored) return;
      const { pageX, pageY } = event.nativeEvent;
      const releaseTimeMs = getEventTimeMs(event);
      previousTap = { controlId, pageX, pageY, releaseTimeMs, isStep, canRetry: false };
      onPress();
    },
  };
}
