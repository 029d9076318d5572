import { seedSampleAds } from '../demo/sample-ads/seed';
import { adDecisionRoutes } from '../modules/ads/decision-routes';
import { expireAds } from '../modules/ads/expiry';
import { adLinkPreview } from '../modules/ads/link-preview';
import { adsMigration } from '../modules/ads/migration';
import { ownerAdRoutes } from '../modules/ads/owner-routes';
import { publicAdRoutes } from '../modules/ads/public-routes';
import { forgetUnusedSpellings, rebuildListingsIfStale } from '../modules/listings/indexing';
import { listingsMigration } from '../modules/listings/migration';
import { listingRoutes } from '../modules/listings/routes';
import { noticesMigration } from '../modules/notices/migration';
import { forgetOldNotices } from '../modules/notices/notify';
import { noticeRoutes } from '../modules/notices/routes';
import { sweepPhotos } from '../modules/photos/removal';
import { photoFiles, photoUploadRoute } from '../modules/photos/routes';
import { savedAdRoutes } from '../modules/saved/ad-routes';
import { savedMigration } from '../modules/saved/migration';
import { savedSearchRoutes } from '../modules/saved/search-routes';
import type { Area } from '../platform/area';

export const boardArea: Area = {
  migrations: {
    '0030-ads': adsMigration,
    '0031-listings': listingsMigration,
    '0032-saved': savedMigration,
    '0033-notices': noticesMigration,
  },
  api: [
    listingRoutes,
    publicAdRoutes,
    ownerAdRoutes,
    adDecisionRoutes,
    photoUploadRoute,
    savedAdRoutes,
    savedSearchRoutes,
    noticeRoutes,
  ],
  pages: [photoFiles],
  jobs: [expireAds, sweepPhotos, forgetUnusedSpellings, forgetOldNotices],
  async prepare(context) {
    await rebuildListingsIfStale(context);
    await seedSampleAds(context);
    return [];
  },
  head: adLinkPreview,
};
