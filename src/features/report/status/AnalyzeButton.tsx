import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAllowance } from '@/components/hooks/useAllowance';
import { Button, type ButtonProps } from '@/ui/controls/Button';

interface AnalyzeButtonProps extends ButtonProps {
  limitLabel: string;
}

/** Opens the paywall instead when allowance.canAnalyze is false. */
export function AnalyzeButton({ limitLabel, ...props }: AnalyzeButtonProps): ReactNode {
  const allowance = useAllowance().data;
  if (allowance?.canAnalyze === false) {
    return (
      <Button label={limitLabel} variant={props.variant} onPress={() => router.push('/paywall')} />
    );
  }
  return <Button {...props} />;
}
