import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { CARD_NAMES } from '@/core/home/cards';
import { counted } from '@/core/text';

import type { CardProps } from './cardProps';

/** Stands above the days, each of which is a row of the page's own list. */
export function DaysCaption({ forecast: { days } }: CardProps): ReactNode {
  if (days.length)
    return <Section caption={counted(days.length, 'day')} aside="Night’s low • Day’s high" />;
  return (
    <Section caption={CARD_NAMES.days}>
      <Words tone="muted">The daily forecast isn’t available right now.</Words>
    </Section>
  );
}
