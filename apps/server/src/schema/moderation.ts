import type { ReportReason, ReportTargetType } from '@city-guide/contract/members/report-reasons';

export type AuditAction =
  | 'approve'
  | 'reject'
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
    targetType: ReportTargetType;
    targetId: string;
    reporterId: string;
    authorId: string;
    reason: ReportReason;
    note: string | null;
    createdAt: Date;
    closedAt: Date | null;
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
