import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type Glyph } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Card } from '@/ui/layout/Card';
import { SPACING } from '@/ui/theme/tokens';

interface StageNoticeProps {
  icon: Glyph;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Rendered instead of the figures or of one video. */
export function StageNotice({ icon, message, style }: StageNoticeProps): ReactNode {
  return (
    <Card accessible style={[styles.card, style]}>
      <Icon icon={icon} size={28} color="textSecondary" />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
