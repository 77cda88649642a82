import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeRowProps {
  icon: Glyph;
  iconColor?: ColorName;
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function NoticeRow({ icon, iconColor, title, message, style }: NoticeRowProps): ReactNode {
  return (
    <Row accessible align="flex-start" gap={SPACING.md} style={style}>
      <Icon icon={icon} color={iconColor} />
      <Column isFlexible>
        <Text preset="label">{title}</Text>
        <Text preset="caption">{message}</Text>
      </Column>
    </Row>
  );
}
