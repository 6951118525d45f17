import { alea } from 'seedrandom';

import { TILE_SIZE } from '@/core/radar/sources';
import { HOUR } from '@/core/time/durations';

/** West, south, east and north, in kilometres of the Mercator map. */
export type Area = readonly [number, number, number, number];

/** An oval of echo, leaning north-east. */
interface Cell {
  x: number;
  y: number;
  radius: number;
  /** In dBZ. */
  peak: number;
}

// Looking Math up for every pixel is slow inside Jest's sandbox.
const { ceil, cos, floor, max, min, sin, sqrt } = Math;

/** One line of storms in each square of this side, so that a phone's view always holds some. */
const SPACING = 300;
const DRIFT_PER_HOUR = { east: 52, north: 18 };
const NOISE_SIDE = 64;
const NOISE = Float32Array.from({ length: NOISE_SIDE ** 2 }, alea('radar'));

const noiseAt = (x: number, y: number): number =>
  NOISE[(y & (NOISE_SIDE - 1)) * NOISE_SIDE + (x & (NOISE_SIDE - 1))] ?? 0;

/** Smooth noise from −0.5 to 0.5. */
function noise(x: number, y: number): number {
  const column = floor(x);
  const row = floor(y);
  const across = x - column;
  const below = noiseAt(column, row) * (1 - across) + noiseAt(column + 1, row) * across;
  const above = noiseAt(column, row + 1) * (1 - across) + noiseAt(column + 1, row + 1) * across;
  return below + (above - below) * (y - row) - 0.5;
}

/** A few cores in a row, each growing and fading, with lighter rain trailing them. */
function stormLine(column: number, row: number, hours: number): Cell[] {
  const random = alea(`${column},${row}`);
  const x = (column + 0.15 + 0.7 * random()) * SPACING;
  const y = (row + 0.15 + 0.7 * random()) * SPACING;
  const heading = 0.7 + 0.8 * random();
  const count = 2 + floor(4 * random());
  const vigor = 0.7 + 0.08 * count;
  const cores = Array.from({ length: count }, (_, index) => {
    const along = (index - count / 2 + random()) * 40;
    return {
      x: x + along * cos(heading),
      y: y + along * sin(heading),
      radius: 22 + 22 * random(),
      peak: vigor * (46 + 16 * random()) + 9 * sin(2 * hours + 7 * random()),
    };
  });
  return [{ x: x - 24, y: y + 14, radius: 22 * count, peak: 34 * vigor }, ...cores];
}

/** The echo at each pixel of a tile in dBZ, row by row from the north-west. */
export function echoesOver([west, south, east, north]: Area, time: number): Float32Array {
  const hours = time / HOUR;
  // The storms stand still while the tile slides the other way.
  const left = west - hours * DRIFT_PER_HOUR.east;
  const top = north - hours * DRIFT_PER_HOUR.north;
  const pixelWidth = (east - west) / TILE_SIZE;
  const pixelHeight = (north - south) / TILE_SIZE;
  const echoes = new Float32Array(TILE_SIZE ** 2);

  function draw({ x, y, radius, peak }: Cell): void {
    const reach = 1.2 * radius;
    const firstColumn = max(0, floor((x - reach - left) / pixelWidth));
    const endColumn = min(TILE_SIZE, ceil((x + reach - left) / pixelWidth));
    const endRow = min(TILE_SIZE, ceil((top - y + reach) / pixelHeight));
    for (let row = max(0, floor((top - y - reach) / pixelHeight)); row < endRow; row++) {
      for (let column = firstColumn; column < endColumn; column++) {
        const dx = (left + column * pixelWidth - x) / radius;
        const dy = (top - row * pixelHeight - y) / radius;
        const echo = peak * (1 - sqrt(1.4 * dx * dx + 0.9 * dy * dy - 0.8 * dx * dy));
        const pixel = row * TILE_SIZE + column;
        echoes[pixel] = max(echoes[pixel] ?? 0, echo);
      }
    }
  }

  const square = (kilometres: number): number => floor(kilometres / SPACING);
  for (let row = square(top - north + south) - 1; row <= square(top) + 1; row++) {
    for (let column = square(left) - 1; column <= square(left + east - west) + 1; column++) {
      stormLine(column, row, hours).forEach(draw);
    }
  }

  return echoes.map((echo, pixel) => {
    if (echo === 0) return 0;
    const x = left + (pixel % TILE_SIZE) * pixelWidth;
    const y = top - floor(pixel / TILE_SIZE) * pixelHeight;
    const ragged =
      16 * noise((x + y) / 24 + hours, (x - y) / 24) +
      11 * noise(x / 7, y / 7 - hours) +
      6 * noise(x / 2.5, y / 2.5);
    return echo + ragged * min(1, echo / 6);
  });
}
