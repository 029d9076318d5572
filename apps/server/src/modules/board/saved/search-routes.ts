import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { wholeList } from '../../../platform/paging';
import { memberOf } from '../../members/accounts/access';
import { lastPosition } from '../ads/positions';
import { listSearches, saveSearch } from './searches';

export const savedSearchRoutes: Routes = (api, context) => {
  const { db } = context;

  route(api, 'GET /me/saved-searches', { access: 'member' }, async (request) =>
    wholeList(await listSearches(context, memberOf(request).id)),
  );

  route(api, 'POST /me/saved-searches', { access: 'member' }, (request) =>
    saveSearch(context, memberOf(request).id, request.body.query),
  );

  route(api, 'POST /me/saved-searches/:id/seen', { access: 'member' }, async (request) => {
    const position = await lastPosition(db);
    await db
      .updateTable('savedSearches')
      .set({ seenPosition: position, notifiedPosition: position })
      .where('id', '=', request.params.id)
      .where('memberId', '=', memberOf(request).id)
      .execute();
  });

  route(api, 'DELETE /me/saved-searches/:id', { access: 'member' }, (request) =>
    db
      .deleteFrom('savedSearches')
      .where('id', '=', request.params.id)
      .where('memberId', '=', memberOf(request).id)
      .execute(),
  );
};
