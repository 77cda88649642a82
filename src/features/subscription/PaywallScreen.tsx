import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAllowance } from '@/components/hooks/useAllowance';
import { useStoreRequest } from '@/components/hooks/useStoreRequest';
import { useSubscriptionManagement } from '@/components/hooks/useSubscriptionManagement';
import { StoreOutcomeSheet } from '@/components/StoreOutcomeSheet';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Column, Row } from '@/ui/layout/Stack';
import { navigateBack } from '@/ui/navigation';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { purchasePro, restorePurchases } from '@/useCases/subscription/subscription';
import { describePlan } from './describePlan';
import { PaywallHero } from './PaywallHero';
import { PlanComparison } from './PlanComparison';
import { PlanNotice } from './PlanNotice';
import { SubscribeButton } from './SubscribeButton';

export function PaywallScreen(): ReactNode {
  const allowanceQuery = useAllowance();
  const storeRequest = useStoreRequest();
  const manageSubscription = useSubscriptionManagement();
  const { isCompactHeight } = useBreakpoints();
  const { isLargeText } = useTheme();
  const allowance = allowanceQuery.data;
  if (!allowance) {
    return <QueryFallback query={allowanceQuery} header={<NavigationBar leading="close" />} />;
  }

  // A notice takes the picture's space where both do not fit, so that it is seen without scrolling.
  const hasSpace = allowance.isPro && !isCompactHeight && !isLargeText;
  const isHeroVisible = allowance.planStatus.kind === 'free' || hasSpace;
  const restoreButton = (
    <Button
      isSmall
      variant="plain"
      label="Restore"
      isDisabled={storeRequest.isPending}
      onPress={() => storeRequest.run(restorePurchases)}
    />
  );
  const footer = (
    <Column>
      {allowance.isPro ? (
        <Column gap={SPACING.sm}>
          <Button variant="tonal" label="Manage subscription" onPress={manageSubscription} />
          <Button label="Done" onPress={navigateBack} />
        </Column>
      ) : (
        <SubscribeButton
          isPending={storeRequest.isPending}
          onPress={() => storeRequest.run(purchasePro)}
        />
      )}
      <Row justify="center" style={styles.links}>
        <Button
          isSmall
          variant="plain"
          label="Terms"
          onPress={() => router.navigate('/legal/terms')}
        />
        <Button
          isSmall
          variant="plain"
          label="Privacy"
          onPress={() => router.navigate('/legal/privacy')}
        />
      </Row>
    </Column>
  );

  return (
    <Screen header={<NavigationBar leading="close" trailing={restoreButton} />} footer={footer}>
      {isHeroVisible && <PaywallHero />}
      <Column gap={6} style={styles.summary}>
        <Text preset="overline" color="accent">
          Formline Pro
        </Text>
        <Text preset="title1" role="heading">
          {allowance.isPro ? 'You have Pro' : 'Analyse every set'}
        </Text>
        <Text color="textSecondary">{describePlan(allowance)}</Text>
      </Column>
      <PlanNotice status={allowance.planStatus} />
      {!allowance.isPro && <PlanComparison />}
      <StoreOutcomeSheet {...storeRequest.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 18 },
  links: { marginBottom: -SPACING.sm },
});
