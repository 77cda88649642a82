import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Icon } from '@/ui/content/Icon';
import { ListRow } from '@/ui/controls/ListRow';
import { formatCount } from '@/ui/format/formatCount';
import { formatClockDuration, formatCountdown } from '@/ui/format/formatDuration';
import { useNowMs } from '@/ui/hooks/useNowMs';
import { Card } from '@/ui/layout/Card';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { SessionSummary } from '@/useCases/log/sessionSummary';

export function ActiveSessionCard({ summary }: { summary: SessionSummary }): ReactNode {
  const { colors } = useTheme();
  const nowMs = useNowMs(1000);
  const { startedAtMs, restTimer } = summary.session;
  const restRemainingMs = restTimer ? restTimer.endsAtMs - nowMs : 0;
  const timeText =
    restRemainingMs > 0
      ? `${formatCountdown(restRemainingMs)} rest left`
      : formatClockDuration(nowMs - startedAtMs);
  return (
    <Card style={{ paddingVertical: SPACING.xs, backgroundColor: colors.accentSurface }}>
      <ListRow
        leading={<Icon icon={Timer} size={24} color="accent" />}
        title="Session in progress"
        subtitle={`${formatCount(summary.setCount, 'set')} · ${timeText}`}
        onPress={() => router.push('/session')}
      />
    </Card>
  );
}
