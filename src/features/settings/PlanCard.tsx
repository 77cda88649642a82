import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAllowance } from '@/components/hooks/useAllowance';
import { useStoreRequest } from '@/components/hooks/useStoreRequest';
import { StoreOutcomeSheet } from '@/components/StoreOutcomeSheet';
import { FREE_ANALYSES_PER_MONTH } from '@/domain/allowance';
import { Logo } from '@/ui/content/Logo';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { ListCard } from '@/ui/layout/Card';
import { useTheme } from '@/ui/theme/useTheme';
import { restorePurchases } from '@/useCases/subscription/subscription';

const openPaywall = (): void => router.navigate('/paywall');

function PlanRow(): ReactNode {
  const allowance = useAllowance().data;
  const logo = <Logo size={26} />;
  if (!allowance) return <ListRow leading={logo} title="Your plan" subtitle=" " />;
  if (allowance.isPro) {
    const subtitle = allowance.isInGracePeriod ? 'Renewal not confirmed' : 'No limit on analyses';
    return (
      <ListRow leading={logo} title="Formline Pro" subtitle={subtitle} onPress={openPaywall} />
    );
  }
  return (
    <ListRow
      leading={logo}
      title="Free plan"
      subtitle={`${allowance.remainingCount} of ${FREE_ANALYSES_PER_MONTH} analyses left`}
      trailing={<Button isSmall label="Get Pro" onPress={openPaywall} />}
    />
  );
}

export function PlanCard(): ReactNode {
  const { colors } = useTheme();
  const storeRequest = useStoreRequest();
  return (
    <>
      <ListCard>
        <PlanRow />
        <ListRow
          title="Restore purchases"
          trailing={
            storeRequest.isPending ? <ActivityIndicator color={colors.accent} /> : undefined
          }
          onPress={() => storeRequest.run(restorePurchases)}
        />
      </ListCard>
      <StoreOutcomeSheet {...storeRequest.sheetProps} />
    </>
  );
}
