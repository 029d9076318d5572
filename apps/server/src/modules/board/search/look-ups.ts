import type { AdContent } from '@city-guide/contract/board/ad-input';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../../platform/context';
import { queryWords, termsQuery } from '../../../platform/search-language';

const PRICE_SAMPLE = 300;

/** The newest ads on the board that have all of these words. */
export async function listedAdIds({ db, language }: Context, text: string, limit: number): Promise<string[]> {
  const listed = await db
    .selectFrom('listings')
    .select('adId')
    .where(sql<SqlBool>`terms @@ ${termsQuery(language.matchesOf(queryWords(text)))}`)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
  return listed.map(({ adId }) => adId);
}

/** What other recent ads ask, lowest first: those of the same subcategory and deal, and for a vehicle of about its year. */
export async function similarPrices({ db }: Context, adId: string, content: AdContent): Promise<number[]> {
  const { deal } = content.attributes;
  const year = Number(content.vehicle?.year);
  const recent = db
    .selectFrom('listings')
    .select(['adId', 'price', 'year', sql.ref('tags').as('tags')])
    .where('kind', '=', `${content.category}/${content.subcategory}`)
    .orderBy('position', 'desc')
    .limit(PRICE_SAMPLE);
  const similar = await db
    .selectFrom(recent.as('recent'))
    .select('price')
    .where('adId', '!=', adId)
    .where((eb) => eb.between('price', 1, MAX_PRICE))
    .$if(deal !== undefined, (query) => query.where(sql<boolean>`${`deal:${deal}`} = any(tags)`))
    .$if(year > 0, (query) => query.where((eb) => eb.between('year', year - 3, year + 3)))
    .orderBy('price')
    .execute();
  return similar.map(({ price }) => price);
}
