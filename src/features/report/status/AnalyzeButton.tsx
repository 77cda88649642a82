import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../../ui/components/Button';
import { useAllowance } from '../../../ui/hooks/useAllowance';

interface AnalyzeButtonProps extends ButtonProps {
  limitLabel: string;
}

/** Leads to Pro instead once the month's free analyses are used. */
export function AnalyzeButton({ limitLabel, ...props }: AnalyzeButtonProps): ReactNode {
  const allowance = useAllowance().data;
  if (allowance?.canAnalyze === false) {
    return <Button label={limitLabel} onPress={() => router.push('/paywall')} />;
  }
  return <Button {...props} />;
}
