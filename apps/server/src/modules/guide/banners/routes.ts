import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { wholeList } from '../../../platform/paging';
import type { Db } from '../../../schema/tables';

export const listAdSlots = (db: Db) =>
  db
    .selectFrom('adSlots')
    .select(['id', 'placement', 'title', 'imageUrl', 'targetUrl'])
    .orderBy('id')
    .execute();

export const bannerRoutes: Routes = (api, { db }) => {
  route(api, 'GET /ad-slots', async () => wholeList(await listAdSlots(db)));
};
