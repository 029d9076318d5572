import type { AdContent, AdPrice } from '@city-guide/contract/board/ad-input';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { isSameOffer } from '@city-guide/contract/board/offer';
import { DAY, MINUTE } from '@city-guide/contract/common/durations';
import { changePosts } from '../../../platform/locks';
import type { TimedTask } from '../../../platform/scheduler';
import type { AdRow } from '../../../schema/board';
import type { Trx } from '../../../schema/tables';
import type { AdSubmission } from './read-input';

const MEMORY_MS = BOARD_LIMITS.priceMemoryDays * DAY;
const MOST_REMEMBERED = 50;
const BATCH = 100;

/** The earlier prices that still count, lowest first. */
const remembered = ({ earlierPrices }: AdRow, now: Date) =>
  Object.entries(earlierPrices)
    .map(([price, until]) => ({ price: Number(price), until }))
    .filter(({ until }) => until + MEMORY_MS > now.getTime())
    .sort((one, other) => one.price - other.price);

/** "Was" is the lowest earlier price that still counts, and shows only above a lower one. */
function wasAt(ad: AdRow, now: Date) {
  const prices = remembered(ad, now);
  const kept = prices.slice(0, MOST_REMEMBERED);
  const [lowest] = kept;
  const isDrop =
    lowest &&
    ad.content.intent !== 'wanted' &&
    ad.priceType !== 'on-request' &&
    lowest.price > (ad.price ?? Infinity);
  const earlierPrices = Object.fromEntries(kept.map(({ price, until }) => [price, until]));
  // A forgotten price could come to be the lowest. Zero stands in for it, and no drop shows from zero.
  if (prices.length > kept.length) earlierPrices[0] = now.getTime();
  return {
    earlierPrices,
    previousPrice: isDrop ? lowest.price : null,
    previousPriceLapsesAt: isDrop ? new Date(lowest.until + MEMORY_MS) : null,
  };
}

export const withWas = (ad: AdRow, now: Date): AdRow => ({ ...ad, ...wasAt(ad, now) });

const isSamePrice = (one: AdPrice, other: AdPrice) =>
  one.price === other.price && one.priceType === other.priceType;

/** Replaces a price that was public until the given time. */
function repriced(ad: AdRow, { price, priceType }: AdPrice, now: Date, until = now): AdRow {
  if (isSamePrice(ad, { price, priceType })) return ad;
  // "On request" names no price, and "negotiable" does not change one.
  const hasEnded = ad.priceType !== 'on-request' && (price !== ad.price || priceType === 'on-request');
  const earlierPrices = { ...ad.earlierPrices, ...(hasEnded && { [String(ad.price)]: until.getTime() }) };
  return withWas({ ...ad, price, priceType, earlierPrices }, now);
}

const asNewOffer = (ad: AdRow, { price, priceType }: AdPrice, now: Date) =>
  withWas({ ...ad, price, priceType, earlierPrices: {} }, now);

/** Prices an ad that is off the board. Of these only an expired one has a price that buyers have seen. */
export function pricedOffBoard(ad: AdRow, { content, price, priceType }: AdSubmission, now: Date): AdRow {
  if (ad.status === 'rejected' || !isSameOffer(ad.content, content))
    return asNewOffer(ad, { price, priceType }, now);
  if (ad.status === 'expired') return repriced(ad, { price, priceType }, now, ad.expiresAt ?? now);
  return withWas({ ...ad, price, priceType }, now);
}

/** Prices a live ad, whose `edit` is already set. The price applies at once, unless it is another offer's. */
export function pricedLive(ad: AdRow, { price, priceType }: AdPrice, now: Date): AdRow {
  const asked = { price, priceType };
  if (!ad.edit) return repriced(ad, asked, now);
  if (!isSameOffer(ad.content, ad.edit)) return { ...ad, editPrice: asked };
  const present = { price: ad.price, priceType: ad.priceType, earlierPrices: ad.earlierPrices };
  const priceBeforeEdit = ad.priceBeforeEdit ?? (isSamePrice(ad, asked) ? null : present);
  return { ...repriced(ad, asked, now), editPrice: null, priceBeforeEdit };
}

/** The ad with the content of its approved edit, and with the price that waited for it. */
export const withApprovedEdit = (ad: AdRow, content: AdContent, now: Date): AdRow => ({
  ...(isSameOffer(ad.content, content) ? repriced : asNewOffer)(ad, ad.editPrice ?? ad, now),
  content,
});

/** Takes back a price that came with a rejected edit, as if it had never been public. */
export const withPriceTakenBack = (ad: AdRow, now: Date): AdRow =>
  ad.priceBeforeEdit
    ? withWas({ ...ad, ...ad.priceBeforeEdit, priceBeforeEdit: null, revision: ad.revision + 1 }, now)
    : ad;

async function lapseDue(trx: Trx, now: Date) {
  const ads = await trx
    .selectFrom('ads')
    .selectAll()
    .where('previousPriceLapsesAt', '<=', now)
    .limit(BATCH)
    .execute();
  for (const ad of ads) await trx.updateTable('ads').set(wasAt(ad, now)).where('id', '=', ad.id).execute();
  return ads.length;
}

/** Lists are made from the rows, so "was" has to lapse there. */
export const lapseEarlierPrices: TimedTask = {
  name: 'lapse-earlier-prices',
  everyMs: MINUTE,
  async run(context) {
    while ((await changePosts(context, lapseDue)) === BATCH);
  },
};
