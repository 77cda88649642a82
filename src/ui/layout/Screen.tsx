import { useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { GUTTER, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { EdgeFade } from './EdgeFade';

interface ScreenProps {
  /** A NavigationBar or LargeHeader, which stays in view. */
  header?: ReactNode;
  /** Buttons, pinned above the bottom safe-area inset and the keyboard. */
  footer?: ReactNode;
  /** Replaces footer with a panel that reaches the edges and pads its own bottom inset. */
  panel?: ReactNode;
  /** Omits the bottom safe-area inset, which the tab bar applies. */
  isTab?: boolean;
  /** Set to false when children contain their own scroll view. No gutter is then applied. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Receives the height that the header, the footer and the keyboard leave for the content. */
  onViewportResize?(height: number): void;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  panel,
  isTab = false,
  isScrollable = true,
  scrollRef,
  onViewportResize,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomPadding = Math.max(isTab || isKeyboardVisible ? 0 : insets.bottom, SPACING.md);
  const contentBottomPadding = SPACING.xxl + (footer || panel ? 0 : bottomPadding);

  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <View style={[styles.header, isScrolled && { borderBottomColor: colors.divider }]}>
        {header}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          onLayout={({ nativeEvent }) => onViewportResize?.(nativeEvent.layout.height)}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.xs)}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: contentBottomPadding },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
          <EdgeFade />
          {footer}
        </View>
      )}
      {panel}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1, borderBottomColor: 'transparent' },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
