import { HOUR } from '@city-guide/contract/common/durations';
import { VACANCY_MOVES } from '@city-guide/contract/members/job-states';
import type { Context } from '../../platform/context';
import type { TimedTask } from '../../platform/scheduler';
import { renewVectors } from '../../platform/stored-vectors';
import { resumeTerms } from './resumes';
import { vacancyTerms } from './vacancies';

/** Keeps the indexes of listed vacancies small. */
export const expireVacancies: TimedTask = {
  name: 'expire-vacancies',
  everyMs: HOUR,
  run: ({ db, clock }) =>
    db
      .updateTable('vacancies')
      .set({ status: VACANCY_MOVES.expire.to })
      .where('status', 'in', VACANCY_MOVES.expire.from)
      .where('expiresAt', '<=', clock.now())
      .execute(),
};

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
