import { HOUR, MINUTE } from '@/core/time/durations';
import type { Rehearsal } from '@/dev/rehearsal';
import { anAlert, aPlace } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';
import { eachWithRehearsal } from '@/test/support/rehearsal';
import { until } from '@/test/support/until';

let world: Rehearsal;
eachWithRehearsal((rehearsal) => (world = rehearsal), {
  patience: { backoffMs: 1, timeoutMs: 1500 },
});

const home = aPlace();
const watch = (alert = {}) =>
  world.join({ locations: [home], alerts: [anAlert(home, alert)], pushToken: 'token' });
const check = () => world.checkAfter(2 * MINUTE);
const titles = () => world.push.sent.map(({ title }) => title);

test('a slow push holds up no other, and is not sent again once it arrives', async () => {
  const send = world.push.send.bind(world.push);
  let release = () => {};
  const sending = jest.spyOn(world.push, 'send').mockImplementationOnce(async (...push) => {
    await new Promise<void>((resolve) => (release = resolve));
    await send(...push);
  });
  const phone = await watch();
  world.weather.setHours(5, { tempF: 30 });
  const slow = check();
  await until(() => sending.mock.calls.length);

  world.weather.issueWarning(home);
  const quick = world.runChecks();
  const warned = until(() => titles().length).then(titles);
  expect(await Promise.race([slow, warned])).toEqual(['Tornado Warning']);

  await Promise.all([slow, quick]);
  release();
  await until(async () => (await phone.history()).events.every(({ byPush }) => byPush));
  await check();
  expect(sending).toHaveBeenCalledTimes(2);
});

describe('a push that could not be sent', () => {
  async function recoverAfter(ms: number) {
    world.push.trouble = null;
    await world.checkAfter(ms);
  }
  beforeEach(() => {
    world.push.trouble = 'throws';
    world.weather.setHours(5, { tempF: 30 });
  });

  test.each(['throws', 'hangs'] as const)(
    'as the adapter %s goes out once, after official ones',
    async (trouble) => {
      world.push.trouble = trouble;
      const phone = await watch();
      world.weather.issueWarning(home);
      await world.runChecks();
      await world.restartServer();
      await recoverAfter(MINUTE);
      await check();

      expect(titles()).toEqual(['Tornado Warning', 'Temperature below 35 °F']);
      expect((await phone.history()).events.map(({ id }) => id)).toEqual(
        world.push.sent.map(({ eventId }) => eventId),
      );
    },
  );

  test('is left to an open app to raise', async () => {
    const phone = await watch();
    expect((await phone.history()).events).toMatchObject([{ byPush: false, outdated: false }]);
  });

  test('waits for a place that has moved to be looked up', async () => {
    const phone = await world.join({ locations: [home] });
    world.weather.issueWarning(home, { byZone: true });
    await check();
    world.weather.fail(FAULTS[500], /points/);
    await phone.save({ locations: [{ ...home, lat: home.lat + 0.01 }] });
    await check();
    world.weather.fail(null);
    await recoverAfter(MINUTE);
    expect(titles()).toEqual(['Tornado Warning']);
  });

  test('is dropped once its weather has passed', async () => {
    const phone = await watch();
    world.weather.fail(FAULTS[500]);
    await recoverAfter(7 * HOUR);
    expect(titles()).toEqual([]);
    expect((await phone.history()).events).toMatchObject([{ outdated: true }]);
  });

  test('is dropped once its alert is gone', async () => {
    await (await watch()).save({ alerts: [] });
    await recoverAfter(MINUTE);
    expect(titles()).toEqual([]);
  });

  test('is dropped once its warning has left the feed', async () => {
    const phone = await world.join({ locations: [home] });
    world.weather.issueWarning(home);
    await check();
    world.weather.alerts = [];
    await check();
    await recoverAfter(10 * MINUTE);
    expect(titles()).toEqual([]);
    expect((await phone.history()).events).toMatchObject([{ outdated: true }]);
  });

  test('waits out quiet hours that began meanwhile', async () => {
    await watch({ quietStart: '08:30', quietEnd: '10:00' });
    await recoverAfter(HOUR);
    expect(titles()).toEqual([]);
    await world.checkAfter(HOUR);
    expect(titles()).toHaveLength(1);
  });
});
