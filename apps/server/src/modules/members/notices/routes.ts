import { noticePageSchema, noticeSettingsSchema } from '@city-guide/contract/board/notices';
import { cursorSchema } from '@city-guide/contract/common/paging';
import { z } from 'zod';
import type { Context } from '../../../platform/context';
import type { Routes } from '../../../platform/module';
import { PAGE_FETCH, pageFrom, readCursor } from '../../../platform/paging';
import { memberOf } from '../accounts/access';

const config = { access: 'member' } as const;
const ALL_ON = { moderation: true, expiry: true, savedSearches: true };

/** Posts the notices that are due to a member, just before they read their inbox. */
type NoticeSource = (context: Context, memberId: string) => Promise<unknown>;

export const noticeRoutes =
  (sources: NoticeSource[]): Routes =>
  (app, context) => {
    const { db } = context;

    app.get(
      '/me/notices',
      {
        config,
        schema: {
          summary: 'The inbox',
          querystring: z.strictObject({ cursor: cursorSchema }),
          response: { 200: noticePageSchema },
        },
      },
      async (request) => {
        const { id } = memberOf(request);
        const before = readCursor(request.query.cursor, z.int());
        if (before === undefined) await Promise.all(sources.map((postDue) => postDue(context, id)));
        const inbox = db.selectFrom('notices').where('memberId', '=', id);
        const [rows, { unread }] = await Promise.all([
          inbox
            .selectAll()
            .where('id', '<', before ?? Number.MAX_SAFE_INTEGER)
            .orderBy('id', 'desc')
            .limit(PAGE_FETCH)
            .execute(),
          inbox
            .select((eb) => eb.fn.countAll<number>().as('unread'))
            .where('isRead', '=', false)
            .executeTakeFirstOrThrow(),
        ]);
        return {
          ...pageFrom(
            rows,
            (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
            (row) => row.id,
          ),
          unread,
        };
      },
    );

    app.post(
      '/me/notices/read',
      { config, schema: { summary: 'Mark notices read, up to an id', body: z.object({ upTo: z.int() }) } },
      async (request, reply) => {
        await db
          .updateTable('notices')
          .set({ isRead: true })
          .where('memberId', '=', memberOf(request).id)
          .where('id', '<=', request.body.upTo)
          .where('isRead', '=', false)
          .execute();
        return reply.code(204).send();
      },
    );

    app.get(
      '/me/notice-settings',
      {
        config,
        schema: { summary: 'Which notices the member gets', response: { 200: noticeSettingsSchema } },
      },
      async (request) =>
        (await db
          .selectFrom('noticeSettings')
          .select(['moderation', 'expiry', 'savedSearches'])
          .where('memberId', '=', memberOf(request).id)
          .executeTakeFirst()) ?? ALL_ON,
    );

    app.put(
      '/me/notice-settings',
      {
        config,
        schema: {
          summary: 'Turn notices on or off',
          body: noticeSettingsSchema,
          response: { 200: noticeSettingsSchema },
        },
      },
      async (request) => {
        await db
          .insertInto('noticeSettings')
          .values({ ...request.body, memberId: memberOf(request).id })
          .onConflict((conflict) => conflict.column('memberId').doUpdateSet(request.body))
          .execute();
        return request.body;
      },
    );
  };
