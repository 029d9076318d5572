import { max } from 'date-fns/max';
import type { Context } from '../../../platform/context';
import { prepared } from '../../../platform/database/prepared';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { todayIn } from '../../../platform/today';

export async function currentForecast(context: Context) {
  const days = await context.db
    .selectFrom('forecasts')
    .select(['id as date', 'tempMin', 'tempMax', 'condition', 'hourly', 'changedAt', 'isSample'])
    .where('id', '>=', todayIn(context))
    .orderBy('id')
    .limit(7)
    .modifyEnd(prepared)
    .execute();
  if (days.length === 0) return null;
  const updatedAt = max(days.map((day) => day.changedAt));
  return { days, updatedAt, isSample: days.some((day) => day.isSample) };
}

export const weatherRoutes: Routes = (api, context) => {
  route(api, 'GET /forecast', async () => {
    const forecast = await currentForecast(context);
    // A refusal, unlike an empty answer, leaves the app's saved forecast in place.
    if (!forecast) throw new Problem(404, 'forecast-unavailable', say('refusals:guide.noForecast'));
    return forecast;
  });
};
