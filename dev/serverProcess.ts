import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

import type { SentPush } from './localPush';

export interface ServerProcess {
  url: string;
  pushes: SentPush[];
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the packaged alert server on a free port, with the printing adapters. */
export async function startServerProcess(
  settings: Record<string, string>,
  command = resolve('dist/fairbell.cjs'),
  cwd?: string,
): Promise<ServerProcess> {
  const defaults = {
    HOST: '127.0.0.1',
    PORT: '0',
    FAIRBELL_ADAPTERS: resolve('dev/serverAdapters.mjs'),
    FAIRBELL_REQUESTS_PER_MINUTE: '1000000',
  };
  const child = spawn(command, {
    cwd,
    env: { ...process.env, ...defaults, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const closed = once(child, 'close').finally(() => process.off('exit', kill));

  const pushes: SentPush[] = [];
  const url = await new Promise<string>((listening, fail) => {
    closed.then(() => fail(new Error('The server stopped as it started')), fail);
    createInterface(child.stdout).on('line', (line) => {
      // A kill can cut the last line short.
      const { push, msg = '' } = line.endsWith('}') ? JSON.parse(line) : {};
      if (push) pushes.push(push);
      if (msg.startsWith('Server listening')) listening(msg.split(' ').at(-1));
    });
  });

  return {
    url,
    pushes,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
