import type { Context } from '../../../platform/context';
import { say } from '../../../platform/texts';
import { issueResetLink } from './credentials';

/** Mails a reset link if the address has an account, and otherwise does nothing. */
export async function mailResetLink(context: Context, smtpUrl: string, email: string) {
  const { city, MAIL_FROM, CONTACT_EMAIL } = context.settings;
  const member = await context.db
    .selectFrom('members')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!member) return;
  const { createTransport } = await import('nodemailer');
  await createTransport(smtpUrl).sendMail({
    from: {
      name: city.name,
      address: MAIL_FROM ?? CONTACT_EMAIL ?? `no-reply@${new URL(context.publicUrl).hostname}`,
    },
    to: email,
    subject: say('mail:reset.subject'),
    text: say('mail:reset.body', { site: city.name, link: await issueResetLink(context, member.id) }),
  });
}
