import { MIGRATIONS } from './areas/all';
import { createClock } from './platform/clock';
import type { Context } from './platform/context';
import { migrate } from './platform/database/migrate';
import { openDatabase } from './platform/database/open';
import { createLogger } from './platform/http/logger';
import { openPhotoStore } from './platform/photo-store/photo-store';
import { createSearchLanguage } from './platform/search-language';
import type { Settings } from './platform/settings';

/** Opens and migrates the database, for the server or for a single command. */
export async function openContext(settings: Settings, localUrl: string, migrations = MIGRATIONS) {
  const log = createLogger(settings.LOG_LEVEL);
  const database = await openDatabase(settings, log);
  await database
    .exclusively(() => migrate(database.db, migrations))
    .catch(async (error: unknown) => {
      await database.close();
      throw error;
    });
  const context: Context = {
    settings,
    publicUrl: settings.PUBLIC_URL ?? localUrl,
    db: database.db,
    clock: createClock(),
    photos: openPhotoStore(settings),
    language: createSearchLanguage(settings.city.locale),
    log,
  };
  return { context, database };
}
