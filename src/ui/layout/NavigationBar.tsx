import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../content/Text';
import { IconButton } from '../controls/Button';
import { navigateBack } from '../navigation';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { Row } from './Stack';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  minimize: { icon: ChevronDown, label: 'Minimise' },
};

const MAX_TITLE_SCALE = 1.3;

interface NavigationBarProps {
  title?: string;
  /** A string is shown as a caption. */
  subtitle?: ReactNode;
  leading?: keyof typeof LEADING_BUTTONS;
  onLeadingPress?(): void;
  trailing?: ReactNode;
  /** The width that the titles leave free for trailing. */
  trailingWidth?: number;
}

export function NavigationBar({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress = navigateBack,
  trailing,
  trailingWidth = MIN_TOUCH_SIZE,
}: NavigationBarProps): ReactNode {
  return (
    <Row gap={SPACING.sm} style={styles.bar}>
      <View style={styles.side}>
        <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress} />
      </View>
      <View style={styles.titles}>
        {title !== undefined && (
          <Text preset="headline" role="heading" align="center" maxFontScale={MAX_TITLE_SCALE}>
            {title}
          </Text>
        )}
        {typeof subtitle === 'string' ? (
          <Text preset="caption" align="center" maxFontScale={MAX_TITLE_SCALE}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View style={[styles.side, styles.trailing, { minWidth: trailingWidth }]}>{trailing}</View>
    </Row>
  );
}

/** Renders the header of a tab screen. */
export function LargeHeader({
  title,
  trailing,
}: {
  title: ReactNode;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <Row canWrap gap={SPACING.sm} justify="space-between" style={styles.largeHeader}>
      <Text preset="title1" role="heading">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE },
  trailing: { alignItems: 'flex-end' },
  titles: { flexShrink: 1 },
  largeHeader: { minHeight: 60, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
