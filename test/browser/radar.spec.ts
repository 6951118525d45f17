import type { Page } from '@playwright/test';

import { MINUTE } from '@/core/time/durations';
import { aPlace } from '@/dev/samples';
import type { Stack } from '@/dev/stack';

import { expect, expectAccessible, stored, test } from './support/fixtures';

const tileRequests = (stack: Stack) =>
  stack.radar.requests.filter(({ crs }) => crs === 'EPSG:3857');
const layersAsked = (stack: Stack) => [...new Set(tileRequests(stack).map(({ layers }) => layers))];
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const loaded = (page: Page) => expect(page.getByText(/ ago$/)).toBeVisible();

/** The layer and minute of each frame in view, or "loading" while any of its tiles is missing. */
const framesInView = (page: Page) =>
  page.locator('.leaflet-layer').evaluateAll((layers) =>
    layers
      .filter((layer) => layer.style.opacity !== '0')
      .map((layer) => {
        const tiles = [...layer.querySelectorAll('img')];
        if (!tiles[0] || tiles.some((tile) => !tile.naturalWidth)) return 'loading';
        const query = new URL(tiles[0].src).searchParams;
        return `${query.get('layers')} ${query.get('time')?.slice(11, 16)}`;
      }),
  );
const expectFrame = (page: Page, frame: string) =>
  expect.poll(() => framesInView(page)).toEqual([frame]);

test('acceptance: Radar choice', async ({ page, open, stack }) => {
  await open('/radar');
  await expectFrame(page, 'conus_bref_qcd 14:18');
  expect(layersAsked(stack)).toEqual(['conus_bref_qcd']);

  await button(page, 'Radar source: Base reflectivity').click();
  await page.getByRole('radio', { name: /Precipitation type/ }).click();
  await expectFrame(page, 'conus_pcpn_typ 14:18');
  expect(layersAsked(stack)).toEqual(['conus_bref_qcd', 'conus_pcpn_typ']);
  await expect(page.getByRole('img', { name: /^Legend.*snow/ })).toBeVisible();

  await loaded(page);
  stack.radar.requests = [];
  await page.reload();
  await expect(button(page, 'Radar source: Precipitation type')).toBeVisible();
  await expectFrame(page, 'conus_pcpn_typ 14:18');
  expect(layersAsked(stack)).toEqual(['conus_pcpn_typ']);
});

test('the tile under the marker is the one that holds the place', async ({ page, open }) => {
  await open('/radar');
  await loaded(page);
  const [east, north] = await page.getByRole('application').evaluate((map) => {
    const view = map.getBoundingClientRect();
    const tile = map.querySelector('img')!;
    const { left, bottom } = tile.getBoundingClientRect();
    const [minX, minY, maxX] = new URL(tile.src).searchParams.get('bbox')!.split(',').map(Number);
    const metresPerPixel = (maxX! - minX!) / 256;
    return [
      minX! + (view.x + view.width / 2 - left) * metresPerPixel,
      minY! + (bottom - view.y - view.height / 2) * metresPerPixel,
    ];
  });
  // Boulder in EPSG:3857, to within two pixels.
  expect(Math.hypot(east! + 11_718_658, north! - 4_868_122)).toBeLessThan(2500);
});

for (const fault of ['frames', 'tiles'] as const) {
  test(`failing ${fault} make Radar unavailable, and a retry mends it`, async ({
    page,
    open,
    stack,
  }) => {
    stack.radar.fault = fault;
    await open('/radar');
    await expect(page.getByText('Radar unavailable', { exact: true })).toBeVisible();
    await expectAccessible(page);

    stack.radar.fault = null;
    await button(page, 'Try again').click();
    await expectFrame(page, 'conus_bref_qcd 14:18');
  });
}

test('tiles that fail later are not passed off as dry weather', async ({ page, open, stack }) => {
  await open('/radar');
  await loaded(page);

  stack.radar.fault = 'tiles';
  await button(page, 'Zoom in').click();
  await expect(page.getByText('Radar unavailable')).toBeVisible();

  stack.radar.fault = null;
  await button(page, 'Try again').click();
  await expectFrame(page, 'conus_bref_qcd 14:18');
});

test('one lost tile is fetched again without a word', async ({ page, open }) => {
  await page.route(/EPSG:3857/, (route) => route.abort(), { times: 1 });
  await open('/radar');
  await loaded(page);
  await expectFrame(page, 'conus_bref_qcd 14:18');
});

test('a map that does not download can be retried', async ({ page, open }) => {
  await page.route(/LeafletMap/, (route) => route.abort(), { times: 1 });
  await open('/radar');
  await expect(page.getByText('The map didn’t load.')).toBeVisible();
  await button(page, 'Try again').click();
  await expectFrame(page, 'conus_bref_qcd 14:18');
});

test('offline it says so, and comes back by itself', async ({ page, open, context }) => {
  await open('/radar');
  await loaded(page);
  await context.setOffline(true);
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await context.setOffline(false);
  await expectFrame(page, 'conus_bref_qcd 14:18');
});

test('the slider works by keyboard and by dragging', async ({ page, open }) => {
  await open('/radar');
  await loaded(page);
  const slider = page.getByRole('slider', { name: 'Radar time' });
  await button(page, 'Play').press('Tab');
  await expect(slider).toBeFocused();

  for (const [key, time, utc] of [
    ['ArrowLeft', '8:08 AM', '14:08'],
    ['Home', '6:28 AM', '12:28'],
    ['ArrowLeft', '6:28 AM', '12:28'],
    ['ArrowRight', '6:38 AM', '12:38'],
    ['End', '8:18 AM', '14:18'],
  ] as const) {
    await page.keyboard.press(key);
    await expect(slider).toHaveAttribute('aria-valuetext', new RegExp(`^${time}, .* ago$`));
    await expectFrame(page, `conus_bref_qcd ${utc}`);
  }

  await slider.dragTo(button(page, 'Play'));
  await expectFrame(page, 'conus_bref_qcd 12:28');
});

test('playing shows only frames that have loaded, in order, until paused', async ({
  page,
  open,
}) => {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(/time=2027-04-15T12:48/, (route) => held.then(() => route.continue()));
  await page.clock.install();
  await open('/radar');
  await loaded(page);

  await button(page, 'Play').click();
  await page.clock.runFor(5000);
  expect(await framesInView(page)).toEqual(['conus_bref_qcd 12:28']);

  release();
  await page.waitForFunction(() => document.querySelector('[aria-valuenow="3"]'));
  await button(page, 'Pause').click();
  const paused = await framesInView(page);
  expect(paused).not.toContain('loading');
  await page.clock.runFor(5000);
  expect(await framesInView(page)).toEqual(paused);
});

test('nothing plays or loads while Radar is hidden', async ({ page, open }) => {
  let asked: string[] = [];
  page.on('request', (request) => {
    if (/radar-service|LeafletMap/.test(request.url())) asked.push(request.url());
  });
  await page.clock.install();
  await open('/outdoor');
  await expect(page.getByText('Hour by hour')).toBeVisible();
  expect(asked).toEqual([]);

  await page.getByRole('tab', { name: 'Radar' }).click();
  await loaded(page);
  expect(asked).toContainEqual(expect.stringContaining('LeafletMap'));
  await button(page, 'Play').click();
  await page.getByRole('tab', { name: 'Outdoor' }).click();
  await expect(page.getByText('Hour by hour')).toBeVisible();

  asked = [];
  const alertsChecked = page.waitForResponse(/nws\/alerts/);
  await page.clock.fastForward(6 * MINUTE);
  await alertsChecked;
  expect(asked).toEqual([]);
});

test('the map returns to the place', async ({ page, open }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await open('/radar');
  await loaded(page);
  const map = page.getByRole('application', { name: 'Radar map around Boulder' });
  const denver = () => map.getByText('Denver').boundingBox();
  const atFirst = await denver();

  await map.press('ArrowRight');
  await expect.poll(denver).not.toEqual(atFirst);
  await button(page, 'Zoom in').click();
  await button(page, 'Recenter the map').click();
  await expect.poll(denver).toEqual(atFirst);
});

test('Alaska has its own mosaic, sources and time, and the choice is kept', async ({
  page,
  open,
}) => {
  await open('/radar', {
    places: [aPlace({ name: 'Anchorage', lat: 61.2181, lon: -149.9003 })],
    preferences: { radarSourceId: 'tops' },
  });
  await expectFrame(page, 'alaska_bref_qcd 14:18');
  await expect(page.getByText('6:18 AM AKDT')).toBeVisible();
  await button(page, 'Radar source: Base reflectivity').click();
  await expect(page.getByRole('radio')).toHaveCount(2);
  expect(await stored(page, 'preferences')).toMatchObject({ radarSourceId: 'tops' });
});

test('American Samoa has no radar, and says so', async ({ page, open, stack }) => {
  await open('/radar', { places: [aPlace({ name: 'Pago Pago', lat: -14.2756, lon: -170.702 })] });
  await expect(page.getByText('No radar for this place')).toBeVisible();
  await expect(button(page, 'Recenter the map')).toBeDisabled();
  expect(stack.radar.requests).toEqual([]);
});

test('radar that has stopped updating is marked', async ({ page, open, stack }) => {
  stack.radar.delayMs = 50 * MINUTE;
  await open('/radar');
  await expect(page.getByText('Delayed. Storms may have moved.')).toBeVisible();
  await expect(page.getByText('7:28 AM')).toBeVisible();
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`Radar and its sources pass axe, ${colorScheme}`, async ({ page, open, stack }) => {
    await page.emulateMedia({ colorScheme });
    stack.weather.issueWarning();
    await open('/radar');
    await loaded(page);
    await expectAccessible(page);
    await button(page, /^Radar source/).click();
    await expect(page.getByRole('radio')).toHaveCount(4);
    await expectAccessible(page);
  });
}
