import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WordButton } from '@/components/ui/WordButton';
import { useCheckout } from '@/contexts/billing';

import { CheckoutOutcome } from './CheckoutOutcome';

export function RestorePurchases(): ReactNode {
  const checkout = useCheckout();
  return (
    <View>
      <WordButton
        label="Restore purchases"
        disabled={checkout.outcome === 'waiting'}
        onPress={checkout.restore}
      />
      <CheckoutOutcome checkout={checkout} />
    </View>
  );
}
