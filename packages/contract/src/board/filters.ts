import { z } from 'zod';
import type { City } from '../common/city';
import { blankable, isBlank, MAX_PRICE, textField, wholeNumberField } from '../common/fields';
import { pageQuerySchema } from '../common/paging';
import { currencyUnit } from '../common/whole-number';
import { say } from '../texts/translator';
import { attributeText, choiceField, numberUnitOf } from './attribute-fields';
import { ATTRIBUTES, CATEGORIES, type Attribute, type Category } from './catalogue';
import { BOARD_LIMITS } from './limits';
import { canonicalMake } from './makes';
import { attributesWithin, isRange, KINDS, kindsWithin, parameterOf, type Scope } from './scope';
import { AD_SORTS, type AdSort } from './sorts';

export type Range = { min?: number | undefined; max?: number | undefined };

/** A query, read. `ranges` and `choices` go by parameter name, and hold only the filters in use. */
export type AdFilters = {
  q?: string | undefined;
  category?: Category | undefined;
  subcategory?: string | undefined;
  seller?: string | undefined;
  withPhotos: boolean;
  ranges: Record<string, Range>;
  choices: Record<string, string[]>;
  sort: AdSort;
  cursor?: string | undefined;
  withCounts?: boolean | undefined;
};

export const NO_FILTERS: AdFilters = { withPhotos: false, ranges: {}, choices: {}, sort: 'newest' };

const distinct = <Value>(values: Value[]) => [...new Set(values)];

const RANGES = distinct(['price', ...ATTRIBUTES.filter(isRange).map(parameterOf)]).map((name) => ({
  name,
  lower: `${name}Min`,
  upper: `${name}Max`,
}));
const CHOICES = distinct(ATTRIBUTES.filter((attribute) => !isRange(attribute)).map(parameterOf));

const optionsOf = (parameter: string, attributes: readonly Attribute[]) =>
  distinct(
    attributes.flatMap((each) =>
      each.type === 'choice' && parameterOf(each) === parameter ? each.options : [],
    ),
  );

function attributeParameters(attribute: Attribute): [string, z.ZodType][] {
  const name = parameterOf(attribute);
  if (isRange(attribute)) {
    // A bound need not be a value that an ad can have: "up to 2030" is a fair thing to ask.
    const limits =
      attribute.type === 'number' ? { max: 999_999_999 } : { min: 1000, max: 9999, isYear: true };
    const bound = blankable(wholeNumberField({ ...limits, unit: numberUnitOf(attribute) }));
    return [
      [`${name}Min`, bound],
      [`${name}Max`, bound],
    ];
  }
  const text = attribute.type === 'make' ? attributeText.transform(canonicalMake) : attributeText;
  const max = BOARD_LIMITS.valuesPerFilter;
  const values = z
    .array(attribute.type === 'choice' ? choiceField(optionsOf(name, ATTRIBUTES)) : text)
    .max(max, { error: () => say('faults:tooManyValues', { max }) });
  return [
    [name, z.preprocess((given) => [given].flat().filter((value) => !isBlank(value)), values).optional()],
  ];
}

type Refuse = (parameter: string, message: string) => void;

/** Sorts the attribute parameters into ranges and choices, refusing those that the scope has no use for. */
function readAttributeFilters(query: Record<string, unknown>, scope: Scope, refuse: Refuse) {
  const ranges: AdFilters['ranges'] = {};
  const choices: AdFilters['choices'] = {};
  const applies = (name: string) =>
    name === 'price' || attributesWithin(scope).some((each) => parameterOf(each) === name);

  for (const { name, lower, upper } of RANGES) {
    const [min, max] = [query[lower], query[upper]] as (number | undefined)[];
    if (min === undefined && max === undefined) continue;
    ranges[name] = { min, max };
    if (!applies(name)) refuse(min === undefined ? upper : lower, say('faults:filterOutOfScope'));
    else if ((min ?? 0) > (max ?? Infinity)) refuse(upper, say('faults:reversedRange'));
  }
  for (const name of CHOICES) {
    const values = query[name] as string[] | undefined;
    if (!values?.length) continue;
    choices[name] = distinct(values);
    const options = optionsOf(name, attributesWithin(scope));
    if (!applies(name)) refuse(name, say('faults:filterOutOfScope'));
    else if (options.length > 0 && values.some((value) => !options.includes(value))) {
      refuse(name, say('faults:choice', { options: options.join(', ') }));
    }
  }
  return { ranges, choices };
}

export const queryField = blankable(
  textField({ max: BOARD_LIMITS.queryMax }).refine(
    (text) => (text.match(/[\p{L}\p{M}\p{N}]+/gu)?.length ?? 0) <= BOARD_LIMITS.queryWords,
    { error: () => say('faults:tooManyWords', { max: BOARD_LIMITS.queryWords }) },
  ),
);

/** The query of `GET /ads` and `GET /ads/facets`, which the filter sheet also checks its draft with. */
export function adFiltersSchema(city: City) {
  const price = blankable(wholeNumberField({ max: MAX_PRICE, unit: currencyUnit(city) }));
  return z
    .strictObject({
      q: queryField,
      category: blankable(choiceField(CATEGORIES)),
      subcategory: blankable(choiceField(distinct(KINDS.map((kind) => kind.subcategory)))),
      seller: blankable(z.string().regex(/^\P{C}{1,200}$/u, { error: () => say('faults:seller') })),
      withPhotos: blankable(z.stringbool()),
      priceMin: price,
      priceMax: price,
      ...Object.fromEntries(ATTRIBUTES.flatMap(attributeParameters)),
      sort: blankable(choiceField(AD_SORTS)),
      withCounts: blankable(z.stringbool()),
      ...pageQuerySchema.shape,
    })
    .transform((query, context): AdFilters => {
      const refuse: Refuse = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
      const {
        q,
        category,
        subcategory,
        seller,
        withPhotos = false,
        sort = 'newest',
        cursor,
        withCounts,
      } = query;
      if (kindsWithin(query).length === 0) refuse('subcategory', say('faults:subcategory'));
      return {
        q,
        category,
        subcategory,
        seller,
        withPhotos,
        sort,
        cursor,
        withCounts,
        ...readAttributeFilters(query, query, refuse),
      };
    });
}

/** The query string that reads back as these filters. Equal filters give the same string. */
export function filtersToQuery({
  q,
  category,
  subcategory,
  seller,
  withPhotos,
  ranges,
  choices,
  sort,
}: AdFilters) {
  const pairs = [
    ...Object.entries({ q, category, subcategory, seller }),
    ...Object.entries(ranges).flatMap(([name, { min, max }]) => [
      [`${name}Min`, min],
      [`${name}Max`, max],
    ]),
    ...Object.entries(choices).flatMap(([name, values]) => [...values].sort().map((value) => [name, value])),
    ['withPhotos', withPhotos || undefined],
    ['sort', sort === 'newest' ? undefined : sort],
  ];
  return pairs
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
}
