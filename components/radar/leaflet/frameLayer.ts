import * as L from 'leaflet';

import type { RadarMapProps } from '@/components/radar/mapContract';
import { TILE_SIZE } from '@/core/radar/sources';

const HALF_WORLD_METRES = 20037508.342789244;
const RETRIES = 2;

/** One frame's tiles, from the same template that a phone's map fills in. */
export class FrameLayer extends L.TileLayer {
  private hasGap = false;
  private failedTries = 0;

  constructor(
    private readonly template: string,
    private readonly reports: Pick<RadarMapProps, 'onBusy' | 'onFailure'>,
  ) {
    super(template, { tileSize: TILE_SIZE });
    this.on({
      loading: () => reports.onBusy(true),
      tileerror: () => (this.hasGap = true),
      load: () => this.settle(),
      remove: () => reports.onBusy(isLoading(this._map)),
    });
  }

  override getTileUrl({ x, y, z }: L.Coords): string {
    const side = (2 * HALF_WORLD_METRES) / 2 ** z;
    const minX = x * side - HALF_WORLD_METRES;
    const maxY = HALF_WORLD_METRES - y * side;
    return L.Util.template(this.template, { minX, minY: maxY - side, maxX: minX + side, maxY });
  }

  /** A missing tile would look like dry weather, so a frame is either whole or a failure. */
  private settle(): void {
    this.failedTries = this.hasGap ? this.failedTries + 1 : 0;
    this.hasGap = false;
    if (this.failedTries > RETRIES) this.reports.onFailure('tilesDown');
    else if (this.failedTries > 0) this.redraw();
    else this.reports.onBusy(isLoading(this._map));
  }
}

function isLoading(map: L.Map): boolean {
  let loading = false;
  map.eachLayer((layer) => (loading ||= layer instanceof FrameLayer && layer.isLoading()));
  return loading;
}
