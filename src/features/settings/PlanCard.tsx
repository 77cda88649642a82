import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAllowance } from '@/components/hooks/useAllowance';
import { useStoreRequest } from '@/components/hooks/useStoreRequest';
import { useSubscriptionManagement } from '@/components/hooks/useSubscriptionManagement';
import { getPlanText } from '@/components/planText';
import { StoreOutcomeSheet } from '@/components/StoreOutcomeSheet';
import { type Allowance, FREE_ANALYSES_PER_MONTH } from '@/domain/allowance';
import { Logo } from '@/ui/content/Logo';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { ListCard } from '@/ui/layout/Card';
import { useTheme } from '@/ui/theme/useTheme';
import { restorePurchases } from '@/useCases/subscription/subscription';

const openPaywall = (): void => router.navigate('/paywall');

function PlanRow({ allowance }: { allowance: Allowance | undefined }): ReactNode {
  const logo = <Logo size={26} />;
  if (!allowance) return <ListRow leading={logo} title="Your plan" subtitle=" " />;
  if (allowance.isPro) {
    const subtitle = getPlanText(allowance.planStatus)?.summary;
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
  const manageSubscription = useSubscriptionManagement();
  const allowance = useAllowance().data;
  const notice = allowance && !allowance.isPro ? getPlanText(allowance.planStatus) : null;
  return (
    <>
      <ListCard>
        <PlanRow allowance={allowance} />
        {notice && <ListRow title={notice.summary} subtitle={notice.detail} />}
        {allowance && allowance.planStatus.kind !== 'free' && (
          <ListRow title="Manage subscription" onPress={manageSubscription} />
        )}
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
