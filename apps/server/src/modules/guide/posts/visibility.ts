import type { CommentTarget, ReviewTarget } from '@city-guide/contract/guide/kinds';
import { sql, type SqlBool } from 'kysely';
import { hasUnbannedAuthor } from '../../members/posts/authors';

export type PostTable = 'reviews' | 'comments';

/** What everyone may see of a table aliased `post`. */
export const isPublicPost = sql<SqlBool>`post.status = 'visible' and ${hasUnbannedAuthor()}`;

function publicPostsOn(table: PostTable, targetType: string, idColumn: string) {
  return sql`${sql.table(table)} as post
    where post.target_type = ${sql.lit(targetType)} and post.target_id = ${sql.ref(idColumn)} and ${isPublicPost}`;
}

// Ratings and counts are computed as they are read. No stored total exists to drift when reviews are written
// at once, a post is hidden, or its author is banned or deleted.

export function ratingColumns(targetType: ReviewTarget['targetType'], idColumn: string) {
  const reviews = publicPostsOn('reviews', targetType, idColumn);
  return [
    sql<number>`(select coalesce(avg(post.rating), 0)::float8 from ${reviews})`.as('ratingAvg'),
    sql<number>`(select count(*) from ${reviews})`.as('ratingCount'),
  ] as const;
}

export function commentCountColumn(targetType: CommentTarget['targetType'], idColumn: string) {
  return sql<number>`(select count(*) from ${publicPostsOn('comments', targetType, idColumn)})`.as(
    'commentCount',
  );
}
