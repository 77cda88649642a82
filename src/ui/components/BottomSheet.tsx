import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { GUTTER, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Column } from './Stack';
import { Text } from './Text';
import { ToastOutlet } from './Toast';

const SPRING = { damping: 26, stiffness: 280, mass: 1, overshootClamping: true };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  /** Called on a tap outside, a drag down and Android Back. */
  onClose(): void;
  /** Shown above the title. */
  badge?: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons, which stay visible while the content scrolls. */
  actions?: ReactNode;
}

function Sheet({ onClose, badge, title, message, children, actions }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);

  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      offset.set(withSpring(0, SPRING));
    });
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return (
    // Android gives a Modal its own window, which the root's gesture handler does not reach.
    <GestureHandlerRootView style={[styles.root, { paddingTop: insets.top + SPACING.lg }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, GUTTER) },
          sheetStyle,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            {badge}
            <Text preset="title2" role="heading">
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView bounces={false} style={styles.scroller} contentContainerStyle={styles.content}>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
          {children}
        </ScrollView>
        {actions && (
          <Column gap={SPACING.sm} style={styles.actions}>
            {actions}
          </Column>
        )}
      </Animated.View>
      <ToastOutlet />
    </GestureHandlerRootView>
  );
}

/** iOS presents one Modal at a time: change one sheet's content instead of opening a second. */
export function BottomSheet({
  isVisible = true,
  ...props
}: SheetProps & { isVisible?: boolean }): ReactNode {
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <Sheet {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  scrim: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: 6 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: 14,
    borderRadius: 2,
  },
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER },
  actions: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
