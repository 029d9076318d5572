import type { ReportReason, ReportTargetType } from '@city-guide/contract/members/report-reasons';
import type { Generated } from 'kysely';

export type AuditAction =
  | 'approve'
  | 'reject'
  | 'approve-edit'
  | 'reject-edit'
  | 'take-down'
  | 'dismiss'
  | 'ban'
  | 'restore-ban'
  | 'unban'
  | 'add-moderator'
  | 'remove-moderator'
  | 'reset-link'
  | 'hide-story'
  | 'show-story'
  | 'allow-removal'
  | 'feed-import'
  | 'word-list';

export type ModerationTables = {
  reports: {
    /** Rises in the order of arrival. */
    id: Generated<number>;
    targetType: ReportTargetType;
    targetId: string;
    reporterId: string;
    authorId: string;
    reason: ReportReason;
    note: string | null;
    /** The post's title at the time. */
    subject: string | null;
    /** A hash of the post as it was reported, until a take-down ends that version. */
    version: string | null;
    createdAt: Date;
    closedAt: Date | null;
  };
  /** Where a member's review was hidden, so that their next one waits for a moderator. */
  heldReviews: { memberId: string; targetType: string; targetId: string };
  /** Keyed hashes of what offenders used. They outlive the post and the account. */
  marks: {
    hash: string;
    kind: 'banned-phone' | 'removed-phone' | 'removed-text';
    memberId: string | null;
    postId: string | null;
  };
  auditTrail: {
    id: string;
    at: Date;
    action: AuditAction;
    moderatorId: string | null;
    /** The member whom it concerns, or whose post. */
    memberId: string | null;
    targetType: ReportTargetType | null;
    targetId: string | null;
    /** The post's title at the time. */
    subject: string | null;
    detail: string | null;
  };
};
