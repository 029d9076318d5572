import { idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import { displayPhone } from '@city-guide/contract/common/phone';
import {
  resumeCardSchema,
  resumeInputSchema,
  resumeQuerySchema,
  resumeSchema,
} from '@city-guide/contract/members/jobs';
import { sql, type SqlBool } from 'kysely';
import type { Routes } from '../../platform/module';
import { newestFirst, pageFrom } from '../../platform/paging';
import { notFound } from '../../platform/problem';
import { memberOf } from '../members/accounts/access';
import { deleteOwnPost, hasWelcomeAuthor } from '../members/posts/authors';
import { authorName, changeResume, saveResume, withTextDate } from './resumes';
import { matchesSearch, ownListQuery, requireEmployer } from './shared';

const isListedFor = (viewerId: string) => sql<SqlBool>`(status = 'active' and ${hasWelcomeAuthor(viewerId)})`;

export const resumeRoutes: Routes = (api, context) => {
  const { db, language, settings } = context;
  const body = resumeInputSchema(settings.city);
  const one = { params: idParamsSchema, response: { 200: resumeSchema } };
  const list = { querystring: resumeQuerySchema(settings.city), response: { 200: pageOf(resumeCardSchema) } };
  const own = { querystring: ownListQuery, response: { 200: pageOf(resumeSchema) } };
  const asMember = { config: { access: 'member' } } as const;
  const asPoster = { config: { access: 'poster' } } as const;
  const resumes = db.selectFrom('resumes').select(authorName);
  const toResume = <Row extends { updatedAt: Date; phone: string }>(row: Row) => ({
    ...withTextDate(row),
    phoneText: displayPhone(row.phone, settings.city.phoneRegion),
  });

  // A ban also ends access to other people's phone numbers.
  api.get('/resumes', { ...asPoster, onRequest: requireEmployer, schema: list }, async (request) => {
    const { q, salaryMax, cursor } = request.query;
    const rows = await resumes
      .select(['id', 'userId', 'position', 'salaryWanted', 'updatedAt'])
      .where(isListedFor(memberOf(request).id))
      .where(matchesSearch(language, q))
      .$if(salaryMax !== undefined, (query) => query.where('salaryWanted', '<=', salaryMax ?? 0))
      .$call(newestFirst('updatedAt', 'id', cursor))
      .execute();
    return pageFrom(rows, withTextDate, (row) => [row.updatedAt, row.id]);
  });

  api.get('/resumes/:id', { ...asMember, schema: one }, async (request) => {
    const { id, bannedAt } = memberOf(request);
    const row = await resumes
      .selectAll()
      .where('id', '=', request.params.id)
      .where((eb) => eb.or([eb('userId', '=', id), bannedAt ? eb.lit(false) : isListedFor(id)]))
      .executeTakeFirst();
    if (row?.userId !== id) await requireEmployer(request);
    if (!row) throw notFound('résumé');
    return toResume(row);
  });

  api.get('/me/resumes', { ...asMember, schema: own }, async (request) => {
    const rows = await resumes
      .selectAll()
      .where('userId', '=', memberOf(request).id)
      .$call(newestFirst('createdAt', 'id', request.query.cursor))
      .execute();
    return pageFrom(rows, toResume, (row) => [row.createdAt, row.id]);
  });

  api.post(
    '/resumes',
    { ...asPoster, schema: { body, response: { 201: resumeSchema } } },
    async (request, reply) =>
      reply.code(201).send(toResume(await saveResume(context, memberOf(request).id, request.body))),
  );

  api.put('/resumes/:id', { ...asPoster, schema: { ...one, body } }, async (request) =>
    toResume(await saveResume(context, memberOf(request).id, request.body, request.params.id)),
  );

  api.post('/resumes/:id/hide', { ...asMember, schema: one }, async (request) =>
    toResume(await changeResume(db, memberOf(request).id, request.params.id, { status: 'hidden' })),
  );

  api.post('/resumes/:id/show', { ...asPoster, schema: one }, async (request) =>
    toResume(await changeResume(db, memberOf(request).id, request.params.id, { status: 'active' })),
  );

  api.delete('/resumes/:id', { ...asMember, schema: { params: idParamsSchema } }, async (request, reply) => {
    await deleteOwnPost(db, 'resumes', request.params.id, memberOf(request).id);
    return reply.code(204).send();
  });
};
