import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import type { RestTimer } from '@/domain/log/session';
import type { WorkoutView } from '@/domain/log/workoutView';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { formatCount } from '@/ui/format/formatCount';
import { formatClockDuration, formatCountdown } from '@/ui/format/formatDuration';
import { useNowMs } from '@/ui/hooks/useNowMs';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Row } from '@/ui/layout/Stack';
import { useRemainingRestMs } from './useRemainingRestMs';

const MAX_SUBTITLE_SCALE = 1.3;

function ProgressText({ workout }: { workout: WorkoutView }): ReactNode {
  const { session, loggedSetCount, plannedSetCount } = workout;
  const elapsedText = formatClockDuration(useNowMs(1000) - session.startedAtMs);
  const totalText = formatCount(loggedSetCount + plannedSetCount, 'set');
  return (
    <Text preset="caption" align="center" maxFontScale={MAX_SUBTITLE_SCALE}>
      {`${elapsedText} · ${plannedSetCount > 0 ? `${loggedSetCount} of ${totalText}` : totalText}`}
    </Text>
  );
}

function RestText({ timer, workout }: { timer: RestTimer; workout: WorkoutView }): ReactNode {
  const remainingMs = useRemainingRestMs(timer);
  if (remainingMs <= 0) return <ProgressText workout={workout} />;
  return (
    <Row justify="center" gap={4}>
      <Icon icon={Timer} size={13} color="accent" />
      <Text preset="captionStrong" color="accent" maxFontScale={MAX_SUBTITLE_SCALE}>
        {`${formatCountdown(remainingMs)} rest`}
      </Text>
    </Row>
  );
}

interface SessionBarProps {
  workout: WorkoutView;
  /** True while the number pad covers the rest timer. */
  isRestShown: boolean;
  onMinimize(): void;
  onFinish(): void;
}

export function SessionBar({
  workout,
  isRestShown,
  onMinimize,
  onFinish,
}: SessionBarProps): ReactNode {
  const timer = isRestShown ? workout.session.restTimer : null;
  return (
    <NavigationBar
      leading="minimize"
      onLeadingPress={onMinimize}
      title={workout.name}
      subtitle={
        timer ? <RestText timer={timer} workout={workout} /> : <ProgressText workout={workout} />
      }
      trailing={<Button isSmall label="Finish" variant="tonal" onPress={onFinish} />}
    />
  );
}
