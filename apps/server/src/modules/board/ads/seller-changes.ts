import type { Trx } from '../../../schema/tables';
import { tellSavers } from './savers';

/**
 * Call it in `changePosts`, before deleting the member. That deletion then takes their ads with it,
 * discards their photos, and leaves the history of moves without a name.
 */
export async function forgetSeller(trx: Trx, memberId: string, now: Date) {
  await tellSavers(trx, { memberId }, now);
  await trx
    .updateTable('adMoves')
    .set({ title: null, reason: null })
    .where('memberId', '=', memberId)
    .execute();
}
