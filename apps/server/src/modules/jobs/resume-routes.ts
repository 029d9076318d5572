import { DAY } from '@city-guide/contract/common/durations';
import { sql, type SqlBool } from 'kysely';
import { spendAllowance, type Allowance } from '../../platform/allowance';
import { route } from '../../platform/http/route';
import type { Routes } from '../../platform/module';
import { mapPage, pageByTime } from '../../platform/paging';
import { notFound } from '../../platform/problem';
import { memberOf } from '../members/accounts/access';
import { authorNameColumn, deleteOwnPost, hasWelcomeAuthor, withUserId } from '../members/posts/authors';
import { attemptOf, ownPostsFilter, revisionOf } from '../members/posts/repeats';
import { moveOwnResume, editResume, postResume } from './resumes';
import { jobPostView, matchesSearch, requireEmployer } from './shared';

const READS: Allowance = { kind: 'resume-read', max: 50, windowMs: DAY };

const isListedFor = (viewerId: string) => sql<SqlBool>`(status = 'active' and ${hasWelcomeAuthor(viewerId)})`;

export const resumeRoutes: Routes = (api, context) => {
  const { db, language } = context;
  const { city } = context.settings;
  const resumes = db.selectFrom('resumes').select(authorNameColumn);

  // A ban also ends access to other people's phone numbers.
  route(api, 'GET /resumes', { access: 'poster', onRequest: requireEmployer }, async (request) => {
    const { q, salaryMax, cursor } = request.query;
    const found = resumes
      .select(['id', 'memberId', 'position', 'salaryWanted', 'updatedAt'])
      .where(isListedFor(memberOf(request).id))
      .where(matchesSearch(language, q))
      .$if(salaryMax !== undefined, (query) => query.where('salaryWanted', '<=', salaryMax ?? 0));
    return mapPage(await pageByTime(found, cursor, 'updatedAt'), withUserId);
  });

  route(api, 'GET /resumes/:id', { access: 'member' }, async (request) => {
    const { id, bannedAt } = memberOf(request);
    const row = await resumes
      .selectAll()
      .where('id', '=', request.params.id)
      .where((eb) => eb.or([eb('memberId', '=', id), bannedAt ? eb.lit(false) : isListedFor(id)]))
      .executeTakeFirst();
    if (row?.memberId !== id) await requireEmployer(request);
    if (!row) throw notFound('resume');
    if (row.memberId !== id)
      await db.transaction().execute((trx) => spendAllowance(trx, id, READS, context.clock.now(), row.id));
    return jobPostView(row, city);
  });

  route(api, 'GET /me/resumes', { access: 'member' }, async (request) => {
    const own = resumes.selectAll().where((eb) => eb.and(ownPostsFilter(request)));
    return mapPage(await pageByTime(own, request.query.cursor), (row) => jobPostView(row, city));
  });

  route(api, 'POST /resumes', { access: 'poster' }, async (request) =>
    jobPostView(await postResume(context, attemptOf(request, request.body)), city),
  );

  route(api, 'PUT /resumes/:id', { access: 'poster' }, async (request) =>
    jobPostView(await editResume(context, revisionOf(request, request.body)), city),
  );

  route(api, 'POST /resumes/:id/hide', { access: 'member' }, async (request) =>
    jobPostView(await moveOwnResume(db, memberOf(request).id, request.params.id, 'hide'), city),
  );

  route(api, 'POST /resumes/:id/show', { access: 'poster' }, async (request) =>
    jobPostView(await moveOwnResume(db, memberOf(request).id, request.params.id, 'show'), city),
  );

  route(api, 'DELETE /resumes/:id', { access: 'member' }, (request) =>
    deleteOwnPost(db, 'resumes', request.params.id, memberOf(request).id),
  );
};
