import { z } from 'zod';

import { RADAR_SOURCES } from '@/core/radar/sources';
import { validItems } from '@/core/schemas';
import { MINUTE, SECOND } from '@/core/time/durations';
import type { SampleWeather } from '@/dev/weather/sampleWeather';

import { spotAt } from './mercator';
import type { Sighting } from './storms';

const FRAME_COUNT = 60;
const FRAME_GAP = 2 * MINUTE;

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The middle of a warning's polygon, as the warning is sent. */
const sightingSchema = z
  .object({
    geometry: z.object({ coordinates: z.tuple([z.array(z.tuple([z.number(), z.number()]))]) }),
    properties: z.object({ sent: z.string() }),
  })
  .transform(({ geometry, properties }): Sighting => {
    const [ring] = geometry.coordinates;
    const spot = spotAt(mean(ring.map(([lon]) => lon)), mean(ring.map(([, lat]) => lat)));
    return { spot, time: Date.parse(properties.sent) };
  });

export type RadarFault = 'frames' | 'tiles';

/** The radar that the stand-in serves, which tests and the control page change. */
export class SampleRadar {
  /** Which of its two answers fails. */
  fault: RadarFault | null = null;
  /** How long ago it stopped adding frames. */
  delayMs = 0;
  /** The query of every request so far. */
  requests: Record<string, string | undefined>[] = [];

  constructor(private readonly weather: SampleWeather) {}

  /** Only the lower 48 are known to have every product, so the other regions list fewer. */
  layersOf(region: string): string[] {
    const sources = region === 'conus' ? RADAR_SOURCES : RADAR_SOURCES.slice(0, 2);
    return sources.map(({ product }) => `${region}_${product}`);
  }

  /** Each sample warning has the storm that it warns of. */
  severeStorms(): Sighting[] {
    return validItems(sightingSchema).parse(this.weather.alerts);
  }

  /** Two hours of scans, unevenly spaced as the real ones are. */
  times(): number[] {
    const next = Math.floor((this.weather.now() - this.delayMs) / FRAME_GAP);
    return Array.from({ length: FRAME_COUNT }, (_, index) => {
      const scan = next - FRAME_COUNT + index;
      return scan * FRAME_GAP + ((scan * 7) % 25) * SECOND;
    });
  }
}
