import { HOUR } from '@city-guide/contract/common/durations';
import { VACANCY_MOVES } from '@city-guide/contract/members/job-states';
import type { Context } from '../../platform/context';
import type { TimedTask } from '../../platform/scheduler';
import { renewVectors } from '../../platform/stored-vectors';
import { notify } from '../members/notices/notify';
import { resumeTerms } from './resumes';
import { vacancyTerms } from './vacancies';

const BATCH = 200;

/** Records the expiries that are due, of one member or of anyone, and tells the employers. Reads never wait for it. */
export async function catchUpVacancies({ db, clock }: Context, memberId?: string) {
  const now = clock.now();
  const due = db
    .selectFrom('vacancies')
    .select('id')
    .where((eb) => eb.and({ memberId }))
    .where('status', 'in', VACANCY_MOVES.expire.from)
    .where('expiresAt', '<=', now)
    .limit(BATCH);
  while (await due.executeTakeFirst()) {
    await db.transaction().execute(async (trx) => {
      const expired = await trx
        .updateTable('vacancies')
        .set({ status: VACANCY_MOVES.expire.to })
        .where('id', 'in', due.orderBy('id').forUpdate())
        .returning(['memberId', 'id as targetId', 'title as subject'])
        .execute();
      await notify(
        trx,
        expired.map((about) => ({ ...about, kind: 'expired', targetType: 'vacancy' }) as const),
        now,
      );
    });
  }
}

export const expireVacancies: TimedTask = { name: 'expire-vacancies', everyMs: HOUR, run: catchUpVacancies };

export const reindexJobs = (context: Context) =>
  renewVectors(context, 'jobs-language', async (trx) => {
    const vacancies = await trx
      .selectFrom('vacancies')
      .select(['id', 'title', 'employerName', 'description'])
      .execute();
    const resumes = await trx.selectFrom('resumes').select(['id', 'position', 'experience']).execute();
    return [
      {
        table: 'vacancies',
        column: 'terms',
        rows: vacancies.map((row) => ({ id: row.id, vector: vacancyTerms(context, row) })),
      },
      {
        table: 'resumes',
        column: 'terms',
        rows: resumes.map((row) => ({ id: row.id, vector: resumeTerms(context, row) })),
      },
    ];
  });
