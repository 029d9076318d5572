import { appReturnAddress } from '@city-guide/contract/members/sign-in';
import type { FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import type { z } from 'zod';
import type { Routes } from '../../../platform/module';
import { NarrowPage, sendPage } from '../../../platform/pages/document';
import { submitForm } from '../../../platform/pages/forms';
import { forgivingRepeats } from '../../../platform/pages/repeats';
import { servePages } from '../../../platform/pages/scope';
import { parseOrRefuse } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { BAD_LINK_PATH, SIGN_IN_PATH, webOrigins } from './auth';
import { checkPassword, register, type Identity } from './credentials';
import { signInSchema, signUpSchema } from './fields';
import { acceptInvitation, checkInvitation, SIGN_UP_PATH } from './first-moderator';
import { authorizationSchema, authorize, parameters } from './oauth';
import { officeAddress, openOfficeSession } from './office-session';
import { SignInPage, SignUpPage, type Visit } from './views';

/** With OAuth parameters the visitor came from the app. Without them they are bound for the back office. */
export const purposeSchema = authorizationSchema.extend(parameters('invitation', 'next').shape);
type Purpose = z.output<typeof purposeSchema>;

function leadFor({ client_id, invitation }: Purpose) {
  if (client_id) return say('signIn:lead.app');
  return invitation ? say('signIn:lead.invitation') : say('signIn:lead.office');
}

export const entryPages: Routes = async (app, context) => {
  const { site } = context;
  const schema = { querystring: purposeSchema };
  await servePages(app, context, {
    formTargets: [new URL(appReturnAddress).protocol, ...webOrigins(context.publicUrl)],
  });

  const signIn = ({ body, ip }: FastifyRequest) =>
    checkPassword(context, parseOrRefuse(signInSchema, body), ip);

  function serveEntry(
    path: string,
    Page: (visit: Visit) => VNode,
    identify: (request: FastifyRequest) => Promise<Identity>,
  ) {
    async function pageFor(purpose: Purpose) {
      if (purpose.invitation) await checkInvitation(context, purpose.invitation);
      const offersSignUp = Boolean(purpose.client_id ?? purpose.invitation);
      return (
        <Page
          site={site}
          query={String(new URLSearchParams(purpose))}
          lead={leadFor(purpose)}
          offersSignUp={offersSignUp}
        />
      );
    }

    app.get(path, { schema }, async (request, reply) => sendPage(reply, await pageFor(request.query)));

    app.post(path, { schema }, (request, reply) => {
      const { invitation, next, ...authorization } = request.query;

      async function enter() {
        if (invitation) await checkInvitation(context, invitation);
        const identity = await identify(request);
        if (invitation && !authorization.client_id)
          await acceptInvitation(context, invitation, identity.memberId);
        return identity;
      }

      return submitForm(
        request,
        reply,
        () => pageFor(request.query),
        async () => {
          const { memberId, cookie } = await forgivingRepeats(request, enter, () => signIn(request));
          if (authorization.client_id) return authorize(context, reply, authorization, cookie);
          await openOfficeSession(context, reply, memberId);
          return reply.redirect(officeAddress(next), 303);
        },
      );
    });
  }

  serveEntry(SIGN_IN_PATH, SignInPage, signIn);
  serveEntry(SIGN_UP_PATH, SignUpPage, ({ body, ip }) =>
    register(context, parseOrRefuse(signUpSchema, body), ip),
  );

  app.get(BAD_LINK_PATH, (_request, reply) => {
    const lead = say('signIn:badLink.lead', { address: context.publicUrl });
    return sendPage(reply, <NarrowPage site={site} title={say('signIn:badLink.title')} lead={lead} />, 400);
  });
};
