import Clock from 'lucide-react-native/icons/clock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import { useAllowance } from '@/components/hooks/useAllowance';
import { FREE_ANALYSES_PER_MONTH, type Allowance } from '@/domain/allowance';

import { Text } from '@/ui/content/Text';
import { MessageView } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { formatCount } from '@/ui/format/formatCount';
import { formatDayAndMonth } from '@/ui/format/formatDate';
import { Screen } from '@/ui/layout/Screen';
import { Column } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import type { FilmedSet } from '../filmedSet';
import { LeaveButton } from '../LeaveButton';
import { ReportHeader } from '../ReportHeader';
import { VideoSection } from '../video/VideoSection';
import { AnalyzeButton } from './AnalyzeButton';

function describeAllowance({ isPro, canAnalyze, remainingCount, resetsOn }: Allowance): string {
  if (!canAnalyze) {
    return `You have used this month’s ${FREE_ANALYSES_PER_MONTH} free analyses. Analyse this set from ${formatDayAndMonth(resetsOn)}, or now with Pro.`;
  }
  const benefitText = 'See how your worst rep differed from your best.';
  if (isPro) return benefitText;
  return `${benefitText} You have ${formatCount(remainingCount, 'free analysis', 'free analyses')} left this month.`;
}

function PendingContent({
  filmedSet,
  allowance,
}: {
  filmedSet: FilmedSet;
  allowance: Allowance;
}): ReactNode {
  const title = allowance.canAnalyze ? 'Ready to analyse' : 'Saved for later';
  const message = describeAllowance(allowance);
  if (filmedSet.videoUri === null) {
    return (
      <MessageView
        icon={Clock}
        title={title}
        message={`${message} Its video is not on this phone.`}
        renderIllustration={(size) => (
          <StillFigure
            {...size}
            padding={size.height * 0.1}
            profileId={filmedSet.setup.profileId}
          />
        )}
      />
    );
  }
  return (
    <>
      <Column gap={6} style={{ marginTop: SPACING.sm }}>
        <Text preset="title2" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message} Watching is always free.</Text>
      </Column>
      <VideoSection filmedSet={filmedSet} />
    </>
  );
}

interface PendingReportProps {
  filmedSet: FilmedSet;
  onAnalyze(): void;
}

export function PendingReport({ filmedSet, onAnalyze }: PendingReportProps): ReactNode {
  const allowance = useAllowance().data;
  return (
    <Screen
      header={<ReportHeader filmedSet={filmedSet} />}
      footer={
        <>
          <AnalyzeButton label="Analyse" limitLabel="See Pro" icon={ScanLine} onPress={onAnalyze} />
          <LeaveButton filmedSet={filmedSet} />
        </>
      }
    >
      {allowance && <PendingContent filmedSet={filmedSet} allowance={allowance} />}
    </Screen>
  );
}
