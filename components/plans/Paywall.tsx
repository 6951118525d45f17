import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { goBack } from '@/components/ui/goBack';
import type { IconAction } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useTheme } from '@/components/ui/theme';
import { useToast } from '@/components/ui/Toasts';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { useCatalog, useCheckout, useSubscription } from '@/contexts/billing';
import { buyLabel, OUTCOME_WORDS, UNAVAILABLE } from '@/core/checkoutWords';
import { PERIOD_NOUNS, type Offer } from '@/core/planWords';

import { CheckoutOutcome } from './CheckoutOutcome';
import { PlanChoices } from './PlanChoices';

const CLOSE: IconAction = { icon: 'close', label: 'Close', onPress: goBack };
/** On a shorter screen the plans come first, and the small print scrolls below them. */
const ROOMY_HEIGHT = 700;

const TROUBLES = {
  unavailable: {
    icon: 'storefront',
    title: UNAVAILABLE,
    detail: 'Plans can’t be bought on this device right now.',
  },
  failed: {
    icon: 'cloud-off',
    title: 'The store isn’t answering',
    detail: 'Check your connection to see the plans and their prices.',
  },
} as const;

export function Paywall({ offer }: { offer: Offer }): ReactNode {
  const { plans, status, retry } = useCatalog();
  const current = useSubscription().plan;
  const checkout = useCheckout();
  const toast = useToast();
  const { colors, largeText } = useTheme();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT && !largeText;
  const [pickedId, setPickedId] = useState<string | null>(null);

  const done = useIsFocused() && checkout.outcome === 'active';
  useEffect(() => {
    if (!done) return;
    toast({ title: OUTCOME_WORDS[checkout.errand].active });
    goBack();
  }, [done, toast, checkout.errand]);

  const offered = plans.filter(({ tier }) => tier === offer.tier);
  const chosen =
    plans.find(({ id }) => id === pickedId) ??
    offered.find(({ period }) => period === (current?.period ?? 'yearly')) ??
    offered[0] ??
    plans[0];
  const trouble = status === 'unavailable' || status === 'failed' ? TROUBLES[status] : null;
  const waiting = checkout.outcome === 'waiting';

  const detail = <Words tone="muted">{offer.detail}</Words>;
  const smallPrint = (
    <View>
      <Words size="caption" tone="muted">
        {chosen ? `Renews each ${PERIOD_NOUNS[chosen.period]} until you cancel.` : ' '}
      </Words>
      <WordButton
        label="Restore purchases"
        size="body"
        disabled={waiting}
        onPress={checkout.restore}
      />
    </View>
  );
  const footer = (
    <View style={!roomy && !trouble && [styles.ruled, { borderColor: colors.hairline }]}>
      <CheckoutOutcome checkout={checkout} />
      {!trouble && (
        <WordButton
          label={buyLabel(chosen, current)}
          size="row"
          disabled={!chosen || chosen === current || waiting || checkout.outcome === 'unconfirmed'}
          onPress={() => chosen && checkout.purchase(chosen)}
        />
      )}
      {roomy && smallPrint}
    </View>
  );
  return (
    <Page title="Plans" left={CLOSE} footer={footer}>
      <View style={styles.reason}>
        <Words size="row">{offer.headline}</Words>
        {roomy && detail}
      </View>
      {trouble ? (
        <Notice {...trouble} action={{ label: 'Try again', onPress: retry }} />
      ) : (
        <PlanChoices
          plans={plans}
          chosen={chosen}
          current={current}
          onChoose={({ id }) => setPickedId(id)}
        />
      )}
      {!roomy && detail}
      {!roomy && smallPrint}
    </Page>
  );
}

const styles = StyleSheet.create({
  reason: { gap: 6 },
  ruled: { borderTopWidth: 1, paddingTop: 8 },
});
