import fc from 'fast-check';
import Fastify, { type FastifyInstance } from 'fastify';

import { findingsSchema, type Findings } from '@/core/placeSearch';
import { censusRoutes, type SampleCensus } from '@/dev/census/routes';
import { FAULTS, type Fault } from '@/dev/weather/faults';
import { createAlertServer, type AlertServer } from '@/server/alertServer';
import { readSettings } from '@/server/settings';

import { createPlaceFinder } from './search';

const census: SampleCensus = { fault: null };
let gateway: FastifyInstance;
let server: AlertServer;
let censusRequests: number;
let logged: string;

beforeAll(async () => {
  gateway = Fastify({ forceCloseConnections: true });
  gateway.addHook('onRequest', async () => void censusRequests++);
  await gateway.register(censusRoutes, { prefix: '/census', census });
  const url = await gateway.listen({ host: '127.0.0.1', port: 0 });
  server = await createAlertServer({
    settings: readSettings({
      FAIRBELL_DB: ':memory:',
      FAIRBELL_NWS_URL: `${url}/nws`,
      FAIRBELL_CENSUS_URL: `${url}/census`,
      FAIRBELL_REQUESTS_PER_MINUTE: '100000',
    }),
    logger: { level: 'trace', stream: { write: (line) => void (logged += line) } },
  });
});
beforeEach(() => {
  census.fault = null;
  censusRequests = 0;
  logged = '';
});
afterAll(() => Promise.all([server.close(), gateway.close()]));

const ask = (q: string) => server.http.inject(`/places?${new URLSearchParams({ q })}`);
const search = async (q: string) => (await ask(q)).json<Findings>();
const listFor = async (q: string) =>
  (await search(q)).places.map(({ name, region }) => `${name}, ${region}`);

test.each([
  ['boulder co', 'Boulder, Colorado'],
  ['bould', 'Boulder, Colorado'],
  ['main st, boulder, co', 'Boulder, Colorado'],
  ['boulder mt', 'Boulder, Montana'],
  ['Boulder, Colo., USA', 'Boulder, Colorado'],
  ['80302', 'Boulder, Colorado 80302'],
  ['Boulder, CO 80302-1234', 'Boulder, Colorado 80302'],
  ['00901', 'San Juan, Puerto Rico 00901'],
  ['96799', 'Pago Pago, American Samoa 96799'],
  ['St Paul, Minnesota', 'Saint Paul, Minnesota'],
  ['saint louis', 'St. Louis, Missouri'],
  ['ft. collins', 'Fort Collins, Colorado'],
  ['canon city', 'Cañon City, Colorado'],
  ['NEW YORK', 'New York, New York'],
  ['new york cit', 'New York, New York'],
  ['nyc', 'New York, New York'],
  ['new or', 'New Orleans, Louisiana'],
  ['san juan pr', 'San Juan, Puerto Rico'],
  ['Hagatna', 'Hagåtña, Guam'],
  ['Utqiaġvik', 'Utqiagvik, Alaska'],
  ['Washington, D.C.', 'Washington, District of Columbia'],
  ['portland', 'Portland, Oregon'],
  ['portland me', 'Portland, Maine'],
  ['charleston w va', 'Charleston, West Virginia'],
  ['lacrosse wi', 'La Crosse, Wisconsin'],
  ['coeur d’alene', "Coeur d'Alene, Idaho"],
  ['LA', 'Los Angeles, California'],
  ['la crosse', 'La Crosse, Wisconsin'],
  ['san fran', 'San Francisco, California'],
  ['st pete', 'St. Petersburg, Florida'],
  ['nola', 'New Orleans, Louisiana'],
  ['Jackson Hole, WY', 'Jackson, Wyoming'],
  ['maui', 'Kahului, Hawaii'],
  ['29 palms ca', 'Twentynine Palms, California'],
  ['kansas city ks', 'Kansas City, Kansas'],
  ['springfield mass', 'Springfield, Massachusetts'],
  ['winston salem', 'Winston-Salem, North Carolina'],
  ['lees summit', "Lee's Summit, Missouri"],
  ['bend or', 'Bend, Oregon'],
  ['florida', 'Jacksonville, Florida'],
  ['guam', 'Dededo, Guam'],
  ['weather in denver', 'Denver, Colorado'],
  ['80302 boulder', 'Boulder, Colorado 80302'],
  ['cincinatti', 'Cincinnati, Ohio'],
  ['tuscon az', 'Tucson, Arizona'],
  ['pheonix', 'Phoenix, Arizona'],
  ['san fransisco', 'San Francisco, California'],
  ['bolder mt', 'Boulder, Montana'],
  ['vancouver bc', 'Vancouver, Canada'],
  ['Cambridge, UK', 'Cambridge, United Kingdom'],
  ['toronto ontario', 'Toronto, Canada'],
])('“%s” puts %s first, without asking the Census', async (text, first) => {
  expect((await listFor(text))[0]).toBe(first);
  expect(censusRequests).toBe(0);
});

test.each([
  '39.74, -104.99',
  '39.74 −104.99',
  '(39.74,-104.99)',
  '39.74° N, 104.99° W',
  'N39.74 W104.99',
  `39°44'24.0"N 104°59'24.0"W`,
])('“%s” is that very spot', async (text) => {
  expect((await search(text)).places).toEqual([
    { name: '39.74, −104.99', region: 'Near Denver, Colorado', lat: 39.74, lon: -104.99 },
  ]);
});

test('“paris” offers France and Texas, and tells which is in the US', async () => {
  expect((await search('paris')).places.slice(0, 2)).toMatchObject([
    { region: 'France', inUs: false },
    { region: 'Texas', inUs: true, label: 'Paris, TX' },
  ]);
});

test.each([
  ['200 W 24th St, Cheyenne, WY', '200 W 24th St, Cheyenne, WY 82001', 'Cheyenne, Wyoming'],
  ['1777 broadway boulder co', '1777 Broadway, Boulder, CO 80302', 'Boulder, Colorado'],
  [
    'Calle Fortaleza 63, San Juan, PR',
    '63 Cll De La Fortaleza, San Juan, PR 00901',
    'San Juan, Puerto Rico',
  ],
])('“%s” gives the address, then its town', async (text, ...expected) => {
  expect(await listFor(text)).toEqual(expected);
});

test.each<[string, Fault]>([
  ['fails', FAULTS[500]],
  ['serves a firewall page', { status: 200, type: 'text/html', body: '<h1>Request Rejected</h1>' }],
  ['never answers', 'hang'],
])('when the Census %s, an address still gives its town and is not logged', async (_how, given) => {
  census.fault = given;
  expect(await search('200 W 24th St, Cheyenne, WY')).toMatchObject({
    places: [{ name: 'Cheyenne' }],
    addressSearchDown: true,
  });
  expect(censusRequests).toBe(1);
  expect(logged).toContain('The address geocoder failed');
  expect(logged).not.toMatch(/cheyenne|24th/i);
});

test.each(['', '   ', '"""', `" OR 'x' NEAR("*`, '91, 181', 'zzzzzz', 'constructor'])(
  '“%s” finds nothing',
  async (text) => expect(await search(text)).toEqual({ places: [] }),
);

test.each([
  [`/places?q=${'a'.repeat(1000)}`, 'q: Expected at most 100 characters'],
  ['/places', 'q: Expected one text to search for'],
  ['/places?q=a&q=b', 'q: Expected one text to search for'],
])('a malformed search is refused in plain words (%#)', async (url, message) => {
  const answer = await server.http.inject(url);
  expect([answer.statusCode, answer.json()]).toEqual([400, { message }]);
});

test('any text gets a list or a clear refusal', async () => {
  const pieces = [
    ...`"'*^:(),.-+{}%\\ \0°`,
    ' OR ',
    'NOT ',
    'NEAR',
    'st ',
    'boulder',
    '80302',
    '12 ',
  ];
  const texts = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 20 }),
  );
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const answer = await ask(text);
      expect(answer.statusCode).toBe([...text.trim()].length > 100 ? 400 : 200);
      if (answer.statusCode === 200)
        expect(findingsSchema.parse(answer.json())).toEqual(answer.json());
    }),
    { seed: 80302, numRuns: 1000 },
  );
});

test('a missing index fails only a search, and says how to build it', async () => {
  const finder = createPlaceFinder('no-such-index.db', { find: async () => [] }, server.http.log);
  await expect(finder.search('boulder')).rejects.toThrow('npm run places');
});
