import { HOUR } from '@city-guide/contract/common/durations';
import { spendAllowance, type Allowance } from '../../../platform/allowance';
import { route } from '../../../platform/http/route';
import { newId } from '../../../platform/ids';
import type { Routes } from '../../../platform/module';
import { mapPage, pageByTime } from '../../../platform/paging';
import { memberOf } from '../../members/accounts/access';
import { authorNameColumn, deleteOwnPost, withUserId } from '../../members/posts/authors';
import { isShownOn, requireTarget } from '../posts/posts';

const COMMENTING: Allowance = { kind: 'comment', max: 30, windowMs: HOUR };

export const commentRoutes: Routes = (api, { db, clock }) => {
  route(api, 'GET /comments', async ({ query, member }) => {
    const shown = db
      .selectFrom('comments as post')
      .selectAll()
      .select(authorNameColumn)
      .where(isShownOn(query, member?.id));
    return mapPage(await pageByTime(shown, query.cursor), withUserId);
  });

  route(api, 'POST /comments', { access: 'poster' }, async (request) => {
    const author = memberOf(request);
    const createdAt = clock.now();
    const comment = {
      ...request.body,
      id: newId(),
      memberId: author.id,
      status: 'visible',
      createdAt,
    } as const;
    await requireTarget(db, comment);
    await db.transaction().execute(async (trx) => {
      await spendAllowance(trx, author.id, COMMENTING, createdAt);
      await trx.insertInto('comments').values(comment).execute();
    });
    return { ...withUserId(comment), authorName: author.displayName };
  });

  route(api, 'DELETE /comments/:id', { access: 'member' }, (request) =>
    deleteOwnPost(db, 'comments', request.params.id, memberOf(request).id),
  );
};
