import { z } from 'zod';
import { momentSchema } from '../common/moment';

const forecastDaySchema = z.object({
  date: z.iso.date(),
  tempMin: z.number(),
  tempMax: z.number(),
  condition: z.string(),
  hourly: z.array(z.object({ time: z.string(), temp: z.number(), condition: z.string() })),
});
export type ForecastDay = z.input<typeof forecastDaySchema>;

/** Up to seven days from today. `updatedAt` is when the provider last changed any of them. */
export const forecastSchema = z.object({
  updatedAt: momentSchema,
  isSample: z.boolean(),
  days: z.array(forecastDaySchema),
});
export type Forecast = z.input<typeof forecastSchema>;
