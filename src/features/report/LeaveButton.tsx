import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/controls/Button';
import { navigateBack } from '@/ui/navigation';
import type { FilmedSet } from './filmedSet';

/** The primary action under a report, and the secondary one while the set has none. */
export function LeaveButton({ filmedSet }: { filmedSet: FilmedSet }): ReactNode {
  const isAnalyzed = filmedSet.set.status === 'analysed';
  const variant = isAnalyzed ? 'primary' : 'tonal';
  if (!filmedSet.isInActiveSession) {
    return <Button label="Done" variant={variant} onPress={navigateBack} />;
  }
  return (
    <Button
      label={isAnalyzed ? 'Next set' : 'Back to session'}
      variant={variant}
      onPress={() => router.dismissTo('/session')}
    />
  );
}
