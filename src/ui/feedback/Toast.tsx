import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { GUTTER, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface Toast {
  message: string;
  tone: 'success' | 'error';
}

const VISIBLE_DURATION_MS = { success: 3000, error: 6000 };

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useShowToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

/** A Modal covers the root's outlet, so each Modal renders one of its own. */
export function ToastOutlet(): ReactNode {
  const toast = use(ToastContext);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  const isError = toast.tone === 'error';
  const backgroundColor = isError ? colors.danger : colors.primary;
  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(200)}
      style={[styles.toast, { top: insets.top + SPACING.sm, backgroundColor }]}
    >
      <Icon icon={isError ? TriangleAlert : CircleCheck} color="onPrimary" />
      <Text preset="label" color="onPrimary">
        {toast.message}
      </Text>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>
        {children}
        <ToastOutlet />
      </ToastContext>
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.tile,
    pointerEvents: 'none',
  },
});
