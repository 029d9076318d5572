import type { CommentTarget, ReviewTarget } from '@city-guide/contract/guide/kinds';
import { sql, type SqlBool } from 'kysely';
import { notFound } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';
import { hasWelcomeAuthor } from '../../members/posts/authors';

type Target = ReviewTarget | CommentTarget;

const TARGETS = {
  organisation: { table: 'organisations', noun: 'place' },
  event: { table: 'events', noun: 'event' },
  news: { table: 'stories', noun: 'story' },
  report: { table: 'photoReports', noun: 'photoReport' },
} as const;

export async function requireTarget(db: Db, { targetType, targetId }: Target) {
  const { table, noun } = TARGETS[targetType];
  await db
    .selectFrom(table)
    .select('id')
    .where('id', '=', targetId)
    .where(table === 'stories' ? sql<SqlBool>`not is_hidden` : sql.lit(true))
    .executeTakeFirstOrThrow(() => notFound(noun));
}

/** The name of what a `post` is about, or null once the guide no longer lists it. */
export const targetNameColumn = sql<string | null>`case post.target_type
  when 'organisation' then (select name from organisations where id = post.target_id)
  when 'event' then (select title from events where id = post.target_id)
  when 'news' then (select title from stories where id = post.target_id)
  else (select title from photo_reports where id = post.target_id) end`.as('targetName');

/** The posts on a target that a viewer sees: the public ones, less those of members whom they blocked. */
export function isShownOn({ targetType, targetId }: Target, viewerId: string | undefined) {
  return sql<SqlBool>`post.target_type = ${targetType} and post.target_id = ${targetId}
    and post.status = 'visible' and ${hasWelcomeAuthor(viewerId)}`;
}
