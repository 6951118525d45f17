import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';

import { RADAR_REGIONS } from '@/core/radar/regions';
import { TILE_SIZE } from '@/core/radar/sources';
import { toIso } from '@/core/time/durations';

import { spotAt, type Area } from './mercator';
import type { SampleRadar } from './sampleRadar';
import { echoesOver } from './storms';
import { drawTile } from './tiles';

const MAP_EDGE_KM = 20038;

const edge = z.number();
const getMapSchema = z.object({
  request: z.literal('GetMap'),
  layers: z.string(),
  crs: z.enum(['EPSG:3857', 'CRS:84']),
  bbox: z
    .string()
    .transform((box) => box.split(',').map(Number))
    .pipe(z.tuple([edge, edge, edge, edge]))
    .refine(([west, south, east, north]) => west < east && south < north),
  width: z.literal(String(TILE_SIZE)),
  height: z.literal(String(TILE_SIZE)),
  format: z.literal('image/png'),
  time: z.iso.datetime().transform(Date.parse),
});

function areaOf({ crs, bbox: [west, south, east, north] }: z.infer<typeof getMapSchema>): Area {
  if (crs === 'EPSG:3857') return [west / 1000, south / 1000, east / 1000, north / 1000];
  return [...spotAt(west, south), ...spotAt(east, north)];
}

function capabilities(layers: string[], times: number[]): string {
  const listed = times.map((time) => toIso(time));
  const layer = (name: string): string => `
      <Layer queryable="1" opaque="0">
        <Name>${name}</Name>
        <Dimension name="time" default="${listed.at(-1)}" units="ISO8601" nearestValue="1">${listed.join()}</Dimension>
      </Layer>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms">
  <Capability>
    <Layer>
      <CRS>EPSG:3857</CRS>
      <CRS>CRS:84</CRS>${layers.map(layer).join('')}
    </Layer>
  </Capability>
</WMS_Capabilities>`;
}

/** A WMS sends this with a 200. */
const EXCEPTION = `<?xml version="1.0" encoding="UTF-8"?>
<ServiceExceptionReport version="1.3.0" xmlns="http://www.opengis.net/ogc">
  <ServiceException>The map could not be drawn</ServiceException>
</ServiceExceptionReport>`;

/** The radar service's WMS: its frame lists and its tiles. */
export function radarRoutes(radar: SampleRadar): FastifyPluginAsync {
  function tileFor(region: string, query: unknown): Buffer | null {
    const asked = getMapSchema.safeParse(query).data;
    if (!asked || !radar.layersOf(region).includes(asked.layers)) return null;
    const area = areaOf(asked);
    if (area.some((side) => Math.abs(side) > MAP_EDGE_KM)) return null;
    const miss = (time: number): number => Math.abs(time - asked.time);
    const nearest = radar.times().reduce((best, time) => (miss(time) < miss(best) ? time : best));
    const product = asked.layers.slice(region.length + 1);
    return drawTile(product, echoesOver(area, nearest, radar.severeStorms()));
  }

  return async (app) => {
    for (const { id } of RADAR_REGIONS) {
      app.get<{ Querystring: Record<string, string> }>(`/${id}/ows`, async ({ query }, reply) => {
        radar.requests.push(query);
        if (query.request === 'GetCapabilities') {
          return radar.fault === 'frames'
            ? reply.code(503).type('text/html').send('<h1>Service Unavailable</h1>')
            : reply.type('text/xml').send(capabilities(radar.layersOf(id), radar.times()));
        }
        const tile = radar.fault === 'tiles' ? null : tileFor(id, query);
        return reply.type(tile ? 'image/png' : 'text/xml').send(tile ?? EXCEPTION);
      });
    }
  };
}
