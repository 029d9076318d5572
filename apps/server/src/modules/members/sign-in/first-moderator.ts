import type { Context } from '../../../platform/context';
import { Problem } from '../../../platform/problem';
import { readStoredValue, storeValueOnce } from '../../../platform/stored-values';
import { say } from '../../../platform/texts';
import { hashToken, newSecret } from '../accounts/members';
import { recordAction } from '../audit/trail';

export const SIGN_UP_PATH = '/account/sign-up';

const INVITATION = 'first-moderator';

const spent = () => new Problem(410, 'used-link', say('signIn:refusal.usedInvitation'));

/** Lines for the operator: the link that makes a moderator, as long as there is none. */
export async function inviteFirstModerator({ db, publicUrl }: Context): Promise<string[]> {
  if (
    await db.selectFrom('members').select('id').where('isModerator', '=', true).limit(1).executeTakeFirst()
  ) {
    await db.deleteFrom('storedValues').where('name', '=', INVITATION).execute();
    return [];
  }
  const invitation = await storeValueOnce(db, INVITATION, newSecret());
  return [
    // eslint-disable-next-line no-restricted-syntax -- for the operator
    'There is no moderator yet. This one-time link makes the first:',
    `  ${publicUrl}${SIGN_UP_PATH}?invitation=${invitation}`,
  ];
}

export async function checkInvitation({ db }: Context, invitation: string) {
  const stored = await readStoredValue(db, INVITATION);
  if (!stored || hashToken(stored) !== hashToken(invitation)) throw spent();
}

export async function acceptInvitation({ db, clock }: Context, invitation: string, memberId: string) {
  await db.transaction().execute(async (trx) => {
    const { numDeletedRows } = await trx
      .deleteFrom('storedValues')
      .where('name', '=', INVITATION)
      .where('value', '=', invitation)
      .executeTakeFirstOrThrow();
    if (!numDeletedRows) throw spent();
    await trx.updateTable('members').set({ isModerator: true }).where('id', '=', memberId).execute();
    await recordAction(trx, {
      at: clock.now(),
      action: 'add-moderator',
      moderatorId: memberId,
      memberId,
      detail: say('office:audit.byInvitation'),
    });
  });
}
