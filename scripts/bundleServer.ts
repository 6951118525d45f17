// Writes the `fairbell` command: one file, since `@/` imports do not resolve once installed.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { bin, dependencies } from '@/package.json';

const { metafile } = buildSync({
  entryPoints: ['server/main.ts'],
  outfile: bin.fairbell,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  metafile: true,
});

function noticeOf(folder: string): string {
  const { name, version, license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const texts = readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8').trim());
  return [`${name} ${version} (${license})`, ...texts].join('\n\n');
}

const bundledPackages = new Set(
  Object.keys(metafile.inputs).flatMap(
    (path) => path.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  ),
);
writeFileSync(
  'dist/bundled-licenses.txt',
  [...bundledPackages].sort().map(noticeOf).join('\n\n---\n\n'),
);
