import { sql } from 'kysely';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { pageByOffset } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import { commentCountColumn } from '../posts/visibility';

const LATEST_FIRST = sql`event_date desc nulls last, id`;

export const photoReportRoutes: Routes = (api, { db }) => {
  const summaries = db
    .selectFrom('photoReports')
    .select(['id', 'title', 'eventDate', commentCountColumn('report', 'photoReports.id')])
    .select([
      sql<string | null>`photo_urls[1]`.as('coverUrl'),
      sql<number>`cardinality(photo_urls)`.as('photoCount'),
    ]);

  route(api, 'GET /photo-reports', ({ query }) =>
    pageByOffset(query.cursor, (limit, offset) => {
      const page = db
        .selectFrom('photoReports')
        .select('id')
        .orderBy(LATEST_FIRST)
        .limit(limit)
        .offset(offset);
      return summaries.where('id', 'in', page).orderBy(LATEST_FIRST).execute();
    }),
  );

  route(api, 'GET /photo-reports/:id', ({ params }) =>
    summaries
      .select('photoUrls')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('photoReport')),
  );
};
