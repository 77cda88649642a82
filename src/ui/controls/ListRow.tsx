import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Column } from '../layout/Stack';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Pressable } from './Pressable';

export function Chevron(): ReactNode {
  return <Icon icon={ChevronRight} size={18} color="textSecondary" />;
}

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  onPress,
  trailing = onPress && <Chevron />,
  isDisabled,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Text preset="label" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && <Text preset="caption">{subtitle}</Text>}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable onPress={onPress} isDisabled={isDisabled} style={styles.row}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
});
