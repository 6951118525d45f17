import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { eventPageSchema, type EventCursors, type EventPage } from '@/core/events';
import { standingSchema, type Install, type Standing } from '@/core/install';

import { createHttp, type HttpSettings } from './http';

export interface Credentials {
  id: string;
  secret: string;
}

export type ServerAnswer<Value> =
  | { outcome: 'ok'; value: Value }
  /** The server holds this revision, which is not below ours. */
  | { outcome: 'behind'; revision: number }
  | { outcome: 'refused'; reason: string }
  | { outcome: 'unknownInstall' | 'wrongSecret' | 'unreachable' };

export interface AlertServerClient {
  save(credentials: Credentials, install: Install): Promise<ServerAnswer<Standing>>;
  standing(credentials: Credentials): Promise<ServerAnswer<Standing>>;
  events(credentials: Credentials, cursors: EventCursors): Promise<ServerAnswer<EventPage>>;
  forget(credentials: Credentials): Promise<ServerAnswer<unknown>>;
}

const problemBody = z.object({ message: z.string(), revision: z.int().optional() });

function fromProblem(status: number, body: unknown): ServerAnswer<never> {
  // Parsing first keeps a proxy's or a captive portal's page from passing as the server's word.
  const { message, revision } = problemBody.parse(body);
  if (status === 409 && revision !== undefined) return { outcome: 'behind', revision };
  if (status === 400 || status === 413) return { outcome: 'refused', reason: message };
  if (status === 401) return { outcome: 'wrongSecret' };
  return { outcome: status === 404 ? 'unknownInstall' : 'unreachable' };
}

export function createAlertServerClient(settings: HttpSettings): AlertServerClient {
  const http = createHttp(settings, ({ status }) => status < 500 && status !== 429);

  async function request<Value>(
    { id, secret }: Credentials,
    { url = '', ...config }: AxiosRequestConfig,
    schema: z.ZodType<Value>,
  ): Promise<ServerAnswer<Value>> {
    try {
      const { status, data } = await http.request<unknown>({
        ...config,
        url: `/installs/${id}${url}`,
        headers: { Authorization: `Bearer ${secret}` },
      });
      return status < 300
        ? { outcome: 'ok', value: schema.parse(data) }
        : fromProblem(status, data);
    } catch {
      return { outcome: 'unreachable' };
    }
  }

  return {
    save: (credentials, data) => request(credentials, { method: 'PUT', data }, standingSchema),
    standing: (credentials) => request(credentials, {}, standingSchema),
    events: (credentials, params) =>
      request(credentials, { url: '/events', params }, eventPageSchema),
    forget: (credentials) => request(credentials, { method: 'DELETE' }, z.unknown()),
  };
}
