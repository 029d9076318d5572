import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import type { AdRow } from '../../../schema/board';
import type { CardView } from '../views/ad-views';
import { kindOf, storedCard } from './listing-row';
import { chosenTags, visibleFrom } from './selection';

const SHOWN = 8;
const NEIGHBOURS = 40;

/** Among the subcategory's nearest ads by price, those of the same make or deal come first. */
export async function similarCards(
  { db, clock }: Context,
  ad: AdRow,
  viewerId: string | undefined,
): Promise<CardView[]> {
  const { subcategory, vehicle, attributes } = ad.content;
  if (!subcategory) return [];
  const price = ad.price ?? 0;
  const alike = [
    ...chosenTags('make', [String(vehicle?.make)]),
    ...chosenTags('deal', [String(attributes.deal)]),
  ];
  const neighbours = (comparison: '<' | '>=', direction: 'asc' | 'desc') => sql`(
    select position, price, tags || make as tags from listings
    where kind = ${kindOf(ad.content)} and price ${sql.raw(comparison)} ${price} and ad_id <> ${ad.id}
      and ${visibleFrom({ now: clock.now(), viewerId })}
    order by price ${sql.raw(direction)} limit ${sql.lit(NEIGHBOURS)}
  )`;
  const { rows } = await sql<{ card: string }>`
    select (select card from listing_cards where position = near.position)
    from (${neighbours('<', 'desc')} union all ${neighbours('>=', 'asc')}) near
    order by tags && ${alike}::text[] desc, abs(price - ${price}), position desc
    limit ${sql.lit(SHOWN)}
  `.execute(db);
  return rows.map(storedCard);
}
