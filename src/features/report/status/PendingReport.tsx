import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import { FREE_ANALYSES_PER_MONTH, type Allowance } from '../../../domain/allowance';
import { Screen } from '../../../ui/components/Screen';
import { Column } from '../../../ui/components/Stack';

import { Text } from '../../../ui/components/Text';
import { formatCount } from '../../../ui/format/formatCount';
import { formatDayAndMonth } from '../../../ui/format/formatDate';
import { SPACING } from '../../../ui/theme/tokens';
import type { FilmedSet } from '../filmedSet';
import { LeaveButton } from '../LeaveButton';
import { ReportHeader } from '../ReportHeader';
import { VideoSection } from '../video/VideoSection';
import { AnalyzeButton } from './AnalyzeButton';
import { useAllowance } from './useAllowance';

function describeAllowance({ isPro, canAnalyze, remainingCount, resetsOn }: Allowance): string {
  if (!canAnalyze) {
    return `You have used this month’s ${FREE_ANALYSES_PER_MONTH} free analyses. Analyse this set from ${formatDayAndMonth(resetsOn)}, or now with Pro. Watching is always free.`;
  }
  const offer = 'See how your worst rep differed from your best.';
  if (isPro) return offer;
  return `${offer} You have ${formatCount(remainingCount, 'free analysis', 'free analyses')} left this month. Watching is always free.`;
}

interface PendingReportProps {
  filmedSet: FilmedSet;
  onAnalyze(): void;
}

export function PendingReport({ filmedSet, onAnalyze }: PendingReportProps): ReactNode {
  const allowance = useAllowance();
  return (
    <Screen
      header={<ReportHeader filmedSet={filmedSet} />}
      footer={
        <>
          <AnalyzeButton label="Analyse" icon={ScanLine} onPress={onAnalyze} />
          <LeaveButton filmedSet={filmedSet} />
        </>
      }
    >
      {allowance && (
        <>
          <Column gap={6} style={{ marginTop: SPACING.sm }}>
            <Text preset="title2" role="heading">
              {allowance.canAnalyze ? 'Ready to analyse' : 'Saved for later'}
            </Text>
            <Text color="textSecondary">{describeAllowance(allowance)}</Text>
          </Column>
          <VideoSection filmedSet={filmedSet} />
        </>
      )}
    </Screen>
  );
}
