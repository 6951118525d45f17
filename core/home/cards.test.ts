import { aDay, READER, watching } from '@/test/support/readings';

import { homeRows, withCardAt } from './cards';
import { weekLines } from './days';

test('a card moves either way', () => {
  expect(withCardAt(['now', 'hours', 'days'], 'days', 1)).toEqual(['now', 'days', 'hours']);
  expect(withCardAt(['now', 'hours', 'days'], 'now', 1)).toEqual(['hours', 'now', 'days']);
});

test('the forecast’s age follows a leading Now, and otherwise comes first', () => {
  const week = weekLines([aDay()], watching({}), READER);
  const kinds = (cards) => homeRows(cards, week).map(({ kind }) => kind);

  expect(kinds(['now', 'days'])).toEqual(['now', 'freshness', 'days', 'day']);
  expect(kinds(['days', 'now'])).toEqual(['freshness', 'days', 'day', 'now']);
  expect(kinds([])).toEqual([]);
});
