import { idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import { organisationSummarySchema } from '@city-guide/contract/guide/directory';
import type { Routes } from '../../../platform/module';
import { wholeList } from '../../../platform/paging';
import { Problem } from '../../../platform/problem';
import { memberOf } from '../../members/accounts/access';
import { selectSummaries } from '../directory/organisations';
import { requireTarget } from '../posts/posts';

/** Few enough for the app to hold the whole list, which also tells it which hearts to fill. */
const MAX_FAVOURITES = 200;

export const favouriteRoutes: Routes = (app, { db, clock }) => {
  const config = { access: 'member' } as const;
  const onePlace = { config, schema: { params: idParamsSchema } };

  app.get(
    '/me/favourites',
    { config, schema: { response: { 200: pageOf(organisationSummarySchema) } } },
    async (request) => {
      const items = await selectSummaries(db)
        .innerJoin('favourites', 'favourites.organisationId', 'organisations.id')
        .where('favourites.userId', '=', memberOf(request).id)
        .orderBy('favourites.createdAt', 'desc')
        .limit(MAX_FAVOURITES)
        .execute();
      return wholeList(items);
    },
  );

  app.put('/me/favourites/:id', onePlace, async (request, reply) => {
    const favourite = {
      userId: memberOf(request).id,
      organisationId: request.params.id,
      createdAt: clock.now(),
    };
    await requireTarget(db, { targetType: 'organisation', targetId: favourite.organisationId });
    await db.transaction().execute(async (trx) => {
      await trx
        .selectFrom('members')
        .select('id')
        .where('id', '=', favourite.userId)
        .forNoKeyUpdate()
        .execute();
      await trx
        .insertInto('favourites')
        .values(favourite)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const { kept } = await trx
        .selectFrom('favourites')
        .innerJoin('organisations', 'organisations.id', 'favourites.organisationId')
        .select((eb) => eb.fn.countAll<number>().as('kept'))
        .where('userId', '=', favourite.userId)
        .executeTakeFirstOrThrow();
      if (kept > MAX_FAVOURITES) {
        throw new Problem(
          409,
          'favourite-limit',
          `You can keep ${MAX_FAVOURITES} favourite places. Remove one first.`,
        );
      }
    });
    return reply.code(204).send();
  });

  app.delete('/me/favourites/:id', onePlace, async (request, reply) => {
    await db
      .deleteFrom('favourites')
      .where('userId', '=', memberOf(request).id)
      .where('organisationId', '=', request.params.id)
      .execute();
    return reply.code(204).send();
  });
};
