import { frontPageSchema } from '@city-guide/contract/guide/home';
import type { Module } from '../../platform/area';
import { listAdSlots } from '../banners/routes';
import { eventsOn } from '../events/programme';
import { todayIn } from '../feed/today';
import { latestStories } from '../news/stories';
import { currentForecast } from '../weather/routes';

const STORY_COUNT = 5;
const EVENT_COUNT = 10;

export const homeRoutes: Module = (app, context) => {
  app.get('/home', { schema: { response: { 200: frontPageSchema } } }, async () => {
    const date = todayIn(context);
    const [forecast, news, events, adSlots] = await Promise.all([
      currentForecast(context),
      latestStories(context.db, STORY_COUNT),
      eventsOn(context, { date, limit: EVENT_COUNT }),
      listAdSlots(context.db),
    ]);
    return { date, forecast, news, events, adSlots };
  });
};
