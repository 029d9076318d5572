import { feedPage } from '../backoffice/feed-page';
import { sampleCityJob, settleSampleCity } from '../demo/sample-city/load';
import { samplePictureRoutes } from '../demo/sample-city/picture-routes';
import { bannerRoutes } from '../modules/banners/routes';
import { commentRoutes } from '../modules/comments/routes';
import { directoryRoutes } from '../modules/directory/routes';
import { emergencyNumbersHead, emergencyRoutes } from '../modules/emergency/routes';
import { eventRoutes } from '../modules/events/routes';
import { favouriteRoutes } from '../modules/favourites/routes';
import { contentMigration } from '../modules/feed/migration';
import { PULL_JOBS, pullSoon } from '../modules/feed/pull';
import { feedRoutes } from '../modules/feed/routes';
import { guidePostsMigration } from '../modules/guide-posts/migration';
import { homeRoutes } from '../modules/home/routes';
import { leisureRoutes } from '../modules/leisure/routes';
import { newsRoutes } from '../modules/news/routes';
import { photoReportRoutes } from '../modules/photo-reports/routes';
import { reviewRoutes } from '../modules/reviews/routes';
import { weatherRoutes } from '../modules/weather/routes';
import type { Area } from '../platform/area';

export const guideArea: Area = {
  migrations: { '0300-guide-content': contentMigration, '0310-guide-posts': guidePostsMigration },
  api: [
    feedRoutes,
    homeRoutes,
    newsRoutes,
    eventRoutes,
    directoryRoutes,
    leisureRoutes,
    photoReportRoutes,
    emergencyRoutes,
    weatherRoutes,
    bannerRoutes,
    reviewRoutes,
    commentRoutes,
    favouriteRoutes,
  ],
  pages: [samplePictureRoutes, feedPage],
  jobs: [sampleCityJob, ...PULL_JOBS],
  async prepare(context) {
    await settleSampleCity(context);
    await pullSoon(context.db);
    return context.settings.city.isSample
      ? ['  This is the sample city. Set CITY_NAME to serve your own.']
      : [];
  },
  head: emergencyNumbersHead,
};
