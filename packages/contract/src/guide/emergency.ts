import { z } from 'zod';

export const emergencyNumberSchema = z.object({
  id: z.string(),
  service: z.string(),
  phone: z.string(),
  note: z.string(),
  order: z.number(),
});
export type EmergencyNumber = z.input<typeof emergencyNumberSchema>;
