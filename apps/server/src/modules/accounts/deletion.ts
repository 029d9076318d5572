import type { Context } from '../../platform/context';
import { POST_KINDS } from '../moderation/kinds';
import { revokeAllAccess } from './members';

/** Removes a member and all that is theirs in one transaction. Most of it follows by foreign key. */
export async function deleteAccount(context: Context, memberId: string) {
  await context.db.transaction().execute(async (trx) => {
    // The lock keeps a post that is under way from slipping in behind its kind's clean-up.
    await trx.selectFrom('members').select('id').where('id', '=', memberId).forUpdate().execute();
    for (const kind of POST_KINDS) await kind.beforeAuthorIsDeleted?.(trx, memberId, context);
    await revokeAllAccess(trx, memberId);
    await trx.deleteFrom('members').where('id', '=', memberId).execute();
  });
}
