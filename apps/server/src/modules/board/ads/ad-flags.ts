import { formatAmount } from '@city-guide/contract/board/facts';
import type { Flag } from '@city-guide/contract/members/queue';
import type { Context } from '../../../platform/context';
import { say } from '../../../platform/texts';
import type { AdRow } from '../../../schema/board';
import { similarPrices } from '../search/index';
import { readWithCopies } from './ad-copies';

const LEAST_FACTOR = 3;

/** Compares with the median of similar ads. The more their prices differ, the further off this one must be. */
async function priceFlags(context: Context, ad: AdRow): Promise<Flag[]> {
  const { id, price, content } =
    ad.edit && ad.editStatus === 'pending' ? { ...ad, ...ad.editPrice, content: ad.edit } : ad;
  if (!price || content.intent === 'wanted') return [];
  const similar = await similarPrices(context, id, content);
  if (!similar) return [];
  const { low, median, high } = similar;
  const factor = Math.max(LEAST_FACTOR, (high / low) ** 2);
  // A low price is bait. A high one harms nobody, and is worth a look only as a slip of the finger.
  if (price > median / factor && price < median * factor * 2) return [];
  const amount = formatAmount(median, context.settings.city);
  return [
    {
      code: 'odd-price',
      text: say(`moderation:flag.${price < median ? 'lowPrice' : 'highPrice'}`, { amount }),
    },
  ];
}

export async function adFlags(ids: string[], context: Context): Promise<Map<string, Flag[]>> {
  const flagsById = new Map<string, Flag[]>();
  for (const ad of await readWithCopies(context.db, ids)) {
    const flags: Flag[] = [];
    const sameText = ad.sameDescription ?? ad.sameOffer;
    if (sameText) flags.push({ code: 'same-text', text: say(`moderation:flag.${sameText}.text`) });
    if (ad.samePhoto) flags.push({ code: 'same-photo', text: say(`moderation:flag.${ad.samePhoto}.photo`) });
    flagsById.set(ad.id, [...flags, ...(await priceFlags(context, ad))]);
  }
  return flagsById;
}
