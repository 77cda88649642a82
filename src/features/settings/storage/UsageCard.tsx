import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatBytes, MIN_RECORDING_BYTES } from '@/domain/storage';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { TickRuler } from '@/ui/content/TickRuler';
import { formatCount } from '@/ui/format/formatCount';
import { Card } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import type { StorageStatus, VideoUsage } from '@/useCases/filming/storage';

const LEVEL_WARNINGS = {
  ok: null,
  low: 'This phone is running low on space.',
  full: `Filming needs at least ${formatBytes(MIN_RECORDING_BYTES)} free.`,
};

export function UsageCard({
  usage,
  unsavedCount,
  status,
}: {
  usage: VideoUsage;
  unsavedCount: number;
  status: StorageStatus;
}): ReactNode {
  const [amount, unit] = formatBytes(usage.byteCount).split(' ');
  const warning = LEVEL_WARNINGS[status.level];
  return (
    <Card accessible style={styles.card}>
      <Text preset="overline">Videos on this phone</Text>
      <Row align="baseline" gap={6}>
        <Text preset="numeralL">{amount}</Text>
        <Text preset="numeralS" color="textSecondary">
          {unit}
        </Text>
      </Row>
      <TickRuler
        intervalCount={44}
        height={18}
        progress={usage.byteCount / Math.max(1, usage.byteCount + status.freeBytes)}
      />
      <Row canWrap justify="space-between" gap={SPACING.sm}>
        <Text preset="captionStrong" color="accent">
          {formatCount(usage.videoCount, 'video')}
          {unsavedCount > 0 && `, ${unsavedCount} not saved yet`}
        </Text>
        <Text preset="caption">{formatBytes(status.freeBytes)} free</Text>
      </Row>
      {warning && (
        <Row gap={6}>
          <Icon icon={TriangleAlert} size={16} color="flagged" />
          <Text preset="captionStrong" color="flagged">
            {warning}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
