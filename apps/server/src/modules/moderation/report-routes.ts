import { DAY } from '@city-guide/contract/common/durations';
import { reportInputSchema } from '@city-guide/contract/members/reports';
import { spendAllowance } from '../../platform/allowance';
import type { Routes } from '../../platform/module';
import { notFound, Problem } from '../../platform/problem';
import { memberOf } from '../members/accounts/access';
import { kindOf } from './kinds';

const REPORTS = {
  kind: 'report',
  max: 30,
  windowMs: DAY,
  message: 'You can send 30 reports a day. Try again tomorrow.',
};

export const reportRoutes: Routes = (api, context) => {
  api.post(
    '/reports',
    { config: { access: 'poster' }, schema: { body: reportInputSchema } },
    async (request, reply) => {
      const { targetType, targetId } = request.body;
      const reporterId = memberOf(request).id;
      const now = context.clock.now();
      const [post] = await kindOf(targetType).find([targetId], context);
      if (!post?.isPublic) throw notFound('post');
      if (post.authorId === reporterId)
        throw new Problem(400, 'own-post', 'You cannot report your own post.');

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
      return reply.code(204).send();
    },
  );
};
