import { speak } from '@city-guide/contract/texts/translator';
import { createClock } from './platform/clock';
import type { Context } from './platform/context';
import { migrate } from './platform/database/migrate';
import { openDatabase } from './platform/database/open';
import { createLogger } from './platform/http/logger';
import { openPhotoStore } from './platform/photo-store/open';
import { OperatorError } from './platform/problem';
import { createSearchLanguage } from './platform/language/language';
import type { Settings } from './platform/settings';
import { openSite } from './platform/site';
import { storeValueOnce } from './platform/stored-values';
import { MIGRATIONS } from './schema/migrations/all';

/** Opens the database and the photo store, for the server or for a single command. */
export async function openContext(settings: Settings, localUrl: string) {
  speak({ locale: settings.city.locale, texts: settings.texts });
  const site = await openSite(settings);
  const log = createLogger(settings.LOG_LEVEL);
  const database = await openDatabase(settings, log);
  const context: Context = {
    settings,
    publicUrl: settings.PUBLIC_URL ?? localUrl,
    site,
    db: database.db,
    dbVersion: database.version,
    clock: createClock(),
    photos: openPhotoStore(settings),
    language: createSearchLanguage(settings.city.locale),
    log,
  };
  return { context, database };
}

/** Migrates the database and claims it. The demo lets anyone make members, so its data and a city's never mix. */
export async function adoptDatabase({ db, settings }: Context) {
  await migrate(db, MIGRATIONS);
  const kind = settings.isDemo ? 'demo' : 'city';
  if ((await storeValueOnce(db, 'kind', kind)) === kind) return;
  const owner = settings.isDemo ? 'a real city, so the demo' : 'the demo, so a real city';
  throw new OperatorError(
    `This database belongs to ${owner} cannot use it. Set another DATA_DIR or DATABASE_URL.`,
  );
}
