import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { SPACE, TYPE } from '@/components/ui/tokens';
import { Words } from '@/components/ui/Words';
import { usePreference } from '@/contexts/preferences';
import { WEEK_DAYS } from '@/core/forecast/days';
import { CARD_NAMES, shownCards } from '@/core/home/cards';
import { EXTRA_FIELDS } from '@/core/home/values';
import type { HomeCard } from '@/core/preferences';
import { MISSING } from '@/core/text';

import { NOW_HEIGHT } from './NowCard';
import { RangeBar } from './RangeBar';

const COMPACT_STRIP_HEIGHT = 118;
const HOURS_IN_VIEW = 5;

const dash = (key: number): ReactNode => (
  <Words key={key} size="row" tone="muted">
    {MISSING}
  </Words>
);

function HeroDash(): ReactNode {
  return (
    <Words size="hero" tone="muted" center aria-hidden>
      {MISSING}
    </Words>
  );
}

function Outline({ card }: { card: HomeCard }): ReactNode {
  const [detail] = usePreference('detail');
  if (card === 'hours') {
    const extraLines = detail === 'full' ? EXTRA_FIELDS.length : 0;
    const height = COMPACT_STRIP_HEIGHT + extraLines * TYPE.caption.line;
    return (
      <View style={[styles.hours, { height }]}>
        {Array.from({ length: HOURS_IN_VIEW }, (_, index) => dash(index))}
      </View>
    );
  }
  return Array.from({ length: card === 'days' ? WEEK_DAYS : 1 }, (_, index) => (
    <View key={index} style={styles.line}>
      {dash(index)}
      {card === 'days' && <RangeBar span={null} />}
    </View>
  ));
}

/** The user's cards without their numbers. */
export function HomeLoading(): ReactNode {
  const [order] = usePreference('homeCards');
  const [hidden] = usePreference('hiddenCards');
  const cards = shownCards(order, hidden);
  const nowLeads = cards[0] === 'now';
  return (
    <View aria-busy>
      <View style={nowLeads ? styles.heroStatus : styles.status}>
        {nowLeads && <HeroDash />}
        <Words center>Getting the forecast…</Words>
      </View>
      <View style={styles.cards} aria-hidden>
        {cards.slice(nowLeads ? 1 : 0).map((card) =>
          card === 'now' ? (
            <View key={card} style={styles.now}>
              <HeroDash />
            </View>
          ) : (
            <View key={card} style={card === 'hours' && styles.besideArrows}>
              <Section caption={CARD_NAMES[card]}>
                <Outline card={card} />
              </Section>
            </View>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  now: { minHeight: NOW_HEIGHT },
  heroStatus: { minHeight: NOW_HEIGHT + SPACE.touch },
  status: { minHeight: SPACE.touch, justifyContent: 'center' },
  cards: { gap: SPACE.section },
  besideArrows: { paddingTop: (SPACE.touch - TYPE.caption.line) / 2 },
  hours: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  line: { flexDirection: 'row', alignItems: 'center', gap: '40%', minHeight: SPACE.touch },
});
