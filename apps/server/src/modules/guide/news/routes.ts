import { PAGE_SIZE } from '@city-guide/contract/common/paging';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { pageByOffset } from '../../../platform/paging';
import { setStoryHidden } from './retraction';
import { findStory, latestStories } from './stories';

export const newsRoutes: Routes = (api, context) => {
  const { db } = context;
  route(api, 'GET /news', ({ query: { cursor, page } }) =>
    pageByOffset(cursor, (limit, offset) => latestStories(db, limit, offset), (page - 1) * PAGE_SIZE),
  );
  route(api, 'GET /news/:id', ({ params }) => findStory(db, params.id));

  for (const change of ['hide', 'show'] as const)
    route(api, `POST /backoffice/news/:id/${change}`, { access: 'moderator' }, ({ params, body, member }) =>
      setStoryHidden(context, { ...params, ...body, isHidden: change === 'hide', moderatorId: member?.id }),
    );
};
