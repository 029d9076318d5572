import { HOUR } from '@city-guide/contract/common/durations';
import { spendAllowance, type Allowance } from '../../../platform/allowance';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { mapPage, pageByTime } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import { memberOf } from '../../members/accounts/access';
import { authorNameColumn, deleteOwnPost, withUserId } from '../../members/posts/authors';
import { attemptOf, createOnce, ownPostsFilter } from '../../members/posts/repeats';
import { isShownOn, requireTarget } from '../posts/posts';

const COMMENTING: Allowance = { kind: 'comment', max: 30, windowMs: HOUR };

export const commentRoutes: Routes = (api, { db, clock }) => {
  const comments = db.selectFrom('comments as post').selectAll().select(authorNameColumn);

  route(api, 'GET /comments', async (request) => {
    const { query, member } = request;
    const shown = comments
      .where(isShownOn(query, member?.id))
      .$if(query.key !== undefined, (all) => all.where((eb) => eb.and(ownPostsFilter(request))));
    return mapPage(await pageByTime(shown, query.cursor), withUserId);
  });

  route(api, 'POST /comments', { access: 'poster' }, async (request) => {
    const createdAt = clock.now();
    await requireTarget(db, request.body);
    const id = await db.transaction().execute((trx) =>
      createOnce(trx, 'comments', attemptOf(request, request.body), async (stamp) => {
        await spendAllowance(trx, stamp.memberId, COMMENTING, createdAt);
        await trx
          .insertInto('comments')
          .values({ ...request.body, ...stamp, status: 'visible', createdAt })
          .execute();
      }),
    );
    return withUserId(await comments.where('id', '=', id).executeTakeFirstOrThrow(() => notFound('comment')));
  });

  route(api, 'DELETE /comments/:id', { access: 'member' }, (request) =>
    deleteOwnPost(db, 'comments', request.params.id, memberOf(request).id),
  );
};
