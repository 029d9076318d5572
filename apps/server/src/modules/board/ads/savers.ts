import { PUBLIC_STATUSES } from '@city-guide/contract/board/states';
import { sql } from 'kysely';
import type { Trx } from '../../../schema/tables';
import { notify } from '../../members/notices/notify';

/**
 * Tells those who saved a public ad that it is leaving their list. Call it before the change. When the seller's
 * account goes, no title stays behind.
 */
export async function tellSavers(trx: Trx, which: { id: string } | { memberId: string }, now: Date) {
  const saved = await trx
    .selectFrom('savedAds')
    .innerJoin('ads', 'ads.id', 'savedAds.adId')
    .select(['savedAds.memberId', 'adId as targetId'])
    .select(('id' in which ? sql<string>`content->>'title'` : sql.lit('')).as('subject'))
    .where((eb) => ('id' in which ? eb('ads.id', '=', which.id) : eb('ads.memberId', '=', which.memberId)))
    .where('status', 'in', PUBLIC_STATUSES)
    .execute();
  await notify(
    trx,
    saved.map((row) => ({ ...row, kind: 'saved-ad-gone', targetType: 'ad' }) as const),
    now,
  );
}
