import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

/** Rendered instead of the player when the video is unavailable. */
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
