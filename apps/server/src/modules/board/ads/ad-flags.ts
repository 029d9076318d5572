import type { AdContent } from '@city-guide/contract/board/ad-input';
import { formatAmount } from '@city-guide/contract/board/facts';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../platform/context';
import { say } from '../../../platform/texts';
import type { AdRow } from '../../../schema/board';
import type { Db } from '../../../schema/tables';
import { similarPrices } from '../search/index';

const FEWEST_TO_COMPARE = 5;
const FAR = 3;

/** A long description is copied text by itself. A short one is only together with its title. An index holds this expression. */
const textKey = (content: string) =>
  `md5(lower(case when length(${content}->>'description') >= 60 then '' else ${content}->>'title' end || (${content}->>'description')))`;

async function copyFlags(db: Db, ad: AdRow, content: AdContent) {
  async function flag(what: 'text' | 'photo', isCopy: RawBuilder<boolean>) {
    const copies = await db
      .selectFrom('ads')
      .select('memberId')
      .where('id', '!=', ad.id)
      .where('status', '!=', 'draft')
      .where(isCopy)
      .limit(20)
      .execute();
    if (copies.length === 0) return [];
    const isOwn = copies.every(({ memberId }) => memberId === ad.memberId);
    return say(`moderation:flag.${isOwn ? 'ownCopy' : 'othersCopy'}.${what}`);
  }
  const sameText = sql<boolean>`${sql.raw(textKey('content'))} =
    (select ${sql.raw(textKey('own'))} from (select ${JSON.stringify(content)}::text::jsonb as own) as proposed)`;
  const samePhoto = sql<boolean>`id in (
    select ad_id from photos as own join photos as twin using (digest) join ad_photos on photo_id = twin.id
    where own.id = any(${content.photoIds}))`;
  return [
    await flag('text', sameText),
    content.photoIds.length > 0 ? await flag('photo', samePhoto) : [],
  ].flat();
}

/** Compares with the median of similar ads. */
async function priceFlags(context: Context, { id, price }: AdRow, content: AdContent) {
  if (!price) return [];
  const { settings } = context;
  const similar = await similarPrices(context, id, content);
  const median = similar[Math.floor(similar.length / 2)];
  if (!median || similar.length < FEWEST_TO_COMPARE || (price > median / FAR && price < median * FAR))
    return [];
  return [
    say(price < median ? 'moderation:flag.lowPrice' : 'moderation:flag.highPrice', {
      amount: formatAmount(median, settings.city),
    }),
  ];
}

export async function adFlags(id: string, context: Context): Promise<string[]> {
  const ad = await context.db.selectFrom('ads').selectAll().where('id', '=', id).executeTakeFirst();
  if (!ad) return [];
  const content = (ad.editStatus === 'pending' && ad.edit) || ad.content;
  return [...(await copyFlags(context.db, ad, content)), ...(await priceFlags(context, ad, content))];
}
