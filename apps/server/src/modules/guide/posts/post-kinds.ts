import { sql } from 'kysely';
import { illegalMove } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { PostKind } from '../../members/posts/post-kind';
import { targetNameColumn } from './posts';
import { isPublicPost, type PostTable } from './visibility';

/** Comments and reviews go live at once; a moderator can only hide them. */
function hidablePosts(table: PostTable): Pick<PostKind, 'all' | 'find' | 'takeDown'> {
  const stars = table === 'reviews' ? sql<number | null>`post.rating` : sql.lit(null);
  return {
    all: (db) => db.selectFrom(table).select(['id', 'memberId as authorId', 'createdAt']),
    async find(ids, { db }) {
      const rows = await db
        .selectFrom(db.dynamic.table(table).as('post'))
        .select(['id', 'memberId as authorId', 'text', 'status', 'targetType', targetNameColumn])
        .select([stars.as('stars'), isPublicPost.$castTo<boolean>().as('isPublic')])
        .where('id', 'in', ids)
        .execute();
      return rows.map(({ targetName, targetType, stars, ...post }) => ({
        ...post,
        title: targetName ?? say('moderation:unlistedTarget'),
        facts: {
          [say('moderation:fact.about')]: say(`moderation:target.${targetType}`),
          ...(stars !== null && {
            [say('moderation:fact.rating')]: say('moderation:stars', { count: stars }),
          }),
        },
      }));
    },
    async takeDown(trx, { id }) {
      const hidden = await trx
        .updateTable(table)
        .set({ status: 'hidden' })
        .where('id', '=', id)
        .where('status', '=', 'visible')
        .returning('id')
        .executeTakeFirst();
      if (!hidden) throw illegalMove(say('refusals:moderation.alreadyHidden'));
    },
  };
}

export const commentKind: PostKind = {
  type: 'comment',
  ...hidablePosts('comments'),
};
export const reviewKind: PostKind = {
  type: 'review',
  ...hidablePosts('reviews'),
};
