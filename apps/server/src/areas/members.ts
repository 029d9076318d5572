import { blockRoutes } from '../modules/accounts/blocks';
import { accountsMigration } from '../modules/accounts/migration';
import { accountRoutes } from '../modules/accounts/routes';
import { moderationMigration } from '../modules/moderation/migration';
import { reportRoutes } from '../modules/moderation/report-routes';
import { pageAssets } from '../modules/pages/assets';
import { policyPages } from '../modules/pages/policies';
import { deletionPage } from '../modules/sign-in/deletion-page';
import { entryPages } from '../modules/sign-in/entry-pages';
import { inviteFirstModerator } from '../modules/sign-in/first-moderator';
import { signInMigration } from '../modules/sign-in/migration';
import { oauthEndpoints } from '../modules/sign-in/oauth';
import { resetPages } from '../modules/sign-in/reset-pages';
import { forgetExpiredAccess } from '../modules/sign-in/sweep';
import type { Area } from '../platform/area';

export const membersArea: Area = {
  migrations: {
    '0010-accounts': accountsMigration,
    '0110-sign-in': signInMigration,
    '0120-moderation': moderationMigration,
  },
  api: [accountRoutes, blockRoutes, reportRoutes],
  pages: [pageAssets, policyPages, oauthEndpoints, entryPages, resetPages, deletionPage],
  jobs: [forgetExpiredAccess],
  prepare: inviteFirstModerator,
};
