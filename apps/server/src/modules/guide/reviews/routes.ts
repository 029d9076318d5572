import { HOUR } from '@city-guide/contract/common/durations';
import { idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import {
  ownReviewSchema,
  ownReviewsQuerySchema,
  reviewInputSchema,
  reviewSchema,
  reviewsQuerySchema,
} from '@city-guide/contract/guide/reviews';
import { spendAllowance, type Allowance } from '../../../platform/allowance';
import { newId } from '../../../platform/ids';
import type { Routes } from '../../../platform/module';
import { memberOf } from '../../members/accounts/access';
import { deleteOwnPost } from '../../members/posts/authors';
import {
  authorNameColumn,
  isShownOn,
  newestPosts,
  pageOfPosts,
  requireTarget,
  targetNameColumn,
} from '../posts/posts';

const REVIEWING: Allowance = {
  kind: 'review',
  max: 30,
  windowMs: HOUR,
  message: 'You can save 30 reviews an hour. Try again later.',
};

const withIsoTimes = <Row extends { createdAt: Date; updatedAt: Date }>(row: Row) => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

export const reviewRoutes: Routes = (app, { db, clock }) => {
  const reviewsPast = (cursor: string | undefined) =>
    db.selectFrom('reviews as post').selectAll().select(authorNameColumn).$call(newestPosts(cursor));

  app.get(
    '/reviews',
    { schema: { querystring: reviewsQuerySchema, response: { 200: pageOf(reviewSchema) } } },
    async ({ query, member }) =>
      pageOfPosts(
        await reviewsPast(query.cursor).where(isShownOn(query, member?.id)).execute(),
        withIsoTimes,
      ),
  );

  app.get(
    '/me/reviews',
    {
      config: { access: 'member' },
      schema: { querystring: ownReviewsQuerySchema, response: { 200: pageOf(ownReviewSchema) } },
    },
    async (request) => {
      const { cursor, ...target } = request.query;
      const rows = await reviewsPast(cursor)
        .select(targetNameColumn)
        .where((eb) => eb.and({ ...target, userId: memberOf(request).id }))
        .execute();
      return pageOfPosts(rows, withIsoTimes);
    },
  );

  app.put(
    '/reviews',
    { config: { access: 'poster' }, schema: { body: reviewInputSchema, response: { 200: reviewSchema } } },
    async (request) => {
      const author = memberOf(request);
      const { rating, text } = request.body;
      const now = clock.now();
      await requireTarget(db, request.body);
      const review = await db.transaction().execute(async (trx) => {
        await spendAllowance(trx, author.id, REVIEWING, now);
        return (
          trx
            .insertInto('reviews')
            .values({
              ...request.body,
              id: newId(),
              userId: author.id,
              status: 'visible',
              createdAt: now,
              updatedAt: now,
            })
            // An edit keeps the status, so it does not bring back what a moderator hid.
            .onConflict((conflict) =>
              conflict
                .columns(['userId', 'targetType', 'targetId'])
                .doUpdateSet({ rating, text, updatedAt: now }),
            )
            .returningAll()
            .executeTakeFirstOrThrow()
        );
      });
      return { ...withIsoTimes(review), authorName: author.displayName };
    },
  );

  app.delete(
    '/reviews/:id',
    { config: { access: 'member' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteOwnPost(db, 'reviews', request.params.id, memberOf(request).id);
      return reply.code(204).send();
    },
  );
};
