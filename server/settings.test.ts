import { readSettings } from './settings';

test('with no settings the server is on loopback, the real services and the usual intervals', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8787,
    FAIRBELL_NWS_URL: 'https://api.weather.gov',
    FAIRBELL_EVALUATE_SECONDS: 1800,
    FAIRBELL_OFFICIAL_SECONDS: 300,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['FAIRBELL_NWS_URL', 'api.weather.gov'],
  ['FAIRBELL_EVALUATE_SECONDS', '0'],
  ['FAIRBELL_REQUESTS_PER_MINUTE', '-1'],
  ['FAIRBELL_CONTACT', 'me\r\nX-Header: 1'],
  ['FAIRBELL_TRUSTED_PROXIES', 'everyone'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
