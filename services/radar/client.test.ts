import axios from 'axios';
import Fastify, { type FastifyInstance } from 'fastify';
import { PNG } from 'pngjs';

import { regionAt } from '@/core/radar/regions';
import { RADAR_SOURCES } from '@/core/radar/sources';
import { radarRoutes } from '@/dev/radar/routes';
import { SampleRadar } from '@/dev/radar/sampleRadar';
import { MORNING } from '@/dev/samples';
import { BOULDER, SampleWeather } from '@/dev/weather/sampleWeather';

import { createRadarClient } from './client';

const LOWER_48 = regionAt(BOULDER)!;
const ALASKA = regionAt({ lat: 61.2, lon: -149.9 })!;

let radar: SampleRadar;
let service: FastifyInstance;
let baseUrl: string;
const client = (isOnline = true) =>
  createRadarClient({ baseUrl, backoffMs: 1, isOnline: () => isOnline });

beforeEach(async () => {
  radar = new SampleRadar(new SampleWeather(() => MORNING));
  service = Fastify({ forceCloseConnections: true });
  baseUrl = await service.register(radarRoutes(radar)).listen({ host: '127.0.0.1', port: 0 });
});
afterEach(() => service.close());

test('frames are a dozen of the listed times, ending on the newest', async () => {
  const { frames, offered } = await client().loop(LOWER_48, 'base');
  const times = frames.map(({ time }) => time);
  expect(offered).toEqual(RADAR_SOURCES);
  expect(times).toHaveLength(12);
  expect(radar.times()).toEqual(expect.arrayContaining(times));
  expect(times.at(-1)).toBe(radar.times().at(-1));
});

test('a source that is unknown, or that the region does not list, falls back', async () => {
  expect((await client().loop(LOWER_48, 'retired')).source.id).toBe('base');
  const { source, offered, frames } = await client().loop(ALASKA, 'tops');
  expect(source.id).toBe('base');
  expect(offered.map(({ id }) => id)).toEqual(['base', 'composite']);
  expect(frames[0]?.template).toMatch(/\/alaska\/ows\?.*&layers=alaska_bref_qcd&/);
});

test('each source and frame has its own picture, at a template filled in as Android does', async () => {
  const pictures = new Set<string>();
  for (const { id } of RADAR_SOURCES) {
    const { frames } = await client().loop(LOWER_48, id);
    for (const { template } of frames.slice(-2)) {
      const url = template.replace(
        '{minX},{minY},{maxX},{maxY}',
        '-1.2E7,4600000.0,-1.14E7,5200000.0',
      );
      const { data } = await axios.get<Buffer>(url, { responseType: 'arraybuffer' });
      expect(PNG.sync.read(data)).toMatchObject({ width: 256, height: 256, alpha: true });
      pictures.add(data.toString('base64'));
    }
  }
  expect(pictures.size).toBe(8);
});

test.each([
  ['frames', 'GetCapabilities'],
  ['tiles', 'GetMap'],
] as const)('failing %s are retried three times, then reported', async (fault, request) => {
  radar.fault = fault;
  await expect(client().loop(LOWER_48, 'base')).rejects.toMatchObject({ kind: 'sourceDown' });
  expect(radar.requests.filter((query) => query.request === request)).toHaveLength(4);
});

test('a list without frames is a failure', async () => {
  jest.spyOn(radar, 'times').mockReturnValue([]);
  await expect(client().loop(LOWER_48, 'base')).rejects.toMatchObject({ kind: 'sourceDown' });
});

test('offline, a failure says so at once', async () => {
  radar.fault = 'frames';
  await expect(client(false).loop(LOWER_48, 'base')).rejects.toMatchObject({ kind: 'offline' });
  expect(radar.requests).toHaveLength(1);
});
