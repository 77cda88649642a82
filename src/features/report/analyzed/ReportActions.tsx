import Layers from 'lucide-react-native/icons/layers-2';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/ui/controls/Button';
import { Column, Row } from '@/ui/layout/Stack';
import { CARD_GAP } from '@/ui/theme/tokens';
import { openCompareList } from '../compare/navigation';
import { useStageLayout } from '../comparison/useStageLayout';
import type { FilmedSet } from '../filmedSet';
import { LeaveButton } from '../LeaveButton';

export function ReportActions({ filmedSet }: { filmedSet: FilmedSet }): ReactNode {
  const { isLargeText } = useStageLayout();
  const compareProps = {
    label: 'Compare',
    icon: Layers,
    onPress: () => openCompareList(filmedSet.set.id),
  };
  return (
    <Row gap={CARD_GAP}>
      {isLargeText ? (
        <IconButton {...compareProps} size={56} />
      ) : (
        <Button {...compareProps} variant="tonal" />
      )}
      <Column isFlexible>
        <LeaveButton filmedSet={filmedSet} />
      </Column>
    </Row>
  );
}
