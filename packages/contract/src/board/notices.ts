import { z } from 'zod';
import { momentSchema } from '../common/moment';
import { pageOf } from '../common/paging';

/** The notices that a member can turn off. One that is off is neither raised nor put in the inbox. */
export const noticeSettingsSchema = z.strictObject({
  moderation: z.boolean(),
  expiry: z.boolean(),
  savedSearches: z.boolean(),
});

export type NoticeSettings = z.input<typeof noticeSettingsSchema>;

export const NOTICE_SETTING_OF = {
  approved: 'moderation',
  rejected: 'moderation',
  'edit-approved': 'moderation',
  'edit-rejected': 'moderation',
  'taken-down': 'moderation',
  expiring: 'expiry',
  expired: 'expiry',
  'new-matches': 'savedSearches',
  // These cannot be turned off.
  'session-moved': null,
  'session-cancelled': null,
  'session-restored': null,
  'password-link': null,
  'saved-ad-gone': null,
} as const satisfies Record<string, keyof NoticeSettings | null>;

export type NoticeKind = keyof typeof NOTICE_SETTING_OF;

const noticeSchema = z.object({
  /** Later notices have higher ids. */
  id: z.number(),
  kind: z.enum(Object.keys(NOTICE_SETTING_OF) as NoticeKind[]),
  targetType: z.enum(['ad', 'vacancy', 'resume', 'comment', 'review', 'saved-search', 'account', 'ticket']),
  targetId: z.string(),
  /** The post's title, the name of what it is about, the saved search's query string, or the member's name. */
  subject: z.string(),
  reason: z.string().nullable(),
  /** How many new matches there are. */
  count: z.number().nullable(),
  isRead: z.boolean(),
  createdAt: momentSchema,
});

export const noticePageSchema = pageOf(noticeSchema).extend({ unread: z.number() });

export type Notice = z.input<typeof noticeSchema>;
