import { TIER_LIMITS, type Tier } from './tiers';

export function hasRoomForPlace(tier: Tier, held: number): boolean {
  return held < TIER_LIMITS[tier].places;
}

/** "1 of 2 used", or after a downgrade "2 of 4 active". */
export function placeRoomWords(tier: Tier, held: number): string {
  const allowed = TIER_LIMITS[tier].places;
  return held > allowed ? `${allowed} of ${held} active` : `${held} of ${allowed} used`;
}
