import { sql, type SqlBool } from 'kysely';
import { notFound } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';

// Conditions on the column that names a post's author. With `not in`, each list is read once a query, not once a row.

export const hasUnbannedAuthor = (column = 'memberId') =>
  sql<SqlBool>`${sql.ref(column)} not in (select id from members where banned_at is not null)`;

/** The post's author is not banned, nor blocked by the viewer. */
export const hasWelcomeAuthor = (viewerId: string | undefined, column = 'memberId') =>
  viewerId
    ? sql<SqlBool>`${hasUnbannedAuthor(column)}
        and ${sql.ref(column)} not in (select blocked_id from blocks where blocks.member_id = ${viewerId})`
    : hasUnbannedAuthor(column);

export const authorNameColumn =
  sql<string>`(select display_name from members where members.id = member_id)`.as('authorName');

/** The API calls the member whom a thing belongs to `userId`. */
export const withUserId = <Row extends { memberId: string }>(row: Row) => ({ ...row, userId: row.memberId });

const NOUNS = { vacancies: 'vacancy', resumes: 'resume', comments: 'comment', reviews: 'review' } as const;

/** Another member's post counts as missing. */
export async function deleteOwnPost(db: Db, table: keyof typeof NOUNS, id: string, memberId: string) {
  await db
    .deleteFrom(table)
    .where('id', '=', id)
    .where('memberId', '=', memberId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound(NOUNS[table]));
}
