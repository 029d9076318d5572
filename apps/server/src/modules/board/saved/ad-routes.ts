import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { statusAt } from '@city-guide/contract/board/states';
import { adCardSchema } from '@city-guide/contract/board/views';
import { cursorSchema, idParamsSchema as params, pageOf } from '@city-guide/contract/common/paging';
import { z } from 'zod';
import { holdMember } from '../../../platform/locks';
import type { Routes } from '../../../platform/module';
import { PAGE_FETCH, pageFrom, readCursor } from '../../../platform/paging';
import { notFound, Problem } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';
import { memberOf } from '../../members/accounts/access';
import { findAd, isPublicTo } from '../ads/reading';
import { cardView } from '../ads/views';

const config = { access: 'member' } as const;

/** Sold and expired ads stay, with their status. One that is no longer public is left out while that lasts. */
const savedBy = (db: Db, memberId: string) =>
  db
    .selectFrom('savedAds')
    .innerJoin('ads', 'ads.id', 'savedAds.adId')
    .innerJoin('members', 'members.id', 'ads.ownerId')
    .where('savedAds.memberId', '=', memberId)
    .where(isPublicTo(memberId));

const savedIds = async (db: Db, memberId: string) =>
  (await savedBy(db, memberId).select('ads.id').execute()).map((row) => row.id);

export const savedAdRoutes: Routes = (app, { db, clock }) => {
  app.get(
    '/me/saved-ads',
    {
      config,
      schema: {
        summary: 'Saved ads, latest first',
        querystring: z.strictObject({ cursor: cursorSchema }),
        response: { 200: pageOf(adCardSchema) },
      },
    },
    async (request) => {
      const rows = await savedBy(db, memberOf(request).id)
        .selectAll('ads')
        .select('savedAds.id as savedId')
        .where('savedAds.id', '<', readCursor(request.query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
        .orderBy('savedAds.id', 'desc')
        .limit(PAGE_FETCH)
        .execute();
      return pageFrom(
        rows,
        (ad) => cardView(ad, statusAt(ad, clock.now())),
        (ad) => ad.savedId,
      );
    },
  );

  app.get(
    '/me/saved-ads/ids',
    {
      config,
      schema: {
        summary: 'The ids of all saved ads',
        response: { 200: z.object({ ids: z.array(z.string()) }) },
      },
    },
    async (request) => ({ ids: await savedIds(db, memberOf(request).id) }),
  );

  app.put(
    '/me/saved-ads/:id',
    { config, schema: { summary: 'Save an ad', params } },
    async (request, reply) => {
      const [memberId, adId] = [memberOf(request).id, request.params.id];
      await db.transaction().execute(async (trx) => {
        await holdMember(trx, memberId);
        if (!(await findAd(trx, adId, memberId))) throw notFound('ad');
        const others = (await savedIds(trx, memberId)).filter((id) => id !== adId);
        if (others.length >= BOARD_LIMITS.savedAds) {
          throw new Problem(
            409,
            'saved-ad-limit',
            `You can save up to ${BOARD_LIMITS.savedAds} ads. Remove one first.`,
          );
        }
        await trx
          .insertInto('savedAds')
          .values({ memberId, adId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/saved-ads/:id',
    { config, schema: { summary: 'Forget a saved ad', params } },
    async (request, reply) => {
      await db
        .deleteFrom('savedAds')
        .where('memberId', '=', memberOf(request).id)
        .where('adId', '=', request.params.id)
        .execute();
      return reply.code(204).send();
    },
  );
};
