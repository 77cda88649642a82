import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ArrowText } from '@/ui/content/ArrowText';
import { Icon, type Glyph } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { Column, Row } from '@/ui/layout/Stack';
import type { ColorName } from '@/ui/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { cardStyles } from './cardStyles';

interface CheckRowProps {
  testID: string;
  icon?: { glyph: Glyph; color: ColorName };
  title: string;
  values?: string | null;
  caption: string;
  trailingIcon?: Glyph;
  /** Is defined for a row that opens a group. */
  isExpanded?: boolean;
  accessibilityHint?: string;
  onPress?(): void;
}

export function CheckRow({
  icon,
  title,
  values,
  caption,
  trailingIcon = ChevronRight,
  isExpanded,
  onPress,
  ...props
}: CheckRowProps): ReactNode {
  const content = (
    <Column isFlexible gap={2}>
      <Row canWrap style={cardStyles.spread}>
        <Row gap={SPACING.sm} style={styles.title}>
          {icon && <Icon icon={icon.glyph} color={icon.color} size={16} strokeWidth={2.25} />}
          <Text preset={icon ? 'headline' : 'labelStrong'}>{title}</Text>
        </Row>
        {typeof values === 'string' && (
          <ArrowText preset={icon ? 'numeralS' : 'numeralXS'} arrowColor="textSecondary">
            {values}
          </ArrowText>
        )}
      </Row>
      {caption !== '' && <Text preset="caption">{caption}</Text>}
    </Column>
  );
  if (!onPress) {
    return (
      <Row accessible style={styles.row} {...props}>
        {content}
      </Row>
    );
  }
  return (
    <Pressable aria-expanded={isExpanded} onPress={onPress} style={styles.row} {...props}>
      {content}
      <Icon icon={trailingIcon} size={18} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  title: { flexShrink: 1 },
});
