import { statusAt } from '@city-guide/contract/common/moves';
import { sql, type SqlBool } from 'kysely';
import { route } from '../../platform/http/route';
import type { Routes } from '../../platform/module';
import { mapPage, pageByTime } from '../../platform/paging';
import { notFound } from '../../platform/problem';
import { memberOf } from '../members/accounts/access';
import { deleteOwnPost, hasWelcomeAuthor, withUserId } from '../members/posts/authors';
import { attemptOf, ownPostsFilter, revisionOf } from '../members/posts/repeats';
import { jobPostView, matchesSearch, requireEmployer } from './shared';
import { closeVacancy, editVacancy, postVacancy, type VacancyRow } from './vacancies';

export const vacancyRoutes: Routes = (api, context) => {
  const { db, clock, language, settings } = context;
  const asEmployer = { access: 'poster', onRequest: requireEmployer } as const;
  const isListedFor = (viewerId?: string) =>
    sql<SqlBool>`(status = 'active' and expires_at > ${clock.now()} and ${hasWelcomeAuthor(viewerId)})`;
  const shown = (row: VacancyRow) => ({
    ...jobPostView(row, settings.city),
    status: statusAt(row, clock.now()),
  });

  route(api, 'GET /vacancies', async ({ query: { q, salaryMin, cursor }, member }) => {
    const found = db
      .selectFrom('vacancies')
      .select(['id', 'memberId', 'title', 'employerName', 'salaryFrom', 'salaryTo', 'publishedAt'])
      .where(isListedFor(member?.id))
      .where(matchesSearch(language, q))
      .$if(salaryMin !== undefined, (query) =>
        query.where(sql`coalesce(salary_to, salary_from)`, '>=', salaryMin),
      );
    return mapPage(await pageByTime(found, cursor, 'publishedAt'), withUserId);
  });

  route(api, 'GET /vacancies/:id', async ({ params, member }) => {
    const row = await db
      .selectFrom('vacancies')
      .selectAll()
      .where('id', '=', params.id)
      .where((eb) => eb.or([eb('memberId', '=', member?.id ?? ''), isListedFor(member?.id)]))
      .executeTakeFirstOrThrow(() => notFound('vacancy'));
    return shown(row);
  });

  route(api, 'GET /me/vacancies', { access: 'member' }, async (request) => {
    const own = db
      .selectFrom('vacancies')
      .selectAll()
      .where((eb) => eb.and(ownPostsFilter(request)));
    return mapPage(await pageByTime(own, request.query.cursor), shown);
  });

  route(api, 'POST /vacancies', asEmployer, async (request) =>
    shown(await postVacancy(context, attemptOf(request, request.body))),
  );

  route(api, 'PUT /vacancies/:id', asEmployer, async (request) =>
    shown(await editVacancy(context, revisionOf(request, request.body))),
  );

  route(api, 'POST /vacancies/:id/close', { access: 'member' }, async (request) =>
    shown(await closeVacancy(context, memberOf(request).id, request.params.id)),
  );

  route(api, 'DELETE /vacancies/:id', { access: 'member' }, (request) =>
    deleteOwnPost(db, 'vacancies', request.params.id, memberOf(request).id),
  );
};
