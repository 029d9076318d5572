import { DAY } from '@city-guide/contract/common/durations';
import { spendAllowance, type Allowance } from '../../platform/allowance';
import { route } from '../../platform/http/route';
import type { Routes } from '../../platform/module';
import { notFound, Problem } from '../../platform/problem';
import { say } from '../../platform/texts';
import { memberOf } from '../members/accounts/access';
import { kindOf } from './kinds';

const REPORTS: Allowance = { kind: 'report', max: 30, windowMs: DAY };

export const reportRoutes: Routes = (api, context) => {
  route(api, 'POST /reports', { access: 'poster' }, async (request) => {
    const { targetType, targetId } = request.body;
    const reporterId = memberOf(request).id;
    const now = context.clock.now();
    const [post] = await kindOf(targetType).find([targetId], context);
    if (!post?.isPublic) throw notFound('post');
    if (post.authorId === reporterId)
      throw new Problem(400, 'own-post', say('refusals:moderation.reportsOwn'));

    await context.db.transaction().execute(async (trx) => {
      // A dismissed report stays, so that repeating it cannot put the post back in the queue.
      const isNew = await trx
        .insertInto('reports')
        .values({ ...request.body, reporterId, authorId: post.authorId, createdAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('targetId')
        .executeTakeFirst();
      if (isNew) await spendAllowance(trx, reporterId, REPORTS, now);
    });
  });
};
