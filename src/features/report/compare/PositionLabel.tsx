import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Row } from '@/ui/layout/Stack';

interface PositionLabelProps {
  isApproximate: boolean;
  /** Follows "Approximate". */
  cause?: string;
}

export function PositionLabel({ isApproximate, cause }: PositionLabelProps): ReactNode {
  const approximateText = cause ? `Approximate · ${cause}` : 'Approximate';
  return (
    <Row gap={5} style={{ maxWidth: '100%' }}>
      <Icon
        icon={isApproximate ? EqualApproximately : LocateFixed}
        size={14}
        color="textSecondary"
      />
      <Text preset="caption">{isApproximate ? approximateText : 'Same camera position'}</Text>
    </Row>
  );
}
