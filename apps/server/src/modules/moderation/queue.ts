import type { ReportTargetType } from '@city-guide/contract/members/report-reasons';
import { sql } from 'kysely';
import type { Db } from '../../schema/tables';
import { hasUnbannedAuthor } from '../members/posts/authors';
import { POST_KINDS } from './kinds';

export type QueueFilter = ReportTargetType | 'reported' | undefined;
export type QueueEntry = { type: ReportTargetType; id: string; since: Date; reports: number };

/** Every post that waits for review or has open reports. A banned member's posts return when the ban is lifted. */
function queue(db: Db) {
  const parts = POST_KINDS.flatMap(({ type, all, review }) => {
    const reported = sql`
      select target_type as type, target_id as id, author_id, created_at as since, 1 as reports from reports
      where target_type = ${type} and closed_at is null and target_id in (select id from ${all(db)} as post)`;
    return review
      ? [reported, sql`select ${sql.lit(type)}, id, author_id, since, 0 from ${review.waiting(db)} as post`]
      : reported;
  });
  return db.selectFrom(
    sql<QueueEntry>`(
      select type, id, min(since) as since, sum(reports)::int as reports from (${sql.join(parts, sql` union all `)}) as part
      where ${hasUnbannedAuthor('authorId')}
      group by type, id
    )`.as('queue'),
  );
}

/** Reported posts first, then the oldest. */
export function readQueue(db: Db, filter: QueueFilter, limit: number): Promise<QueueEntry[]> {
  const entries = queue(db)
    .selectAll()
    .orderBy(sql`reports > 0`, 'desc')
    .orderBy('since')
    .orderBy('id')
    .limit(limit);
  if (!filter) return entries.execute();
  return (
    filter === 'reported' ? entries.where('reports', '>', 0) : entries.where('type', '=', filter)
  ).execute();
}

export function countQueue(db: Db) {
  return queue(db)
    .select(({ fn }) => [
      'type',
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere('reports', '>', 0).as('reported'),
      fn.min('since').as('oldest'),
    ])
    .groupBy('type')
    .execute();
}

export function readOpenReports(db: Db, targetType: ReportTargetType, targetId: string) {
  return db
    .selectFrom('reports')
    .innerJoin('members', 'members.id', 'reporterId')
    .select(['reporterId', 'displayName', 'reason', 'note', 'reports.createdAt'])
    .where((eb) => eb.and({ targetType, targetId }))
    .where('closedAt', 'is', null)
    .orderBy('reports.createdAt')
    .limit(50)
    .execute();
}
