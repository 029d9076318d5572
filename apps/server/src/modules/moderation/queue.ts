import type { Flag } from '@city-guide/contract/members/queue';
import { reportTargetTypes, type ReportTargetType } from '@city-guide/contract/members/report-reasons';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { PAGE_FETCH, pageFrom, readCursor, timedPosition } from '../../platform/paging';
import type { Db } from '../../schema/tables';
import { hasUnbannedAuthor } from '../members/posts/authors';
import type { Post } from '../members/posts/post-kind';
import { withFlags } from './flags';
import { POST_KINDS } from './kinds';

export const QUEUE_FILTERS = ['reported', 'flagged', 'clean', ...reportTargetTypes] as const;
export type QueueFilter = (typeof QUEUE_FILTERS)[number] | undefined;

/** Flags are worked out as the queue is read, so only its first posts are sorted into flagged and clean. */
export const MOST_SORTED = 500;

/** `reports` counts members. */
type QueueEntry = { type: ReportTargetType; id: string; since: Date; reports: number };
export type QueueItem = QueueEntry & { post: Post; flags: Flag[] };

/** Only these may be approved without being picked one by one. */
export const isClean = ({ flags, reports }: QueueItem) => flags.length === 0 && reports === 0;

const SORTS = { flagged: ({ flags }: QueueItem) => flags.length > 0, clean: isClean };

/** Every post that waits for review or has open reports. A banned member's posts return when the ban is lifted. */
function queue(db: Db) {
  const parts = POST_KINDS.flatMap(({ type, all, review }) => {
    const reported = sql`
      select target_type as type, target_id as id, author_id, created_at as since, reporter_id from reports
      where target_type = ${type} and closed_at is null and target_id in (select id from ${all(db)} as post)`;
    return review
      ? [
          reported,
          sql`select ${sql.lit(type)}, id, author_id, since, null from ${review.waiting(db)} as post`,
        ]
      : reported;
  });
  return db.selectFrom(
    sql<QueueEntry>`(
      select type, id, min(since) as since, count(distinct reporter_id)::int as reports from (${sql.join(parts, sql` union all `)}) as part
      where ${hasUnbannedAuthor('authorId')}
      group by type, id
    )`.as('queue'),
  );
}

/** Reported posts first, then the oldest. */
const inOrder = (db: Db) =>
  queue(db)
    .selectAll()
    .orderBy(sql`reports = 0`)
    .orderBy('since')
    .orderBy('id');

/** Adds each entry's post and flags, in a few queries for each kind. */
async function inspect(context: Context, entries: QueueEntry[]): Promise<QueueItem[]> {
  const found = new Map<string, Pick<QueueItem, 'post' | 'flags'>>();
  for (const kind of POST_KINDS) {
    const ids = entries.flatMap(({ type, id }) => (type === kind.type ? id : []));
    if (ids.length === 0) continue;
    for (const each of await withFlags(context, kind, await kind.find(ids, context)))
      found.set(each.post.id, each);
  }
  return entries.flatMap((entry) => {
    const details = found.get(entry.id);
    return details ? { ...entry, ...details } : [];
  });
}

/** The first posts of one tab. */
export async function readQueue(
  context: Context,
  filter: QueueFilter,
  limit = MOST_SORTED,
): Promise<QueueEntry[]> {
  const entries = inOrder(context.db).limit(limit);
  if (filter === 'flagged' || filter === 'clean')
    return (await inspect(context, await entries.execute())).filter(SORTS[filter]);
  if (filter === 'reported') return entries.where('reports', '>', 0).execute();
  return (filter ? entries.where('type', '=', filter) : entries).execute();
}

/** The first posts of one tab in full, with what every tab holds. */
export async function surveyQueue(context: Context, filter: QueueFilter, limit: number) {
  const sorted = await inspect(context, await readQueue(context, undefined));
  const kinds = await queue(context.db)
    .select(({ fn }) => [
      'type',
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere('reports', '>', 0).as('reported'),
      fn.min('since').as('oldest'),
    ])
    .groupBy('type')
    .execute();

  function countOf(tab: QueueFilter) {
    if (tab === 'flagged' || tab === 'clean') return sorted.filter(SORTS[tab]).length;
    const counts = kinds.map(({ type, count, reported }) =>
      tab === 'reported' ? reported : !tab || tab === type ? count : 0,
    );
    return counts.reduce((sum, count) => sum + count, 0);
  }

  async function itemsOf(tab: QueueFilter) {
    if (tab === 'flagged' || tab === 'clean') return sorted.filter(SORTS[tab]);
    return tab ? inspect(context, await readQueue(context, tab, limit)) : sorted;
  }

  return {
    items: (await itemsOf(filter)).slice(0, limit),
    countOf,
    oldest: Math.min(...kinds.map(({ oldest }) => oldest.getTime())),
  };
}

export type QueueSurvey = Awaited<ReturnType<typeof surveyQueue>>;

/** A page follows the last post of the one before, so deciding posts in between skips none. */
export async function pageOfQueue(context: Context, cursor: string | undefined) {
  const after = readCursor(cursor, z.tuple([z.boolean(), timedPosition]));
  const isLater = after
    ? sql<boolean>`(reports = 0, since, id) > (${sql.join(after.flat())})`
    : sql.lit(true);
  const entries = await inOrder(context.db).where(isLater).limit(PAGE_FETCH).execute();
  const page = pageFrom(
    entries,
    (entry) => entry,
    ({ reports, since, id }) => [reports === 0, [since, id]],
  );
  return { ...page, items: await inspect(context, page.items) };
}
