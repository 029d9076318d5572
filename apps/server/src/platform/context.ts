import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../schema/tables';
import type { Clock } from './clock';
import type { SearchLanguage } from './language/language';
import type { Settings } from './settings';
import type { Publisher } from './site';

/** Keys are file names: letters, digits, `-`, `_` and an extension. */
export type PhotoStore = {
  /** Resolves once the photo is stored for good. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Removing a missing photo is no error. */
  remove(key: string): Promise<void>;
};

/** What every module works with. */
export type Context = {
  settings: Settings;
  /** `PUBLIC_URL`, or else the address that the server listens on. It has no trailing slash. */
  publicUrl: string;
  site: Publisher;
  db: Db;
  /** A number that stays the same only while the database is known not to have changed. */
  dbVersion(): number;
  clock: Clock;
  photos: PhotoStore;
  language: SearchLanguage;
  log: FastifyBaseLogger;
};
