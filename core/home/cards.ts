import type { HomeCard } from '@/core/preferences';

import type { DayLine } from './days';

export const CARD_NAMES: Record<HomeCard, string> = {
  now: 'Now',
  hours: 'Next 24 hours',
  days: '7 days',
  outdoor: 'Outdoor',
  details: 'Details',
};

export function shownCards(order: readonly HomeCard[], hidden: readonly HomeCard[]): HomeCard[] {
  return order.filter((card) => !hidden.includes(card));
}

export function withCardAt(order: readonly HomeCard[], card: HomeCard, index: number): HomeCard[] {
  return order.filter((each) => each !== card).toSpliced(index, 0, card);
}

export type HomeRow = { kind: HomeCard | 'freshness' } | { kind: 'day'; line: DayLine };

/** The cards as one list, in which each day is a row and the forecast's age is always near the top. */
export function homeRows(cards: readonly HomeCard[], week: readonly DayLine[]): HomeRow[] {
  if (cards.length === 0) return [];
  const dayRows = week.map((line): HomeRow => ({ kind: 'day', line }));
  return cards
    .flatMap((kind): HomeRow[] => (kind === 'days' ? [{ kind }, ...dayRows] : [{ kind }]))
    .toSpliced(cards[0] === 'now' ? 1 : 0, 0, { kind: 'freshness' });
}
