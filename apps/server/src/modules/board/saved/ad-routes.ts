import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { statusAt } from '@city-guide/contract/common/moves';
import { route } from '../../../platform/http/route';
import { holdMember } from '../../../platform/locks';
import type { Routes } from '../../../platform/module';
import { mapPage, pageByCounter } from '../../../platform/paging';
import { atLimit, notFound } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';
import { memberOf } from '../../members/accounts/access';
import { findAd, isPublicTo } from '../ads/reading';
import { cardView } from '../views/ad-views';

/** Sold and expired ads stay, with their status. One that is no longer public is left out while that lasts. */
const savedBy = (db: Db, memberId: string) =>
  db
    .selectFrom('savedAds')
    .innerJoin('ads', 'ads.id', 'savedAds.adId')
    .where('savedAds.memberId', '=', memberId)
    .where(isPublicTo(memberId));

const savedIds = async (db: Db, memberId: string) =>
  (await savedBy(db, memberId).select('ads.id').execute()).map((row) => row.id);

export const savedAdRoutes: Routes = (api, { db, clock }) => {
  route(api, 'GET /me/saved-ads', { access: 'member' }, async (request) => {
    const saved = savedBy(db, memberOf(request).id).selectAll('ads');
    const page = await pageByCounter(saved, request.query.cursor, 'savedAds.id');
    return mapPage(page, (ad) => cardView(ad, statusAt(ad, clock.now())));
  });

  route(api, 'GET /me/saved-ads/ids', { access: 'member' }, async (request) => ({
    ids: await savedIds(db, memberOf(request).id),
  }));

  route(api, 'PUT /me/saved-ads/:id', { access: 'member' }, (request) => {
    const [memberId, adId] = [memberOf(request).id, request.params.id];
    return db.transaction().execute(async (trx) => {
      await holdMember(trx, memberId);
      if (!(await findAd(trx, adId, memberId))) throw notFound('ad');
      const others = (await savedIds(trx, memberId)).filter((id) => id !== adId);
      if (others.length >= BOARD_LIMITS.savedAds) throw atLimit('saved-ad', BOARD_LIMITS.savedAds);
      await trx
        .insertInto('savedAds')
        .values({ memberId, adId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
  });

  route(api, 'DELETE /me/saved-ads/:id', { access: 'member' }, (request) =>
    db
      .deleteFrom('savedAds')
      .where('memberId', '=', memberOf(request).id)
      .where('adId', '=', request.params.id)
      .execute(),
  );
};
