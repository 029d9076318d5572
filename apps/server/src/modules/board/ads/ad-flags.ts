import type { AdContent } from '@city-guide/contract/board/ad-input';
import { formatAmount } from '@city-guide/contract/board/facts';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../platform/context';
import { say } from '../../../platform/texts';
import type { AdRow } from '../../../schema/board';
import type { Db } from '../../../schema/tables';

const SAMPLE_SIZE = 300;
const FEWEST_TO_COMPARE = 5;
const FAR = 3;

/** A long description is copied text by itself. A short one is only together with its title. An index holds this expression. */
const textKey = (content: string) =>
  `md5(lower(case when length(${content}->>'description') >= 60 then '' else ${content}->>'title' end || (${content}->>'description')))`;

async function copyFlags(db: Db, ad: AdRow, content: AdContent) {
  async function flag(what: 'text' | 'photo', isCopy: RawBuilder<boolean>) {
    const copies = await db
      .selectFrom('ads')
      .select('ownerId')
      .where('id', '!=', ad.id)
      .where('status', '!=', 'draft')
      .where(isCopy)
      .limit(20)
      .execute();
    if (copies.length === 0) return [];
    const isOwn = copies.every(({ ownerId }) => ownerId === ad.ownerId);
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

/** Compares with the median of recent ads of the same subcategory and deal, and for a vehicle of about its year. */
async function priceFlags({ db, settings }: Context, { id, price }: AdRow, content: AdContent) {
  if (!price) return [];
  const { deal } = content.attributes;
  const year = Number(content.vehicle?.year);
  const recent = db
    .selectFrom('listings')
    .select(['adId', 'price', 'year', sql.ref('tags').as('tags')])
    .where('kind', '=', `${content.category}/${content.subcategory}`)
    .orderBy('position', 'desc')
    .limit(SAMPLE_SIZE);
  const similar = await db
    .selectFrom(recent.as('recent'))
    .select('price')
    .where('adId', '!=', id)
    .where((eb) => eb.between('price', 1, MAX_PRICE))
    .$if(deal !== undefined, (query) => query.where(sql<boolean>`${`deal:${deal}`} = any(tags)`))
    .$if(year > 0, (query) => query.where((eb) => eb.between('year', year - 3, year + 3)))
    .orderBy('price')
    .execute();
  const median = similar[Math.floor(similar.length / 2)]?.price;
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
