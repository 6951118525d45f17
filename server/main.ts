#!/usr/bin/env node
import { parseArgs } from 'node:util';

import closeWithGrace from 'close-with-grace';

import { SECOND } from '@/core/time/durations';
import { version } from '@/package.json';

import { loadAdapters } from './adapters';
import { createAlertServer } from './alertServer';
import { readSettings, SettingsError, settingsSchema, usingSetting } from './settings';

function help(): string {
  const settings = Object.entries(settingsSchema.shape).map(([name, schema]) => {
    const fallback = schema.parse(undefined);
    return `  ${name.padEnd(30)}${schema.description}${fallback ? ` (${fallback})` : ''}`;
  });
  return [
    'Usage: fairbell [--help] [--version]',
    '',
    'Starts the Fairbell alert server. Settings come from the environment:',
    ...settings,
  ].join('\n');
}

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const path = settings.FAIRBELL_ADAPTERS;
  const adapters = path ? await usingSetting('FAIRBELL_ADAPTERS', () => loadAdapters(path)) : {};
  const { http, engine, close } = await createAlertServer({ settings, adapters, logger: true });

  await usingSetting('HOST and PORT', () =>
    http.listen({ host: settings.HOST, port: settings.PORT }),
  );
  if (!adapters.push) http.log.warn('No push adapter: phones get their alerts by polling');
  if (!adapters.billing) http.log.warn('No billing adapter: every install is on the free tier');
  engine.start();

  closeWithGrace({ delay: 15 * SECOND }, async ({ err }) => {
    if (err) http.log.error({ err }, 'Stopping after an error');
    await close();
  });
}

async function main(): Promise<void> {
  const options = {
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean', short: 'v' },
  } as const;
  const { values } = await usingSetting('See fairbell --help', () => parseArgs({ options }));
  if (values.help) console.log(help());
  else if (values.version) console.log(version);
  else await serve();
}

main().catch((error: unknown) => {
  console.error('Fairbell cannot start.', error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
