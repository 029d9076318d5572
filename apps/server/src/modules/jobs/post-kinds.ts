import { formatAmount } from '@city-guide/contract/board/facts';
import type { City } from '@city-guide/contract/common/city';
import { DAY } from '@city-guide/contract/common/durations';
import { statusAt } from '@city-guide/contract/common/moves';
import { displayPhone } from '@city-guide/contract/common/phone';
import { shifted } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { Problem } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { Db, Trx } from '../../schema/tables';
import { notify } from '../members/notices/notify';
import type { Decision, PostKind } from '../members/posts/post-kind';
import { takeDownResume } from './resumes';
import { lockVacancy, vacancyStatusAfter, type VacancyRow } from './vacancies';

const LIFETIME_MS = 30 * DAY;

const amounts = (salaries: Record<string, number | null>, city: City) =>
  Object.fromEntries(
    Object.entries(salaries).flatMap(([label, amount]) =>
      amount === null ? [] : [[label, formatAmount(amount, city)]],
    ),
  );

const phonesIn = (table: 'vacancies' | 'resumes') => (db: Db) =>
  db.selectFrom(table).select(['id', 'memberId as authorId', 'phone', 'createdAt']);

const NOTICES = { approve: 'approved', reject: 'rejected', 'take-down': 'taken-down' } as const;

/** An edit neither moves a vacancy up nor extends it. */
const liveDates = ({ expiresAt }: VacancyRow, now: Date) =>
  expiresAt && expiresAt > now ? {} : { publishedAt: now, expiresAt: shifted(now, LIFETIME_MS) };

const settleVacancy =
  (move: keyof typeof NOTICES) =>
  async (
    trx: Trx,
    { id, revision, reason }: Decision & { revision?: number; reason?: string },
    { clock }: Context,
  ) => {
    const now = clock.now();
    const vacancy = await lockVacancy(trx, id);
    if (move !== 'take-down' && revision !== vacancy.revision)
      throw new Problem(409, 'stale-revision', say('refusals:job.staleRevision'));
    const status = vacancyStatusAfter(vacancy, move, now);
    await trx
      .updateTable('vacancies')
      .set({ status, ...(move === 'approve' ? liveDates(vacancy, now) : { rejectionReason: reason }) })
      .where('id', '=', id)
      .execute();
    const about = { targetType: 'vacancy', targetId: id, subject: vacancy.title } as const;
    await notify(
      trx,
      {
        ...about,
        memberId: vacancy.memberId,
        kind: NOTICES[move],
        reason: move === 'approve' ? null : reason,
      },
      now,
    );
  };

export const vacancyKind: PostKind = {
  type: 'vacancy',
  all: (db) => db.selectFrom('vacancies').select(['id', 'memberId as authorId', 'createdAt']),
  async find(ids, { db, clock, settings: { city } }) {
    const rows = await db.selectFrom('vacancies').selectAll().where('id', 'in', ids).execute();
    return rows.map((row) => ({
      id: row.id,
      authorId: row.memberId,
      revision: row.revision,
      phone: row.phone,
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
      status: statusAt(row, clock.now()),
      isPublic: statusAt(row, clock.now()) === 'active',
      waiting: row.status === 'pending' ? {} : undefined,
    }));
  },
  phones: phonesIn('vacancies'),
  takeDown: settleVacancy('take-down'),
  review: {
    waiting: (db) =>
      db
        .selectFrom('vacancies')
        .select(['id', 'memberId as authorId', 'updatedAt as since'])
        .where('status', '=', 'pending'),
    reasons: ['noRealJob', 'unclearJob', 'asksForMoney', 'discriminates', 'repeatedVacancy'],
    approve: settleVacancy('approve'),
    reject: settleVacancy('reject'),
  },
};

export const resumeKind: PostKind = {
  type: 'resume',
  all: (db) => db.selectFrom('resumes').select(['id', 'memberId as authorId', 'createdAt']),
  async find(ids, { db, settings: { city } }) {
    const rows = await db.selectFrom('resumes').selectAll().where('id', 'in', ids).execute();
    return rows.map((row) => ({
      id: row.id,
      authorId: row.memberId,
      revision: 1,
      phone: row.phone,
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
  phones: phonesIn('resumes'),
  async takeDown(trx, { id, reason }, { clock }) {
    const { memberId, position } = await takeDownResume(trx, { id, reason });
    await notify(
      trx,
      { memberId, kind: 'taken-down', targetType: 'resume', targetId: id, subject: position, reason },
      clock.now(),
    );
  },
};
