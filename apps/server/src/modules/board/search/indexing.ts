import { ATTRIBUTES } from '@city-guide/contract/board/catalogue';
import { MAKE_ALIASES } from '@city-guide/contract/board/makes';
import { HOUR } from '@city-guide/contract/common/durations';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Context } from '../../../platform/context';
import { insertJson } from '../../../platform/database/bulk';
import { changePosts } from '../../../platform/locks';
import type { TimedTask } from '../../../platform/scheduler';
import type { AdRow } from '../../../schema/board';
import type { Trx } from '../../../schema/tables';
import { LISTING_FORMAT, listingOf } from './listing-row';

const REBUILD_BATCH = 1000;

export const unlist = (trx: Trx, adIds: string[]) =>
  trx
    .deleteFrom('listings')
    .where('adId', '=', sql<string>`any(${adIds})`)
    .execute();

type Pair = { kind: string; make: string };

/** Gives each row the number of its kind and make, numbering new pairs. */
async function withCells<Row extends Pair>(trx: Trx, rows: Row[]) {
  const keyOf = ({ kind, make }: Pair) => `${kind} ${make}`;
  const pairs = new Map(rows.map(({ kind, make }) => [keyOf({ kind, make }), { kind, make }]));
  const stored = await trx
    .insertInto('listingCells')
    .values([...pairs.values()])
    .onConflict((conflict) =>
      conflict.columns(['kind', 'make']).doUpdateSet((eb) => ({ kind: eb.ref('excluded.kind') })),
    )
    .returningAll()
    .execute();
  const cells = new Map(stored.map((row) => [keyOf(row), row.cell]));
  return rows.map((row) => ({ ...row, cell: cells.get(keyOf(row)) }));
}

/** Lists those of the ads that are active and whose seller is not banned. None of them may be listed yet. */
export async function addListings({ language }: Context, trx: Trx, ads: AdRow[]) {
  const active = ads.filter((ad) => ad.status === 'active');
  if (active.length === 0) return;
  const banned = await trx
    .selectFrom('members')
    .select('id')
    .where('id', '=', sql<string>`any(${active.map((ad) => ad.memberId)})`)
    .where('bannedAt', 'is not', null)
    .execute();
  const listings = active
    .filter((ad) => !banned.some(({ id }) => id === ad.memberId))
    .map((ad) => listingOf(ad, language));
  if (listings.length === 0) return;
  await insertJson(
    trx,
    'listings',
    JSON.stringify(
      await withCells(
        trx,
        listings.map(({ row }) => row),
      ),
    ),
  );
  await insertJson(trx, 'listing_cards', JSON.stringify(listings.map(({ card }) => card)));
  // Left in the index's pending list, new terms would be read through by every search.
  await sql`select gin_clean_pending_list('listing_terms')`.execute(trx);

  const spellings = [
    ...new Map(listings.flatMap((each) => each.spellings).map((each) => [each.tag, each])).values(),
  ];
  if (spellings.length === 0) return;
  await trx
    .insertInto('listingSpellings')
    .values(spellings)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Makes the board show these ads as they are now. Call it in `changePosts`. */
export async function relist(context: Context, trx: Trx, ads: AdRow[]) {
  await unlist(
    trx,
    ads.map((ad) => ad.id),
  );
  await addListings(context, trx, ads);
}

/** Listings derive from ads, the catalogue and the city's language. When any rule changes, they are made again. */
export async function rebuildListingsIfStale(context: Context) {
  const rules = JSON.stringify([LISTING_FORMAT, context.language.name, ATTRIBUTES, MAKE_ALIASES]);
  const signature = createHash('sha256').update(rules).digest('base64url');
  const stored = await context.db.selectFrom('listingSignature').selectAll().executeTakeFirst();
  if (stored?.signature === signature) return;

  await changePosts(context, async (trx) => {
    await sql`truncate listings, listing_cards, listing_counts, listing_words, listing_spellings, listing_cells, listing_signature`.execute(
      trx,
    );
    const active = trx
      .selectFrom('ads')
      .selectAll()
      .where('status', '=', 'active')
      .orderBy('id')
      .limit(REBUILD_BATCH);
    for (
      let ads = await active.execute();
      ads.length > 0;
      ads = await active.where('id', '>', ads.at(-1)?.id ?? '').execute()
    ) {
      await addListings(context, trx, ads);
    }
    await trx.insertInto('listingSignature').values({ signature }).execute();
  });
}

export const forgetUnusedSpellings: TimedTask = {
  name: 'forget-unused-spellings',
  everyMs: HOUR,
  run: (context) =>
    changePosts(context, (trx) =>
      sql`
        delete from listing_spellings where not exists (select from listing_counts where value = tag);
        delete from listing_cells where not exists (select from listing_counts where value = make);
      `.execute(trx),
    ),
};
