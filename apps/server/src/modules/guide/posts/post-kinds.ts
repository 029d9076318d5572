import type { NoticeKind } from '@city-guide/contract/board/notices';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { illegalMove, Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { Db, Trx } from '../../../schema/tables';
import { notify } from '../../members/notices/notify';
import type { Decision, PostKind } from '../../members/posts/post-kind';
import { targetNameColumn } from './posts';
import { isPublicPost } from './visibility';

const TABLES = { comment: 'comments', review: 'reviews' } as const;
type Type = keyof typeof TABLES;

async function readPosts(db: Db, type: Type, ids: string[]) {
  const ofReview = (column: string) => (type === 'review' ? sql.ref<number | null>(column) : sql.lit(null));
  const rows = await db
    .selectFrom(db.dynamic.table(TABLES[type]).as('post'))
    .select(['id', 'memberId', 'text', 'status', 'targetType', 'targetId', targetNameColumn])
    .select([
      ofReview('rating').as('stars'),
      ofReview('revision').as('revision'),
      isPublicPost.$castTo<boolean>().as('isPublic'),
    ])
    .where('id', 'in', ids)
    .execute();
  return rows.map((row) => ({ ...row, type, title: row.targetName ?? say('moderation:unlistedTarget') }));
}

type Row = Awaited<ReturnType<typeof readPosts>>[number];

/** Shows or hides a post, and tells its author. A hidden review makes their next one of that place wait. */
async function settle(trx: Trx, { clock }: Context, post: Row, kind: NoticeKind, reason?: string) {
  const { id, type, memberId, targetType, targetId } = post;
  const status = kind === 'approved' ? 'visible' : 'hidden';
  await trx.updateTable(TABLES[type]).set({ status }).where('id', '=', id).execute();
  await notify(
    trx,
    { memberId, kind, targetType: type, targetId: id, subject: post.title, reason },
    clock.now(),
  );
  if (type !== 'review') return;
  const hold = { memberId, targetType, targetId };
  if (status === 'visible')
    await trx
      .deleteFrom('heldReviews')
      .where((eb) => eb.and(hold))
      .execute();
  else
    await trx
      .insertInto('heldReviews')
      .values(hold)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
}

const hidableKind = (type: Type): PostKind => ({
  type,
  all: (db) => db.selectFrom(TABLES[type]).select(['id', 'memberId as authorId', 'createdAt']),
  find: async (ids, { db }) =>
    (await readPosts(db, type, ids)).map(({ memberId, targetType, stars, revision, ...post }) => ({
      ...post,
      authorId: memberId,
      revision: revision ?? 1,
      waiting: post.status === 'pending' ? {} : undefined,
      facts: {
        [say('moderation:fact.about')]: say(`moderation:target.${targetType}`),
        ...(stars !== null && { [say('moderation:fact.rating')]: say('moderation:stars', { count: stars }) }),
      },
    })),
  async takeDown(trx, { id, reason }, context) {
    const [post] = await readPosts(trx, type, [id]);
    if (post?.status !== 'visible') throw illegalMove(say('refusals:moderation.alreadyHidden'));
    await settle(trx, context, post, 'taken-down', reason);
  },
});

const settleHeldReview =
  (kind: 'approved' | 'rejected') =>
  async (
    trx: Trx,
    { id, revision, reason }: Decision & { revision: number; reason?: string },
    context: Context,
  ) => {
    const [post] = await readPosts(trx, 'review', [id]);
    if (post?.status !== 'pending') throw illegalMove(say('refusals:moderation.notWaiting'));
    if (post.revision !== revision)
      throw new Problem(409, 'stale-revision', say('refusals:moderation.staleReview'));
    await settle(trx, context, post, kind, reason);
  };

export const commentKind = hidableKind('comment');

export const reviewKind: PostKind = {
  ...hidableKind('review'),
  review: {
    waiting: (db) =>
      db
        .selectFrom('reviews')
        .select(['id', 'memberId as authorId', 'updatedAt as since'])
        .where('status', '=', 'pending'),
    reasons: ['abusive', 'spam', 'misleading', 'notAllowed'],
    approve: settleHeldReview('approved'),
    reject: settleHeldReview('rejected'),
  },
};
