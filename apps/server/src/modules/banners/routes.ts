import { pageOf } from '@city-guide/contract/common/paging';
import { adSlotSchema } from '@city-guide/contract/guide/banners';
import type { Module } from '../../platform/area';
import type { Db } from '../../platform/database/tables';
import { wholeList } from '../feed/offset-paging';

export const listAdSlots = (db: Db) =>
  db
    .selectFrom('adSlots')
    .select(['id', 'placement', 'title', 'imageUrl', 'targetUrl'])
    .orderBy('id')
    .execute();

export const bannerRoutes: Module = (app, { db }) => {
  app.get('/ad-slots', { schema: { response: { 200: pageOf(adSlotSchema) } } }, async () =>
    wholeList(await listAdSlots(db)),
  );
};
