import { z } from 'zod';

export const categorySchema = z.enum(['tornado', 'storm', 'flood', 'freeze', 'heat', 'other']);
export type Category = z.infer<typeof categorySchema>;

/** Whole names without their last word: substrings would file Freezing Spray under freeze. */
const HAZARDS: Record<Exclude<Category, 'other'>, string[]> = {
  tornado: ['Tornado'],
  storm: [
    'Blizzard',
    'Blowing Dust',
    'Dust Storm',
    'Extreme Wind',
    'Gale',
    'High Wind',
    'Hurricane',
    'Hurricane Force Wind',
    'Ice Storm',
    'Lake Effect Snow',
    'Severe Thunderstorm',
    'Severe Weather',
    'Snow Squall',
    'Special Marine',
    'Special Weather',
    'Storm',
    'Tropical Cyclone Local',
    'Tropical Storm',
    'Typhoon',
    'Wind',
    'Winter Storm',
    'Winter Weather',
  ],
  flood: ['Coastal Flood', 'Flash Flood', 'Flood', 'Lakeshore Flood', 'Storm Surge', 'Tsunami'],
  freeze: ['Cold Weather', 'Extreme Cold', 'Freeze', 'Frost', 'Hard Freeze', 'Wind Chill'],
  heat: ['Excessive Heat', 'Extreme Heat', 'Heat'],
};

export function categoryOf(event: string): Category {
  const hazard = event.replace(/ (Warning|Watch|Advisory|Statement)$/, '');
  return (
    categorySchema.options.find((each) => each !== 'other' && HAZARDS[each].includes(hazard)) ??
    'other'
  );
}

const CIVIL_EMERGENCIES = [
  'Evacuation Immediate',
  'Civil Emergency Message',
  'Local Area Emergency',
];

export function isWarning(event: string): boolean {
  return event.endsWith(' Warning') || CIVIL_EMERGENCIES.includes(event);
}
