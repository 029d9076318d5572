import type { Notice, NoticeKind, NoticeSettings } from '@city-guide/contract/board/notices';
import type { Generated } from 'kysely';

export type MembersTables = {
  members: {
    id: string;
    displayName: string;
    email: string | null;
    avatarUrl: string | null;
    isEmployer: Generated<boolean>;
    isModerator: Generated<boolean>;
    bannedAt: Date | null;
    banReason: string | null;
    /** Also when the terms were accepted, since sign-up requires it. */
    createdAt: Date;
  };
  blocks: { memberId: string; blockedId: string; createdAt: Generated<Date> };
  notices: {
    id: Generated<number>;
    memberId: string;
    kind: NoticeKind;
    targetType: Notice['targetType'];
    targetId: string;
    subject: string;
    reason: string | null;
    count: number | null;
    isRead: Generated<boolean>;
    createdAt: Date;
  };
  noticeSettings: { memberId: string } & NoticeSettings;
  accessTokens: { id: string; hash: string; memberId: string; expiresAt: Date; revoked: Date | null };
  signInSessions: { memberId: string; expiresAt: Date };
  /** Authorisation codes and reset links. `value` holds the member's id. */
  oneTimeCodes: { value: string; expiresAt: Date };
  /** `account` is shared by all the counts of one action on one email. */
  attempts: { key: string; account: string | null; count: number; endsAt: Date };
  /** Members whose latest password link could not be mailed. */
  mailFailures: { memberId: string; at: Date; cause: string };
  /** The bans of deleted accounts. */
  keptBans: { emailHash: string; sealedReason: string; bannedAt: Date };
};
