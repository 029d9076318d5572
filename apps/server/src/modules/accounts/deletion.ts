import type { Context } from '../../platform/context';
import { changeBoard } from '../ads/board-lock';
import { forgetSeller } from '../ads/seller-changes';
import { anonymiseTrail } from '../moderation/audit';
import { removeDiscardedPhotos } from '../photos/removal';
import { revokeAllAccess } from './members';

/** Removes a member and all that is theirs in one transaction. Most of it follows by foreign key. */
export async function deleteAccount(context: Context, memberId: string) {
  await changeBoard(context, async (trx) => {
    await forgetSeller(trx, memberId);
    await anonymiseTrail(trx, memberId);
    await revokeAllAccess(trx, memberId);
    await trx.deleteFrom('members').where('id', '=', memberId).execute();
  });
  await removeDiscardedPhotos(context);
}
