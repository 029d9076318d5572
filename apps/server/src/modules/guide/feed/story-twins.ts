import { sql } from 'kysely';
import type { Db } from '../../../schema/tables';
import { asRows } from './content-store';
import type { ReadyRecord } from './reading/prepare';

/**
 * Sites give an old story a new guid when they move or republish. One with the link, title and date of a stored
 * story takes that story's id, which keeps its comments and keeps it hidden. With neither a date nor a page of its
 * own, a title is too little to go by.
 */
export async function mergeTwins(db: Db, stories: ReadyRecord[]): Promise<ReadyRecord[]> {
  const { rows } = await sql<{ id: string; twinId: string }>`
    select given.id, coalesce(
      (select id from stories where id = given.id),
      (select id from stories
        where md5(url || title) = md5(fresh.url || fresh.title)
          and coalesce(stated_at, published_at) is not distinct from fresh.stated_at
        order by added_at limit 1),
      min(given.id) over (partition by fresh.url, fresh.title, fresh.stated_at)
    ) as twin_id
    from ${asRows('stories', stories)}
    where fresh.url is not null and (fresh.stated_at is not null or fresh.url ~ '//[^/]+/.')
  `.execute(db);
  const twinIds = new Map(rows.map(({ id, twinId }) => [id, twinId]));
  const merged = stories.map((story) => ({ ...story, id: twinIds.get(story.id) ?? story.id }));
  return [...new Map(merged.map((story) => [story.id, story])).values()];
}
