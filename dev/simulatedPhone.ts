import { randomUUID } from 'node:crypto';

import type { EventPage } from '@/core/events';
import type { Install, Standing } from '@/core/install';

/** Speaks to an alert server as a phone does, with nothing hidden, for tests and checks. */
export class SimulatedPhone {
  id: string = randomUUID();
  secret: string = randomUUID();

  constructor(
    public serverUrl: string,
    public state: Install,
  ) {}

  request(method: string, path = '', body?: unknown): Promise<Response> {
    return fetch(`${this.serverUrl}/installs/${this.id}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${this.secret}`,
        ...(body === undefined ? {} : { 'Content-Type': 'application/json' }),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  private async ask<Answer>(method: string, path = '', body?: unknown): Promise<Answer> {
    const response = await this.request(method, path, body);
    if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
    return response.json();
  }

  /** Sends the state, with `changes`, as its next revision. */
  save(changes: Partial<Install> = {}): Promise<Standing> {
    this.state = { ...this.state, revision: this.state.revision + 1, ...changes };
    return this.ask('PUT', '', this.state);
  }

  standing(): Promise<Standing> {
    return this.ask('GET');
  }

  history(query = ''): Promise<EventPage> {
    return this.ask('GET', `/events${query}`);
  }
}
