import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { todayIn } from '../../../platform/today';
import { listAdSlots } from '../banners/routes';
import { eventsAhead } from '../events/programme';
import { latestStories } from '../news/stories';
import { currentForecast } from '../weather/routes';

const STORY_COUNT = 5;
const EVENT_COUNT = 10;

export const homeRoutes: Routes = (api, context) => {
  route(api, 'GET /home', async () => {
    const date = todayIn(context);
    const [forecast, news, events, adSlots] = await Promise.all([
      currentForecast(context),
      latestStories(context.db, STORY_COUNT),
      eventsAhead(context, date, EVENT_COUNT),
      listAdSlots(context.db),
    ]);
    return { date, forecast, news, events, adSlots };
  });
};
