import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Text } from '../content/Text';
import { CARD_GAP, SPACING } from '../theme/tokens';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, style }: SectionHeaderProps): ReactNode {
  return (
    <Row
      canWrap
      align="baseline"
      justify="space-between"
      style={[{ marginTop: SPACING.xxl, marginBottom: CARD_GAP, columnGap: SPACING.md }, style]}
    >
      <Text preset="headline" role="heading">
        {title}
      </Text>
      {detail !== undefined && <Text preset="caption">{detail}</Text>}
    </Row>
  );
}
