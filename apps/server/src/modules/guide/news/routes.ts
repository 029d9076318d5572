import { idParamsSchema, PAGE_SIZE, pageOf } from '@city-guide/contract/common/paging';
import { newsQuerySchema, storySchema, storySummarySchema } from '@city-guide/contract/guide/news';
import type { Routes } from '../../../platform/module';
import { offsetOf, PAGE_FETCH, pageAt } from '../../../platform/paging';
import { findStory, latestStories } from './stories';

export const newsRoutes: Routes = (app, { db }) => {
  app.get(
    '/news',
    { schema: { querystring: newsQuerySchema, response: { 200: pageOf(storySummarySchema) } } },
    async ({ query }) => {
      const offset = query.cursor ? offsetOf(query.cursor) : (query.page - 1) * PAGE_SIZE;
      return pageAt(offset, await latestStories(db, PAGE_FETCH, offset));
    },
  );

  app.get('/news/:id', { schema: { params: idParamsSchema, response: { 200: storySchema } } }, ({ params }) =>
    findStory(db, params.id),
  );
};
