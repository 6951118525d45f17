import Fastify from 'fastify';

import { composeForecast } from '@/core/forecast/compose';
import type { Forecast } from '@/core/forecast/schema';
import { hazardsInForce } from '@/core/hazards/lifeCycle';
import { USUAL_HOURS } from '@/core/outdoor/myHours';
import { planWeek, type OutdoorWeek } from '@/core/outdoor/week';
import { createNwsClient } from '@/services/nws/client';
import { refreshForecast } from '@/services/refreshForecast';

import type { Recording } from './recording';

/** Takes a recording through the app's own client and rules. */
export async function workOut({
  position,
  at,
  routes,
}: Recording): Promise<{ forecast: Forecast; week: OutdoorWeek }> {
  const app = Fastify().register(routes);
  try {
    const weather = createNwsClient({ baseUrl: await app.listen({ host: '127.0.0.1', port: 0 }) });
    const cache = await refreshForecast(weather, position, null, at);
    const forecast = composeForecast(cache, at);
    if (!forecast) throw new Error('The recording has no forecast');
    const hazards = hazardsInForce(await weather.hazardsAt(position), cache.point.zones, at, true);
    return {
      forecast,
      week: planWeek({ forecast, position, hazards, myHours: USUAL_HOURS, now: at }),
    };
  } finally {
    await app.close();
  }
}
