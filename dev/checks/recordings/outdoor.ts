import assert from 'node:assert/strict';
import { test } from 'node:test';

import { scoreHour } from '@/core/outdoor/score';
import type { OutdoorDay } from '@/core/outdoor/week';
import { timeRange, weekday } from '@/core/time/words';
import { localDate } from '@/core/time/zone';
import { workOut } from '@/dev/replay/workOut';

import { PLACES, recordedPlace } from './files';

async function dayAt(slug: string, name?: string): Promise<OutdoorDay & { zone: string }> {
  const { week, forecast } = await workOut(recordedPlace(slug));
  return {
    ...(week.days.find(({ date }) => weekday(date) === name) ?? week.days[0]),
    zone: forecast.timeZone,
  };
}

const ratingsIn = ({ hours }: OutdoorDay): string =>
  [...new Set(hours.filter(({ past }) => !past).map(({ score }) => score?.rating))].sort().join();

for (const { slug } of PLACES) {
  test(`${slug} has seven days, and a score and words for 156 hours`, async () => {
    const { forecast } = await workOut(recordedPlace(slug));
    assert.equal(forecast.days.length, 7);
    assert.equal(
      forecast.hours.filter((hour) => scoreHour(hour) && hour.summary && hour.uv !== null).length,
      156,
    );
  });
}

for (const [slug, name, window] of [
  ['wahoo-ne', 'Saturday', '1–5 PM'],
  ['latham-ny', 'Saturday', '6–8 AM'],
  ['st-paul-mn', 'Friday', null],
  ['cedar-rapids-ia', 'Tuesday', null],
] as const) {
  test(`${slug}: the best window on ${name} is ${window ?? 'none'}`, async () => {
    const { best, zone } = await dayAt(slug, name);
    assert.equal(
      best && timeRange(best.start, best.end, { zone, phoneZone: zone, hour12: true }),
      window,
    );
  });
}

test('Cedar Rapids has all three ratings today, and Wahoo’s evening is all Poor', async () => {
  assert.equal(ratingsIn(await dayAt('cedar-rapids-ia')), 'Fair,Good,Poor');
  assert.equal(ratingsIn(await dayAt('wahoo-ne')), 'Poor');
});

test('St. Paul’s Sunday has 23 hours', async () => {
  assert.equal((await dayAt('st-paul-mn', 'Sunday')).hours.length, 23);
});

test('the sun sets after midnight in Fairbanks, and not at all on the North Slope', async () => {
  const { date, sun, zone } = await dayAt('fairbanks-ak');
  assert.deepEqual([date, localDate(sun.sunset ?? 0, zone)], ['2026-06-12', '2026-06-13']);
  assert.equal((await dayAt('north-slope-ak')).sun.sunset, null);
});

test('Ordot’s date is ahead of UTC', async () => {
  assert.equal((await dayAt('ordot-gu')).date, '2026-05-15');
});
