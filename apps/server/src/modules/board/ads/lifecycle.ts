import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { takesPlace } from '@city-guide/contract/board/states';
import { DAY } from '@city-guide/contract/common/durations';
import { shifted } from '../../../platform/clock';
import type { AdRow } from '../../../schema/board';
import { linkPhotos } from '../photos/attachment';
import { moved, NOTHING_WAITING, photoIdsOf, recordEvent, saveAd, type Change } from './ad-store';
import { requireFreePlace } from './places';
import { takePositions } from './positions';
import { tellSavers } from './savers';

/** At the given place in the list, with its 30 days starting now. */
export const published = (ad: AdRow, position: number, now: Date): AdRow => ({
  ...ad,
  position,
  firstPosition: ad.firstPosition ?? position,
  publishedAt: now,
  expiresAt: shifted(now, BOARD_LIMITS.activeDays * DAY),
  isReminded: false,
});

export async function renewAd(change: Change, ad: AdRow): Promise<AdRow> {
  const active = moved(ad, 'renew', change.now);
  if (!takesPlace(ad.status)) await requireFreePlace(change, ad.memberId);
  return saveAd(change, ad, published(active, await takePositions(change.trx, 1), change.now), 'renew');
}

export const markSold = (change: Change, ad: AdRow) =>
  saveAd(change, ad, { ...moved(ad, 'sold', change.now), ...NOTHING_WAITING }, 'sold');

export async function deleteAd(change: Change, ad: AdRow) {
  await linkPhotos(change.trx, ad.id, photoIdsOf(ad), []);
  await tellSavers(change.trx, { id: ad.id }, change.now);
  await change.trx.deleteFrom('ads').where('id', '=', ad.id).execute();
  if (ad.status !== 'draft') await recordEvent(change, 'delete', ad);
}
