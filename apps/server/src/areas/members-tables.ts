import type { Generated } from 'kysely';

export type MembersTables = {
  members: {
    id: string;
    displayName: string;
    isEmployer: Generated<boolean>;
    isModerator: Generated<boolean>;
    bannedAt: Date | null;
    createdAt: Date;
  };
  blocks: { memberId: string; blockedId: string };
  accessTokens: { hash: string; memberId: string };
};
