import { alea } from 'seedrandom';

// Looking Math up for every pixel is slow inside Jest's sandbox.
const { floor } = Math;

const SIDE = 128;
const LATTICE = Float32Array.from({ length: SIDE ** 2 }, alea('radar'));

const corner = (x: number, y: number): number =>
  LATTICE[(y & (SIDE - 1)) * SIDE + (x & (SIDE - 1))] ?? 0;

/** Smooth noise from −0.5 to 0.5, with features about one unit across. */
export function noise(x: number, y: number): number {
  const column = floor(x);
  const row = floor(y);
  const across = x - column;
  const below = corner(column, row) * (1 - across) + corner(column + 1, row) * across;
  const above = corner(column, row + 1) * (1 - across) + corner(column + 1, row + 1) * across;
  return below + (above - below) * (y - row) - 0.5;
}

/** Noise with ever finer detail on it. Each layer is turned, so that the lattice does not show. */
export function raggedNoise(x: number, y: number, layers: number): number {
  let sum = 0;
  for (let layer = 0, weight = 1; layer < layers; layer++, weight *= 0.6) {
    sum += weight * noise(x, y);
    const turned = 2.1 * x + 0.9 * y;
    y = 2.1 * y - 0.9 * x;
    x = turned;
  }
  return sum;
}
