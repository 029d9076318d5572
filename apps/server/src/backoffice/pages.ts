import { SIGN_IN_PATH } from '../modules/members/sign-in/auth';
import { closeOfficeSession } from '../modules/members/sign-in/office-session';
import type { Routes } from '../platform/module';
import { auditPage } from './audit-page';
import { serveOffice } from './guard';
import { memberPage } from './member-page';
import { postPage } from './post-page';
import { queuePage } from './queue-page';
import { searchPages } from './search-pages';
import { storiesPage } from './stories-page';
import { wordsPage } from './words-page';

export const officePages: Routes = async (app, context) => {
  await serveOffice(app, context);
  for (const page of [queuePage, postPage, searchPages, memberPage, wordsPage, auditPage, storiesPage])
    await page(app, context);

  app.post('/backoffice/sign-out', async (request, reply) => {
    await closeOfficeSession(context, request, reply);
    return reply.redirect(SIGN_IN_PATH, 303);
  });
};
