import { pageOf } from '@city-guide/contract/common/paging';
import { adSlotSchema } from '@city-guide/contract/guide/banners';
import type { Routes } from '../../../platform/module';
import { wholeList } from '../../../platform/paging';
import type { Db } from '../../../schema/tables';

export const listAdSlots = (db: Db) =>
  db
    .selectFrom('adSlots')
    .select(['id', 'placement', 'title', 'imageUrl', 'targetUrl'])
    .orderBy('id')
    .execute();

export const bannerRoutes: Routes = (app, { db }) => {
  app.get('/ad-slots', { schema: { response: { 200: pageOf(adSlotSchema) } } }, async () =>
    wholeList(await listAdSlots(db)),
  );
};
