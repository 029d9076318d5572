import type { Context } from '../../../platform/context';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { pageByCounter } from '../../../platform/paging';
import { memberOf } from '../accounts/access';

const ALL_ON = { moderation: true, expiry: true, savedSearches: true };

/** Posts the notices that are due to a member, just before they read their inbox. */
type NoticeSource = (context: Context, memberId: string) => Promise<unknown>;

export const noticeRoutes =
  (sources: NoticeSource[]): Routes =>
  (api, context) => {
    const { db } = context;

    route(api, 'GET /me/notices', { access: 'member' }, async (request) => {
      const { id } = memberOf(request);
      const { cursor } = request.query;
      if (!cursor) await Promise.all(sources.map((postDue) => postDue(context, id)));
      const inbox = db.selectFrom('notices').where('memberId', '=', id);
      const [page, { unread }] = await Promise.all([
        pageByCounter(inbox.selectAll(), cursor),
        inbox
          .select((eb) => eb.fn.countAll<number>().as('unread'))
          .where('isRead', '=', false)
          .executeTakeFirstOrThrow(),
      ]);
      return { ...page, unread };
    });

    route(api, 'POST /me/notices/read', { access: 'member' }, (request) =>
      db
        .updateTable('notices')
        .set({ isRead: true })
        .where('memberId', '=', memberOf(request).id)
        .where('id', '<=', request.body.upTo)
        .where('isRead', '=', false)
        .execute(),
    );

    route(api, 'GET /me/notice-settings', { access: 'member' }, async (request) => {
      const own = db.selectFrom('noticeSettings').selectAll().where('memberId', '=', memberOf(request).id);
      return (await own.executeTakeFirst()) ?? ALL_ON;
    });

    route(api, 'PUT /me/notice-settings', { access: 'member' }, async (request) => {
      await db
        .insertInto('noticeSettings')
        .values({ ...request.body, memberId: memberOf(request).id })
        .onConflict((conflict) => conflict.column('memberId').doUpdateSet(request.body))
        .execute();
      return request.body;
    });
  };
