import fc from 'fast-check';

import { anAlert, aPlace } from '@/dev/samples';

import {
  hasChoice,
  stillToChoose,
  stoppedWords,
  tierChangeNews,
  toggleKept,
  withKept,
  type Holdings,
} from './downgrade';
import { activeIds, type Tier } from './tiers';

const [home, garden, cabin] = [aPlace(), aPlace(), aPlace()];
const places = [home, garden, cabin];
const alerts = [cabin, home, garden, home].map((place) => anAlert(place));
const on = (tier: Tier): Holdings => ({ tier, places, alerts });

test('what a tier stops is counted', () => {
  expect(stoppedWords(on('advanced'))).toBeNull();
  expect(stoppedWords(on('basic'))).toBe(
    '2 custom alerts are suspended and 1 location is read-only.',
  );
});

test('one place on the free tier leaves nothing to choose', () => {
  expect(hasChoice({ tier: 'free', places: [home], alerts: [anAlert(home)] })).toBe(false);
  expect(hasChoice(on('free'))).toBe(true);
});

test('a change of tier is news only if it stops or restores something', () => {
  expect(tierChangeNews(on('free'), 'advanced')).toMatchObject({
    title: 'Your plan has ended',
    needsRemedy: true,
  });
  expect(tierChangeNews(on('advanced'), 'free')).toMatchObject({
    body: 'Everything is active again.',
    needsRemedy: false,
  });
  expect(tierChangeNews({ tier: 'basic', places: [home], alerts: [] }, 'free')).toBeNull();
});

test('at the limit a place takes over from the one chosen first, whose alerts leave with it', () => {
  const chosen = toggleKept(on('basic'), activeIds('basic', places, alerts), 'places', cabin.id);
  expect(chosen).toEqual({
    places: new Set([garden.id, cabin.id]),
    alerts: new Set([alerts[0].id, alerts[2].id]),
  });
});

test('a choice can be saved exactly when it is what would then be active', () => {
  const taps = fc.array(fc.constantFrom(...places, ...alerts));
  const property = fc.property(fc.constantFrom<Tier>('free', 'basic'), taps, (tier, tapped) => {
    let chosen = activeIds(tier, places, alerts);
    for (const item of tapped) {
      const isAlert = 'locationId' in item;
      if (isAlert && !chosen.places.has(item.locationId)) continue;
      chosen = toggleKept(on(tier), chosen, isAlert ? 'alerts' : 'places', item.id);
    }
    const saved = activeIds(tier, withKept(places, chosen.places), withKept(alerts, chosen.alerts));
    if (stillToChoose(on(tier), chosen) === null) expect(saved).toEqual(chosen);
    else expect(saved).not.toEqual(chosen);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
