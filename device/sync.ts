import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Install, Standing } from '@/core/install';
import type { AlertServerClient } from '@/services/alertServer';

import { heldCredentials, newCredentials } from './identity';
import { catchUpWith, reviseIfChanged } from './outgoing';
import type { Records } from './records';
import type { Observable } from './storage';

/** A new identity, then a higher revision, then the state itself. */
const MOST_STEPS = 4;

export interface SyncRefusal {
  revision: number;
  reason: string;
}

export interface Sync {
  /** Why the server turned the latest revision down. That revision is not sent again. */
  refusal: Observable<SyncRefusal | null>;
  /** Sends the state if the server lacks it, or `always`. Resolves whether the server has it. */
  send(options?: { always: boolean }): Promise<boolean>;
  /** Asks how things stand, and sends the state if the server turns out to lack it. */
  check(): Promise<void>;
  /** Has the server forget this install, and if it does, runs `andThen` before any other request. */
  forget(andThen: () => Promise<void>): Promise<boolean>;
}

export function isPending(outgoing: Install | null, standing: Standing | null): boolean {
  return outgoing !== null && outgoing.revision !== standing?.revision;
}

export function createSync(records: Records, server: AlertServerClient): Sync {
  const refusal = createStore<SyncRefusal | null>(() => null);
  const oneAtATime = pLimit(1);
  let serverLacksIt = false;
  const isDue = (): boolean =>
    serverLacksIt || isPending(records.outgoing.getState(), records.standing.getState());

  async function sendLatest(): Promise<boolean> {
    let credentials = await heldCredentials(records);
    for (let step = 0; step < MOST_STEPS; step++) {
      const state = records.outgoing.getState();
      if (!state || state.revision === refusal.getState()?.revision) return false;
      credentials ??= await newCredentials(records);
      const answer = await server.save(credentials, state);

      if (answer.outcome === 'ok') {
        serverLacksIt = false;
        refusal.setState(null, true);
        await records.standing.set(answer.value);
        return true;
      }
      if (answer.outcome === 'wrongSecret') {
        credentials = null;
      } else if (answer.outcome === 'behind') {
        const ahead = await server.standing(credentials);
        if (ahead.outcome === 'ok') await catchUpWith(records, ahead.value);
      } else {
        if (answer.outcome === 'refused')
          refusal.setState({ revision: state.revision, reason: answer.reason }, true);
        return false;
      }
    }
    return false;
  }

  function send({ always } = { always: false }): Promise<boolean> {
    serverLacksIt ||= always;
    return oneAtATime(async () => {
      reviseIfChanged(records);
      // A locked keychain or full storage is one more reason to try later.
      return isDue() ? sendLatest().catch(() => false) : true;
    });
  }

  async function readStanding(): Promise<void> {
    const credentials = await heldCredentials(records);
    const answer = credentials && (await server.standing(credentials));
    if (answer?.outcome === 'unreachable') return;
    if (answer?.outcome !== 'ok') serverLacksIt = true;
    else if (!isEqual(answer.value, records.standing.getState()))
      await records.standing.set(answer.value);
  }

  return {
    refusal,
    send,
    async check() {
      if (!isDue()) await oneAtATime(readStanding).catch(() => null);
      await send();
    },
    forget: (andThen) =>
      oneAtATime(async () => {
        const credentials = await heldCredentials(records);
        if (credentials && (await server.forget(credentials)).outcome === 'unreachable')
          return false;
        await andThen();
        return true;
      }).catch(() => false),
  };
}
