import type { ReactNode } from 'react';

import { MAX_REST_DURATION_SEC } from '@/domain/settings';
import { StepperRow } from '@/ui/controls/StepperRow';
import { formatClockDuration } from '@/ui/format/formatDuration';

const REST_RANGE = { min: 0, max: MAX_REST_DURATION_SEC, step: 15 };

interface RestDurationRowProps {
  subtitle: string;
  durationSec: number;
  onChange(durationSec: number): void;
}

export function RestDurationRow({ durationSec, ...props }: RestDurationRowProps): ReactNode {
  return (
    <StepperRow
      {...props}
      title="Rest timer"
      value={durationSec}
      range={REST_RANGE}
      formatValue={(seconds) => (seconds === 0 ? 'Off' : formatClockDuration(seconds * 1000))}
    />
  );
}
