import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

type Environment = Record<string, string>;

/** Expo then needs no network and no account, and reports nothing. */
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Points a build at the stand-ins under `origin`. An empty origin means wherever it is served. */
export function standInEnvironment(origin: string, live = false): Environment {
  return {
    FAIRBELL_APP_ADAPTERS: 'dev/appAdapters.ts',
    EXPO_PUBLIC_SERVER_URL: `${origin}/api`,
    EXPO_PUBLIC_CONTROL_URL: `${origin}/control`,
    ...(live
      ? {}
      : { EXPO_PUBLIC_NWS_URL: `${origin}/nws`, EXPO_PUBLIC_RADAR_URL: `${origin}/radar-service` }),
  };
}

/** Runs Expo's command line, which ends when this process does. Quiet, it returns its output. */
export async function runExpo(
  args: string[],
  environment: Environment,
  { quiet } = { quiet: true },
): Promise<string> {
  const child = spawn(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    env: { ...process.env, ...SELF_CONTAINED, ...environment },
    stdio: quiet ? 'pipe' : 'inherit',
  });
  process.once('exit', () => child.kill());
  const [[code], output, errors] = await Promise.all([
    once(child, 'close'),
    child.stdout ? text(child.stdout) : '',
    child.stderr ? text(child.stderr) : '',
  ]);
  if (code) throw new Error(`${output}${errors}\nexpo ${args.join(' ')} failed`);
  return output;
}

export async function exportWeb(folder: string, environment: Environment): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder], {
    CI: '1',
    ...environment,
  });
}
