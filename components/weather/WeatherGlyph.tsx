import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import { useTheme, type Tone } from '@/components/ui/theme';

/** Code points in Erik Flowers' Weather Icons font. */
const GLYPHS = {
  sun: 0xf00d,
  moon: 0xf02e,
  sunAndCloud: 0xf002,
  moonAndCloud: 0xf086,
  cloud: 0xf041,
  clouds: 0xf013,
  sunAndShowers: 0xf009,
  moonAndShowers: 0xf029,
  rain: 0xf019,
  snow: 0xf01b,
  sleet: 0xf0b5,
  freezingRain: 0xf017,
  thunderstorm: 0xf01e,
  lightning: 0xf016,
  fog: 0xf014,
  smoke: 0xf062,
  dust: 0xf063,
  haze: 0xf0b6,
  wind: 0xf050,
  thermometer: 0xf055,
  sunrise: 0xf051,
  sunset: 0xf052,
};
export type GlyphName = keyof typeof GLYPHS;

const Glyph = createIconSet(
  GLYPHS,
  'weathericons',
  require('weathericons/font/weathericons-regular-webfont.ttf'),
);

export const WEATHER_FONT = Glyph.font;

/** The glyphs are wider and taller than their font size, and differ: each gets the same box. */
const BOX = 1.45;

export interface GlyphProps {
  size: number;
  tone?: Tone;
}

export function WeatherGlyph({
  name,
  size,
  tone = 'ink',
}: GlyphProps & { name: GlyphName }): ReactNode {
  const { colors } = useTheme();
  const box = Math.round(size * BOX);
  return (
    <Glyph
      name={name}
      size={size}
      color={colors[tone]}
      style={{ width: box, lineHeight: box, textAlign: 'center' }}
      aria-hidden
    />
  );
}
