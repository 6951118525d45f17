import { PNG } from 'pngjs';

import { clamped } from '@/core/numbers';
import { HEIGHT_COLORS, KIND_COLORS, STRENGTH_LEGEND } from '@/core/radar/legends';
import { TILE_SIZE } from '@/core/radar/sources';

import { echoesOver, type Area } from './storms';

const WEAKEST_DBZ = 9;
const STRONGEST_DBZ = 90;
const STRENGTHS = STRENGTH_LEGEND.bands.flatMap(({ colors }) => colors);
const { coolRain, warmRain, showers, hail } = KIND_COLORS;

/** The RGBA of each whole dBZ, moving on one colour for each `step`. */
function palette(colors: readonly string[], step: number, boost = 0): number[] {
  return Array.from({ length: STRONGEST_DBZ }, (_, dbz) => {
    const level = Math.floor((dbz + boost - WEAKEST_DBZ) / step);
    const color = colors[clamped(level, -1, colors.length - 1)];
    return color ? parseInt(`${color.slice(1)}FF`, 16) : 0;
  });
}

const PALETTES: Record<string, number[]> = {
  bref_qcd: palette(STRENGTHS, 7),
  cref_qcd: palette(STRENGTHS, 6.5, 6),
  pcpn_typ: palette([coolRain, warmRain, warmRain, showers, showers, hail], 9),
  neet_v18: palette(HEIGHT_COLORS.flat().slice(1), 5.5, -4),
};

/** One product's picture of the sample storms, as a transparent PNG. */
export function drawTile(product: string, area: Area, time: number): Buffer {
  const colors = PALETTES[product] ?? [];
  const png = new PNG({ width: TILE_SIZE, height: TILE_SIZE });
  echoesOver(area, time).forEach((dbz, pixel) => {
    if (dbz > 0) png.data.writeUInt32BE(colors[dbz | 0] ?? 0, pixel * 4);
  });
  // By default every filter is tried on every row, which costs more than drawing the tile.
  return PNG.sync.write(png, { filterType: 0, deflateLevel: 1, deflateStrategy: 0 });
}
