import { alea } from 'seedrandom';

import { TILE_SIZE } from '@/core/radar/sources';
import { HOUR } from '@/core/time/durations';

import type { Area, Spot } from './mercator';
import { noise, raggedNoise } from './noise';

/** A severe storm, where it is at one moment. */
export interface Sighting {
  spot: Spot;
  time: number;
}

/** A thunderstorm's core. Its position is in the moving air, in which it stands still. */
interface Core {
  x: number;
  y: number;
  radius: number;
  /** In dBZ. */
  peak: number;
}

// Looking Math up for every pixel is slow inside Jest's sandbox.
const { abs, cos, floor, max, min, sin, sqrt, tanh } = Math;

/** One row of cores in each square of this side, so that some are near any place. */
const SPACING = 240;
const WIND_PER_HOUR = { east: 52, north: 18 };
/** The mosaic's cells, which show as blocks close in. */
const GRAIN = 1.2;
/** How many radii a core's rain blows downwind. */
const PLUME = 2.4;

const inTheAir = ([x, y]: Spot, hours: number): Spot => [
  x - hours * WIND_PER_HOUR.east,
  y - hours * WIND_PER_HOUR.north,
];

/** From 0 in fair weather to 1 along a front. Fronts run from south-west to north-east. */
function unrest(x: number, y: number): number {
  const front = sin((x - 0.6 * y) / 170 + 5 * noise(x / 900, y / 900));
  return max(0, min(1, 0.3 + 0.42 * front + noise(x / 600, y / 600)));
}

/** A lone shower or two in fair weather, a squall line along a front. Each grows and fades. */
function coresIn(column: number, row: number, hours: number): Core[] {
  const random = alea(`${column},${row}`);
  const x = (column + random()) * SPACING;
  const y = (row + random()) * SPACING;
  const heading = 0.8 + 0.6 * random();
  const vigor = unrest(x, y);
  const count = 2 + floor(7 * vigor + 2 * random());
  return Array.from({ length: count }, (_, index) => {
    const along = (index - count / 2 + random()) * (44 - 22 * vigor);
    const bow = along ** 2 / 400 + (50 - 40 * vigor) * random();
    return {
      x: x + along * cos(heading) - bow,
      y: y + along * sin(heading),
      radius: (11 + 23 * vigor) * (0.6 + 0.8 * random()),
      peak: 40 + 17 * vigor + 12 * random() + 7 * sin(2 * hours + 7 * random()),
    };
  });
}

/** Steep on the side that feeds the storm, and trailing away downwind. */
function coreEcho(core: Core, x: number, y: number, hours: number): number {
  const east = (x - core.x) / core.radius;
  const north = (y - core.y) / core.radius;
  const downwind = 0.8 * east + 0.6 * north;
  const across = 0.8 * north - 0.6 * east;
  const along = downwind > 0 ? downwind / PLUME : downwind;
  const aside = across > 0 ? across / 1.4 : across * 1.3;
  const outward = sqrt(along * along + aside * aside);
  if (outward > 1.3) return 0;
  return core.peak * (1 - outward ** 0.8 + 0.3 * raggedNoise(x / 13, y / 13 + hours, 2));
}

/** Sheets of steady rain along a front, which break up into streaks away from it. */
function sheetEcho(x: number, y: number, hours: number): number {
  const lift = unrest(x + 50, y);
  if (lift === 0) return 0;
  const streaks = raggedNoise((x + y) / 260 + hours / 9, (y - x) / 130, 5);
  return 36 * min(1, 5 * lift) * tanh(2 * (0.9 * lift + 1.1 * streaks - 0.54));
}

/** The echo at each pixel of a tile in dBZ, row by row from the north-west. */
export function echoesOver(area: Area, time: number, severe: readonly Sighting[]): Float32Array {
  const hours = time / HOUR;
  const [west, south] = inTheAir([area[0], area[1]], hours);
  const [east, north] = inTheAir([area[2], area[3]], hours);

  const cores = severe.map((sighting): Core => {
    const [x, y] = inTheAir(sighting.spot, sighting.time / HOUR);
    return { x, y, radius: 38, peak: 74 };
  });
  for (let row = floor(south / SPACING) - 1; row <= north / SPACING + 1; row++) {
    for (let column = floor(west / SPACING) - 1; column <= east / SPACING + 1; column++) {
      cores.push(...coresIn(column, row, hours));
    }
  }

  const cellAt = (from: number, to: number, pixel: number): number =>
    GRAIN * floor((from + ((to - from) * pixel) / TILE_SIZE) / GRAIN);
  const echoes = new Float32Array(TILE_SIZE ** 2);
  for (let row = 0; row < TILE_SIZE; row++) {
    const y = cellAt(north, south, row);
    const near = cores.filter((core) => abs(core.y - y) < 3 * core.radius);
    for (let column = 0; column < TILE_SIZE; column++) {
      const x = cellAt(west, east, column);
      let echo = sheetEcho(x, y, hours);
      for (const core of near) {
        if (abs(core.x - x) < 3 * core.radius) echo = max(echo, coreEcho(core, x, y, hours));
      }
      if (echo > 0) echoes[row * TILE_SIZE + column] = echo + 6 * raggedNoise(x / 5, y / 5, 2);
    }
  }
  return echoes;
}
