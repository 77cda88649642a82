import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type Glyph } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Stack';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/tokens';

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
