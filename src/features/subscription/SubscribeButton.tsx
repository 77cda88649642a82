import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Column } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

interface SubscribeButtonProps {
  isPending: boolean;
  onPress(): void;
}

/** Offers the purchase only once the store has supplied its price. */
export function SubscribeButton({ isPending, onPress }: SubscribeButtonProps): ReactNode {
  const product = useAppQuery(['product'], ({ billing }) => billing.getProduct(), {
    isStatic: true,
  });
  const price = product.data?.localizedPrice;
  return (
    <Column gap={SPACING.sm}>
      {product.isError ? (
        <Button variant="tonal" label="Try again" icon={RotateCw} onPress={product.refetch} />
      ) : (
        <Button
          label={price ? `Subscribe for ${price} a month` : 'Getting the price'}
          isLoading={isPending || !price}
          onPress={onPress}
        />
      )}
      <Text preset="caption" align="center" maxFontScale={1.3}>
        {product.isError
          ? 'No price from the store. Check your connection.'
          : 'Renews monthly. Cancel any time in the store.'}
      </Text>
    </Column>
  );
}
