import type { Units } from '@/core/units';

/** A stretch of the legend. The radar service paints its own tiles, so the colours are its own. */
export interface Band {
  label: string;
  colors: readonly string[];
}

export interface Legend {
  bands: readonly Band[];
  /** The legend in a sentence, for a screen reader. */
  says: string;
}

/** Nine colours, from about 10 to 70 dBZ. */
export const STRENGTH_LEGEND: Legend = {
  says: 'Blue and green are light, dark green and yellow moderate, orange and red heavy, purple extreme',
  bands: [
    { label: 'Light', colors: ['#5695C1', '#54CFAA', '#12D61D'] },
    { label: 'Moderate', colors: ['#0A780D', '#FADF00'] },
    { label: 'Heavy', colors: ['#F5B214', '#DC0606'] },
    { label: 'Extreme', colors: ['#E993FD', '#8D00EC'] },
  ],
};

export const KIND_COLORS = {
  coolRain: '#6EFFFF',
  warmRain: '#0450A4',
  showers: '#FF3232',
  tropicalRain: '#00F900',
  tropicalShowers: '#009700',
  snow: '#C8C8C8',
  hail: '#960096',
};

export const KIND_LEGEND: Legend = {
  says: 'Blue is steady rain, red showers, green tropical rain, gray snow, purple hail',
  bands: [
    { label: 'Rain', colors: [KIND_COLORS.coolRain, KIND_COLORS.warmRain] },
    { label: 'Showers', colors: [KIND_COLORS.showers] },
    { label: 'Tropical', colors: [KIND_COLORS.tropicalRain, KIND_COLORS.tropicalShowers] },
    { label: 'Snow', colors: [KIND_COLORS.snow] },
    { label: 'Hail', colors: [KIND_COLORS.hail] },
  ],
};

/** One hue for each 10,000 feet (3 km), brightening with height. */
export const HEIGHT_COLORS = [
  ['#49B7B9', '#07F9FD'],
  ['#020080', '#0200FC'],
  ['#018001', '#02FB02'],
  ['#807D01', '#FAF602'],
  ['#810000', '#F50000'],
  ['#C0C0C0', '#F7F7F7'],
  ['#DC00E0'],
];

export function heightLegend({ distance }: Units): Legend {
  const { step, suffix, unit, spoken } =
    distance === 'km'
      ? { step: 3, suffix: '', unit: 'km', spoken: '3 kilometers' }
      : { step: 10, suffix: 'k', unit: 'ft', spoken: '10,000 feet' };
  return {
    says: `From lowest to highest, in steps of ${spoken}: cyan, blue, green, yellow, red, white, purple`,
    bands: HEIGHT_COLORS.map((colors, index) => {
      const floor = index === 0 ? '0' : `${index * step}${suffix}`;
      return { colors, label: index === HEIGHT_COLORS.length - 1 ? `${floor} ${unit}` : floor };
    }),
  };
}
