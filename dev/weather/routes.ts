import type { FastifyPluginAsync, FastifyReply } from 'fastify';

import { covers } from '@/core/hazards/coverage';
import { positionKey, positionSchema, type Position } from '@/core/places';
import { readHazards } from '@/services/nws/alerts';
import { zoneFromUrl } from '@/services/nws/point';

import { answerWith, problem } from './faults';
import { OFFICE, siteAt, siteOfCell, townNear, zoneUrlsAt } from './geography';
import { gridBody, utcStamp } from './gridBody';
import { dailyBody, hourlyBody } from './periodBodies';
import type { SampleWeather } from './sampleWeather';

/** The real service indents its JSON, which is most of its size. */
export function sendGeoJson(reply: FastifyReply, body: unknown): FastifyReply {
  return reply.type('application/geo+json').send(JSON.stringify(body, null, 2));
}

function readPosition(text: string): Position | undefined {
  const [lat, lon] = text.split(',').map(Number);
  return positionSchema.safeParse({ lat, lon }).data;
}

/** Serves sample weather in the shapes of api.weather.gov. */
export function weatherRoutes(weather: SampleWeather): FastifyPluginAsync {
  return async (app) => {
    app.addHook('onRequest', async (request, reply) => {
      const path = request.url.slice(app.prefix.length);
      weather.requests.push(path);
      await weather.released;
      if (!request.headers['user-agent']) return answerWith(reply, problem(403, 'NoUserAgent'));
      if (weather.fault?.paths.test(path)) return answerWith(reply, weather.fault.answer);
    });

    app.get<{ Params: { point: string } }>('/points/:point', async ({ params }, reply) => {
      const position = readPosition(params.point);
      const site = position && siteAt(position);
      if (!site) return answerWith(reply, problem(404, 'InvalidPoint'));
      if (positionKey(position) !== params.point)
        return reply.redirect(`${app.prefix}/points/${positionKey(position)}`, 301);

      weather.lastPosition = position;
      const { gridX, gridY, timeZone } = site;
      const cell = `https://api.weather.gov/gridpoints/${OFFICE}/${gridX},${gridY}`;
      const links = {
        forecastGridData: cell,
        forecast: `${cell}/forecast`,
        forecastHourly: `${cell}/forecast/hourly`,
      };
      const relativeLocation = { type: 'Feature', properties: townNear(position) };
      const properties = {
        gridId: OFFICE,
        gridX,
        gridY,
        ...links,
        relativeLocation,
        ...zoneUrlsAt(position),
        timeZone,
      };
      return sendGeoJson(reply, { type: 'Feature', properties });
    });

    for (const [suffix, bodyOf] of Object.entries({
      '': gridBody,
      '/forecast': dailyBody,
      '/forecast/hourly': hourlyBody,
    })) {
      app.get<{ Params: { cell: string } }>(
        `/gridpoints/${OFFICE}/:cell${suffix}`,
        async ({ params }, reply) => {
          const [gridX = 0, gridY = 0] = params.cell.split(',').map(Number);
          return sendGeoJson(reply, bodyOf(weather.issueFor(siteOfCell(gridX, gridY))));
        },
      );
    }

    app.get<{ Querystring: { point?: string } }>('/alerts/active', async ({ query }, reply) => {
      const position = readPosition(query.point ?? '');
      const place = position && {
        ...position,
        zones: Object.values(zoneUrlsAt(position)).map(zoneFromUrl),
      };
      weather.lastPosition = position ?? weather.lastPosition;
      const features = weather.alerts.filter(
        (feature) =>
          !place || readHazards({ features: [feature] }).some((message) => covers(message, place)),
      );
      return sendGeoJson(reply, {
        type: 'FeatureCollection',
        features,
        updated: utcStamp(weather.now()),
      });
    });
  };
}
