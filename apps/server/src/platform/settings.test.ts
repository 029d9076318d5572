import { parse } from 'dotenv';
import { readFileSync } from 'node:fs';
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
  ['BACKOFFICE_KEY', 'k'.repeat(31)],
  ['PREVIOUS_CURRENCY', 'yes please'],
  ['APPLE_TEAM_ID', 'My Team'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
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
  expect(() => readSettings('start', { APPLE_TEAM_ID: 'ABCDE12345' })).toThrow('APP_ID: is required');
  expect(() => readSettings('demo', { BACKOFFICE_KEY: 'x' })).toThrow('BACKOFFICE_KEY: must be');
  expect(() => readSettings('demo', { HOST: '0.0.0.0' })).toThrow('HOST: the demo listens on loopback only');
});

it.each([
  [{ PUBLIC_URL: 'https://guide.example' }, ['127.0.0.1', '::1']],
  [{ PUBLIC_URL: 'https://guide.example', TRUST_PROXY: '10.0.0.0/8' }, ['10.0.0.0/8']],
  [{ PUBLIC_URL: 'https://guide.example', HOST: '0.0.0.0' }, undefined],
  [{ PUBLIC_URL: 'http://guide.example' }, undefined],
])('with %j, believes the proxies %j', (env, proxies) => {
  expect(readSettings('start', env).TRUST_PROXY).toEqual(proxies);
});

it('accepts every example of .env.example', () => {
  const lines = readFileSync(packagePath('.env.example'), 'utf8').replace(/^# ?(?=[A-Z0-9_]+=)/gm, '');
  const { TERMS_FILE, CONTACT_FILE, SITE_LOGO, TEXTS_FILE, ...examples } = parse(lines);
  expect(readSettings('start', examples).city.isSample).toBe(false);
});
