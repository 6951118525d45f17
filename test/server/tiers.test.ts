import { DAY, HOUR, MINUTE, toIso } from '@/core/time/durations';
import { sampleReceipt } from '@/dev/localStore';
import type { Rehearsal } from '@/dev/rehearsal';
import { anAlert, aPlace, MORNING } from '@/dev/samples';
import { eachWithRehearsal } from '@/test/support/rehearsal';

let world: Rehearsal;
eachWithRehearsal((rehearsal) => (world = rehearsal));

const [home, cabin] = [aPlace(), aPlace({ name: 'Cabin', lat: 39.2 })];
// Sent newest first, so that only their dates can say which are oldest.
const alerts = [31, 32, 33, 34].map((threshold) => anAlert(home, { threshold })).reverse();
const receiptFor = (planId: string, days = 1) => sampleReceipt(planId, MORNING + days * DAY);
const subscribe = (given = {}) =>
  world.join({ locations: [home], alerts, receipt: receiptFor('advanced-monthly'), ...given });

test('acceptance: Downgrade, from advanced to basic', async () => {
  const phone = await subscribe();
  await phone.save({ receipt: receiptFor('basic-monthly') });
  world.weather.setHours(2, { tempF: 20 });
  await world.runChecks();

  expect(await phone.states()).toEqual(['suspended', 'suspended', 'triggered', 'triggered']);
  expect(world.push.sent).toHaveLength(2);
});

test('acceptance: Downgrade, on expiry to free', async () => {
  const phone = await subscribe({ locations: [home, cabin] });
  world.skip(DAY);
  world.weather.setHours(2, { tempF: 20 });
  world.weather.issueWarning(home);
  world.weather.issueWarning(cabin);
  await world.runChecks();

  expect(await phone.standing()).toMatchObject({
    tier: 'free',
    locations: [{ readOnly: false }, { readOnly: true }],
  });
  expect(await phone.states()).toEqual(Array(4).fill('suspended'));
  expect(world.push.sent.map(({ body }) => body)).toEqual(['Boulder, until 9:05 AM.']);

  await phone.save({ receipt: receiptFor('advanced-monthly', 31) });
  expect(await phone.states()).toEqual(Array(4).fill('triggered'));
  expect(world.push.sent).toHaveLength(6);
});

test('what the user kept stays active in place of the oldest', async () => {
  const phone = await subscribe({ receipt: receiptFor('basic-monthly') });
  await phone.editAlert({ kept: true });
  expect(await phone.states()).toEqual(['armed', 'suspended', 'suspended', 'armed']);
});

test('the phone’s word does not make a tier', async () => {
  const phone = await subscribe({ receipt: 'forged', tier: 'advanced' });
  expect((await phone.standing()).tier).toBe('free');
});

test('a renewal with the app closed is found before the expiry is applied', async () => {
  world.weather.setEveryHour({ tempF: 20 });
  const phone = await subscribe();
  const expiresAt = toIso(MORNING + 31 * DAY);
  jest.spyOn(world.store, 'verify').mockResolvedValue({ tier: 'advanced', expiresAt });
  await world.checkAfter(DAY + MINUTE);

  expect(await phone.standing()).toMatchObject({ tier: 'advanced', tierExpiresAt: expiresAt });
  expect(world.push.sent).toHaveLength(4);
});

test('while billing is down a tier stands for three days past its expiry', async () => {
  const phone = await subscribe();
  world.store.down = true;
  await world.checkAfter(4 * DAY - HOUR);
  expect((await phone.save()).tier).toBe('advanced');

  await world.checkAfter(HOUR);
  expect((await phone.standing()).tier).toBe('free');
});

test('a purchase made while billing is down takes effect when it is back', async () => {
  world.store.down = true;
  const phone = await subscribe();
  expect((await phone.standing()).tier).toBe('free');

  world.store.down = false;
  await world.checkAfter(MINUTE);
  expect((await phone.standing()).tier).toBe('advanced');
});
