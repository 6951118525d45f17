import { HOUR } from '@/core/time/durations';
import { exactTime } from '@/core/time/words';
import { CANONICAL_UNITS } from '@/core/units';
import { MORNING } from '@/dev/samples';
import { BOULDER } from '@/dev/weather/sampleWeather';
import { sampleWarning } from '@/dev/weather/warnings';
import { readHazards } from '@/services/nws/alerts';
import { aForecast, anHour, DENVER } from '@/test/support/forecasts';

import { adviceFor, bestDayWords, nowSentence, nowSummary } from './advice';
import { cautionsFor } from './cautions';
import { USUAL_HOURS } from './myHours';
import { timelineOf } from './timeline';
import { planWeek } from './week';

/** `change` takes the hour of the day, counting on past 24. The forecast starts at 8 AM. */
function plan(change = (_hour: number): object | undefined => ({}), given = {}) {
  const forecast = aForecast((index) => change(index + 8));
  return planWeek({
    forecast,
    position: BOULDER,
    hazards: [],
    myHours: USUAL_HOURS,
    now: MORNING,
    ...given,
  });
}
const planAt = (iso: string, position = BOULDER, zone = DENVER.zone) =>
  plan(undefined, {
    now: Date.parse(iso),
    position,
    forecast: aForecast(undefined, Date.parse(iso), zone),
  });
const advice = (week) => adviceFor(week, week.days[0], DENVER);
const hazard = (event: string, minutes: number) =>
  readHazards({ features: [sampleWarning(BOULDER, MORNING, { minutes, properties: { event } })] });
const forecastOf = (kind: string, slight = false) => ({ weather: [{ kind, slight }] });

describe('the best window', () => {
  const windy = { windMph: 20 };
  test.each([
    [
      'is the longest run near the top',
      (hour) => ({ 9: {}, 14: { windMph: 15 }, 15: { windMph: 15 } })[hour] ?? windy,
      '2–4 PM',
    ],
    [
      'then the one with the higher mean',
      (hour) => ({ 9: { windMph: 11 }, 14: {} })[hour] ?? windy,
      '2–3 PM',
    ],
    ['then the earliest', (hour) => ({ 11: {}, 14: {} })[hour] ?? windy, '11 AM–12 PM'],
    ['keeps to the top rating', (hour) => ({ tempF: hour === 13 ? 45 : 44 }), '1–2 PM'],
    [
      'leaves out likely rain',
      (hour) => (hour === 17 ? { tempF: 45 } : { precipPct: 60 }),
      '5–6 PM',
    ],
    [
      'leaves out thunder',
      (hour) => (hour >= 11 ? forecastOf('thunder') : windy),
      'from now to 11 AM',
    ],
  ])('%s', (_name, change, when) => {
    expect(advice(plan(change)).when).toBe(`Best today ${when}`);
  });

  test('says when all hours are Good, and when the best is only Fair', () => {
    expect(advice(plan()).note).toBe('All your hours today are Good');
    expect(advice(plan(() => ({ tempF: 40 }))).note).toBe('Only Fair at best');
  });

  test('gives the reason for having none, and the next day with one', () => {
    expect(advice(plan((hour) => (hour < 48 ? { tempF: 10 } : {})))).toMatchObject({
      whyNot: 'No best window today: very cold',
      when: 'Next: Saturday 6 AM–8 PM',
    });
  });

  test('is tomorrow’s once today’s usable hours are over', () => {
    expect(advice(planAt('2027-04-15T22:00-06:00'))).toMatchObject({
      whyNot: null,
      when: 'Best tomorrow 6 AM–8 PM',
    });
  });

  test.each([
    [{ from: 17, to: 9, afterDark: false }, '5–8 PM'],
    [{ from: 17, to: 22, afterDark: true }, '5–10 PM'],
  ])('keeps to my hours %j', (myHours, when) => {
    expect(advice(plan(undefined, { myHours })).when).toBe(`Best today ${when}`);
  });
});

test.each([
  [forecastOf('thunder'), [true]],
  [forecastOf('thunder', true), [false]],
  [forecastOf('freezingRain', true), [true]],
  [forecastOf('smoke'), [true]],
  [forecastOf('dust', true), []],
  [forecastOf('fog'), [false]],
  [{ feelsLikeF: 100, gustMph: 30 }, [true, false]],
  [{ feelsLikeF: 99, gustMph: 29 }, []],
])('%j has cautions whose strength is %j', (given, strengths) => {
  expect(cautionsFor(anHour(given), [], MORNING).map(({ strong }) => strong)).toEqual(strengths);
});

test('a storm watch leads the summary and covers only its hours; a flood watch is mild', () => {
  const watched = plan(undefined, { hazards: hazard('Tornado Watch', 160) });
  expect(nowSentence(nowSummary(watched), CANONICAL_UNITS)).toBe(
    'Tornado Watch. Good. Now 100 of 100',
  );
  expect(advice(watched).when).toBe('Best today 11 AM–8 PM');
  expect(nowSummary(plan(undefined, { hazards: hazard('Flood Watch', 160) })).caution).toBeNull();
});

test('a day’s mark is its median usable hour, and the best day has the best one', () => {
  const week = plan((hour) => (hour < 11 || (hour >= 72 && hour < 96) ? {} : { tempF: 40 }));
  expect(week.days.map(({ typical }) => typical?.score.rating).join()).toBe(
    'Fair,Fair,Fair,Good,Fair,Fair,Fair',
  );
  expect(bestDayWords(week)).toBe('Sunday is the week’s best day');
});

test('days have 23 or 25 hours when the clocks change', () => {
  expect(planAt('2027-03-13T18:00Z').days[1].hours).toHaveLength(23);
  expect(planAt('2027-11-06T18:00Z').days[1].hours).toHaveLength(25);
});

describe('the timeline', () => {
  test('runs 12 hours into tomorrow, with sunrise between two hours', () => {
    const now = Date.parse('2027-04-15T22:10-06:00');
    const week = planAt('2027-04-15T22:10-06:00');
    const rows = timelineOf(week, week.days[0], now);
    expect(rows.map(({ kind }) => kind[0]).join('')).toBe('hhnhhhhhhhshhhh');
    expect(rows.at(-1).time + HOUR - now).toBeGreaterThanOrEqual(12 * HOUR);
  });

  test('closes a Fairbanks day with its sunset after midnight', () => {
    const week = planAt('2027-06-20T20:00Z', { lat: 64.84, lon: -147.72 }, 'America/Anchorage');
    const last = timelineOf(week, week.days[1], week.current.time).at(-1);
    expect([last.kind, exactTime(last.time, { ...DENVER, zone: 'America/Anchorage' })]).toEqual([
      'sunset',
      expect.stringMatching(/^12:4\d AM$/),
    ]);
  });
});

test('in polar night there is no window, and it says why', () => {
  const week = planAt('2027-12-20T20:00Z', { lat: 71.29, lon: -156.79 }, 'America/Anchorage');
  expect(week.days[0].sun).toMatchObject({ sunrise: null, sunset: null, daylight: 0 });
  expect(advice(week).whyNot).toMatch(/no daylight in your hours/);
});
