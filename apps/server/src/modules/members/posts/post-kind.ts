import type { AdStatus } from '@city-guide/contract/board/states';
import type { Flag } from '@city-guide/contract/members/queue';
import type { ReportTargetType } from '@city-guide/contract/members/report-reasons';
import type { moderation } from '@city-guide/contract/texts/en/server/moderation';
import type { AliasableExpression } from 'kysely';
import type { Context } from '../../../platform/context';
import type { Db, Trx } from '../../../schema/tables';

/** One version of a post, in words for a moderator. */
export type PostContent = {
  title: string;
  text: string;
  /** Values by their labels, in the order to show them. */
  facts?: Record<string, string>;
  /** As stored, in E.164. */
  phone?: string;
  photos?: { url: string; thumbUrl: string }[];
};

export type Post = PostContent & {
  id: string;
  authorId: string;
  revision: number;
  status: AdStatus | 'closed' | 'visible' | 'hidden';
  /** Whether other members can open it, and so report it. */
  isPublic: boolean;
  /** Set while a decision is due. `edit` is a proposed change to a post that stays live meanwhile. */
  waiting?: { edit?: { before: PostContent; after: PostContent } };
};

/** `moderatorId` is null for the back-office key. */
export type Decision = { id: string; moderatorId: string | null };

/** Names a sentence that a moderator can give as the reason with one press. */
export type PresetReason = keyof typeof moderation.reason;

/** A kind that is published only after review. A stale `revision` is refused with a 409 problem. */
type Review = {
  /** All that wait for a decision, and since when. */
  waiting: (db: Db) => AliasableExpression<{ id: string; authorId: string; since: Date }>;
  reasons: PresetReason[];
  /** The other places, as labels by their keys, that an approval can move the post to. */
  otherPlaces?: (id: string, context: Context) => Promise<Record<string, string>>;
  /** Returns a sentence for the audit trail if it changed the post. */
  approve: (
    trx: Trx,
    decision: Decision & { revision: number; moveTo?: string },
    context: Context,
  ) => Promise<string | void>;
  reject: (
    trx: Trx,
    decision: Decision & { revision: number; reason: string },
    context: Context,
  ) => Promise<unknown>;
};

/** What moderation needs to know about one kind of members' content. Each is listed in `kinds.ts`. */
export type PostKind = {
  type: ReportTargetType;
  /** Every post that a moderator may see, as a query to narrow further. */
  all: (db: Db) => AliasableExpression<{ id: string; authorId: string; createdAt: Date }>;
  /** `ids` is never empty. Missing posts are left out. */
  find: (ids: string[], context: Context) => Promise<Post[]>;
  takeDown: (trx: Trx, decision: Decision & { reason: string }, context: Context) => Promise<unknown>;
  review?: Review;
  /** Hints of this kind's own, beside those that every text gets. */
  flags?: (ids: string[], context: Context) => Promise<Map<string, Flag[]>>;
  /** The phone of each post that has one, as a query to narrow further. */
  phones?: (db: Db) => AliasableExpression<{ id: string; authorId: string; phone: string; createdAt: Date }>;
  /** The post's own past, newest first. */
  history?: (id: string, context: Context) => Promise<{ at: Date; text: string }[]>;
};
