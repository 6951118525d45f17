import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/core/time/durations';
import { sampleReceipt } from '@/dev/localStore';
import { startRehearsal } from '@/dev/rehearsal';
import { anAlert, aPlace, MILD, MORNING } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';

const edit = fc.oneof(
  fc.record({ threshold: fc.constantFrom(30, 35, 40) }),
  fc.record({ windowHours: fc.constantFrom(6, 12, 24, 48) }),
  fc.record({ type: fc.constantFrom('tempBelow', 'windAbove') }),
  fc.record({ enabled: fc.boolean() }),
  fc.constantFrom(
    { quietStart: null, quietEnd: null },
    { quietStart: '22:00', quietEnd: '07:00' },
    { quietStart: '09:00', quietEnd: '17:00' },
  ),
);
const spell = fc.record({
  inHours: fc.integer({ min: 0, max: 40 }),
  length: fc.integer({ min: 1, max: 6 }),
  values: fc.record({
    tempF: fc.constantFrom(25, 30, 35, 39),
    windMph: fc.constantFrom(5, 35, 45),
  }),
});
const action = fc.oneof(
  { weight: 3, arbitrary: fc.record({ spells: fc.array(spell, { maxLength: 3 }) }) },
  { weight: 3, arbitrary: fc.record({ edit, index: fc.nat(2) }) },
  fc.record({ outage: fc.constantFrom(true, false, false) }),
  fc.record({ tier: fc.constantFrom('free', 'basic', 'advanced', 'advanced') }),
  fc.constantFrom({ restart: true }, { resend: true }, {}),
);
const steps = fc.array(fc.tuple(fc.constantFrom(2, 30, 30, 170, 400), action), {
  minLength: 30,
  maxLength: 30,
});

/** The promise, restated with none of the product's code. */
class Expected {
  pushes = 0;
  limit = 3;
  outage = false;
  forecast = new Map();
  cache = null;
  told = [false, false, false];
  toldUntil = [0, 0, 0];

  check(alerts, now) {
    const watched = alerts.map((alert, index) => alert.enabled && index < this.limit);
    const blindFrom = Math.ceil((this.cache?.at ?? now) / HOUR) * HOUR;
    if (!this.outage && watched.includes(true)) this.cache = { forecast: this.forecast, at: now };
    const known = this.cache && now - this.cache.at <= 6 * HOUR ? [...this.cache.forecast] : [];
    const clock = new Date(now - 6 * HOUR).toISOString().slice(11, 16);

    alerts.forEach(({ type, threshold, windowHours, quietStart: from, quietEnd: to }, index) => {
      const window = windowHours * HOUR;
      const hours = known
        .filter(([, { tempF, windMph }]) =>
          type === 'tempBelow' ? tempF < threshold : windMph > threshold,
        )
        .map(([time]) => time)
        .filter((time) => time + HOUR > now)
        .sort((a, b) => a - b);
      const matches = hours[0] < now + window;
      const unseenFrom = Math.max(blindFrom, this.toldUntil[index]);
      const isNewSpell = unseenFrom + HOUR <= now && hours[0] > Math.max(now, unseenFrom + window);
      const quiet = from && (from < to ? clock >= from && clock < to : clock >= from || clock < to);

      if (!watched[index] || (!this.outage && (!matches || isNewSpell))) this.told[index] = false;
      if (watched[index] && matches && !quiet && !this.told[index]) {
        this.told[index] = true;
        this.toldUntil[index] = hours.reduce(
          (end, time) => (time <= end + window ? time + HOUR : end),
          hours[0],
        );
        this.pushes++;
      }
    });
  }
}

test('no push is missed or repeated through forecasts, edits, outages, tiers and restarts', async () => {
  let pushesSeen = 0;

  async function play(script) {
    const world = await startRehearsal();
    try {
      world.weather.setEveryHour(MILD);
      const expected = new Expected();
      const home = aPlace();
      const phone = await world.join({
        locations: [home],
        alerts: [
          anAlert(home),
          anAlert(home, { windowHours: 6 }),
          anAlert(home, { type: 'windAbove' }),
        ],
      });

      for (const [minutes, step] of script) {
        world.skip(minutes * MINUTE);
        if (step.spells) {
          world.weather.setEveryHour(MILD);
          expected.forecast = new Map();
          for (const { inHours, length, values } of step.spells) {
            world.weather.setHours(inHours, values, length);
            for (let hour = 0; hour < length; hour++)
              expected.forecast.set(
                (Math.floor(world.now() / HOUR) + inHours + hour) * HOUR,
                values,
              );
          }
        } else if (step.edit) {
          const before = phone.state.alerts[step.index];
          if (
            Object.entries(step.edit).some(
              ([field, value]) => !field.startsWith('quiet') && before[field] !== value,
            )
          )
            expected.told[step.index] = false;
          await phone.editAlert(step.edit, step.index);
        } else if (step.tier) {
          expected.limit = { free: 0, basic: 2, advanced: 3 }[step.tier];
          await phone.save({ receipt: sampleReceipt(`${step.tier}-yearly`, MORNING + 99 * DAY) });
        } else if ('outage' in step) {
          expected.outage = step.outage;
          world.weather.fail(step.outage ? FAULTS[500] : null, /gridpoints/);
        } else if (step.restart) {
          await world.restartServer();
        } else if (step.resend) {
          await phone.save({ revision: phone.state.revision });
        }

        await world.runChecks();
        expected.check(phone.state.alerts, world.now());
        expect((await phone.states()).map((state) => state === 'triggered')).toEqual(expected.told);
        expect(world.push.sent).toHaveLength(expected.pushes);
      }
      expect((await phone.history()).events.map(({ id }) => id).sort()).toEqual(
        world.push.sent.map(({ eventId }) => eventId).sort(),
      );
      pushesSeen += expected.pushes;
    } finally {
      await world.close();
    }
  }

  await fc.assert(fc.asyncProperty(steps, play), {
    seed: Number(process.env.SEED ?? 2027),
    numRuns: 12,
    endOnFailure: true,
  });
  expect(pushesSeen).toBeGreaterThan(30);
});
