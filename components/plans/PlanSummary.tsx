import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Spread } from '@/components/ui/Spread';
import { Words } from '@/components/ui/Words';
import { useSubscription } from '@/contexts/billing';
import { useReader } from '@/contexts/clock';
import { useActiveIds } from '@/contexts/tier';
import { allowanceWords, expiryWords, planName, priceWords, usageWords } from '@/core/planWords';
import { TIER_LIMITS } from '@/core/tiers';

/** The plan, its expiry, and how much of it is in use. */
export function PlanSummary(): ReactNode {
  const { tier, plan, expiresAt } = useSubscription();
  const active = useActiveIds();
  const { clock, now } = useReader();
  const usage = (label: string, kind: keyof typeof active): ReactNode => (
    <Spread accessible>
      <Words size="row">{label}</Words>
      <Words tabular>{usageWords(active[kind].size, TIER_LIMITS[tier][kind])}</Words>
    </Spread>
  );
  return (
    <>
      <Section caption="Your plan" aside={plan && priceWords(plan)}>
        <Words size="action">{planName(tier, plan)}</Words>
        <View>
          <Words tone="muted">{allowanceWords(tier)}.</Words>
          {expiresAt !== null && (
            <Words tone="muted">{expiryWords(expiresAt, now, clock.zone)}</Words>
          )}
        </View>
      </Section>
      <Section caption="In use">
        {usage('Locations', 'places')}
        {usage('Custom alerts', 'alerts')}
      </Section>
    </>
  );
}
