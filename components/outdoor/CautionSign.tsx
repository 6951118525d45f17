import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { WeatherGlyph, type GlyphName, type GlyphProps } from '@/components/weather/WeatherGlyph';
import type { Caution } from '@/core/outdoor/cautions';

const GLYPHS: Record<Exclude<Caution['kind'], 'official'>, GlyphName> = {
  thunder: 'lightning',
  freezingRain: 'freezingRain',
  smoke: 'smoke',
  dust: 'dust',
  fog: 'fog',
  heat: 'thermometer',
  gusts: 'wind',
};

export function CautionSign({ caution, size, tone }: GlyphProps & { caution: Caution }): ReactNode {
  if (caution.kind === 'official')
    return <Icon name="warning-amber" size={size * 1.2} tone={tone} />;
  return <WeatherGlyph name={GLYPHS[caution.kind]} size={size} tone={tone} />;
}
