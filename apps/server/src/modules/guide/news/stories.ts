import { prepared } from '../../../platform/database/prepared';
import { notFound } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';
import { commentCountColumn } from '../posts/visibility';

const selectSummaries = (db: Db) =>
  db
    .selectFrom('stories')
    .select(['id', 'title', 'imageUrls', 'publishedAt', 'addedAt', commentCountColumn('news', 'stories.id')]);

/** A story with no date, or one in the future, carries the time of its first import. */
export const withDate = <Row extends { publishedAt: Date | null; addedAt: Date }>(row: Row) => ({
  ...row,
  publishedAt: row.publishedAt ?? row.addedAt,
});

export async function latestStories(db: Db, limit: number, offset = 0) {
  // Paging apart from the columns keeps the comments of skipped stories from being counted.
  const page = db
    .selectFrom('stories')
    .select('id')
    .where('isHidden', '=', false)
    .orderBy('listedAt', 'desc')
    .orderBy('id')
    .limit(limit)
    .offset(offset);
  const rows = await selectSummaries(db)
    .where('id', 'in', page)
    .orderBy('listedAt', 'desc')
    .orderBy('id')
    .modifyEnd(prepared)
    .execute();
  return rows.map(withDate);
}

export async function findStory(db: Db, id: string) {
  const row = await selectSummaries(db)
    .select(['body', 'url'])
    .where('id', '=', id)
    .where('isHidden', '=', false)
    .executeTakeFirst();
  if (!row) throw notFound('story');
  return withDate(row);
}
