import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Spread } from '@/components/ui/Spread';
import { SPACE } from '@/components/ui/tokens';
import { Touch } from '@/components/ui/Touch';
import { Underlined } from '@/components/ui/Underlined';
import { Words } from '@/components/ui/Words';
import type { Plan } from '@/core/plans';
import { allowanceWords, planName } from '@/core/planWords';
import { capitalized, joined } from '@/core/text';

const PAID_TIERS: Plan['tier'][] = ['basic', 'advanced'];

interface Props {
  /** Empty while the prices load. */
  plans: readonly Plan[];
  chosen: Plan | undefined;
  current: Plan | undefined;
  onChoose(plan: Plan): void;
}

/** Each tier with what it allows, over its monthly and yearly price. */
export function PlanChoices({ plans, chosen, current, onChoose }: Props): ReactNode {
  const choice = (plan: Plan): ReactNode => (
    <Touch
      key={plan.id}
      role="radio"
      aria-checked={plan === chosen}
      aria-label={joined(
        [planName(plan.tier, plan), plan.price, plan === current && 'current plan'],
        ', ',
      )}
      onPress={() => onChoose(plan)}
    >
      <Spread>
        <Underlined on={plan === chosen}>
          <Words size="row">{capitalized(plan.period)}</Words>
        </Underlined>
        {plan === current && <Chip label="Current plan" tone="accent" />}
        <Words tabular style={styles.price}>
          {plan.price}
        </Words>
      </Spread>
    </Touch>
  );
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.tiers}>
      {PAID_TIERS.map((tier) => (
        <View key={tier}>
          <Words size="action">{capitalized(tier)}</Words>
          <Words tone="muted">{allowanceWords(tier)}</Words>
          <View style={styles.plans}>{plans.filter((plan) => plan.tier === tier).map(choice)}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiers: { gap: SPACE.section - 4 },
  plans: { minHeight: 2 * SPACE.touch, marginTop: 4 },
  price: { marginLeft: 'auto' },
});
