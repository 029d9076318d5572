import { formatAmount } from '@city-guide/contract/board/facts';
import type { NoticeKind } from '@city-guide/contract/board/notices';
import type { City } from '@city-guide/contract/common/city';
import { DAY } from '@city-guide/contract/common/durations';
import { displayPhone } from '@city-guide/contract/common/phone';
import type { Updateable } from 'kysely';
import { shifted } from '../../platform/clock';
import { Problem } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { JobTables } from '../../schema/jobs';
import type { Trx } from '../../schema/tables';
import { notify } from '../members/notices/notify';
import type { PostKind } from '../members/posts/post-kind';
import { lockVacancy, vacancyStatus } from './vacancies';

const LIFETIME_MS = 30 * DAY;

const amounts = (salaries: Record<string, number | null>, city: City) =>
  Object.fromEntries(
    Object.entries(salaries).flatMap(([label, amount]) =>
      amount === null ? [] : [[label, formatAmount(amount, city)]],
    ),
  );

async function lockWaiting(trx: Trx, { id, revision }: { id: string; revision: number }) {
  const vacancy = await lockVacancy(trx, id);
  if (vacancy.revision !== revision)
    throw new Problem(
      409,
      'stale-revision',
      'The employer has changed this vacancy since you opened it. Read it again.',
    );
  if (vacancy.status !== 'pending')
    throw new Problem(409, 'illegal-move', 'This vacancy is not waiting for a decision.');
  return vacancy;
}

async function settleVacancy(
  trx: Trx,
  id: string,
  kind: NoticeKind,
  changes: Updateable<JobTables['vacancies']>,
  now: Date,
) {
  const { userId, title, rejectionReason } = await trx
    .updateTable('vacancies')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await notify(
    trx,
    { memberId: userId, kind, targetType: 'vacancy', targetId: id, subject: title, reason: rejectionReason },
    now,
  );
}

export const vacancyKind: PostKind = {
  type: 'vacancy',
  all: (db) => db.selectFrom('vacancies').select(['id', 'userId as authorId', 'createdAt']),
  async find(ids, { db, clock, settings: { city } }) {
    const rows = await db.selectFrom('vacancies').selectAll().where('id', 'in', ids).execute();
    return rows.map((row) => ({
      id: row.id,
      authorId: row.userId,
      title: row.title,
      text: row.description,
      facts: {
        [say('moderation:fact.employer')]: row.employerName,
        ...amounts(
          {
            [say('moderation:fact.salaryFrom')]: row.salaryFrom,
            [say('moderation:fact.salaryTo')]: row.salaryTo,
          },
          city,
        ),
        [say('moderation:fact.phone')]: displayPhone(row.phone, city.phoneRegion),
      },
      status: vacancyStatus(row, clock.now()),
      isPublic: vacancyStatus(row, clock.now()) === 'active',
      waiting: row.status === 'pending' ? { revision: row.revision } : undefined,
    }));
  },
  async takeDown(trx, { id, reason }, { clock }) {
    await lockVacancy(trx, id);
    await settleVacancy(trx, id, 'taken-down', { status: 'closed', rejectionReason: reason }, clock.now());
  },
  review: {
    waiting: (db) =>
      db
        .selectFrom('vacancies')
        .select(['id', 'userId as authorId', 'updatedAt as since'])
        .where('status', '=', 'pending'),
    reasons: ['noRealJob', 'unclearJob', 'asksForMoney', 'discriminates', 'repeatedVacancy'],
    async approve(trx, decision, { clock }) {
      const now = clock.now();
      const { expiresAt } = await lockWaiting(trx, decision);
      // An edit neither moves a vacancy up nor extends it.
      const dates =
        expiresAt && expiresAt > now ? {} : { publishedAt: now, expiresAt: shifted(now, LIFETIME_MS) };
      await settleVacancy(trx, decision.id, 'approved', { status: 'active', ...dates }, now);
    },
    async reject(trx, decision, { clock }) {
      await lockWaiting(trx, decision);
      await settleVacancy(
        trx,
        decision.id,
        'rejected',
        { status: 'closed', rejectionReason: decision.reason },
        clock.now(),
      );
    },
  },
};

export const resumeKind: PostKind = {
  type: 'resume',
  all: (db) => db.selectFrom('resumes').select(['id', 'userId as authorId', 'createdAt']),
  async find(ids, { db, settings: { city } }) {
    const rows = await db.selectFrom('resumes').selectAll().where('id', 'in', ids).execute();
    return rows.map((row) => ({
      id: row.id,
      authorId: row.userId,
      title: row.position,
      text: row.experience,
      facts: {
        ...amounts({ [say('moderation:fact.salaryWanted')]: row.salaryWanted }, city),
        [say('moderation:fact.phone')]: displayPhone(row.phone, city.phoneRegion),
      },
      status: row.status,
      isPublic: row.status === 'active',
    }));
  },
  takeDown: (trx, { id, reason }) =>
    trx
      .updateTable('resumes')
      .set({ status: 'hidden', rejectionReason: reason })
      .where('id', '=', id)
      .execute(),
};
