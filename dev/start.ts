import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';

import closeWithGrace from 'close-with-grace';

import { toIso } from '@/core/time/durations';
import { readSettings, usingSetting } from '@/server/settings';

import { runCommand } from './command';
import { exportWeb, runExpo, standInEnvironment } from './expo';
import { openRecording } from './replay/recording';
import { startStack, type Stack } from './stack';

const OPTIONS = {
  live: { type: 'boolean' },
  replay: { type: 'string' },
  at: { type: 'string' },
  phone: { type: 'boolean' },
} as const;

runCommand(async () => {
  const { live, replay, at, phone } = parseArgs({ options: OPTIONS }).values;
  if (live && replay) throw new Error('Choose --live or --replay, not both');
  if (at && !replay) throw new Error('--at goes with --replay');
  const { HOST: host, PORT: port } = readSettings({
    ...process.env,
    PORT: process.env.PORT || '8080',
  });
  const recording = replay ? openRecording(replay, at) : undefined;
  const sample = recording
    ? `Recorded weather, ${toIso(recording.at).slice(0, 10)}`
    : 'Sample weather';

  // A folder for each run, so that several can serve at once.
  const root = `.cache/web-${process.pid}`;
  let stack: Stack | undefined = undefined;
  process.once('exit', () => rmSync(root, { recursive: true, force: true }));
  closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await stack?.close();
  });

  console.log('Building the app. The first time takes about a minute.');
  await exportWeb(root, standInEnvironment('', live));
  const web = {
    root,
    notice: live ? undefined : sample,
    dataset: JSON.stringify({ live, replay, at }),
  };
  stack = await usingSetting('HOST and PORT', () =>
    startStack({ host, port, live, recording, web, environment: process.env }),
  );
  stack.server.engine.start();

  console.log(`
Fairbell is running on ${live ? 'live weather' : sample.toLowerCase()}. Ctrl-C stops it.
  App           ${stack.url}
  Controls      ${stack.url}/control
  Alert server  ${stack.url}/api/health
`);

  if (phone) {
    const environment = {
      ...standInEnvironment(stack.url, live),
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    };
    await runExpo(['start', ...(host === '127.0.0.1' ? ['--localhost'] : [])], environment, {
      quiet: false,
    });
  }
});
