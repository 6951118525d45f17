import { DAY, HOUR, MINUTE } from '@/core/time/durations';
import type { Rehearsal } from '@/dev/rehearsal';
import { anAlert, aPlace, MILD } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';
import { siteAt } from '@/dev/weather/geography';
import { eachWithRehearsal } from '@/test/support/rehearsal';
import { until } from '@/test/support/until';

let world: Rehearsal;
eachWithRehearsal((rehearsal) => (world = rehearsal), {
  patience: { backoffMs: 1, timeoutMs: 1500 },
});

const home = aPlace();
const watch = (alert = {}, place = home) =>
  world.join({ locations: [place], alerts: [anAlert(place, alert)] });
const check = () => world.checkAfter(2 * MINUTE);
const titles = () => world.push.sent.map(({ title }) => title);

describe('the weather service', () => {
  const clearBut = (spoil: () => void) => () => {
    world.weather.setEveryHour(MILD);
    spoil();
  };

  test.each([
    ...Object.entries(FAULTS).map(([name, fault]) => [
      `failing with ${name}`,
      () => world.weather.fail(fault),
    ]),
    ['giving a days-old forecast', clearBut(() => (world.weather.ageMs = 4 * DAY))],
    ['giving one older than the last', clearBut(() => (world.weather.ageMs = HOUR))],
    ['losing a layer', clearBut(() => world.weather.setEveryHour({ tempF: null }))],
    ['losing the matching hours', clearBut(() => world.weather.setHours(5, { tempF: null }))],
  ])('%s re-arms nothing, even across a restart, and recovers unaided', async (_name, spoil) => {
    world.weather.setHours(5, { tempF: 30 });
    const phone = await watch();

    spoil();
    await world.restartServer();
    await check();
    expect(await phone.states()).toEqual(['triggered']);

    world.weather.fail(null);
    world.weather.ageMs = 0;
    world.weather.setHours(5, { tempF: 30 });
    await check();
    expect(titles()).toHaveLength(1);

    world.weather.setEveryHour(MILD);
    await check();
    expect(await phone.states()).toEqual(['armed']);
  });

  test('stuck on a forecast over a day old triggers an alert but never re-arms it', async () => {
    world.weather.ageMs = 2 * DAY;
    world.weather.setHours(5, { tempF: 30 });
    const phone = await watch();
    world.weather.setEveryHour(MILD);
    await check();
    expect(await phone.states()).toEqual(['triggered']);
  });

  test.each([
    [5, 1],
    [7, 0],
  ])('down for %d h leaves the cache to send %d pushes', async (hours, count) => {
    world.weather.setHours(16, { tempF: 30 });
    await watch();
    world.weather.fail(FAULTS[500]);
    await world.checkAfter(hours * HOUR);
    expect(titles()).toHaveLength(count);
  });

  test.each([
    ['a new frost', 3, 2],
    ['the same frost going on', 0, 1],
  ])('down all day is followed by the right pushes for %s', async (_name, inHours, count) => {
    world.weather.setHours(1, { tempF: 30 });
    await watch({ windowHours: 6 });
    world.weather.fail(FAULTS[500]);
    await world.checkAfter(14 * HOUR);
    await world.restartServer();

    world.weather.fail(null);
    world.weather.setHours(inHours, { tempF: 30 }, 4);
    await check();
    await world.checkAfter(2 * HOUR);
    expect(titles()).toHaveLength(count);
  });

  test('hanging on one cell holds up neither the others nor official alerts', async () => {
    const pueblo = aPlace({ lat: 38.25, lon: -105.6 });
    await watch({}, pueblo);
    await watch();
    world.weather.fail('hang', new RegExp(`gridpoints/FBL/${siteAt(pueblo)?.gridX},`));
    world.weather.setHours(5, { tempF: 30 });
    world.weather.issueWarning(home);

    const checking = check();
    expect(
      await Promise.race([
        checking.then(() => 'check'),
        until(() => titles().length === 2).then(() => 'pushes'),
      ]),
    ).toBe('pushes');
    world.weather.fail(null);
    await checking;
  });

  test('down does not stop a save, whose alert is evaluated as soon as it can be', async () => {
    world.weather.setHours(5, { tempF: 30 });
    world.weather.fail(FAULTS[500]);
    await watch();

    for (const stillFailing of [FAULTS[500], null]) {
      expect(titles()).toEqual([]);
      world.weather.fail(stillFailing, /gridpoints/);
      world.skip(MINUTE);
      await world.server.engine.runDue();
    }
    expect(titles()).toHaveLength(1);
  });

  test('losing a cell has its places looked up again', async () => {
    await watch();
    world.weather.fail(FAULTS[404], /gridpoints/);
    await check();
    await world.server.engine.runDue();
    expect(world.weather.requests.filter((path) => path.startsWith('/points'))).toHaveLength(2);
  });

  test('down for long shows in the health check', async () => {
    const health = async () => (await fetch(`${world.url}/api/health`)).status;
    await check();
    expect(await health()).toBe(200);
    world.weather.fail(FAULTS[500]);
    await world.checkAfter(15 * MINUTE);
    expect(await health()).toBe(503);
  });
});

test('a restarted server runs both checks at once', async () => {
  await watch();
  await check();
  await world.restartServer();
  world.weather.setHours(5, { tempF: 30 });
  world.weather.issueWarning(home);
  world.server.engine.start();

  await until(() => titles().length === 2);
  expect(titles().sort()).toEqual(['Temperature below 35 °F', 'Tornado Warning']);
});
