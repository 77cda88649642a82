import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../content/Icon';
import { useHaptics } from '../hooks/useHaptics';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { getDropIndex } from './getDropIndex';

const SHIFT_DURATION_MS = 160;
/** Below the distance at which an enclosing ScrollView takes the touch. */
const ACTIVATION_DISTANCE = 2;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', indexChange: -1 },
  { name: 'moveDown', label: 'Move down', indexChange: 1 },
];

interface Drag {
  /** The keys in their order when the drag began. Offsets apply only to that order. */
  order: string;
  fromIndex: number;
  toIndex: number;
  translationY: number;
}

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Names the item for screen readers. */
  getLabel(item: Item): string;
  /** `handle` is the control that moves the item, to be placed in the item's row. */
  renderItem(item: Item, handle: ReactNode, index: number): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
}

interface ReorderableItemProps {
  label: string;
  index: number;
  order: string;
  heights: readonly number[];
  drag: SharedValue<Drag | null>;
  render(handle: ReactNode): ReactNode;
  onHeightChange(height: number): void;
  onMove(toIndex: number): void;
}

function ReorderableItem(props: ReorderableItemProps): ReactNode {
  const { label, index, order, heights, drag, render, onHeightChange, onMove } = props;
  const haptics = useHaptics();
  const playSelection = (): void => haptics.playSelection();

  const gesture = Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      const toIndex = getDropIndex(heights, index, translationY);
      if (toIndex !== drag.get()?.toIndex) scheduleOnRN(playSelection);
      drag.set({ order, fromIndex: index, toIndex, translationY });
    })
    .onEnd((_event, isCompleted) => {
      const toIndex = drag.get()?.toIndex ?? index;
      // After a move the offsets stay until the new order renders, so that no row jumps back.
      if (isCompleted && toIndex !== index) scheduleOnRN(onMove, toIndex);
      else drag.set(null);
    });

  const style = useAnimatedStyle(() => {
    const current = drag.get();
    if (current?.order !== order) return { zIndex: 0, opacity: 1, transform: [{ translateY: 0 }] };
    const { fromIndex, toIndex, translationY } = current;
    if (index === fromIndex) {
      return { zIndex: 1, opacity: 0.9, transform: [{ translateY: translationY }] };
    }
    const isPassed = Math.min(fromIndex, toIndex) <= index && index <= Math.max(fromIndex, toIndex);
    const shift = isPassed ? Math.sign(fromIndex - toIndex) * (heights[fromIndex] ?? 0) : 0;
    const translateY = withTiming(shift, { duration: SHIFT_DURATION_MS });
    return { zIndex: 0, opacity: 1, transform: [{ translateY }] };
  });

  const actions = MOVE_ACTIONS.filter(({ indexChange }) => index + indexChange in heights);
  function runAction(actionName: string): void {
    const action = actions.find(({ name }) => name === actionName);
    if (!action) return;
    const toIndex = index + action.indexChange;
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(`${label} is ${toIndex + 1} of ${heights.length}`);
  }

  const handle = (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={`Reorder ${label}`}
        accessibilityHint="Use the actions to move it up or down"
        accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
        style={styles.handle}
      >
        <Icon icon={GripVertical} size={18} color="textSecondary" />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={style}
    >
      {render(handle)}
    </Animated.View>
  );
}

/** Rows of any height, moved by dragging a handle or by a screen reader's actions on it. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onMove,
}: ReorderableListProps<Item>): ReactNode {
  const drag = useSharedValue<Drag | null>(null);
  const [heightsByKey, setHeightsByKey] = useState<Record<string, number>>({});
  const keys = items.map(getKey);
  const order = keys.join();
  const heights = keys.map((key) => heightsByKey[key] ?? 0);
  useEffect(() => drag.set(null), [drag, order]);

  return (
    <View>
      {items.map((item, index) => (
        <ReorderableItem
          key={getKey(item)}
          label={getLabel(item)}
          index={index}
          order={order}
          heights={heights}
          drag={drag}
          render={(handle) => renderItem(item, handle, index)}
          onHeightChange={(height) =>
            setHeightsByKey((previous) => ({ ...previous, [getKey(item)]: height }))
          }
          onMove={(toIndex) => onMove(index, toIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
