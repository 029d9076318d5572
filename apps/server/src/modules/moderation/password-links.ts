import type { Context } from '../../platform/context';
import { Problem } from '../../platform/problem';
import { say } from '../../platform/texts';
import { recordAction } from '../members/audit/trail';
import { notify } from '../members/notices/notify';
import { issueResetLink } from '../members/sign-in/credentials';
import { readMailFailures } from '../members/sign-in/mail-failures';
import { isMailServerUp } from '../members/sign-in/reset-mail';
import type { MemberRow } from './search';

/** A link for a moderator to pass on. It opens the account, so it is only for when mail cannot, and the member is told. */
export async function handOutResetLink(
  context: Context,
  { id: memberId, displayName }: MemberRow,
  moderatorId: string,
) {
  const { SMTP_URL } = context.settings;
  if (
    SMTP_URL &&
    (await readMailFailures(context, memberId)).length === 0 &&
    (await isMailServerUp(SMTP_URL))
  )
    throw new Problem(409, 'by-mail', say('office:member.linksByMail'));
  const at = context.clock.now();
  await context.db.transaction().execute(async (trx) => {
    await recordAction(trx, { at, action: 'reset-link', memberId, moderatorId });
    await notify(
      trx,
      { memberId, kind: 'password-link', targetType: 'account', targetId: memberId, subject: displayName },
      at,
    );
  });
  return issueResetLink(context, memberId);
}
