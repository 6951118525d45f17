import { RADAR_SOURCES } from '@/core/radar/sources';
import { MINUTE, SECOND } from '@/core/time/durations';

const FRAME_COUNT = 60;
const FRAME_GAP = 2 * MINUTE;

export type RadarFault = 'frames' | 'tiles';

/** The radar that the stand-in serves, which tests and the control page change. */
export class SampleRadar {
  /** Which of its two answers fails. */
  fault: RadarFault | null = null;
  /** How long ago it stopped adding frames. */
  delayMs = 0;
  /** The query of every request so far. */
  requests: Record<string, string | undefined>[] = [];

  constructor(private readonly now: () => number) {}

  /** Only the lower 48 are known to have every product, so the other regions list fewer. */
  layersOf(region: string): string[] {
    const sources = region === 'conus' ? RADAR_SOURCES : RADAR_SOURCES.slice(0, 2);
    return sources.map(({ product }) => `${region}_${product}`);
  }

  /** Two hours of scans, unevenly spaced as the real ones are. */
  times(): number[] {
    const next = Math.floor((this.now() - this.delayMs) / FRAME_GAP);
    return Array.from({ length: FRAME_COUNT }, (_, index) => {
      const scan = next - FRAME_COUNT + index;
      return scan * FRAME_GAP + ((scan * 7) % 25) * SECOND;
    });
  }
}
