import { TIER_LIMITS, tierAllowing, type Tier } from './tiers';

/** Whether one more place fits the tier, needs a higher one, or fits none. */
export type PlaceRoom = 'open' | 'needsPlan' | 'full';

export function placeRoom(tier: Tier, held: number): PlaceRoom {
  if (held < TIER_LIMITS[tier].places) return 'open';
  return tierAllowing('places', held + 1) ? 'needsPlan' : 'full';
}
