import { route } from '../../../platform/http/route';
import { holdMember } from '../../../platform/locks';
import type { Routes } from '../../../platform/module';
import { wholeList } from '../../../platform/paging';
import { atLimit } from '../../../platform/problem';
import { memberOf } from '../../members/accounts/access';
import { selectSummaries } from '../directory/organisations';
import { requireTarget } from '../posts/posts';

/** Few enough for the app to hold the whole list, which also tells it which hearts to fill. */
const MAX_FAVOURITES = 200;

export const favouriteRoutes: Routes = (api, { db, clock }) => {
  route(api, 'GET /me/favourites', { access: 'member' }, async (request) => {
    const items = await selectSummaries(db)
      .innerJoin('favourites', 'favourites.organisationId', 'organisations.id')
      .where('favourites.memberId', '=', memberOf(request).id)
      .orderBy('favourites.createdAt', 'desc')
      .limit(MAX_FAVOURITES)
      .execute();
    return wholeList(items);
  });

  route(api, 'PUT /me/favourites/:id', { access: 'member' }, async (request) => {
    const favourite = {
      memberId: memberOf(request).id,
      organisationId: request.params.id,
      createdAt: clock.now(),
    };
    await requireTarget(db, { targetType: 'organisation', targetId: favourite.organisationId });
    await db.transaction().execute(async (trx) => {
      await holdMember(trx, favourite.memberId);
      await trx
        .insertInto('favourites')
        .values(favourite)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const { kept } = await trx
        .selectFrom('favourites')
        .innerJoin('organisations', 'organisations.id', 'favourites.organisationId')
        .select((eb) => eb.fn.countAll<number>().as('kept'))
        .where('memberId', '=', favourite.memberId)
        .executeTakeFirstOrThrow();
      if (kept > MAX_FAVOURITES) throw atLimit('favourite', MAX_FAVOURITES);
    });
  });

  route(api, 'DELETE /me/favourites/:id', { access: 'member' }, async (request) => {
    await db
      .deleteFrom('favourites')
      .where('memberId', '=', memberOf(request).id)
      .where('organisationId', '=', request.params.id)
      .execute();
  });
};
