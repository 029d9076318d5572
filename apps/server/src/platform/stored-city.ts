// The database remembers whose it is, so that a lost or changed setting cannot alter what its content means.
import type { City } from '@city-guide/contract/common/city';
import { speak } from '@city-guide/contract/texts/translator';
import type { Db } from '../schema/tables';
import type { Context } from './context';
import { createSearchLanguage } from './language/language';
import { OperatorError } from './problem';
import { readStoredValue, writeStoredValue } from './stored-values';
import { readTexts } from './texts-file';

/** A real city's settings as JSON. Empty for one of release 0.1.0, which did not record them. */
const CITY = 'real-city';
const CURRENCY = 'currency';

export const isRealCity = async (db: Db) => (await readStoredValue(db, CITY)) !== undefined;

async function holdsAmounts(db: Db) {
  for (const table of ['ads', 'vacancies', 'resumes'] as const)
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) return true;
  return false;
}

/** Records the configured city, unless that would bring the sample back or relabel stored prices. */
export async function rememberCity({ db, settings: { city, PREVIOUS_CURRENCY } }: Context) {
  if (city.isSample && (await isRealCity(db))) {
    throw new OperatorError(
      'This database belongs to a real city, but CITY_NAME is not set. ' +
        "Run this in the folder with the city's .env, or set the six CITY_* values.",
    );
  }
  const stored = await readStoredValue(db, CURRENCY);
  if (stored && ![city.currency, PREVIOUS_CURRENCY].includes(stored) && (await holdsAmounts(db))) {
    throw new OperatorError(
      `CITY_CURRENCY: the stored prices and salaries are in ${stored}, and 100 ${stored} would become 100 ${city.currency}. ` +
        `Keep CITY_CURRENCY=${stored}, or start once with PREVIOUS_CURRENCY=${stored} to relabel them without converting.`,
    );
  }
  await writeStoredValue(db, CURRENCY, city.currency);
  if (!city.isSample) await writeStoredValue(db, CITY, JSON.stringify(city));
}

/** For a command that was given no city: the one that the server last ran as, if it is known. */
export async function inStoredCity(context: Context): Promise<Context> {
  const stored = context.settings.city.isSample && (await readStoredValue(context.db, CITY));
  if (!stored) return context;
  const city = JSON.parse(stored) as City;
  // The back office shows what the command reports.
  const { texts } = readTexts(city.locale, context.settings.TEXTS_FILE);
  speak({ locale: city.locale, texts });
  return {
    ...context,
    settings: { ...context.settings, city, texts },
    language: createSearchLanguage(city.locale),
  };
}
