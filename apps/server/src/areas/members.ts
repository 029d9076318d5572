import { officePages } from '../backoffice/pages';
import { pretendCinema } from '../demo/pretend-cinema';
import { seedSampleJobs } from '../demo/sample-jobs';
import { blockRoutes } from '../modules/accounts/blocks';
import { accountsMigration } from '../modules/accounts/migration';
import { accountRoutes } from '../modules/accounts/routes';
import { jobsMigration } from '../modules/jobs/migration';
import { resumeRoutes } from '../modules/jobs/resume-routes';
import { expireVacancies, reindexJobs } from '../modules/jobs/upkeep';
import { vacancyRoutes } from '../modules/jobs/vacancy-routes';
import { adFlagsMigration } from '../modules/moderation/ad-flags';
import { moderationMigration } from '../modules/moderation/migration';
import { reportRoutes } from '../modules/moderation/report-routes';
import { pageAssets } from '../modules/pages/assets';
import { contactNotes, policyPages } from '../modules/pages/policies';
import { deletionPage } from '../modules/sign-in/deletion-page';
import { entryPages } from '../modules/sign-in/entry-pages';
import { inviteFirstModerator } from '../modules/sign-in/first-moderator';
import { signInMigration } from '../modules/sign-in/migration';
import { oauthEndpoints } from '../modules/sign-in/oauth';
import { resetPages } from '../modules/sign-in/reset-pages';
import { forgetExpiredAccess } from '../modules/sign-in/sweep';
import { cinemaCallback } from '../modules/tickets/callback';
import { ticketsMigration } from '../modules/tickets/migration';
import { prepareTickets } from '../modules/tickets/orders';
import { ticketReturnPage } from '../modules/tickets/return-page';
import { ticketRoutes } from '../modules/tickets/routes';
import type { Area } from '../platform/area';

export const membersArea: Area = {
  migrations: {
    '0010-accounts': accountsMigration,
    '0110-sign-in': signInMigration,
    '0120-moderation': moderationMigration,
    '0130-jobs': jobsMigration,
    '0140-tickets': ticketsMigration,
    '0290-ad-flags': adFlagsMigration,
  },
  api: [accountRoutes, blockRoutes, reportRoutes, vacancyRoutes, resumeRoutes, ticketRoutes, cinemaCallback],
  pages: [
    pageAssets,
    policyPages,
    oauthEndpoints,
    entryPages,
    resetPages,
    deletionPage,
    ticketReturnPage,
    pretendCinema,
    officePages,
  ],
  jobs: [forgetExpiredAccess, expireVacancies],
  async prepare(context) {
    await reindexJobs(context);
    await seedSampleJobs(context);
    return [
      ...contactNotes(context),
      ...(await prepareTickets(context)),
      ...(await inviteFirstModerator(context)),
    ];
  },
};
