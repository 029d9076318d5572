import { z } from 'zod';
import { momentSchema } from '../common/moment';

export const meSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Null for the sample members of the demo. */
  email: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  isEmployer: z.boolean(),
  isModerator: z.boolean(),
  /** Set while the member is banned: they can read and delete, but not post. */
  banReason: z.string().nullable(),
  createdAt: momentSchema,
});

export const meChangesSchema = z.strictObject({ isEmployer: z.boolean() });
export type MeChanges = z.infer<typeof meChangesSchema>;
