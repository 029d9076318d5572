import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Db } from './database/tables';
import type { PhotoStore } from './photo-store/photo-store';
import type { SearchLanguage } from './search-language';
import type { Settings } from './settings';

/** What every module works with. */
export type Context = {
  settings: Settings;
  /** `PUBLIC_URL`, or else the address that the server listens on. It has no trailing slash. */
  publicUrl: string;
  db: Db;
  clock: Clock;
  photos: PhotoStore;
  language: SearchLanguage;
  log: FastifyBaseLogger;
};
