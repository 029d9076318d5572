import { OWN_AD_GROUPS, PUBLIC_STATUSES, type OwnAdGroup } from '@city-guide/contract/board/states';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context';
import { batched } from '../../../platform/database/batched';
import { prepared, unseen } from '../../../platform/database/prepared';
import { isId } from '../../../platform/ids';
import { PAGE_FETCH, pageFrom, readCursor } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';
import { countOwnAds, statusInSql } from './places';
import { ownView, type SellerRow } from './views';

/** Whether `members` is someone whose things the viewer may see: not banned, and not blocked by them. */
const isShown = (viewerId: string | undefined) =>
  sql<boolean>`members.banned_at is null ${
    viewerId
      ? sql`and not exists (select from blocks where member_id = ${viewerId} and blocked_id = members.id)`
      : sql``
  }`;

/** For a query on `ads` joined to its owner in `members`. */
export const isPublicTo = (viewerId: string | undefined) =>
  sql<boolean>`(ads.status in (${sql.join(PUBLIC_STATUSES.map((status) => sql.lit(status)))}) and ${isShown(viewerId)})`;

const withSellers = (db: Db, viewerId?: string) =>
  db
    .selectFrom('ads')
    .innerJoin('members', 'members.id', 'ads.ownerId')
    .selectAll('ads')
    .select(['members.displayName', 'members.createdAt as joinedAt', isPublicTo(viewerId).as('isPublic')])
    .modifyEnd(prepared);

/** All guests see the same, so their look-ups can share a query. */
const loadForGuest = batched(async (db, ids: readonly string[]) => {
  const ads = await withSellers(db)
    .where('ads.id', '=', sql<string>`any(${unseen(ids, 'text[]')})`)
    .execute();
  return ids.map((id) => ads.find((ad) => ad.id === id));
});

/** An ad and its seller, if the viewer may open it. */
export async function findAd(db: Db, id: string, viewerId?: string) {
  // Checked here, since one id that the database refuses would fail its whole batch.
  if (!isId(id)) return undefined;
  const ad = await (viewerId
    ? withSellers(db, viewerId).where('ads.id', '=', id).executeTakeFirst()
    : loadForGuest(db, id));
  if (!ad || !(ad.isPublic || ad.ownerId === viewerId)) return undefined;
  return { ad, seller: { id: ad.ownerId, displayName: ad.displayName, createdAt: ad.joinedAt } };
}

const sellers = (db: Db, id: string) =>
  db.selectFrom('members').select(['id', 'displayName', 'createdAt']).where('id', '=', id);

export const loadSeller = (db: Db, id: string): Promise<SellerRow> =>
  sellers(db, id).executeTakeFirstOrThrow();

/** A member is public as a seller only through an ad of theirs that is. */
export const findPublicSeller = (db: Db, id: string, viewerId: string | undefined): Promise<SellerRow> =>
  sellers(db, id)
    .where(sql<boolean>`exists (select from ads where owner_id = members.id and ${isPublicTo(viewerId)})`)
    .executeTakeFirstOrThrow(() => notFound('seller'));

const ownCursor = z.tuple([z.iso.datetime(), z.string().max(64)]);

export async function listOwnAds(
  context: Context,
  ownerId: string,
  query: { group?: OwnAdGroup; cursor?: string },
) {
  const { db, clock } = context;
  const after = readCursor(query.cursor, ownCursor);
  let select = db.selectFrom('ads').selectAll().where('ownerId', '=', ownerId);
  if (query.group) select = select.where(statusInSql(clock.now()), 'in', OWN_AD_GROUPS[query.group]);
  if (after) select = select.where(sql<boolean>`(created_at, id) < (${after[0]}, ${after[1]})`);
  const ads = await select.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(PAGE_FETCH).execute();
  const seller = await loadSeller(db, ownerId);
  return pageFrom(
    ads,
    (ad) => ownView(context, ad, seller),
    (ad) => [ad.createdAt, ad.id],
  );
}

export async function summariseOwnAds({ db, clock }: Context, ownerId: string) {
  const phone = sql<string>`content->>'phone'`;
  const latest = await db
    .selectFrom('ads')
    .select(phone.as('phone'))
    .where('ownerId', '=', ownerId)
    .where(phone, '<>', '')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { ...(await countOwnAds(db, ownerId, clock.now())), lastPhone: latest?.phone ?? null };
}
