import type { Context } from '../../../platform/context';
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
    subject: 'Choose a new password',
    text: [
      `Open this link within an hour to choose a new password for your ${city.name} account:`,
      await issueResetLink(context, member.id),
      'If you did not ask for it, ignore this message. Your password stays as it is.',
    ].join('\n\n'),
  });
}
