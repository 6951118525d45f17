import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';

import type { Position } from '@/core/places';
import { answerWith, FAULTS } from '@/dev/weather/faults';
import { sendGeoJson } from '@/dev/weather/routes';

/** A folder of recorded NWS responses for one place. */
export interface Recording {
  position: Position;
  /** The moment to replay. */
  at: number;
  routes: FastifyPluginAsync;
}

const FILES = {
  '/points/:point': 'points.json',
  '/gridpoints/:office/:cell': 'grid.json',
  '/gridpoints/:office/:cell/forecast': 'forecast.json',
  '/gridpoints/:office/:cell/forecast/hourly': 'hourly.json',
};

const pointGeometry = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
});
const dated = z.object({
  properties: z.object({
    updateTime: z.string(),
    periods: z.array(z.object({ startTime: z.string() })).optional(),
  }),
});

export function openRecording(folder: string, atIso?: string): Recording {
  function read(name: string): unknown {
    // npm runs scripts in the package's folder, and keeps the caller's in INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '.', folder, name);
    return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : undefined;
  }

  const point = pointGeometry.safeParse(read('points.json')).data;
  if (!point) throw new Error(`${folder} has no readable points.json`);
  const [lon, lat] = point.geometry.coordinates;

  const first = dated.safeParse(read('hourly.json') ?? read('forecast.json') ?? read('grid.json'))
    .data?.properties;
  const at = Date.parse(atIso ?? first?.periods?.[0]?.startTime ?? first?.updateTime ?? '');
  if (Number.isNaN(at))
    throw new Error('Give --at as an ISO 8601 time, such as 2024-05-21T19:34:13Z');

  const routes: FastifyPluginAsync = async (app) => {
    for (const [route, name] of Object.entries(FILES)) {
      const body = read(name);
      app.get(route, async (_request, reply) =>
        body ? sendGeoJson(reply, body) : answerWith(reply, FAULTS[404]),
      );
    }
    app.get('/alerts/active', async (_request, reply) =>
      sendGeoJson(reply, read('alerts.json') ?? { features: [] }),
    );
  };
  return { position: { lat, lon }, at, routes };
}
