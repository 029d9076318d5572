import { SECOND } from '@city-guide/contract/common/durations';
import { render } from 'preact-render-to-string';
import type { Context } from '../../../platform/context';
import { richText } from '../../../platform/pages/rich-text';
import { say } from '../../../platform/texts';
import { issueResetLink } from './credentials';
import { forgetMailFailure, noteMailFailure } from './mail-failures';

const TIMEOUTS = { connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 30 * SECOND };

const openMail = async (url: string) => (await import('nodemailer')).createTransport({ url, ...TIMEOUTS });

export const isMailServerUp = async (smtpUrl: string) =>
  (await openMail(smtpUrl)).verify().catch(() => false);

/** Mails a reset link if the address has an account, and otherwise does nothing. Moderators are shown a failure. */
export async function mailResetLink(context: Context, smtpUrl: string, email: string) {
  const { MAIL_FROM, CONTACT_EMAIL } = context.settings;
  const member = await context.db
    .selectFrom('members')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!member) return;
  const { site } = context;
  const link = await issueResetLink(context, member.id);
  const message = {
    from: {
      name: site.name,
      address: MAIL_FROM ?? CONTACT_EMAIL ?? `no-reply@${new URL(context.publicUrl).hostname}`,
    },
    to: email,
    subject: say('mail:reset.subject'),
    text: say('mail:reset.body', { site: site.name, link }),
    ...(site.logoFile && {
      html: render(
        <>
          <img src="cid:logo" alt={site.name} height={48} />
          <p style="white-space: pre-line">
            {richText('mail:reset.body', { site: site.name, link: <a href={link}>{link}</a> })}
          </p>
        </>,
      ),
      attachments: [{ cid: 'logo', filename: 'logo.png', content: site.logoFile }],
    }),
  };
  try {
    await (await openMail(smtpUrl)).sendMail(message);
  } catch (error) {
    await noteMailFailure(context, member.id, error);
    throw error;
  }
  await forgetMailFailure(context.db, member.id);
}
