import type { Context } from '../../../platform/context';
import { changePosts } from '../../../platform/locks';
import type { Trx } from '../../../schema/tables';
import { anonymiseTrail } from '../audit/trail';
import { keepBan } from './kept-bans';
import { refuseLastModerator, revokeAllAccess } from './members';

/** What a module does about a deleted account, beyond what follows by foreign key. */
export type DeletionStep = {
  /** Runs in the deletion's transaction, while the member still exists. */
  before?: (trx: Trx, memberId: string, now: Date) => Promise<unknown>;
  /** Runs once the deletion is committed. */
  after?: (context: Context) => Promise<unknown>;
};

/** Removes a member and all that is theirs in one transaction. */
export async function deleteAccount(context: Context, memberId: string, steps: DeletionStep[]) {
  await changePosts(context, async (trx, now) => {
    await refuseLastModerator(trx, memberId);
    await keepBan(context, trx, memberId);
    for (const { before } of steps) await before?.(trx, memberId, now);
    await anonymiseTrail(trx, memberId);
    await revokeAllAccess(trx, memberId);
    await trx.deleteFrom('members').where('id', '=', memberId).execute();
  });
  for (const { after } of steps) await after?.(context);
}
