import { sql, type SqlBool } from 'kysely';
import { notFound } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';

// Conditions on a table with a `user_id`. With `not in`, each list is read once a query, not once a row.

export const hasUnbannedAuthor = sql<SqlBool>`user_id not in (select id from members where banned_at is not null)`;

/** The post's author is not banned, nor blocked by the viewer. */
export const hasWelcomeAuthor = (viewerId?: string) => sql<SqlBool>`${hasUnbannedAuthor}
  and user_id not in (select blocked_id from blocks where member_id = ${viewerId ?? null})`;

const NOUNS = { vacancies: 'vacancy', resumes: 'résumé', comments: 'comment', reviews: 'review' };

/** Another member's post counts as missing. */
export async function deleteOwnPost(db: Db, table: keyof typeof NOUNS, id: string, userId: string) {
  await db
    .deleteFrom(table)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound(NOUNS[table]));
}
