import { ATTRIBUTES, type Attribute } from '@city-guide/contract/board/catalogue';
import { formatAttribute } from '@city-guide/contract/board/facts';
import type { AdFacets } from '@city-guide/contract/board/finding';
import { attributeLabel, categoryLabel, subcategoryLabel } from '@city-guide/contract/board/labels';
import { isRange, merged, parameterOf, type Scope } from '@city-guide/contract/board/scope';

import type { CityFormat } from '../city-format';
import { i18n } from '../i18n';
import { scopeOf, withWords, type Search } from './search';

/** One filter in use, and the search that is left without it. */
export type FilterChip = { key: string; label: string; without: Search };

const t = i18n.getFixedT(null, 'board');

const ONE_PER_PARAMETER = merged(ATTRIBUTES);

export const scopeLabel = ({ category, subcategory }: Scope) =>
  subcategory ? subcategoryLabel(subcategory) : category && categoryLabel(category);

/** "Transport › Trucks". */
export const scopePath = ({ category, subcategory }: Scope) =>
  [category && categoryLabel(category), subcategory && subcategoryLabel(subcategory)]
    .filter(Boolean)
    .join(' › ');

function rangeChip(
  search: Search,
  name: string,
  show: (value: number) => string,
  label?: string,
): FilterChip[] {
  const [min = '', max = ''] = [`${name}Min`, `${name}Max`].map((bound) => {
    const typed = search[bound]?.[0];
    return typed && /^\d+(\.\d\d?)?$/.test(typed) ? show(Number(typed)) : typed;
  });
  if (!min && !max) return [];
  const shape = min && max ? 'between' : min ? 'from' : 'upTo';
  const value = min && min === max ? min : t(`chips.${shape}`, { min, max });
  const isSelfEvident = !label || value.toLowerCase().includes(label.toLowerCase());
  const without = { ...search, [`${name}Min`]: [], [`${name}Max`]: [] };
  return [{ key: name, label: isSelfEvident ? value : t('chips.named', { label, value }), without }];
}

function attributeChips(search: Search, attribute: Attribute, format: CityFormat): FilterChip[] {
  const name = parameterOf(attribute);
  const show = (value: string | number) => formatAttribute(attribute, value, format);
  if (isRange(attribute)) {
    return rangeChip(search, name, show, attribute.isRequired ? undefined : attributeLabel(attribute));
  }
  const values = search[name] ?? [];
  return values.map((value) => ({
    key: `${name}=${value}`,
    label: show(value),
    without: { ...search, [name]: values.filter((each) => each !== value) },
  }));
}

/** The limits that the server read in the words. Removing one takes its words out of the query. */
export const limitChips = (
  search: Search,
  limits: AdFacets['limits'] = [],
  format: CityFormat,
): FilterChip[] =>
  limits.flatMap(({ filter, min, max, rest }) =>
    filterChips({ [`${filter}Min`]: [`${min ?? ''}`], [`${filter}Max`]: [`${max ?? ''}`] }, format).map(
      ({ label }) => ({
        key: `q=${rest}`,
        label,
        without: withWords(search, rest),
      }),
    ),
  );

export const filterChips = (search: Search, format: CityFormat): FilterChip[] => [
  ...(search.intent?.includes('wanted')
    ? [{ key: 'intent', label: t('wanted'), without: { ...search, intent: [] } }]
    : []),
  ...rangeChip(search, 'price', format.money),
  ...ONE_PER_PARAMETER.flatMap((attribute) => attributeChips(search, attribute, format)),
  ...(search.withPhotos?.includes('true')
    ? [{ key: 'withPhotos', label: t('chips.withPhotos'), without: { ...search, withPhotos: [] } }]
    : []),
];

/** A saved search in words: its place and words, then its filters. */
export function describeSearch(search: Search, format: CityFormat) {
  const [query] = search.q ?? [];
  const name = [query && t('chips.words', { query }), scopeLabel(scopeOf(search))]
    .filter(Boolean)
    .join(' · ');
  const filters = filterChips(search, format).map((chip) => chip.label);
  return { name: name || t('allAds'), filters: filters.join(' · ') };
}
