import type { Context } from '../../../platform/context';
import type { SearchLanguage } from '../../../platform/language/language';
import { textVector } from '../../../platform/language/text-vector';
import { renewVectors } from '../../../platform/stored-vectors';

export const placeWords = (language: SearchLanguage, place: { name: string; address: string }) =>
  textVector(language, place.name, place.address);

export const reindexPlaces = (context: Context) =>
  renewVectors(context, 'directory-language', async (trx) => {
    const places = await trx.selectFrom('organisations').select(['id', 'name', 'address']).execute();
    const rows = places.map((place) => ({ id: place.id, vector: placeWords(context.language, place) }));
    return [{ table: 'organisations', column: 'words', rows }];
  });
