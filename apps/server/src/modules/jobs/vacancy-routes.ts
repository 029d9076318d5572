import { idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import {
  vacancyCardSchema,
  vacancyInputSchema,
  vacancyQuerySchema,
  vacancySchema,
} from '@city-guide/contract/members/jobs';
import { sql, type SqlBool } from 'kysely';
import type { Routes } from '../../platform/module';
import { newestFirst, pageFrom } from '../../platform/paging';
import { notFound } from '../../platform/problem';
import { memberOf } from '../members/accounts/access';
import { deleteOwnPost, hasWelcomeAuthor } from '../members/posts/authors';
import { matchesSearch, ownListQuery, requireEmployer } from './shared';
import { closeVacancy, saveVacancy, toVacancy } from './vacancies';

export const vacancyRoutes: Routes = (api, context) => {
  const { db, clock, language, settings } = context;
  const body = vacancyInputSchema(settings.city);
  const one = { params: idParamsSchema, response: { 200: vacancySchema } };
  const asMember = { config: { access: 'member' } } as const;
  const asEmployer = { config: { access: 'poster' }, onRequest: requireEmployer } as const;
  const isListedFor = (viewerId?: string) =>
    sql<SqlBool>`(status = 'active' and expires_at > ${clock.now()} and ${hasWelcomeAuthor(viewerId)})`;

  api.get(
    '/vacancies',
    {
      schema: {
        querystring: vacancyQuerySchema(settings.city),
        response: { 200: pageOf(vacancyCardSchema) },
      },
    },
    async (request) => {
      const { q, salaryMin, cursor } = request.query;
      const rows = await db
        .selectFrom('vacancies')
        .select(['id', 'userId', 'title', 'employerName', 'salaryFrom', 'salaryTo', 'publishedAt'])
        .where(isListedFor(request.member?.id))
        .where(matchesSearch(language, q))
        .$if(salaryMin !== undefined, (query) =>
          query.where(sql`coalesce(salary_to, salary_from)`, '>=', salaryMin),
        )
        .$call(newestFirst('publishedAt', 'id', cursor))
        .execute();
      return pageFrom(
        rows,
        (row) => ({ ...row, publishedAt: row.publishedAt?.toISOString() ?? null }),
        (row) => [row.publishedAt, row.id],
      );
    },
  );

  api.get('/vacancies/:id', { schema: one }, async ({ params, member }) => {
    const row = await db
      .selectFrom('vacancies')
      .selectAll()
      .where('id', '=', params.id)
      .where((eb) => eb.or([eb('userId', '=', member?.id ?? ''), isListedFor(member?.id)]))
      .executeTakeFirst();
    if (!row) throw notFound('vacancy');
    return toVacancy(row, context);
  });

  api.get(
    '/me/vacancies',
    { ...asMember, schema: { querystring: ownListQuery, response: { 200: pageOf(vacancySchema) } } },
    async (request) => {
      const rows = await db
        .selectFrom('vacancies')
        .selectAll()
        .where('userId', '=', memberOf(request).id)
        .$call(newestFirst('createdAt', 'id', request.query.cursor))
        .execute();
      return pageFrom(
        rows,
        (row) => toVacancy(row, context),
        (row) => [row.createdAt, row.id],
      );
    },
  );

  api.post(
    '/vacancies',
    { ...asEmployer, schema: { body, response: { 201: vacancySchema } } },
    async (request, reply) =>
      reply
        .code(201)
        .send(toVacancy(await saveVacancy(context, memberOf(request).id, request.body), context)),
  );

  api.put('/vacancies/:id', { ...asEmployer, schema: { ...one, body } }, async (request) =>
    toVacancy(await saveVacancy(context, memberOf(request).id, request.body, request.params.id), context),
  );

  api.post('/vacancies/:id/close', { ...asMember, schema: one }, async (request) =>
    toVacancy(await closeVacancy(context, memberOf(request).id, request.params.id), context),
  );

  api.delete(
    '/vacancies/:id',
    { ...asMember, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteOwnPost(db, 'vacancies', request.params.id, memberOf(request).id);
      return reply.code(204).send();
    },
  );
};
