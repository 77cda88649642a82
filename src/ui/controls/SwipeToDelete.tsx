import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../content/Icon';
import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { PressableProps } from './Pressable';

const ACTION_WIDTH = 72;

/** Returns Pressable props that call onDelete on a long press or an accessibility action. */
export function getDeleteActionProps(onDelete: () => void): Partial<PressableProps> {
  return {
    onLongPress: onDelete,
    accessibilityActions: [{ name: 'delete', label: 'Delete' }],
    onAccessibilityAction: ({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(),
  };
}

interface SwipeToDeleteProps {
  /** Called when the row is swiped left. The row closes again, so show a confirmation. */
  onDelete(): void;
  children: ReactNode;
}

/** Adds a swipe-left delete action to a list item inside a Card. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      overshootFriction={8}
      // Leaves a drag to the right to the system's back gesture.
      dragOffsetFromLeftEdge={width}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View style={styles.action}>
          <View style={[styles.tile, { backgroundColor: colors.danger }]}>
            <Icon icon={Trash} color="onPrimary" />
          </View>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, paddingVertical: SPACING.xs, paddingLeft: SPACING.md },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.thumbnail },
});
