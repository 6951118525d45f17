import assert from 'node:assert/strict';
import { test } from 'node:test';

import { thinnedTimes } from '@/core/radar/frames';
import { RADAR_SOURCES } from '@/core/radar/sources';
import { MINUTE } from '@/core/time/durations';
import { readFrameTimes } from '@/services/radar/capabilities';

import { textOf } from './files';

/** Each layer's first instant and its default, as the recording spells them. */
const SPANS: Record<string, string[]> = {
  conus_bref_qcd: ['2026-11-20T13:48:12Z', '2026-11-20T15:46:04Z'],
  conus_cref_qcd: ['2026-11-20T13:48:36Z', '2026-11-20T15:46:41Z'],
  conus_pcpn_typ: ['2026-11-20T13:48:00Z', '2026-11-20T15:46:00Z'],
  conus_neet_v18: ['2026-11-20T13:48:35Z', '2026-11-20T15:46:41Z'],
};

for (const { name, product } of RADAR_SOURCES) {
  test(`${name} lists 60 times, of which about a dozen play`, (context) => {
    const layer = `conus_${product}`;
    const listed = readFrameTimes(textOf('radar/conus-capabilities.xml'))[layer] ?? [];
    assert.equal(listed.length, 60);
    assert.deepEqual([listed[0], listed.at(-1)], SPANS[layer]?.map(Date.parse));

    const played = thinnedTimes(listed);
    const gaps = played.slice(1).map((time, index) => (time - (played[index] ?? 0)) / MINUTE);
    context.diagnostic(`${played.length} frames, minutes apart: ${gaps.map(Math.round).join(' ')}`);
    assert.ok(played.length >= 12 && played.length <= 13);
    assert.ok(played.every((time) => listed.includes(time)));
    assert.ok(gaps.every((gap) => gap > 0 && gap < 13));
    assert.equal(played.at(-1), listed.at(-1));
  });
}
