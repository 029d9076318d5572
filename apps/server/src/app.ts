import { ZONE_HEADER } from '@city-guide/contract/common/zone-header';
import { API_PREFIX } from '@city-guide/contract/routes/route';
import { feedPage } from './backoffice/feed-page';
import { officePages } from './backoffice/pages';
import { demoControls } from './demo/controls';
import { pretendCinema } from './demo/pretend-cinema';
import { seedSampleAds } from './demo/sample-ads/seed';
import { refreshSampleCity, sampleCityNotes, settleSampleCity } from './demo/sample-city/load';
import { samplePictureRoutes } from './demo/sample-city/picture-routes';
import { seedSampleJobs } from './demo/sample-jobs';
import { catchUpExpiry, expireAds } from './modules/board/ads/expiry';
import { adLinkPreview } from './modules/board/ads/link-preview';
import { ownerAdRoutes } from './modules/board/ads/owner-routes';
import { lapseEarlierPrices } from './modules/board/ads/prices';
import { publicAdRoutes } from './modules/board/ads/public-routes';
import { forgetSeller } from './modules/board/ads/seller-changes';
import { compareEarlierPhotos } from './modules/board/photos/likeness';
import { removeDiscardedPhotos, sweepPhotos } from './modules/board/photos/removal';
import { photoFiles, photoUploadRoute } from './modules/board/photos/routes';
import { savedAdRoutes } from './modules/board/saved/ad-routes';
import { savedSearchRoutes } from './modules/board/saved/search-routes';
import { announceNewMatches } from './modules/board/saved/searches';
import { forgetOldChanges, loadIndex, searchRoutes } from './modules/board/search/index';
import { bannerRoutes } from './modules/guide/banners/routes';
import { cityRoutes, textsHead } from './modules/guide/city/routes';
import { commentRoutes } from './modules/guide/comments/routes';
import { reindexPlaces } from './modules/guide/directory/place-words';
import { directoryRoutes } from './modules/guide/directory/routes';
import { emergencyNumbersHead, emergencyRoutes } from './modules/guide/emergency/routes';
import { eventRoutes } from './modules/guide/events/routes';
import { favouriteRoutes } from './modules/guide/favourites/routes';
import { PULL_TASKS, pullSoon } from './modules/guide/feed/pull';
import { feedRoutes } from './modules/guide/feed/routes';
import { homeRoutes } from './modules/guide/home/routes';
import { leisureRoutes } from './modules/guide/leisure/routes';
import { newsRoutes } from './modules/guide/news/routes';
import { photoReportRoutes } from './modules/guide/photo-reports/routes';
import { reviewRoutes } from './modules/guide/reviews/routes';
import { weatherRoutes } from './modules/guide/weather/routes';
import { resumeRoutes } from './modules/jobs/resume-routes';
import { catchUpVacancies, expireVacancies, reindexJobs } from './modules/jobs/upkeep';
import { vacancyRoutes } from './modules/jobs/vacancy-routes';
import { guardApi } from './modules/members/accounts/access';
import type { DeletionStep } from './modules/members/accounts/deletion';
import { accountRoutes } from './modules/members/accounts/routes';
import { blockRoutes } from './modules/members/blocks/routes';
import { forgetOldNotices } from './modules/members/notices/notify';
import { noticeRoutes } from './modules/members/notices/routes';
import { contactNotes, policyPages } from './modules/members/policies/pages';
import { deletionPage } from './modules/members/sign-in/deletion-page';
import { entryPages } from './modules/members/sign-in/entry-pages';
import { inviteFirstModerator } from './modules/members/sign-in/first-moderator';
import { oauthEndpoints } from './modules/members/sign-in/oauth';
import { resetPages } from './modules/members/sign-in/reset-pages';
import { forgetExpiredAccess } from './modules/members/sign-in/sweep';
import { adDecisionRoutes } from './modules/moderation/ad-decision-routes';
import { markEarlierOffences } from './modules/moderation/marks';
import { queueRoutes } from './modules/moderation/queue-routes';
import { reportRoutes } from './modules/moderation/report-routes';
import { cinemaCallback } from './modules/tickets/callback';
import { prepareTickets } from './modules/tickets/orders';
import { ticketReturnPage } from './modules/tickets/return-page';
import { ticketRoutes } from './modules/tickets/routes';
import { followAllSessions, followSessions } from './modules/tickets/session-changes';
import { forgetOldActions } from './platform/allowance';
import type { Context } from './platform/context';
import { embeddedUpkeep } from './platform/database/upkeep';
import { createApp } from './platform/http/create-app';
import { protectApi, protectPages } from './platform/http/protection';
import { siteFiles } from './platform/http/site-files';
import { serveWebApp } from './platform/http/web-app';
import { loadHashKey } from './platform/keyed-hash';
import { sweepLeftovers, sweepSoon } from './platform/leftovers';
import type { App, Module } from './platform/module';
import { pageAssets } from './platform/pages/assets';
import type { Scheduler } from './platform/scheduler';

const onDeletion: DeletionStep[] = [{ before: forgetSeller, after: removeDiscardedPhotos }];

/** All that the server is made of, in the order in which it is prepared. */
export const MODULES: Module[] = Object.values({
  platform: {
    pages: [pageAssets, siteFiles],
    prepare: [loadHashKey, sweepSoon],
    tasks: [embeddedUpkeep, forgetOldActions, sweepLeftovers],
  },

  accounts: { api: [accountRoutes(onDeletion), blockRoutes] },
  policies: { pages: [policyPages], prepare: [contactNotes] },
  notices: {
    api: [noticeRoutes([catchUpExpiry, catchUpVacancies, announceNewMatches, followSessions])],
    tasks: [forgetOldNotices],
  },
  signIn: {
    pages: [oauthEndpoints, entryPages, resetPages, deletionPage(onDeletion)],
    tasks: [forgetExpiredAccess],
    prepare: [inviteFirstModerator],
  },

  photos: { api: [photoUploadRoute], pages: [photoFiles], tasks: [sweepPhotos, compareEarlierPhotos] },
  search: { api: [searchRoutes], tasks: [forgetOldChanges], prepare: [loadIndex] },
  ads: { api: [publicAdRoutes, ownerAdRoutes], tasks: [expireAds, lapseEarlierPrices], head: adLinkPreview },
  saved: { api: [savedAdRoutes, savedSearchRoutes] },

  city: { api: [cityRoutes], pageData: textsHead },
  feed: { api: [feedRoutes], tasks: PULL_TASKS, prepare: [pullSoon] },
  guide: {
    api: [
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
    prepare: [reindexPlaces],
    pageData: emergencyNumbersHead,
  },
  jobs: { api: [vacancyRoutes, resumeRoutes], tasks: [expireVacancies], prepare: [reindexJobs] },
  tickets: {
    api: [ticketRoutes, cinemaCallback],
    pages: [ticketReturnPage],
    tasks: [followAllSessions],
    prepare: [prepareTickets],
  },

  moderation: { api: [reportRoutes, queueRoutes, adDecisionRoutes], prepare: [markEarlierOffences] },
  backOffice: { pages: [officePages, feedPage] },
  samples: {
    pages: [samplePictureRoutes, pretendCinema],
    tasks: [refreshSampleCity],
    prepare: [seedSampleJobs, seedSampleAds, settleSampleCity, sampleCityNotes],
  },
} satisfies Record<string, Module>);

function mount(app: App, context: Context, part: 'api' | 'pages') {
  for (const routes of MODULES.flatMap((module) => module[part] ?? []))
    app.register(async (scope: App) => routes(scope, context));
}

/** Builds the application without listening. */
export async function buildApp(context: Context, scheduler: Scheduler): Promise<App> {
  const app = await createApp(context);
  if (context.settings.isDemo) demoControls(app, context, scheduler);
  app.register(
    async (api: App) => {
      api.addHook('onRequest', (_request, reply, done) => {
        reply.header(ZONE_HEADER, context.settings.city.timeZone);
        done();
      });
      protectApi(api);
      guardApi(api, context);
      mount(api, context, 'api');
    },
    { prefix: API_PREFIX },
  );
  app.register(async (pages: App) => {
    await protectPages(pages, context);
    mount(pages, context, 'pages');
    await serveWebApp(pages, context, MODULES);
  });
  return app;
}
