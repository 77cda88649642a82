import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/ui/content/Text';
import { TickGauge } from '@/ui/content/TickGauge';
import { Button } from '@/ui/controls/Button';
import { useKeepAwake } from '@/ui/hooks/useKeepAwake';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { TASK_TITLES, type TransferTask } from './transferStep';

const MAX_GAUGE_WIDTH = 300;

const TASK_TEXTS: Record<TransferTask, { title: string; message: string }> = {
  backUp: { title: 'Writing your backup', message: 'Next, choose where to keep it.' },
  exportCsv: { title: 'Writing your spreadsheet', message: 'Next, choose where to send it.' },
  inspect: { title: 'Reading the file', message: 'Nothing is added until you say so.' },
  restore: { title: 'Restoring your log', message: 'If you cancel, nothing changes.' },
  import: { title: 'Importing your history', message: 'If you cancel, nothing is added.' },
};

interface TransferProgressProps {
  task: TransferTask;
  percent: number;
  isCancelling: boolean;
  onCancel(): void;
}

export function TransferProgress({
  task,
  percent,
  isCancelling,
  onCancel,
}: TransferProgressProps): ReactNode {
  useKeepAwake();
  const width = Math.min(MAX_GAUGE_WIDTH, useWindowDimensions().width - 2 * GUTTER);
  const { title, message } = TASK_TEXTS[task];

  return (
    <Screen
      header={<NavigationBar title={TASK_TITLES[task]} leading="close" onLeadingPress={onCancel} />}
      contentStyle={styles.content}
      footer={
        <Button
          label={isCancelling ? 'Cancelling' : 'Cancel'}
          isLoading={isCancelling}
          variant="tonal"
          onPress={onCancel}
        />
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.gauge}
      >
        <TickGauge width={width} sectorCount={1} filledCount={percent / 100} />
        <Row align="baseline" style={styles.numeral}>
          <Text preset="numeralXL">{percent}</Text>
          <Text preset="numeralM" color="textSecondary">
            %
          </Text>
        </Row>
      </View>
      <Text preset="title2" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  gauge: { marginBottom: SPACING.xxl },
  numeral: { position: 'absolute', bottom: -SPACING.md, alignSelf: 'center' },
});
