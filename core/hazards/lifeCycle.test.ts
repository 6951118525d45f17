import { HOUR, MINUTE } from '@/core/time/durations';
import { MORNING } from '@/dev/samples';
import { BOULDER } from '@/dev/weather/sampleWeather';
import { sampleWarning } from '@/dev/weather/warnings';
import { readHazards } from '@/services/nws/alerts';

import { hazardsInForce } from './lifeCycle';

const message = (details = {}, sent = MORNING) =>
  readHazards({ features: [sampleWarning(BOULDER, sent, details)] })[0];
const { zones } = message();
const inForce = (messages, after = 10 * MINUTE, confirmed = true) =>
  hazardsInForce(messages, zones, MORNING + after, confirmed);

test('a hazard shows once, by its latest message, with warnings above watches', () => {
  const watch = message(
    { number: 2, properties: { event: 'Tornado Watch' } },
    MORNING + 2 * MINUTE,
  );
  const update = message({ action: 'CON' }, MORNING + MINUTE);
  expect(inForce([watch, update, message()])).toEqual([update, watch]);
});

test('a cancellation ends a hazard only in its own zones', () => {
  const cancelled = message({ action: 'CAN' }, MORNING + MINUTE);
  expect(inForce([message(), cancelled])).toEqual([]);
  expect(inForce([message(), { ...cancelled, zones: ['county/COC999'] }])).toHaveLength(1);
});

test('after an expiry notice a hazard runs until it ends', () => {
  const expiring = [message({ action: 'EXP' })];
  expect([inForce(expiring).length, inForce(expiring, 45 * MINUTE).length]).toEqual([1, 0]);
});

test('`expires` matters only offline, for a hazard with no end', () => {
  const openEnded = [message({ properties: { ends: null } })];
  expect([inForce(openEnded, HOUR).length, inForce(openEnded, HOUR, false).length]).toEqual([1, 0]);
  expect(inForce([{ ...message({ minutes: 600 }), expires: MORNING }], HOUR, false)).toHaveLength(
    1,
  );
});
