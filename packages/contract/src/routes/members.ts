import { z } from 'zod';
import { noticePageSchema, noticeSettingsSchema } from '../board/notices';
import { pageOf, pageQuerySchema } from '../common/paging';
import { blockedMemberSchema } from '../members/blocks';
import { meChangesSchema, meSchema } from '../members/me';
import type { Routes } from './route';

export const memberRoutes = {
  'GET /me': { summary: 'The member who is signed in', reply: meSchema },
  'PATCH /me': { summary: 'Turn the employer switch', body: meChangesSchema, reply: meSchema },
  'DELETE /me': { summary: 'Delete the account and all that it posted' },
  'POST /me/sign-out': { summary: 'Revoke this token' },

  'GET /me/blocks': {
    summary: 'Blocked members',
    query: pageQuerySchema,
    reply: pageOf(blockedMemberSchema),
  },
  'PUT /me/blocks/:id': { summary: 'Block a member' },
  'DELETE /me/blocks/:id': { summary: 'Unblock a member' },

  'GET /me/notices': { summary: 'The inbox', query: pageQuerySchema, reply: noticePageSchema },
  'POST /me/notices/read': { summary: 'Mark notices read, up to an id', body: z.object({ upTo: z.int() }) },
  'GET /me/notice-settings': { summary: 'Which notices the member gets', reply: noticeSettingsSchema },
  'PUT /me/notice-settings': {
    summary: 'Turn notices on or off',
    body: noticeSettingsSchema,
    reply: noticeSettingsSchema,
  },
} satisfies Routes;
