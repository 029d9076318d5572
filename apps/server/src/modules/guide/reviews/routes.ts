import { HOUR } from '@city-guide/contract/common/durations';
import { spendAllowance, type Allowance } from '../../../platform/allowance';
import { route } from '../../../platform/http/route';
import { newId } from '../../../platform/ids';
import { changePosts } from '../../../platform/locks';
import type { Routes } from '../../../platform/module';
import { mapPage, pageByTime } from '../../../platform/paging';
import { memberOf } from '../../members/accounts/access';
import { authorNameColumn, deleteOwnPost, withUserId } from '../../members/posts/authors';
import { requireSeen } from '../../members/posts/repeats';
import { isShownOn, requireTarget, targetNameColumn } from '../posts/posts';

const REVIEWING: Allowance = { kind: 'review', max: 30, windowMs: HOUR };

export const reviewRoutes: Routes = (api, { db, clock }) => {
  const reviews = db.selectFrom('reviews as post').selectAll().select(authorNameColumn);

  route(api, 'GET /reviews', async ({ query, member }) =>
    mapPage(await pageByTime(reviews.where(isShownOn(query, member?.id)), query.cursor), withUserId),
  );

  route(api, 'GET /me/reviews', { access: 'member' }, async (request) => {
    const { cursor, ...target } = request.query;
    const own = reviews
      .select(targetNameColumn)
      .where((eb) => eb.and({ ...target, memberId: memberOf(request).id }));
    return mapPage(await pageByTime(own, cursor), withUserId);
  });

  route(api, 'PUT /reviews', { access: 'poster' }, async (request) => {
    const author = memberOf(request);
    const { rating, text, targetType, targetId } = request.body;
    const own = { memberId: author.id, targetType, targetId };
    await requireTarget(db, request.body);
    const review = await changePosts({ db, clock }, async (trx, now) => {
      await spendAllowance(trx, author.id, REVIEWING, now);
      const before = await trx
        .selectFrom('reviews')
        .select('revision')
        .where((eb) => eb.and(own))
        .executeTakeFirst();
      requireSeen(before?.revision ?? 0, request.query.revision);
      const isHeld = await trx
        .selectFrom('heldReviews')
        .selectAll()
        .where((eb) => eb.and(own))
        .executeTakeFirst();
      const version = { rating, text, status: isHeld ? 'pending' : 'visible', updatedAt: now } as const;
      return trx
        .insertInto('reviews')
        .values({ ...own, ...version, id: newId(), createdAt: now })
        .onConflict((conflict) =>
          conflict
            .columns(['memberId', 'targetType', 'targetId'])
            .doUpdateSet((eb) => ({ ...version, revision: eb('reviews.revision', '+', 1) })),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
    });
    return { ...withUserId(review), authorName: author.displayName };
  });

  route(api, 'DELETE /reviews/:id', { access: 'member' }, (request) =>
    deleteOwnPost(db, 'reviews', request.params.id, memberOf(request).id),
  );
};
