import { loadAd, type Change } from './ad-store';
import { renewAd } from './lifecycle';
import { countOwnAds, isNearItsEnd, statusInSql } from './places';

/** Renews a member's active ads that are due, or as many of the latest expired ones as there are free places. */
export async function renewAll(change: Change, memberId: string, group: 'current' | 'ended') {
  const { trx, now } = change;
  const { renewable } = await countOwnAds(trx, memberId, now);
  const due = await trx
    .selectFrom('ads')
    .select('id')
    .where('memberId', '=', memberId)
    .where(statusInSql(now), '=', group === 'current' ? 'active' : 'expired')
    .where(isNearItsEnd(now))
    .orderBy('position', 'desc')
    .limit(renewable[group])
    .execute();
  // The oldest goes first, so that they keep their order on the board.
  const ids = due.map(({ id }) => id).reverse();
  for (const id of ids) await renewAd(change, await loadAd(change, id));
  return { ids };
}
