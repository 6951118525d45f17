import type { ReactNode } from 'react';

import type { Sky } from '@/core/forecast/schema';
import { skyKind, type SkyKind } from '@/core/forecast/sky';

import { WeatherGlyph, type GlyphName, type GlyphProps } from './WeatherGlyph';

/** By day, and by night where that differs. */
const GLYPHS: Record<SkyKind | 'showers', [GlyphName, GlyphName?]> = {
  clear: ['sun', 'moon'],
  partly: ['sunAndCloud', 'moonAndCloud'],
  mostly: ['cloud'],
  overcast: ['clouds'],
  showers: ['sunAndShowers', 'moonAndShowers'],
  rain: ['rain'],
  snow: ['snow'],
  sleet: ['sleet'],
  freezingRain: ['freezingRain'],
  thunder: ['thunderstorm'],
  fog: ['fog'],
  smoke: ['smoke'],
  dust: ['dust'],
  haze: ['haze', 'fog'],
};

/** An hour's or a day's weather. An unknown sky keeps its room and shows nothing. */
export function SkyIcon({
  sky,
  sunUp,
  size,
  tone,
}: GlyphProps & { sky: Sky; sunUp: boolean }): ReactNode {
  const kind = skyKind(sky);
  const isPassing = kind === 'rain' && sky.weather?.every(({ slight }) => slight);
  const [day, night = day] = GLYPHS[isPassing ? 'showers' : (kind ?? 'mostly')];
  return <WeatherGlyph name={sunUp ? day : night} size={size} tone={kind ? tone : 'paper'} />;
}
