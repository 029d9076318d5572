import type { Routes } from '../../../platform/module';
import { NarrowPage, sendPage } from '../../../platform/pages/document';
import { submitForm } from '../../../platform/pages/forms';
import { forgivingRepeats } from '../../../platform/pages/repeats';
import { richText } from '../../../platform/pages/rich-text';
import { servePages } from '../../../platform/pages/scope';
import { parseOrRefuse } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { countAttempt } from './attempts';
import { isLiveResetLink, RESET_PATH, setNewPassword } from './credentials';
import { purposeSchema } from './entry-pages';
import { forgotSchema, resetSchema } from './fields';
import { parameters } from './oauth';
import { mailResetLink } from './reset-mail';
import { AccountForm, EmailInput, FORGOT_PATH, NewPasswordInput, SignInLink } from './views';

export const resetPages: Routes = async (app, context) => {
  const { SMTP_URL } = context.settings;
  await servePages(app, context);

  const forgotPage = (query: URLSearchParams) => (
    <NarrowPage
      site={context.site}
      title={say('signIn:forgot.title')}
      lead={SMTP_URL && say('signIn:forgot.lead')}
    >
      {SMTP_URL ? (
        <AccountForm action={say('signIn:forgot.action')}>
          <EmailInput />
        </AccountForm>
      ) : (
        <p class="card">
          {richText('signIn:forgot.noMail', { link: (words) => <a href="/contact">{words}</a> })}
        </p>
      )}
      <SignInLink query={String(query)}>{say('signIn:forgot.back')}</SignInLink>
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
              site={context.site}
              title={say('signIn:forgot.sentTitle')}
              lead={say('signIn:forgot.sentLead', { email })}
            >
              <SignInLink query={String(query)}>{say('signIn:forgot.back')}</SignInLink>
            </NarrowPage>,
          );
        },
      );
    });
  }

  const resetPage = () => (
    <NarrowPage site={context.site} title={say('signIn:reset.title')} lead={say('signIn:reset.lead')}>
      <AccountForm action={say('signIn:reset.action')}>
        <NewPasswordInput label={say('signIn:reset.password')} />
      </AccountForm>
    </NarrowPage>
  );

  const deadLinkPage = () => (
    <NarrowPage
      site={context.site}
      title={say('signIn:reset.deadTitle')}
      lead={say('signIn:refusal.usedLink')}
    >
      <a class="button" href={FORGOT_PATH}>
        {say('signIn:reset.askAgain')}
      </a>
    </NarrowPage>
  );
  const reset = { schema: { querystring: parameters('token') } };

  app.get(RESET_PATH, reset, async ({ query: { token = '' } }, reply) =>
    (await isLiveResetLink(context, token))
      ? sendPage(reply, resetPage())
      : sendPage(reply, deadLinkPage(), 410),
  );

  app.post(RESET_PATH, reset, (request, reply) => {
    const { token = '' } = request.query;
    const page = async () => ((await isLiveResetLink(context, token)) ? resetPage() : deadLinkPage());
    return submitForm(request, reply, page, async () => {
      const { password } = parseOrRefuse(resetSchema, request.body);
      await forgivingRepeats(
        request,
        () => setNewPassword(context, token, password),
        () => {},
      );
      return sendPage(
        reply,
        <NarrowPage
          site={context.site}
          title={say('signIn:reset.doneTitle')}
          lead={say('signIn:reset.doneLead')}
        >
          <a class="button" href="/">
            {say('signIn:reset.openGuide')}
          </a>
        </NarrowPage>,
      );
    });
  });
};
