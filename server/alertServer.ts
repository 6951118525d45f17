import { setMaxListeners } from 'node:events';

import type { FastifyInstance, FastifyServerOptions } from 'fastify';

import { MINUTE, SECOND } from '@/core/time/durations';
import { version } from '@/package.json';
import { createCensusClient } from '@/services/census';
import type { HttpSettings } from '@/services/http';
import { createNwsClient, nwsUserAgent } from '@/services/nws/client';

import { NO_ADAPTERS, type ServerAdapters } from './adapters';
import type { Context } from './context';
import { createEngine, type Engine } from './engine';
import { createHttpApp } from './http/app';
import { addHealthRoute } from './http/healthRoute';
import { addInstallRoutes } from './http/installRoutes';
import { addPlaceRoute } from './http/placeRoute';
import { placeIndexPath } from './places/placeIndex';
import { createPlaceFinder } from './places/search';
import { usingSetting, type Settings } from './settings';
import { openStore } from './store';

/** Someone is waiting on each search, and the next keystroke asks again anyway. */
const CENSUS_PATIENCE = { timeoutMs: 4 * SECOND, retries: 0 };

export interface ServerOptions {
  settings: Settings;
  adapters?: Partial<ServerAdapters>;
  logger?: FastifyServerOptions['logger'];
  /** How long to wait for the outside world. */
  patience?: Pick<HttpSettings, 'timeoutMs' | 'backoffMs'>;
}

export interface AlertServer {
  /** Not yet listening. */
  http: FastifyInstance;
  /** Not yet started. */
  engine: Engine;
  /** Finishes the requests and pushes under way, then closes the database. */
  close(): Promise<void>;
}

export async function createAlertServer({
  settings,
  adapters,
  logger = false,
  patience,
}: ServerOptions): Promise<AlertServer> {
  const store = await usingSetting('FAIRBELL_DB', () => openStore(settings.FAIRBELL_DB));
  const http = await createHttpApp(settings, logger);
  const stop = new AbortController();
  setMaxListeners(0, stop.signal);

  const evaluateMs = settings.FAIRBELL_EVALUATE_SECONDS * SECOND;
  const officialMs = settings.FAIRBELL_OFFICIAL_SECONDS * SECOND;
  const outward = {
    ...patience,
    userAgent: nwsUserAgent(version, settings.FAIRBELL_CONTACT),
    signal: stop.signal,
  };
  const context: Context = {
    ...NO_ADAPTERS,
    ...adapters,
    store,
    weather: createNwsClient({ ...outward, baseUrl: settings.FAIRBELL_NWS_URL }),
    timing: {
      evaluateMs,
      officialMs,
      retryMs: Math.min(MINUTE, evaluateMs, officialMs),
      adapterTimeoutMs: patience?.timeoutMs ?? 5 * SECOND,
    },
    log: http.log,
    stopping: stop.signal,
  };

  const census = createCensusClient({
    ...CENSUS_PATIENCE,
    ...outward,
    baseUrl: settings.FAIRBELL_CENSUS_URL,
  });
  const places = createPlaceFinder(placeIndexPath(), census, http.log);

  const engine = createEngine(context);
  addInstallRoutes(http, context, engine);
  addPlaceRoute(http, places);
  addHealthRoute(http, context);

  return {
    http,
    engine,
    async close() {
      stop.abort();
      await http.close();
      await engine.settled();
      places.close();
      store.close();
    },
  };
}
