import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { ACCENTS, GROUNDS } from '@/components/ui/tokens';

interface Icon {
  pixels: number;
  /** How much of the width the mark takes. */
  share: number;
  ink: string;
  accent: string;
  ground?: string;
}

const onDark = { ink: GROUNDS.dark.ink, accent: ACCENTS.amber.dark };
const onLight = { ink: GROUNDS.light.ink, accent: ACCENTS.amber.light };

const ICONS: Record<string, Icon> = {
  icon: { ...onDark, pixels: 1024, share: 0.64, ground: GROUNDS.dark.paper },
  // Launchers crop to the middle 61%.
  'adaptive-icon': { ...onDark, pixels: 1024, share: 0.46 },
  // Android keeps only its outline.
  'notification-icon': { ...onDark, pixels: 96, share: 0.92, accent: onDark.ink },
  'splash-dark': { ...onDark, pixels: 512, share: 0.66 },
  'splash-light': { ...onLight, pixels: 512, share: 0.66 },
  favicon: { ...onDark, pixels: 48, share: 0.84, ground: GROUNDS.dark.paper },
};

const mark = readFileSync('assets/mark.svg', 'utf8');

for (const [name, { pixels, share, ink, accent, ground }] of Object.entries(ICONS)) {
  const side = 100 / share;
  const corner = (100 - side) / 2;
  const svg = mark
    .replace('viewBox="0 0 100 100"', `viewBox="${corner} ${corner} ${side} ${side}"`)
    .replace('currentColor', ink)
    .replace(onDark.accent, accent);
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: pixels }, background: ground });
  writeFileSync(`assets/${name}.png`, picture.render().asPng());
}
