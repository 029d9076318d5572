import { readFileSync } from 'node:fs';
import { packagePath } from '../platform/paths';
import { BACKOFFICE_KEY, type connect } from './client';

type Client = ReturnType<typeof connect>;

export const CONFIGURED_CITY = {
  CITY_NAME: 'Testville',
  CITY_CENTRE: '53.35,-6.26',
  CITY_TIME_ZONE: 'America/New_York',
  CITY_CURRENCY: 'EUR',
  CITY_LOCALE: 'en',
  CITY_PHONE_REGION: 'IE',
};

export const exampleFeed = () => JSON.parse(readFileSync(packagePath('docs', 'feed.example.json'), 'utf8'));

export const placeRecord = (id: string, fields = {}) => ({
  id,
  name: `Place ${id}`,
  address: '1 Main Street',
  lat: 53.35,
  lon: -6.26,
  ...fields,
});

export const pushFeed = (client: Client, sections: object, { allowRemoval = false } = {}) =>
  client.ok('POST', `/backoffice/feed?allowRemoval=${allowRemoval}`, {
    token: BACKOFFICE_KEY,
    body: { version: 1, ...sections },
  });

export const pushBytes = (client: Client, path: string, body: string | Buffer, type = 'application/xml') =>
  client.call('POST', path, {
    token: BACKOFFICE_KEY,
    body: Buffer.from(body),
    headers: { 'content-type': type },
  });
