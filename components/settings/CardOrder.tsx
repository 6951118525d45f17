import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { DotSwitch } from '@/components/ui/DotSwitch';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/components/ui/theme';
import { usePreference } from '@/contexts/preferences';
import { CARD_NAMES, withCardAt } from '@/core/home/cards';
import type { HomeCard } from '@/core/preferences';

const NARROWEST_SWITCH = 104;

/** Which cards Home shows, and in what order. */
export function CardOrder(): ReactNode {
  const minWidth = NARROWEST_SWITCH * useTheme().textScale;
  const [order, setOrder] = usePreference('homeCards');
  const [hidden, setHidden] = usePreference('hiddenCards');

  function move(card: HomeCard, index: number): void {
    setOrder(withCardAt(order, card, index));
    AccessibilityInfo.announceForAccessibility(
      `${CARD_NAMES[card]}, ${index + 1} of ${order.length}`,
    );
  }

  return (
    <Section caption="Cards, from top to bottom">
      {order.map((card, index) => (
        <View key={card} style={styles.card}>
          <View style={[styles.switch, { minWidth }]}>
            <DotSwitch
              label={CARD_NAMES[card]}
              on={!hidden.includes(card)}
              onChange={(on) =>
                setHidden(on ? hidden.filter((each) => each !== card) : [...hidden, card])
              }
            />
          </View>
          <View style={styles.arrows}>
            <IconButton
              icon="keyboard-arrow-up"
              label={`Move ${CARD_NAMES[card]} up`}
              disabled={index === 0}
              onPress={() => move(card, index - 1)}
            />
            <IconButton
              icon="keyboard-arrow-down"
              label={`Move ${CARD_NAMES[card]} down`}
              disabled={index === order.length - 1}
              onPress={() => move(card, index + 1)}
            />
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  switch: { flex: 1 },
  arrows: { flexDirection: 'row' },
});
