import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import cors from '@fastify/cors';
import Fastify from 'fastify';

import type { Position } from '@/core/places';
import { createAlertServer, type AlertServer, type ServerOptions } from '@/server/alertServer';
import { readSettings } from '@/server/settings';

import { censusRoutes, type SampleCensus } from './census/routes';
import type { Controlled } from './control/actions';
import { controlRoutes } from './control/routes';
import { LocalPush } from './localPush';
import { LocalStore } from './localStore';
import { radarRoutes } from './radar/routes';
import { SampleRadar } from './radar/sampleRadar';
import type { Recording } from './replay/recording';
import { weatherRoutes } from './weather/routes';
import { BOULDER, SampleWeather } from './weather/sampleWeather';
import { serveWebApp, type WebApp } from './webApp';

export interface StackOptions extends Pick<ServerOptions, 'patience' | 'logger'> {
  host?: string;
  port?: number;
  /** Leaves the alert server on the real services. */
  live?: boolean;
  /** Serves this in place of the sample weather, from its own moment on. */
  recording?: Recording;
  /** The clock of the server, the stand-ins and each page as it loads. */
  now?: () => number;
  web?: WebApp;
  /** Where the app is when the browser gives no position. */
  fallbackPosition?: Position | null;
  /** Alert server settings. */
  environment?: Record<string, string | undefined>;
}

export interface Stack extends Controlled {
  /** One origin for the app, with /api, /nws, /census, /radar-service and /control under it. */
  url: string;
  census: SampleCensus;
  /** Its schedule is not started. */
  server: AlertServer;
  now(): number;
  restartServer(options?: { loseDatabase: boolean }): Promise<void>;
  close(): Promise<void>;
}

/** Starts the stand-ins and the real alert server, on a database of its own. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const {
    host = '127.0.0.1',
    port = 0,
    live,
    recording,
    web,
    fallbackPosition = BOULDER,
  } = options;
  const offset = recording ? recording.at - Date.now() : 0;
  const now = options.now ?? ((): number => Date.now() + offset);
  const folder = mkdtempSync(join(tmpdir(), 'fairbell-'));
  const gateway = Fastify({ forceCloseConnections: true });
  let databases = 0;
  let server: AlertServer | undefined;

  const weather = new SampleWeather(now);
  const controlled: Controlled = {
    weather,
    radar: new SampleRadar(weather),
    store: new LocalStore(now),
    push: new LocalPush(),
    runChecks: async () => server?.engine.runOnce(),
  };

  gateway.addHook('onRequest', async ({ raw }, reply) => {
    if (!raw.url?.startsWith('/api/')) return;
    if (!server) return reply.code(503).send();
    raw.url = raw.url.slice('/api'.length);
    server.http.routing(raw, reply.hijack().raw);
  });
  await gateway.register(cors);
  await gateway.register(recording?.routes ?? weatherRoutes(weather), {
    prefix: '/nws',
  });
  const census: SampleCensus = { fault: null };
  await gateway.register(censusRoutes, { prefix: '/census', census });
  await gateway.register(radarRoutes(controlled.radar), { prefix: '/radar-service' });
  await gateway.register(controlRoutes(controlled), { prefix: '/control' });
  if (web) {
    const position = recording?.position ?? null;
    serveWebApp(gateway, web, () => ({
      clockOffset: now() - Date.now(),
      position,
      fallbackPosition: position ? null : fallbackPosition,
    }));
  }
  const url = await gateway.listen({ host, port });

  async function startServer(): Promise<AlertServer> {
    const standIns = live
      ? {}
      : { FAIRBELL_NWS_URL: `${url}/nws`, FAIRBELL_CENSUS_URL: `${url}/census` };
    const settings = readSettings({
      FAIRBELL_DB: join(folder, `${databases}.db`),
      ...options.environment,
      ...standIns,
    });
    const adapters = { push: controlled.push, billing: controlled.store, now };
    const started = await createAlertServer({
      settings,
      adapters,
      patience: options.patience,
      logger: options.logger,
    });
    await started.http.ready();
    return (server = started);
  }

  const stack: Stack = {
    ...controlled,
    url,
    census,
    now,
    server: await startServer(),
    async restartServer({ loseDatabase } = { loseDatabase: false }) {
      server = undefined;
      await stack.server.close();
      if (loseDatabase) databases++;
      stack.server = await startServer();
    },
    async close() {
      server = undefined;
      await stack.server.close();
      await gateway.close();
      rmSync(folder, { recursive: true });
    },
  };
  return stack;
}
