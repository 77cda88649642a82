import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Stack';
import { Text } from '../../../ui/components/Text';
import { SPACING } from '../../../ui/theme/tokens';

/** Takes the player's place. */
export function VideoNotice({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Card accessible>
      <Row gap={SPACING.lg}>
        <Icon icon={VideoOff} size={24} color="textSecondary" />
        <Column isFlexible>
          <Text preset="label">{title}</Text>
          <Text preset="caption">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
