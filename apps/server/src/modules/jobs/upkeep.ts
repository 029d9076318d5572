import { HOUR } from '@city-guide/contract/common/durations';
import { VACANCY_MOVES } from '@city-guide/contract/members/job-states';
import type { Context } from '../../platform/context';
import type { TimedTask } from '../../platform/scheduler';
import { storeValueOnce, writeStoredValue } from '../../platform/stored-values';
import { resumeTerms } from './resumes';
import { vacancyTerms } from './vacancies';

const LANGUAGE = 'jobs-language';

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

/** Search terms are stemmed for one language, so a change of the city's locale makes them anew. */
export async function reindexJobs(context: Context) {
  const { db, language } = context;
  if ((await storeValueOnce(db, LANGUAGE, language.name)) === language.name) return;
  await db.transaction().execute(async (trx) => {
    for (const row of await trx
      .selectFrom('vacancies')
      .select(['id', 'title', 'employerName', 'description'])
      .execute()) {
      await trx
        .updateTable('vacancies')
        .set({ terms: vacancyTerms(context, row) })
        .where('id', '=', row.id)
        .execute();
    }
    for (const row of await trx.selectFrom('resumes').select(['id', 'position', 'experience']).execute()) {
      await trx
        .updateTable('resumes')
        .set({ terms: resumeTerms(context, row) })
        .where('id', '=', row.id)
        .execute();
    }
    await writeStoredValue(trx, LANGUAGE, language.name);
  });
}
