import { DAY } from '@city-guide/contract/common/durations';
import type { ReportTargetType } from '@city-guide/contract/members/report-reasons';
import type { ReportInput } from '@city-guide/contract/members/reports';
import { sql } from 'kysely';
import { hash } from 'node:crypto';
import { spendAllowance, type Allowance } from '../../platform/allowance';
import type { Context } from '../../platform/context';
import { changePosts } from '../../platform/locks';
import { notFound, Problem } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { Db, Trx } from '../../schema/tables';
import { kindOf, POST_KINDS } from './kinds';

const REPORTS: Allowance = { kind: 'report', max: 30, windowMs: DAY };
const MOST_SHOWN = 50;

type Target = { targetType: ReportTargetType; targetId: string };

/** Keeps a report, unless the member has already said the same about this version of the post. */
export async function fileReport(context: Context, reporterId: string, report: ReportInput) {
  const [post] = await kindOf(report.targetType).find([report.targetId], context);
  if (!post?.isPublic) throw notFound('post');
  const { authorId, title, text, facts, photos } = post;
  if (authorId === reporterId) throw new Problem(400, 'own-post', say('refusals:moderation.reportsOwn'));
  const said = {
    ...report,
    reporterId,
    version: hash('sha256', JSON.stringify([title, text, facts, photos]), 'base64url'),
  };

  await changePosts(context, async (trx, now) => {
    if (
      await trx
        .selectFrom('reports')
        .select('id')
        .where((eb) => eb.and(said))
        .executeTakeFirst()
    )
      return;
    await spendAllowance(trx, reporterId, REPORTS, now);
    await trx
      .insertInto('reports')
      .values({ ...said, authorId, subject: title, createdAt: now })
      .execute();
  });
}

/** Closes the reports up to the last that the moderator saw. */
export const dismissReports = (trx: Trx, target: Target, at: Date, upTo = Number.MAX_SAFE_INTEGER) =>
  trx
    .updateTable('reports')
    .set({ closedAt: at })
    .where((eb) => eb.and(target))
    .where('closedAt', 'is', null)
    .where('id', '<=', upTo)
    .execute();

/** Closes the reports on a post that is now off the board. If it comes back, each can be made again. */
export const upholdReports = (trx: Trx, target: Target, at: Date) =>
  trx
    .updateTable('reports')
    .set({ closedAt: sql`coalesce(closed_at, ${at})`, version: null })
    .where((eb) => eb.and(target))
    .execute();

const withReporters = (db: Db) =>
  db
    .selectFrom('reports')
    .innerJoin('members', 'members.id', 'reporterId')
    .selectAll('reports')
    .select('displayName')
    .limit(MOST_SHOWN);

export const readOpenReports = (db: Db, targetType: ReportTargetType, targetId: string) =>
  withReporters(db)
    .where((eb) => eb.and({ targetType, targetId }))
    .where('closedAt', 'is', null)
    .orderBy('reports.id')
    .execute();

export type ReportRow = Awaited<ReturnType<typeof readOpenReports>>[number];

/** The latest reports on a member's posts, deleted ones included. */
export function readReportsAgainst(db: Db, authorId: string) {
  const holders = POST_KINDS.map(
    ({ all }) => sql`(select true from ${all(db)} as post where post.id = reports.target_id)`,
  );
  return withReporters(db)
    .select(sql<boolean>`coalesce(${sql.join(holders)}) is null`.as('isPostDeleted'))
    .where('authorId', '=', authorId)
    .orderBy('reports.id', 'desc')
    .execute();
}
