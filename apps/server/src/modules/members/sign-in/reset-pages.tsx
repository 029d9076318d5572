import type { Routes } from '../../../platform/module';
import { NarrowPage, sendPage } from '../../../platform/pages/document';
import { submitForm } from '../../../platform/pages/forms';
import { servePages } from '../../../platform/pages/scope';
import { parseOrRefuse } from '../../../platform/problem';
import { countAttempt } from './attempts';
import { RESET_PATH, setNewPassword } from './credentials';
import { purposeSchema } from './entry-pages';
import { forgotSchema, resetSchema } from './fields';
import { parameters } from './oauth';
import { mailResetLink } from './reset-mail';
import { AccountForm, EmailInput, FORGOT_PATH, NewPasswordInput, SignInLink } from './views';

const FORGOT_TITLE = 'Forgot your password?';

export const resetPages: Routes = async (app, context) => {
  const { city, SMTP_URL } = context.settings;
  await servePages(app, context);

  const forgotPage = (query: URLSearchParams) => (
    <NarrowPage
      site={city.name}
      title={FORGOT_TITLE}
      lead={SMTP_URL && 'We will email you a link to choose a new one.'}
    >
      {SMTP_URL ? (
        <AccountForm action="Send the link">
          <EmailInput />
        </AccountForm>
      ) : (
        <p class="card">
          This guide sends no email. <a href="/contact">Contact a moderator</a>, who can give you a link to
          choose a new password.
        </p>
      )}
      <SignInLink query={String(query)}>Back to sign-in</SignInLink>
    </NarrowPage>
  );
  const forgot = { schema: { querystring: purposeSchema } };

  app.get(FORGOT_PATH, forgot, (request, reply) =>
    sendPage(reply, forgotPage(new URLSearchParams(request.query))),
  );

  if (SMTP_URL) {
    app.post(FORGOT_PATH, forgot, (request, reply) => {
      const query = new URLSearchParams(request.query);
      return submitForm(
        request,
        reply,
        () => forgotPage(query),
        async () => {
          const { email } = parseOrRefuse(forgotSchema, request.body);
          await countAttempt(context, { action: 'reset', email, ip: request.ip });
          // Not awaited, so that the time of the answer does not tell whether the address has an account.
          mailResetLink(context, SMTP_URL, email).catch((err) =>
            context.log.error({ err }, 'A reset link was not mailed'),
          );
          return sendPage(
            reply,
            <NarrowPage
              site={city.name}
              title="Check your email"
              lead={`If ${email} has an account, a link is on its way. It works for an hour.`}
            >
              <SignInLink query={String(query)}>Back to sign-in</SignInLink>
            </NarrowPage>,
          );
        },
      );
    });
  }

  const resetPage = () => (
    <NarrowPage site={city.name} title="Choose a new password" lead="This signs you out on every device.">
      <AccountForm action="Save password">
        <NewPasswordInput label="New password" />
      </AccountForm>
    </NarrowPage>
  );

  app.get(RESET_PATH, (_request, reply) => sendPage(reply, resetPage()));

  app.post(RESET_PATH, { schema: { querystring: parameters('token') } }, (request, reply) =>
    submitForm(request, reply, resetPage, async () => {
      await setNewPassword(
        context,
        request.query.token ?? '',
        parseOrRefuse(resetSchema, request.body).password,
      );
      return sendPage(
        reply,
        <NarrowPage
          site={city.name}
          title="Password changed"
          lead="Go back to the app and sign in with it."
        />,
      );
    }),
  );
};
