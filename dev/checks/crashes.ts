import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import seedrandom from 'seedrandom';

import type { NotificationEvent } from '@/core/events';
import { anAlert, anInstall, aPlace } from '@/dev/samples';
import { startServerProcess, type ServerProcess } from '@/dev/serverProcess';
import { SimulatedPhone } from '@/dev/simulatedPhone';
import { startStack } from '@/dev/stack';
import { temporaryFolder } from '@/dev/temporaryFolder';

const KILLS = 50;
const random = seedrandom(process.env.SEED ?? 'fairbell');

async function wholeHistory(phone: SimulatedPhone, query = ''): Promise<NotificationEvent[]> {
  const { events, older } = await phone.history(query);
  return older ? [...events, ...(await wholeHistory(phone, `?before=${older}`))] : events;
}

test(`killed ${KILLS} times, the server loses no edit and records each event once`, async (context) => {
  const stack = await startStack();
  context.after(stack.close);
  // Every alert matches, so each is owed exactly one event.
  stack.weather.setEveryHour({ tempF: 20 });
  const settings = {
    FAIRBELL_DB: join(temporaryFolder(), 'crashes.db'),
    FAIRBELL_NWS_URL: `${stack.url}/nws`,
    FAIRBELL_EVALUATE_SECONDS: '0.1',
    FAIRBELL_OFFICIAL_SECONDS: '0.1',
  };
  const home = aPlace();
  const phones = Array.from(
    { length: 6 },
    () => new SimulatedPhone('', anInstall({ receipt: 'advanced', locations: [home] })),
  );
  const acknowledged = new Map<SimulatedPhone, number>();
  const runs: ServerProcess[] = [];

  async function restart(): Promise<ServerProcess> {
    const server = await startServerProcess(settings);
    context.after(() => server.stop());
    runs.push(server);
    for (const phone of phones) phone.serverUrl = server.url;
    for (const [phone, alerts] of acknowledged)
      assert.ok((await phone.standing()).alerts.length >= alerts, 'an acknowledged edit was lost');
    return server;
  }

  async function keepEditing(phone: SimulatedPhone): Promise<void> {
    for (let edit = 0; edit < 15; edit++) {
      const { alerts } = await phone.save({ alerts: [...phone.state.alerts, anAlert(home)] });
      acknowledged.set(phone, alerts.length);
      await sleep(random() * 60);
    }
  }

  for (let kill = 0; kill < KILLS; kill++) {
    stack.weather.issueWarning(home);
    const server = await restart();
    const editing = Promise.allSettled(phones.map(keepEditing));
    await sleep(random() * 500);
    await server.stop('SIGKILL');
    await editing;
  }

  const last = await restart();
  await Promise.all(phones.map((phone) => phone.save()));
  const owedTo = ({ state }: SimulatedPhone): unknown[] =>
    [...state.alerts, ...stack.weather.alerts.map(({ properties }) => properties)]
      .map(({ id }) => id)
      .sort();
  const owed = phones.flatMap(owedTo).length;
  const pushed = (): string[] => runs.flatMap(({ pushes }) => pushes.map(({ eventId }) => eventId));
  for (let wait = 0; wait < 300 && new Set(pushed()).size < owed; wait++) await sleep(100);

  const recorded: string[] = [];
  for (const phone of phones) {
    const events = await wholeHistory(phone);
    assert.deepEqual(events.map(({ refId }) => refId).sort(), owedTo(phone));
    recorded.push(...events.map(({ id }) => id));
  }
  assert.deepEqual([...new Set(pushed())].sort(), recorded.sort());
  assert.equal(await last.stop(), 0);
  context.diagnostic(
    `${owed} events, all pushed; ${pushed().length - owed} pushes sent again under the same id`,
  );
});
