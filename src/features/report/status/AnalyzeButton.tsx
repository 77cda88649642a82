import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../../ui/components/Button';
import { useAllowance } from './useAllowance';

/** Leads to Pro instead once the month's free analyses are used. */
export function AnalyzeButton(props: ButtonProps): ReactNode {
  const allowance = useAllowance();
  if (allowance?.canAnalyze === false) {
    return <Button label="See Pro" onPress={() => router.push('/paywall')} />;
  }
  return <Button {...props} />;
}
