import { z } from 'zod';
import { momentSchema } from '../common/moment';

export const blockedMemberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  blockedAt: momentSchema,
});
