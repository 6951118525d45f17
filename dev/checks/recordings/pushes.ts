import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Rule } from '@/core/alerts/types';
import { MINUTE } from '@/core/time/durations';
import { startRehearsal } from '@/dev/rehearsal';
import { anAlert, aPlace } from '@/dev/samples';

import { recordedPlace } from './files';

/** The pushes that an alert gets over a number of half-hourly checks. */
async function pushesFor(
  slug: string,
  rule: Rule,
  checks: number,
  from?: string,
): Promise<string[]> {
  const recording = recordedPlace(slug);
  const world = await startRehearsal({ recording, at: from ? Date.parse(from) : undefined });
  const place = aPlace({ ...recording.position, name: 'Home' });
  await world.join({
    locations: [place],
    alerts: [anAlert(place, rule)],
    timeZone: 'America/Chicago',
  });
  for (let check = 0; check < checks; check++) await world.checkAfter(30 * MINUTE);
  await world.close();
  return world.push.sent.filter(({ kind }) => kind === 'custom').map(({ body }) => body);
}

test('Cedar Rapids: wind above 20 mph, evaluated twice, sends one push', async () => {
  const pushes = await pushesFor(
    'cedar-rapids-ia',
    { type: 'windAbove', threshold: 20, windowHours: 12 },
    2,
  );
  assert.deepEqual(pushes, ['Home, from 3 PM today. Peak 25 mph at 4 PM.']);
});

test('St. Paul: the push for Tuesday night gives the night’s low, not the window’s', async (context) => {
  const pushes = await pushesFor(
    'st-paul-mn',
    { type: 'tempBelow', threshold: 35, windowHours: 12 },
    30,
    '2026-03-10T00:00-05:00',
  );
  context.diagnostic(pushes.join(' | '));
  assert.equal(pushes.length, 1);
  assert.match(pushes.join(), /Lowest 24 °F at .* Wednesday/);
});

test('Wahoo: the one push at 24 h names the 13 °F that comes later', async () => {
  const pushes = await pushesFor(
    'wahoo-ne',
    { type: 'tempBelow', threshold: 32, windowHours: 24 },
    40,
  );
  assert.equal(pushes.length, 1);
  assert.match(pushes.join(), /Again .* lowest 13 °F/);
});
