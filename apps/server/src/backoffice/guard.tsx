import type { Site } from '@city-guide/contract/common/city';
import type { FastifyReply } from 'fastify';
import { findByToken } from '../modules/members/accounts/access';
import { hashToken } from '../modules/members/accounts/members';
import { SIGN_IN_PATH } from '../modules/members/sign-in/auth';
import { OFFICE_COOKIE, OFFICE_PATH } from '../modules/members/sign-in/office-session';
import type { Context } from '../platform/context';
import type { App } from '../platform/module';
import { NarrowPage, sendPage } from '../platform/pages/document';
import { servePages } from '../platform/pages/scope';
import { Problem } from '../platform/problem';
import { say } from '../platform/texts';

const OUTCOME_COOKIE = 'outcome';

type OfficeVisit = {
  site: Site;
  moderatorId: string;
  /** Every form sends this back. It derives from the session's token, which no other site can read. */
  csrf: string;
  /** What the previous request did. */
  outcome?: string;
};

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the back office's pages only. */
    office: OfficeVisit;
  }
}

/** Makes every route of a scope a page for moderators, and every post prove that it came from such a page. */
export async function serveOffice(app: App, context: Context) {
  const { site } = context;
  await servePages(app, context, { home: OFFICE_PATH });
  app.decorateRequest('office');

  app.addHook('onRequest', async (request, reply) => {
    const { [OFFICE_COOKIE]: token, [OUTCOME_COOKIE]: outcome } = request.cookies;
    const member = token && (await findByToken(context.db, token));
    if (!member) {
      const isDeepLink = request.method === 'GET' && request.url !== OFFICE_PATH;
      return reply.redirect(
        isDeepLink ? `${SIGN_IN_PATH}?${new URLSearchParams({ next: request.url })}` : SIGN_IN_PATH,
        303,
      );
    }
    if (!member.isModerator || member.bannedAt) {
      const page = (
        <NarrowPage
          site={site}
          title={say('office:guard.title')}
          lead={say('office:guard.lead', { name: member.displayName })}
        >
          <a class="button" href={SIGN_IN_PATH}>
            {say('office:guard.switchAccount')}
          </a>
        </NarrowPage>
      );
      return sendPage(reply, page, 403);
    }
    if (outcome) reply.clearCookie(OUTCOME_COOKIE, { path: OFFICE_PATH });
    request.office = { site, moderatorId: member.id, csrf: hashToken(`csrf ${token}`), outcome };
  });

  app.addHook('preValidation', async ({ method, body, office }) => {
    if (method === 'POST' && hashToken(String(Object(body).csrf)) !== hashToken(office.csrf)) {
      throw new Problem(403, 'csrf', say('office:guard.staleForm'));
    }
  });
}

/** Ends a form's action: opens the next page, which says what was done. */
export const finishWith = (reply: FastifyReply, outcome: string, address: string) =>
  reply
    .setCookie(OUTCOME_COOKIE, outcome, { path: OFFICE_PATH, httpOnly: true, sameSite: 'lax', maxAge: 60 })
    .redirect(address, 303);
