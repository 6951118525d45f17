import type { CustomAlert } from './alerts/schema';
import type { Place } from './places';
import { planName } from './planWords';
import { counted, joined } from './text';
import {
  activeIds,
  TIER_LIMITS,
  tierSchema,
  type ActiveIds,
  type Tier,
  type TierLimits,
} from './tiers';

/** What a user has, and the tier that it must fit. */
export interface Holdings {
  tier: Tier;
  places: readonly Place[];
  alerts: readonly CustomAlert[];
}

export function isLowerTier(tier: Tier, than: Tier): boolean {
  return tierSchema.options.indexOf(tier) < tierSchema.options.indexOf(than);
}

/** "2 custom alerts are suspended and 1 location is read-only.", or null when everything fits. */
export function stoppedWords({ tier, places, alerts }: Holdings): string | null {
  const active = activeIds(tier, places, alerts);
  const clause = (count: number, noun: string, state: string): string | false =>
    count > 0 && `${counted(count, noun)} ${count === 1 ? 'is' : 'are'} ${state}`;
  const words = joined(
    [
      clause(alerts.length - active.alerts.size, 'custom alert', 'suspended'),
      clause(places.length - active.places.size, 'location', 'read-only'),
    ],
    ' and ',
  );
  return words ? `${words}.` : null;
}

/** False when only a plan can help, as on the free tier with a single place. */
export function hasChoice({ tier, places, alerts }: Holdings): boolean {
  const limits = TIER_LIMITS[tier];
  return places.length > limits.places || (limits.alerts > 0 && alerts.length > limits.alerts);
}

export function remedyWords(holdings: Holdings): string {
  const step = hasChoice(holdings) ? 'Choose what stays active' : 'Renew to bring your alerts back';
  return `Nothing was deleted. ${step}.`;
}

/** Null for a change that neither stops nor restores anything. */
export function tierChangeNews(
  holdings: Holdings,
  before: Tier,
): { title: string; body: string; needsRemedy: boolean } | null {
  const { tier } = holdings;
  const title = tier === 'free' ? 'Your plan has ended' : `Your plan is now ${planName(tier)}`;
  if (stoppedWords(holdings)) return { title, body: remedyWords(holdings), needsRemedy: true };
  if (!stoppedWords({ ...holdings, tier: before })) return null;
  return { title, body: 'Everything is active again.', needsRemedy: false };
}

export function withKept<Item extends { id: string }>(
  items: readonly Item[],
  ids: ReadonlySet<string>,
): Item[] {
  return items.map((item) => ({ ...item, kept: ids.has(item.id) }));
}

/** Switches one place or alert. At the limit it takes over from the one chosen longest ago. */
export function toggleKept(
  { tier, places, alerts }: Holdings,
  chosen: ActiveIds,
  kind: keyof TierLimits,
  id: string,
): ActiveIds {
  const others = [...chosen[kind]].filter((each) => each !== id);
  const wanted = chosen[kind].has(id) ? others : [...others, id];
  const ids = new Set(wanted.slice(Math.max(0, wanted.length - TIER_LIMITS[tier][kind])));
  if (kind === 'alerts') return { ...chosen, alerts: ids };

  // Alerts leave with their place, and the oldest on the kept places fill their room.
  const keptPlaces = places.filter((place) => ids.has(place.id));
  return { ...activeIds(tier, keptPlaces, withKept(alerts, chosen.alerts)), places: ids };
}

/** "Choose 1 more location". Room left empty would go to the oldest, which the user turned down. */
export function stillToChoose(
  { tier, places, alerts }: Holdings,
  chosen: ActiveIds,
): string | null {
  const active = activeIds(tier, withKept(places, chosen.places), alerts);
  const placesShort = active.places.size - chosen.places.size;
  const alertsShort = active.alerts.size - chosen.alerts.size;
  if (placesShort > 0) return `Choose ${counted(placesShort, 'more location')}`;
  return alertsShort > 0 ? `Choose ${counted(alertsShort, 'more alert')}` : null;
}
