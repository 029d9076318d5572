import { HOUR } from '@city-guide/contract/common/durations';
import { idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import { commentInputSchema, commentSchema, commentsQuerySchema } from '@city-guide/contract/guide/comments';
import { spendAllowance, type Allowance } from '../../../platform/allowance';
import { newId } from '../../../platform/ids';
import type { Routes } from '../../../platform/module';
import { memberOf } from '../../members/accounts/access';
import { deleteOwnPost } from '../../members/posts/authors';
import { authorNameColumn, isShownOn, newestPosts, pageOfPosts, requireTarget } from '../posts/posts';

const COMMENTING: Allowance = {
  kind: 'comment',
  max: 30,
  windowMs: HOUR,
  message: 'You can post 30 comments an hour. Try again later.',
};

export const commentRoutes: Routes = (app, { db, clock }) => {
  app.get(
    '/comments',
    { schema: { querystring: commentsQuerySchema, response: { 200: pageOf(commentSchema) } } },
    async ({ query, member }) => {
      const rows = await db
        .selectFrom('comments as post')
        .selectAll()
        .select(authorNameColumn)
        .where(isShownOn(query, member?.id))
        .$call(newestPosts(query.cursor))
        .execute();
      return pageOfPosts(rows, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
    },
  );

  app.post(
    '/comments',
    { config: { access: 'poster' }, schema: { body: commentInputSchema, response: { 201: commentSchema } } },
    async (request, reply) => {
      const author = memberOf(request);
      const createdAt = clock.now();
      const comment = {
        ...request.body,
        id: newId(),
        userId: author.id,
        status: 'visible',
        createdAt,
      } as const;
      await requireTarget(db, comment);
      await db.transaction().execute(async (trx) => {
        await spendAllowance(trx, author.id, COMMENTING, createdAt);
        await trx.insertInto('comments').values(comment).execute();
      });
      return reply
        .code(201)
        .send({ ...comment, authorName: author.displayName, createdAt: createdAt.toISOString() });
    },
  );

  app.delete(
    '/comments/:id',
    { config: { access: 'member' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteOwnPost(db, 'comments', request.params.id, memberOf(request).id);
      return reply.code(204).send();
    },
  );
};
