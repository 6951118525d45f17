import { CANONICAL_UNITS, type Units } from '@/core/units';

import { formOf, quietFault, suggestedTerms, thresholdOf, withType } from './form';
import { NO_QUIET_HOURS, OVERNIGHT_QUIET } from './quietHours';
import { readThreshold } from './threshold';
import { ALERT_TYPES } from './types';

const METRIC: Units = { temp: 'C', speed: 'kmh', distance: 'km' };
const frost = suggestedTerms('tempBelow', 'garden', CANONICAL_UNITS);

test.each(ALERT_TYPES)('%s starts on a whole number that reads back as its threshold', (type) => {
  for (const units of [CANONICAL_UNITS, METRIC]) {
    const terms = suggestedTerms(type, 'garden', units);
    const { text } = formOf(terms, units);
    expect(text).toMatch(/^\d+$/);
    expect(readThreshold(text, type, units)).toEqual({ threshold: terms.threshold });
  }
});

test('a threshold that shows rounded moves only when it is retyped', () => {
  const form = formOf(frost, METRIC);
  expect(form.text).toBe('1.7');
  expect(thresholdOf(form, frost, METRIC)).toEqual({ threshold: 35 });
  expect(thresholdOf({ ...form, text: '0' }, frost, METRIC)).toEqual({ threshold: 32 });
});

test('another type brings its suggestion, and going back restores the saved number', () => {
  const saved = { ...frost, threshold: 28 };
  const wind = withType(formOf(saved, CANONICAL_UNITS), 'windAbove', saved, CANONICAL_UNITS);
  expect(wind.text).toBe('20');
  expect(withType(wind, 'tempBelow', saved, CANONICAL_UNITS).text).toBe('28');
  expect(withType({ ...wind, text: '44' }, 'windAbove', saved, CANONICAL_UNITS).text).toBe('44');
});

test('only equal quiet times are at fault', () => {
  expect(quietFault({ quietStart: '07:00', quietEnd: '07:00' })).toMatch(/different times/);
  expect([NO_QUIET_HOURS, OVERNIGHT_QUIET].map(quietFault)).toEqual([null, null]);
});
