import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import { anAlert, anInstall, aPlace } from '@/dev/samples';
import { startServerProcess } from '@/dev/serverProcess';
import { SimulatedPhone } from '@/dev/simulatedPhone';
import { startStack } from '@/dev/stack';
import { temporaryFolder } from '@/dev/temporaryFolder';
import { name, version } from '@/package.json';

const run = (command: string, args: string[], cwd?: string): string =>
  execFileSync(command, args, { cwd, encoding: 'utf8', stdio: 'pipe' });

const SOURCES: Record<string, (folder: string) => string> = {
  'npm pack'(folder) {
    run('npm', ['pack', '--pack-destination', folder]);
    return join(folder, `${name}-${version}.tgz`);
  },
  'a git URL': () => `git+${pathToFileURL('.')}`,
};

for (const [source, prepare] of Object.entries(SOURCES)) {
  test(`installed from ${source}, the command takes an alert to a push`, async (context) => {
    const folder = temporaryFolder();
    writeFileSync(join(folder, 'package.json'), '{}');
    run('npm', ['install', '--no-audit', '--prefer-offline', prepare(folder)], folder);

    const command = join(folder, 'node_modules/.bin/fairbell');
    assert.equal(run(command, ['--version']), `${version}\n`);
    assert.match(run(command, ['--help']), /^Usage: fairbell[^]*FAIRBELL_DB/);

    const stack = await startStack();
    context.after(stack.close);
    stack.weather.setEveryHour({ tempF: 20 });
    const settings = {
      FAIRBELL_NWS_URL: `${stack.url}/nws`,
      FAIRBELL_CENSUS_URL: `${stack.url}/census`,
    };
    const server = await startServerProcess(settings, command, folder);
    context.after(() => server.stop());

    const { places } = await (await fetch(`${server.url}/places?q=boulder`)).json();
    assert.equal(places[0].region, 'Colorado');

    const garden = aPlace({ name: 'Garden' });
    const alerts = [anAlert(garden, { type: 'tempBelow', threshold: 35 })];
    const state = anInstall({ receipt: 'basic', locations: [garden], alerts });
    await new SimulatedPhone(server.url, state).save();
    for (let wait = 0; wait < 200 && server.pushes.length === 0; wait++) await sleep(100);

    assert.equal(await server.stop(), 0);
    assert.deepEqual(
      server.pushes.map(({ title }) => title),
      ['Temperature below 35 °F'],
    );
  });
}
