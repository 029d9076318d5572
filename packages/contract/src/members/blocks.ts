import { z } from 'zod';

export const blockedMemberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  blockedAt: z.iso.datetime(),
});
export type BlockedMember = z.infer<typeof blockedMemberSchema>;
