import { useAction } from './useAction';

/** Returns a function that opens the subscription's page in the store. */
export function useSubscriptionManagement(): () => void {
  const action = useAction(
    ({ billing }) => billing.openSubscriptionManagement(),
    'The store did not open. Look under Subscriptions in your store account.',
  );
  return () => void action.run();
}
