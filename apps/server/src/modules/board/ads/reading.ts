import { OWN_AD_GROUPS, PUBLIC_STATUSES, type OwnAdGroup } from '@city-guide/contract/board/states';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../platform/context';
import { batched } from '../../../platform/database/batched';
import { prepared, unseen } from '../../../platform/database/prepared';
import { isId } from '../../../platform/ids';
import { mapPage, pageByTime } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import type { AdRow } from '../../../schema/board';
import type { Db } from '../../../schema/tables';
import { hasWelcomeAuthor } from '../../members/posts/authors';
import { privatePhotoViews } from '../photos/withholding';
import { ownView, type SellerRow } from '../views/ad-views';
import { photoIdsOf } from './ad-store';
import { countOwnAds, statusInSql } from './places';

/** For a query on `ads`. */
export const isPublicTo = (viewerId: string | undefined) =>
  sql<boolean>`(ads.status in (${sql.join(PUBLIC_STATUSES.map((status) => sql.lit(status)))}) and ${hasWelcomeAuthor(viewerId, 'ads.memberId')})`;

const withSellers = (db: Db, viewerId?: string) =>
  db
    .selectFrom('ads')
    .innerJoin('members', 'members.id', 'ads.memberId')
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
  if (!ad || !(ad.isPublic || ad.memberId === viewerId)) return undefined;
  return { ad, seller: { id: ad.memberId, displayName: ad.displayName, createdAt: ad.joinedAt } };
}

const sellers = (db: Db, id: string) =>
  db.selectFrom('members').select(['id', 'displayName', 'createdAt']).where('id', '=', id);

const loadSeller = (db: Db, id: string): Promise<SellerRow> => sellers(db, id).executeTakeFirstOrThrow();

export async function showToOwner(context: Context, ad: AdRow) {
  const showPhoto = await privatePhotoViews(context, photoIdsOf(ad));
  return ownView(context, ad, await loadSeller(context.db, ad.memberId), showPhoto);
}

/** A member is public as a seller only through an ad of theirs that is. */
export const findPublicSeller = (db: Db, id: string, viewerId: string | undefined): Promise<SellerRow> =>
  sellers(db, id)
    .where(sql<boolean>`exists (select from ads where member_id = members.id and ${isPublicTo(viewerId)})`)
    .executeTakeFirstOrThrow(() => notFound('seller'));

export async function listOwnAds(
  context: Context,
  memberId: string,
  query: { group?: OwnAdGroup; cursor?: string; id?: string; key?: string },
) {
  const { db, clock } = context;
  let select = db
    .selectFrom('ads')
    .selectAll()
    .where((eb) => eb.and({ memberId, id: query.id, idempotencyKey: query.key }));
  if (query.group) select = select.where(statusInSql(clock.now()), 'in', OWN_AD_GROUPS[query.group]);
  const page = await pageByTime(select, query.cursor);
  const seller = await loadSeller(db, memberId);
  const showPhoto = await privatePhotoViews(context, page.items.flatMap(photoIdsOf));
  return mapPage(page, (ad) => ownView(context, ad, seller, showPhoto));
}

export async function summariseOwnAds({ db, clock }: Context, memberId: string) {
  const latest = (field: RawBuilder<string>) =>
    db
      .selectFrom('ads')
      .select(field.as('value'))
      .where('memberId', '=', memberId)
      .where(field, '<>', '')
      .orderBy('createdAt', 'desc')
      .limit(1);
  const { banReason, phone, sellerType } = await sellers(db, memberId)
    .select([
      'banReason',
      latest(sql`content->>'phone'`).as('phone'),
      latest(sql`content->'attributes'->>'sellerType'`).as('sellerType'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...(await countOwnAds(db, memberId, clock.now())),
    lastPhone: phone,
    lastSellerType: sellerType ?? undefined,
    banReason: banReason ?? undefined,
  };
}
