import type { Routes } from '../../../platform/module';
import { NarrowPage, sendPage } from '../../../platform/pages/document';
import { submitForm, TickBox } from '../../../platform/pages/forms';
import { forgivingRepeats } from '../../../platform/pages/repeats';
import { servePages } from '../../../platform/pages/scope';
import { parseOrRefuse } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { deleteAccount, type DeletionStep } from '../accounts/deletion';
import { checkPassword } from './credentials';
import { deletionSchema } from './fields';
import { AccountForm, CurrentPasswordInput, EmailInput, FORGOT_PATH } from './views';

const PATH = '/account/delete';

/** Deletion for someone who no longer has the app, as the app stores require. */
export const deletionPage =
  (onDeletion: DeletionStep[]): Routes =>
  async (app, context) => {
    const { site } = context;
    await servePages(app, context);

    const page = () => (
      <NarrowPage site={site} title={say('signIn:deletion.title')} lead={say('signIn:deletion.lead')}>
        <AccountForm action={say('signIn:deletion.action')} isDangerous>
          <EmailInput />
          <CurrentPasswordInput />
          <TickBox name="sure">{say('signIn:deletion.sure')}</TickBox>
        </AccountForm>
        <nav class="links">
          <a href={FORGOT_PATH}>{say('signIn:forgot.title')}</a>
        </nav>
      </NarrowPage>
    );

    app.get(PATH, (_request, reply) => sendPage(reply, page()));

    app.post(PATH, (request, reply) =>
      submitForm(request, reply, page, async () => {
        const form = parseOrRefuse(deletionSchema, request.body);
        const leave = async () =>
          deleteAccount(context, (await checkPassword(context, form, request.ip)).memberId, onDeletion);
        await forgivingRepeats(request, leave, () => {});
        return sendPage(
          reply,
          <NarrowPage
            site={site}
            title={say('signIn:deletion.doneTitle')}
            lead={say('signIn:deletion.doneLead')}
          />,
        );
      }),
    );
  };
