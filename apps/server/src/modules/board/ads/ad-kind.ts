import type { AdContent, AdPrice } from '@city-guide/contract/board/ad-input';
import { factsOf, formatPrice } from '@city-guide/contract/board/facts';
import { PUBLIC_STATUSES } from '@city-guide/contract/board/states';
import { statusAt } from '@city-guide/contract/common/moves';
import { displayPhone } from '@city-guide/contract/common/phone';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { say } from '../../../platform/texts';
import type { AdRow } from '../../../schema/board';
import type { Db } from '../../../schema/tables';
import type { Post, PostContent, PostKind } from '../../members/posts/post-kind';
import type { photoView } from '../photos/addresses';
import { privatePhotoViews } from '../photos/withholding';
import { adFlags } from './ad-flags';
import { photoIdsOf } from './ad-store';
import { approveAd, rejectAd, takeDownAd } from './decisions';
import { kindLabel, otherSubcategories } from './refiling';

function describe(
  { settings: { city } }: Context,
  { price, priceType }: AdPrice,
  content: AdContent,
  showPhoto: typeof photoView,
): PostContent {
  const { category, subcategory } = content;
  return {
    title: content.title,
    text: content.description,
    phone: content.phone,
    photos: content.photoIds.map(showPhoto),
    facts: {
      [say('moderation:fact.price')]: formatPrice({ ...content, price: price ?? 0, priceType }, city),
      ...(category &&
        subcategory && {
          [say('moderation:fact.category')]: kindLabel({ category, subcategory }),
        }),
      ...Object.fromEntries(factsOf(content, city).map(({ label, text }) => [label, text])),
      [say('moderation:fact.phone')]: displayPhone(content.phone, city.phoneRegion),
    },
  };
}

function toPost(context: Context, ad: AdRow, showPhoto: typeof photoView): Post {
  const status = statusAt(ad, context.clock.now());
  // A new price may have gone live ahead of its edit, or may wait with it.
  const edit = ad.edit
    ? {
        before: describe(context, ad.priceBeforeEdit ?? ad, ad.content, showPhoto),
        after: describe(context, ad.editPrice ?? ad, ad.edit, showPhoto),
      }
    : undefined;
  return {
    ...describe(context, ad, ad.content, showPhoto),
    id: ad.id,
    authorId: ad.memberId,
    revision: ad.revision,
    status,
    isPublic: PUBLIC_STATUSES.includes(status),
    waiting: ad.waitingSince ? { edit } : undefined,
  };
}

const phonesIn = (db: Db, version: 'content' | 'edit') =>
  db
    .selectFrom('ads')
    .select([
      'id',
      'memberId as authorId',
      sql<string>`${sql.ref(version)}->>'phone'`.as('phone'),
      'createdAt',
    ]);

/** Drafts are their owners' alone. */
export const adKind: PostKind = {
  type: 'ad',
  all: (db) =>
    db.selectFrom('ads').select(['id', 'memberId as authorId', 'createdAt']).where('status', '!=', 'draft'),
  async find(ids, context) {
    const ads = await context.db
      .selectFrom('ads')
      .selectAll()
      .where('id', 'in', ids)
      .where('status', '!=', 'draft')
      .execute();
    const showPhoto = await privatePhotoViews(context, ads.flatMap(photoIdsOf));
    return ads.map((ad) => toPost(context, ad, showPhoto));
  },
  takeDown: takeDownAd,
  review: {
    waiting: (db) =>
      db
        .selectFrom('ads')
        .select(['id', 'memberId as authorId', 'waitingSince as since'])
        .where('waitingSince', 'is not', null)
        .$narrowType<{ since: Date }>(),
    reasons: [
      'wrongCategory',
      'wrongPhotos',
      'misleadingOffer',
      'repeatedAd',
      'contactInText',
      'prohibitedOffer',
    ],
    otherPlaces: otherSubcategories,
    approve: approveAd,
    reject: rejectAd,
  },
  flags: adFlags,
  phones: (db) =>
    phonesIn(db, 'content')
      .where('status', '!=', 'draft')
      .unionAll(phonesIn(db, 'edit').where('waitingSince', 'is not', null).where('edit', 'is not', null)),
  async history(id, { db }) {
    const moves = await db
      .selectFrom('adMoves')
      .select(['at', 'move', 'reason'])
      .where('adId', '=', id)
      .orderBy('id', 'desc')
      .limit(10)
      .execute();
    return moves.map(({ at, move, reason }) => {
      const event = say(`moderation:event.${move}`);
      return { at, text: reason ? say('moderation:eventWithReason', { event, reason }) : event };
    });
  },
};
