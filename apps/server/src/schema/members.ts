import type { Generated } from 'kysely';
import type { JobTables } from './jobs';
import type { ModerationTables } from './moderation';
import type { TicketRow } from './tickets';

export type MembersTables = ModerationTables &
  JobTables & {
    tickets: TicketRow;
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
    accessTokens: { id: string; hash: string; memberId: string; expiresAt: Date; revoked: Date | null };
    signInSessions: { userId: string; expiresAt: Date };
    /** Authorisation codes and reset links. `value` holds the member's id. */
    oneTimeCodes: { value: string; expiresAt: Date };
    attempts: { key: string; count: number; endsAt: Date };
  };
