import { aDay, aHalfDay, READER } from '@/test/support/readings';

import { dayPassages } from './narrative';

const day = aDay({ daytime: aHalfDay({ narrative: 'Sunny, with a high near 68.' }) });

test('only today opens with the rest of last night', () => {
  const names = (today: string) =>
    dayPassages(day, today, aHalfDay(), READER.units).map(({ name }) => name);
  expect(names('2027-04-15')).toEqual(['Overnight', 'Today', 'Tonight']);
  expect(names('2027-04-14')).toEqual(['Thursday', 'Thursday night']);
});

test('the forecaster’s Fahrenheit never reaches a reader of Celsius', () => {
  const words = (temp: 'F' | 'C') =>
    dayPassages(day, day.date, null, { ...READER.units, temp })[0].words;
  expect(words('F')).toBe('Sunny, with a high near 68.');
  expect(words('C')).toBe('Sunny. High near 20 °C. Rain chance 0%.');
});
