import assert from 'node:assert/strict';
import { test } from 'node:test';

import { categoryOf } from '@/core/hazards/categories';
import type { Position } from '@/core/places';
import { startRehearsal, type Rehearsal } from '@/dev/rehearsal';
import { aPlace } from '@/dev/samples';
import type { AlertFeature } from '@/dev/weather/warnings';
import { readHazards } from '@/services/nws/alerts';

import { namesIn, textOf } from './files';

function feed(name: string): AlertFeature[] {
  const body = JSON.parse(textOf(`nws/alerts/${name}`));
  return body.features ?? [body];
}
const sentAt = ({ properties }: AlertFeature): number => Date.parse(String(properties.sent));
const zonesOf = ({ properties }: AlertFeature): string[] => properties.affectedZones as string[];

/** Registers a free phone with one place, which the weather service puts in `zone`. */
async function joinIn(
  world: Rehearsal,
  zone: string,
  name: string,
  position?: Position,
): Promise<void> {
  const body = JSON.stringify({
    properties: { timeZone: 'America/Chicago', county: `/zones/${zone}` },
  });
  world.weather.fail({ status: 200, type: 'application/geo+json', body }, /points/);
  await world.join({ locations: [aPlace({ name, ...position })], receipt: null });
}

/** The pushes from one feed, polled before and after a restart. */
async function pushesFrom(
  features: AlertFeature[],
  join: (world: Rehearsal) => Promise<void>,
): Promise<string[]> {
  const world = await startRehearsal({ at: Math.max(...features.map(sentAt)) });
  await join(world);
  world.weather.alerts = features;
  await world.runChecks();
  await world.restartServer();
  await world.runChecks();
  await world.close();
  return world.push.sent.map(({ title, body }) => `${title}: ${body.split(',')[0]}`).sort();
}

test('the outbreak gives county NCC027 one push for each of its 6 warnings', async () => {
  const messages = feed('tornado-outbreak-2022-03.json');
  const times = [...new Set(messages.map(sentAt))].sort();
  for (const isListed of [
    (sent: number, time: number) => sent === time,
    (sent: number, time: number) => sent <= time,
  ]) {
    const world = await startRehearsal({ at: times[0] });
    await joinIn(world, 'county/NCC027', 'Lenoir');
    for (const time of times) {
      world.weather.alerts = messages.filter((message) => isListed(sentAt(message), time));
      await world.checkAfter(time - world.now());
    }
    await world.close();
    assert.equal(world.push.sent.length, 6);
  }
});

test('the tornado polygon reaches Red Oak and not Glenwood', async () => {
  const pushes = await pushesFrom(feed('tornado-warning.json'), async (world) => {
    await joinIn(world, 'county/IAC137', 'Red Oak', { lat: 41.0097, lon: -95.2255 });
    await joinIn(world, 'county/IAC129', 'Glenwood', { lat: 41.0469, lon: -95.7425 });
  });
  assert.deepEqual(pushes, ['Tornado Warning: Red Oak']);
});

test('zone CTZ005 gets one air-quality push from the July feed', async () => {
  const pushes = await pushesFrom(feed('national-2026-07-15T2000Z.json'), (world) =>
    joinIn(world, 'forecast/CTZ005', 'Danbury', { lat: 41.39, lon: -73.45 }),
  );
  assert.deepEqual(pushes, ['Air Quality Alert: Danbury', 'Heat Advisory: Danbury']);
});

for (const [name, count] of Object.entries({
  'cancel-and-upgrade.json': 0,
  'test-keepalive.json': 0,
  'null-description.feature.json': 0,
  'freeze-warning.json': 1,
})) {
  test(`${name} sends ${count} pushes to a place in each message’s first zone`, async () => {
    const pushes = await pushesFrom(feed(name), async (world) => {
      for (const [zone = ''] of feed(name).map(zonesOf)) await joinIn(world, zone, 'Home');
    });
    assert.equal(pushes.length, count);
  });
}

test('every actual message of every feed is read', () => {
  for (const features of namesIn('nws/alerts').map(feed)) {
    const ids = features
      .filter(({ properties }) => properties.status === 'Actual')
      .map(({ properties }) => properties.id);
    assert.equal(readHazards({ features }).length, new Set(ids).size);
  }
});

test('the 111 event names fall into their categories', () => {
  const counts: Record<string, number> = {};
  for (const category of JSON.parse(textOf('nws/event-types.json')).eventTypes.map(categoryOf))
    counts[category] = (counts[category] ?? 0) + 1;
  assert.deepEqual(counts, { tornado: 2, storm: 32, flood: 20, freeze: 6, heat: 3, other: 48 });
});
