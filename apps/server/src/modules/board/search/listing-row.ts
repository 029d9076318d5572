import type { Attribute } from '@city-guide/contract/board/catalogue';
import { MAKE_ALIASES, spellingKey } from '@city-guide/contract/board/makes';
import {
  attributesWithin,
  attributeValue,
  isRange,
  parameterOf,
  type Scope,
} from '@city-guide/contract/board/scope';
import { adCardSchema } from '@city-guide/contract/board/views';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { termsVector, type SearchLanguage } from '../../../platform/search-language';
import type { AdRow } from '../../../schema/board';
import { cardView, type CardView } from '../views/ad-views';
import { bandsOf, NO_PRICE } from './price-bands';

/** Raise it when a listing's row or card changes shape: the next start then rebuilds them all. */
export const LISTING_FORMAT = 1;

/** Sorts after the negative of any price or mileage. */
const LAST = -MAX_PRICE - 1;

/** Put before the terms of the title, make and model, which "best match" ranks first. */
export const HEADLINE = '^';

export const kindOf = ({ category, subcategory }: Scope) => `${category}/${subcategory}`;

/** One value of one facet, as in `fuel:diesel`. All spellings of a typed value share a tag. */
export const tagOf = (attribute: Attribute, value: string) =>
  `${parameterOf(attribute)}:${attribute.type === 'choice' ? value : spellingKey(value)}`;

function termsOf({ content: { title, description, vehicle } }: AdRow, language: SearchLanguage): string {
  const [make, model] = [String(vehicle?.make ?? ''), String(vehicle?.model ?? '')];
  const aliases = Object.hasOwn(MAKE_ALIASES, make) ? MAKE_ALIASES[make] : [];
  const headline = [title, make, model, ...(aliases ?? [])].flatMap((text) => [
    ...language.termsOf(text),
    ...language.joinedTermsOf(text),
  ]);
  const compounds = description.match(/(?<![\p{L}\p{M}])[\p{L}\p{M}]+(?:[-'’][\p{L}\p{M}]+)+/gu) ?? [];
  return termsVector([
    ...headline,
    ...headline.map((term) => HEADLINE + term),
    ...language.termsOf(description),
    ...compounds.flatMap(language.joinedTermsOf),
  ]);
}

/** All that finding an active ad needs, with the keys as the table's columns. */
export function listingOf(ad: AdRow, language: SearchLanguage) {
  const numbers: Record<string, number> = {};
  const tags: string[] = [];
  const spellings: { tag: string; label: string }[] = [];
  let makeTag = '';
  for (const attribute of attributesWithin(ad.content)) {
    const value = attributeValue(ad.content, attribute);
    if (value === undefined) continue;
    if (isRange(attribute)) {
      numbers[parameterOf(attribute)] = Number(value);
      continue;
    }
    const tag = tagOf(attribute, String(value));
    if (attribute.type === 'make') makeTag = tag;
    else tags.push(tag);
    if (attribute.type !== 'choice') spellings.push({ tag, label: String(value) });
  }
  const { year, mileage, ...otherNumbers } = numbers;
  const price = ad.priceType === 'on-request' ? NO_PRICE : (ad.price ?? NO_PRICE);
  const row = {
    position: ad.position,
    first_position: ad.firstPosition,
    expires_at: ad.expiresAt,
    price,
    cheapness: price === NO_PRICE ? LAST : -price,
    year: year ?? -1,
    freshness: mileage === undefined ? LAST : -mileage,
    bands: bandsOf(price),
    has_photos: ad.content.photoIds.length > 0,
    kind: kindOf(ad.content),
    make: makeTag,
    category: ad.content.category,
    seller_id: ad.memberId,
    ad_id: ad.id,
    tags,
    numbers: otherNumbers,
    terms: termsOf(ad, language),
  };
  return { row, card: { position: ad.position, card: JSON.stringify(cardView(ad, 'active')) }, spellings };
}

export const storedCard = (row: { card: string }): CardView => adCardSchema.parse(JSON.parse(row.card));
