import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../content/Text';
import { useTapHandlers } from '../controls/doubleTap';
import { ToastOutlet } from '../feedback/Toast';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { GUTTER, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Column } from './Stack';

const SPRING_CONFIG = { damping: 26, stiffness: 280, mass: 1, overshootClamping: true };
const EXIT_DURATION_MS = 220;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  /** Called after the exit animation that a scrim tap, a drag down or Android Back starts. */
  onClose(): void;
  /** Shown above the title. */
  badge?: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons, which stay visible while the content scrolls. */
  actions?: ReactNode;
}

interface SheetViewProps extends SheetProps {
  isDismissing: boolean;
}

function SheetView({
  isDismissing,
  onClose,
  badge,
  title,
  message,
  children,
  actions,
}: SheetViewProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const paddingBottom = useIsKeyboardVisible() ? SPACING.md : Math.max(insets.bottom, GUTTER);
  const scrimTapHandlers = useTapHandlers(onClose);
  const offset = useSharedValue(height);
  useEffect(() => {
    offset.set(
      isDismissing
        ? withTiming(height, { duration: EXIT_DURATION_MS })
        : withSpring(0, SPRING_CONFIG),
    );
  }, [offset, isDismissing, height]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else offset.set(withSpring(0, SPRING_CONFIG));
    });
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return (
    // Android gives a Modal its own window, which the root's gesture handler does not reach.
    <GestureHandlerRootView style={[styles.root, { paddingTop: insets.top + SPACING.lg }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable role="button" aria-label="Dismiss" style={styles.fill} {...scrimTapHandlers} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom }, sheetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            {badge}
            <Text preset="title2" role="heading">
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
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

function SheetModal({ onClose, ...props }: SheetProps): ReactNode {
  const [isDismissing, setIsDismissing] = useState(false);
  const finishDismissal = useEffectEvent(() => {
    onClose();
    // If onClose replaces the content instead of hiding the sheet, the sheet animates back in.
    setIsDismissing(false);
  });
  useEffect(() => {
    if (!isDismissing) return;
    const timer = setTimeout(() => finishDismissal(), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isDismissing]);
  const dismissSheet = (): void => setIsDismissing(true);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={dismissSheet}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SheetView {...props} isDismissing={isDismissing} onClose={dismissSheet} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** iOS presents one Modal at a time: change one sheet's content instead of opening a second. */
export function BottomSheet({
  isVisible = true,
  ...props
}: SheetProps & { isVisible?: boolean }): ReactNode {
  return isVisible && <SheetModal {...props} />;
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  fill: { flex: 1 },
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
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER },
  actions: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
