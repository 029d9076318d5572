import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { WARSAW } from '../test/cities';
import { packagePath } from './paths';
import { readSettings } from './settings';

it('serves the sample city on loopback when nothing is set', () => {
  expect(readSettings('start', { PORT: '' })).toMatchObject({
    PORT: 4000,
    HOST: '127.0.0.1',
    city: { isSample: true, currency: 'EUR' },
  });
});

it('reads a configured city', () => {
  expect(readSettings('start', WARSAW).city).toEqual({
    name: 'Warszawa',
    isSample: false,
    centre: { lat: 52.2297, lon: 21.0122 },
    timeZone: 'Europe/Warsaw',
    currency: 'PLN',
    locale: 'pl-PL',
    phoneRegion: 'PL',
  });
});

it.each([
  ['PORT', '80a'],
  ['PUBLIC_URL', 'guide.example'],
  ['PUBLIC_URL', 'https://guide.example/app'],
  ['DATABASE_URL', 'mysql://db'],
  ['TRUST_PROXY', 'true'],
  ['CITY_CENTRE', '152,21'],
  ['CITY_TIME_ZONE', 'Warsaw'],
  ['CITY_CURRENCY', 'zł'],
  ['CITY_CURRENCY', ''],
  ['CITY_LOCALE', 'pl_PL'],
  ['CITY_PHONE_REGION', '48'],
])('stops on %s=%s, by name', (name, value) => {
  expect(() => readSettings('start', { ...WARSAW, [name]: value })).toThrow(
    new RegExp(`\\n  ${name}: (must|is required)`),
  );
});

it('refuses settings that would silently do nothing, or expose the demo', () => {
  expect(() => readSettings('start', { CITY_CURRENCY: 'PLN' })).toThrow('CITY_CURRENCY: has no effect');
  expect(() => readSettings('start', { S3_URL: 'http://127.0.0.1/photos' })).toThrow(
    'S3_ACCESS_KEY_ID: is required',
  );
  expect(() => readSettings('demo', { HOST: '0.0.0.0' })).toThrow('HOST: the demo listens on loopback only');
});

it('accepts every example of .env.example', () => {
  const lines = readFileSync(packagePath('.env.example'), 'utf8').replace(/^# ?(?=[A-Z0-9_]+=)/gm, '');
  const { TERMS_FILE, CONTACT_FILE, CINEMA_SECRET, ...examples } = parseEnv(lines);
  expect(readSettings('start', examples).city.isSample).toBe(false);
});
