import { idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import { photoReportSchema, photoReportSummarySchema } from '@city-guide/contract/guide/photo-reports';
import { sql } from 'kysely';
import type { Routes } from '../../../platform/module';
import { cursorQuerySchema, offsetOf, PAGE_FETCH, pageAt } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import { commentCountColumn } from '../posts/visibility';

const LATEST_FIRST = sql`event_date desc nulls last, id`;

export const photoReportRoutes: Routes = (app, { db }) => {
  const summaries = db
    .selectFrom('photoReports')
    .select(['id', 'title', 'eventDate', commentCountColumn('report', 'photoReports.id')])
    .select([
      sql<string | null>`photo_urls[1]`.as('coverUrl'),
      sql<number>`cardinality(photo_urls)`.as('photoCount'),
    ]);

  app.get(
    '/photo-reports',
    { schema: { querystring: cursorQuerySchema, response: { 200: pageOf(photoReportSummarySchema) } } },
    async ({ query }) => {
      const offset = offsetOf(query.cursor);
      const page = db
        .selectFrom('photoReports')
        .select('id')
        .orderBy(LATEST_FIRST)
        .limit(PAGE_FETCH)
        .offset(offset);
      return pageAt(offset, await summaries.where('id', 'in', page).orderBy(LATEST_FIRST).execute());
    },
  );

  app.get(
    '/photo-reports/:id',
    { schema: { params: idParamsSchema, response: { 200: photoReportSchema } } },
    async ({ params }) => {
      const report = await summaries.select('photoUrls').where('id', '=', params.id).executeTakeFirst();
      if (!report) throw notFound('photo report');
      return report;
    },
  );
};
