import { PAGE_SIZE } from '@city-guide/contract/common/paging';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { pageByOffset } from '../../../platform/paging';
import { findStory, latestStories } from './stories';

export const newsRoutes: Routes = (api, { db }) => {
  route(api, 'GET /news', ({ query: { cursor, page } }) =>
    pageByOffset(cursor, (limit, offset) => latestStories(db, limit, offset), (page - 1) * PAGE_SIZE),
  );
  route(api, 'GET /news/:id', ({ params }) => findStory(db, params.id));
};
