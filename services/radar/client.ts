import type { AxiosResponse } from 'axios';

import { Failure } from '@/core/failure';
import { thinnedTimes, type Frame } from '@/core/radar/frames';
import type { RadarRegion } from '@/core/radar/regions';
import { chosenSource, RADAR_SOURCES, TILE_SIZE, type RadarSource } from '@/core/radar/sources';
import { toIso } from '@/core/time/durations';
import { createHttp, type HttpSettings } from '@/services/http';

import { readFrameTimes } from './capabilities';

export const RADAR_URL = 'https://opengeo.ncep.noaa.gov/geoserver';

export interface RadarLoop {
  /** The sources that the region has frames for. */
  offered: readonly RadarSource[];
  source: RadarSource;
  /** Oldest first. */
  frames: readonly Frame[];
}

export interface RadarService {
  /** Rejects with a `Failure` unless the service both lists frames and draws the newest. */
  loop(region: RadarRegion, sourceId: string): Promise<RadarLoop>;
}

const MAP_TILE = 'crs=EPSG:3857&bbox={minX},{minY},{maxX},{maxY}';

const layerName = (region: RadarRegion, { product }: RadarSource): string =>
  `${region.id}_${product}`;

const requestPath = (region: RadarRegion, request: string): string =>
  `/${region.id}/ows?service=WMS&version=1.3.0&request=${request}`;

function picturePath(region: RadarRegion, source: RadarSource, time: number, area: string): string {
  return [
    requestPath(region, 'GetMap'),
    `layers=${layerName(region, source)}&styles=`,
    area,
    `width=${TILE_SIZE}&height=${TILE_SIZE}&format=image/png&transparent=true`,
    `time=${toIso(time)}`,
  ].join('&');
}

/** One square degree in the middle of the region, which is little work to draw. */
function testTile({ bounds: [west, south, east, north] }: RadarRegion): string {
  const [lon, lat] = [(west + east) / 2, (south + north) / 2];
  return `crs=CRS:84&bbox=${lon},${lat},${lon + 1},${lat + 1}`;
}

// A WMS reports its own errors as XML with a 200, so the status alone proves nothing.
const isWholeListing = ({ status, data }: AxiosResponse): boolean =>
  status === 200 && String(data).includes('</WMS_Capabilities>');
const isPicture = ({ status, headers }: AxiosResponse): boolean =>
  status === 200 && String(headers['content-type']).startsWith('image/png');

/** The National Weather Service's radar mosaics, over WMS. */
export function createRadarClient(settings: HttpSettings): RadarService {
  const listings = createHttp(settings, isWholeListing);
  const pictures = createHttp(settings, isPicture);

  async function fetchLoop(region: RadarRegion, sourceId: string): Promise<RadarLoop> {
    const listing = await listings.get<string>(requestPath(region, 'GetCapabilities'));
    const timesByLayer = readFrameTimes(listing.data);
    const timesOf = (each: RadarSource): number[] => timesByLayer[layerName(region, each)] ?? [];
    const offered = RADAR_SOURCES.filter((each) => timesOf(each).length > 0);
    const source = chosenSource(sourceId, offered);
    const times = thinnedTimes(timesOf(source));
    const newest = times.at(-1);
    if (newest === undefined) throw new Error('No frames are listed');

    // A phone's map never reports a failed tile, and a map without tiles looks like a dry day.
    await pictures.get(picturePath(region, source, newest, testTile(region)), {
      responseType: 'arraybuffer',
    });
    const frames = times.map((time) => ({
      time,
      template: pictures.getUri({ url: picturePath(region, source, time, MAP_TILE) }),
    }));
    return { offered, source, frames };
  }

  return {
    loop: (region, sourceId) =>
      fetchLoop(region, sourceId).catch(() => {
        throw new Failure(settings.isOnline?.() === false ? 'offline' : 'sourceDown');
      }),
  };
}
