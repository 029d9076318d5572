import type { Context } from '../../../platform/context';
import type { Trx } from '../../../schema/tables';
import { relist } from '../search/index';

/** Takes a member's ads off the board after a ban, or puts them back after it is lifted. Call it in `changePosts`. */
export async function relistSeller(context: Context, trx: Trx, memberId: string) {
  const ads = await trx
    .selectFrom('ads')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('status', '=', 'active')
    .execute();
  await relist(context, trx, ads);
}

/**
 * Call it in `changePosts`, before deleting the member. That deletion then takes their ads and listings with it,
 * discards their photos, and leaves the history of moves without a name.
 */
export async function forgetSeller(trx: Trx, memberId: string) {
  await trx
    .updateTable('adMoves')
    .set({ title: null, reason: null })
    .where('memberId', '=', memberId)
    .execute();
}
