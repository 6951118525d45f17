import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { runExpo } from '@/dev/expo';
import { temporaryFolder } from '@/dev/temporaryFolder';

const filesUnder = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());

function sizeOf(paths: string[]): string {
  const bytes = Buffer.concat(paths.map((path) => readFileSync(path)));
  const megabytes = ({ length }: Buffer): string => `${(length / 1e6).toFixed(2)} MB`;
  return `${megabytes(bytes)} (${megabytes(gzipSync(bytes))} gzipped)`;
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} release holds no stand-in, test or server code`, async (context) => {
    const folder = temporaryFolder();
    await runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', folder], {
      CI: '1',
    });

    const files = filesUnder(folder);
    const sources: string[] = files
      .filter((path) => /\.(js|hbc)\.map$/.test(path))
      .flatMap((path) => JSON.parse(readFileSync(path, 'utf8')).sources);
    assert.ok(sources.includes('/device/adapters.ts'), 'the maps list the project’s own files');
    assert.deepEqual(
      sources.filter((path) => /^\/(dev|test|scripts|server)\/|\.test\.tsx?$/.test(path)),
      [],
    );

    const code = files.filter((path) => /\.(js|hbc)$/.test(path));
    const assets = filesUnder(join(folder, 'assets'));
    context.diagnostic(`code ${sizeOf(code)}; ${assets.length} assets ${sizeOf(assets)}`);
  });
}

test('the app asks only for the permissions that it uses', async () => {
  const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json'], {}));
  const { ios, android } = config._internal.modResults;

  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocationWhenInUseUsageDescription'],
  );
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['processing']);

  const permissions: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  assert.deepEqual(
    permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
      .sort(),
    ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE'],
  );
});
