import { AD_MOVES, canMove, type AdMove } from '@city-guide/contract/board/states';
import { statusAt } from '@city-guide/contract/common/moves';
import type { Context } from '../../../platform/context';
import { illegalMove, notFound } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { AdEvent, AdRow } from '../../../schema/board';
import type { Trx } from '../../../schema/tables';
import { linkPhotos } from '../photos/attachment';
import { expireDue } from './expiry';

/** One write to the board: where it happens, when, and who does it. */
export type Change = { context: Context; trx: Trx; now: Date; actorId: string | null };

/** Loads an ad to change it. An expiry that is due is recorded first, so `status` can be trusted. */
export async function loadAd({ trx, now }: Change, id: string, memberId?: string): Promise<AdRow> {
  const ad = await trx.selectFrom('ads').selectAll().where('id', '=', id).executeTakeFirst();
  if (!ad || (memberId !== undefined && ad.memberId !== memberId)) throw notFound('ad');
  const status = statusAt(ad, now);
  if (status !== ad.status) await expireDue(trx, now, ad.memberId);
  return { ...ad, status };
}

/** The ad in the state that the move leads to, or 409 where the table has no such move. */
export function moved(ad: AdRow, move: AdMove, now: Date): AdRow {
  if (!canMove(ad, move, now)) throw illegalMove(say(`refusals:adMove.${move}`));
  return { ...ad, status: AD_MOVES[move].to };
}

export const NOTHING_WAITING = {
  edit: null,
  editStatus: null,
  editPrice: null,
  priceBeforeEdit: null,
  waitingSince: null,
  rejectionReason: null,
};

export async function recordEvent(change: Change, move: AdEvent, before: AdRow, after?: AdRow) {
  if (move === 'edit') {
    // Edits in a row are one entry, or an ad's history could be made to grow without end.
    const last = change.trx
      .selectFrom('adMoves')
      .select((eb) => eb.fn.max('id').as('id'))
      .where('adId', '=', before.id);
    await change.trx.deleteFrom('adMoves').where('id', '=', last).where('move', '=', 'edit').execute();
  }
  const isRefusal = move === 'reject' || move === 'reject-edit' || move === 'take-down';
  await change.trx
    .insertInto('adMoves')
    .values({
      adId: before.id,
      memberId: before.memberId,
      actorId: change.actorId,
      at: change.now,
      move,
      fromStatus: before.status,
      toStatus: after?.status ?? null,
      reason: isRefusal ? after?.rejectionReason : null,
      title: (after ?? before).content.title,
    })
    .execute();
}

export const photoIdsOf = (ad: AdRow) => [...new Set([...ad.content.photoIds, ...(ad.edit?.photoIds ?? [])])];

/** Stores a changed ad, and brings its photos and its history into line with it. */
export async function saveAd(change: Change, before: AdRow, changed: AdRow, event?: AdEvent): Promise<AdRow> {
  const { trx, now } = change;
  const ad = { ...changed, updatedAt: now };
  const { id, memberId, ...columns } = ad;
  await trx.updateTable('ads').set(columns).where('id', '=', id).execute();
  await linkPhotos(trx, id, photoIdsOf(before), photoIdsOf(ad));
  if (event) await recordEvent(change, event, before, ad);
  return ad;
}
