import type { Routes } from '../../../platform/module';
import { NarrowPage, sendPage } from '../../../platform/pages/document';
import { submitForm, TickBox } from '../../../platform/pages/forms';
import { servePages } from '../../../platform/pages/scope';
import { parseOrRefuse } from '../../../platform/problem';
import { deleteAccount, type DeletionStep } from '../accounts/deletion';
import { checkPassword } from './credentials';
import { deletionSchema } from './fields';
import { AccountForm, CurrentPasswordInput, EmailInput, FORGOT_PATH } from './views';

const PATH = '/account/delete';
const LEAD =
  'This removes your ads, photos, résumés, vacancies, reviews, comments, favourites and tickets at once.';

/** Deletion for someone who no longer has the app, as the app stores require. */
export const deletionPage =
  (onDeletion: DeletionStep[]): Routes =>
  async (app, context) => {
    const site = context.settings.city.name;
    await servePages(app, context);

    const page = () => (
      <NarrowPage site={site} title="Delete your account" lead={LEAD}>
        <AccountForm action="Delete my account" isDangerous>
          <EmailInput />
          <CurrentPasswordInput />
          <TickBox name="sure">I understand that this cannot be undone</TickBox>
        </AccountForm>
        <nav class="links">
          <a href={FORGOT_PATH}>Forgot your password?</a>
        </nav>
      </NarrowPage>
    );

    app.get(PATH, (_request, reply) => sendPage(reply, page()));

    app.post(PATH, (request, reply) =>
      submitForm(request, reply, page, async () => {
        const { memberId } = await checkPassword(
          context,
          parseOrRefuse(deletionSchema, request.body),
          request.ip,
        );
        await deleteAccount(context, memberId, onDeletion);
        return sendPage(
          reply,
          <NarrowPage
            site={site}
            title="Your account is deleted"
            lead="All that you posted is gone with it."
          />,
        );
      }),
    );
  };
