import { PNG } from 'pngjs';

import { HEIGHT_COLORS, KIND_COLORS, STRENGTH_LEGEND } from '@/core/radar/legends';
import { TILE_SIZE } from '@/core/radar/sources';

const STRONGEST_DBZ = 90;
const STRENGTHS = STRENGTH_LEGEND.bands.flatMap(({ colors }) => colors);
const { coolRain, warmRain, showers, hail } = KIND_COLORS;

interface Scale {
  /** The weakest echo that is drawn, and how many dBZ each colour covers. */
  from: number;
  step: number;
  /** How far each colour shades into the next, from 0 to 1. */
  blend?: number;
}

/** The RGBA of each whole dBZ. */
function palette(colors: readonly string[], { from, step, blend = 0 }: Scale): number[] {
  const channelsAt = (level: number): Buffer =>
    Buffer.from(`${colors[Math.min(Math.floor(level), colors.length - 1)]?.slice(1)}FF`, 'hex');
  return Array.from({ length: STRONGEST_DBZ }, (_, dbz) => {
    if (dbz < from) return 0;
    const level = (dbz - from) / step;
    const next = channelsAt(level + 1);
    const shade = channelsAt(level).map(
      (value, channel) => value + ((next[channel] ?? value) - value) * blend * (level % 1),
    );
    return Buffer.from(shade).readUInt32BE();
  });
}

const PALETTES: Record<string, number[]> = {
  bref_qcd: palette(STRENGTHS, { from: 9, step: 7, blend: 0.4 }),
  cref_qcd: palette(STRENGTHS, { from: 3, step: 7, blend: 0.4 }),
  pcpn_typ: palette([coolRain, warmRain, warmRain, showers, showers, hail], { from: 7, step: 10 }),
  neet_v18: palette(HEIGHT_COLORS.flat().slice(1), { from: 14, step: 6 }),
};

/** One product's picture of a tile's echoes, as a transparent PNG. */
export function drawTile(product: string, echoes: Float32Array): Buffer {
  const colors = PALETTES[product] ?? [];
  const png = new PNG({ width: TILE_SIZE, height: TILE_SIZE });
  echoes.forEach((dbz, pixel) => {
    if (dbz > 0) png.data.writeUInt32BE(colors[dbz | 0] ?? 0, pixel * 4);
  });
  // By default every filter is tried on every row, which costs more than drawing the tile.
  return PNG.sync.write(png, { filterType: 0, deflateLevel: 1, deflateStrategy: 0 });
}
