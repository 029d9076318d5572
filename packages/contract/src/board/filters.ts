import { z } from 'zod';
import type { City } from '../common/city';
import { blankable, isBlank, MAX_PRICE, textField, numberField } from '../common/fields';
import { monthNumber, monthText } from '../common/month';
import { pageQuerySchema } from '../common/paging';
import { currencyUnit } from '../common/typed-number';
import { say } from '../texts/translator';
import { attributeText, choiceField, monthField, numberUnitOf } from './attribute-fields';
import { ATTRIBUTES, CATEGORIES, type Attribute, type Category } from './catalogue';
import { BOARD_LIMITS } from './limits';
import { canonicalMake } from './makes';
import { attributesWithin, isRange, KINDS, kindsWithin, merged, parameterOf, type Scope } from './scope';
import { AD_SORTS, type AdSort } from './sorts';
import { INTENTS, type Intent } from './states';

export type Range = { min?: number | undefined; max?: number | undefined };

/** A query, read. `ranges` and `choices` go by parameter name, and hold only the filters in use. */
export type AdFilters = {
  q?: string | undefined;
  category?: Category | undefined;
  subcategory?: string | undefined;
  /** Without it, offers only. */
  intents?: readonly Intent[] | undefined;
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

const FILTERS = merged(ATTRIBUTES);
const MONTHS = FILTERS.filter(({ type }) => type === 'month').map(parameterOf);

/** The range that a parameter is one end of. */
const RANGE_OF = new Map(
  ['price', ...FILTERS.filter(isRange).map(parameterOf)].flatMap((name) => {
    const range = { name, lower: `${name}Min`, upper: `${name}Max` };
    return [range.lower, range.upper].map((parameter) => [parameter, range] as const);
  }),
);
const CHOICES = new Set(FILTERS.filter((attribute) => !isRange(attribute)).map(parameterOf));

function repeatable<Value extends z.ZodType>(value: Value) {
  const max = BOARD_LIMITS.valuesPerFilter;
  const values = z.array(value).max(max, { error: () => say('faults:tooManyValues', { max }) });
  return z.preprocess((given) => [given].flat().filter((each) => !isBlank(each)), values).optional();
}

/** A bound need not be a value that an ad can have: "up to 2030" is a fair thing to ask. */
function boundField(attribute: Attribute, city: City): z.ZodType<number> {
  if (attribute.type === 'month') return monthField(1000, 9999).transform(monthNumber);
  if (attribute.type === 'year') return numberField({ min: 1000, max: 9999, isYear: true });
  return numberField({ ...attribute, min: 0, max: 999_999_999, unit: numberUnitOf(attribute, city) });
}

function attributeParameters(attribute: Attribute, city: City): [string, z.ZodType][] {
  const name = parameterOf(attribute);
  if (isRange(attribute)) {
    const bound = blankable(boundField(attribute, city));
    return [
      [`${name}Min`, bound],
      [`${name}Max`, bound],
    ];
  }
  const text = attribute.type === 'make' ? attributeText.transform(canonicalMake) : attributeText;
  return [[name, repeatable('options' in attribute ? choiceField(attribute.options) : text)]];
}

type Refuse = (parameter: string, message: string) => void;

/** Sorts the attribute parameters into ranges and choices, refusing those that the scope has no use for. */
function readAttributeFilters(query: Record<string, unknown>, scope: Scope, refuse: Refuse) {
  const ranges: AdFilters['ranges'] = {};
  const choices: AdFilters['choices'] = {};
  const inScope = (name: string) => attributesWithin(scope).filter((each) => parameterOf(each) === name);

  function readRange({ name, lower, upper }: { name: string; lower: string; upper: string }) {
    const [min, max] = [query[lower], query[upper]] as (number | undefined)[];
    ranges[name] = { min, max };
    if (name !== 'price' && inScope(name).length === 0)
      refuse(min === undefined ? upper : lower, say('faults:filterOutOfScope'));
    else if ((min ?? 0) > (max ?? Infinity)) refuse(upper, say('faults:reversedRange'));
  }

  function readChoice(name: string, values: string[]) {
    choices[name] = distinct(values);
    const [attribute] = merged(inScope(name));
    if (!attribute) refuse(name, say('faults:filterOutOfScope'));
    else if ('options' in attribute && values.some((value) => !attribute.options.includes(value)))
      refuse(name, say('faults:choice', { options: attribute.options.join(', ') }));
  }

  for (const [parameter, value] of Object.entries(query)) {
    const range = RANGE_OF.get(parameter);
    if (range && value !== undefined && !(range.name in ranges)) readRange(range);
    else if (CHOICES.has(parameter) && Array.isArray(value) && value.length > 0) readChoice(parameter, value);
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
  const price = blankable(numberField({ max: MAX_PRICE, unit: currencyUnit(city) }));
  return z
    .strictObject({
      q: queryField,
      intent: repeatable(choiceField(INTENTS)),
      category: blankable(choiceField(CATEGORIES)),
      subcategory: blankable(choiceField(distinct(KINDS.map((kind) => kind.subcategory)))),
      seller: blankable(z.string().regex(/^\P{C}{1,200}$/u, { error: () => say('faults:seller') })),
      withPhotos: blankable(z.stringbool()),
      priceMin: price,
      priceMax: price,
      ...Object.fromEntries(FILTERS.flatMap((attribute) => attributeParameters(attribute, city))),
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
        intents: query.intent?.includes('wanted') ? distinct(query.intent).sort() : undefined,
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
  intents = [],
  category,
  subcategory,
  seller,
  withPhotos,
  ranges,
  choices,
  sort,
}: AdFilters) {
  const written = (name: string, bound?: number) =>
    bound && MONTHS.includes(name) ? monthText(bound) : bound;
  const pairs = [
    ...Object.entries({ q, category, subcategory, seller }),
    ...intents.map((intent) => ['intent', intent]),
    ...Object.entries(ranges).flatMap(([name, { min, max }]) => [
      [`${name}Min`, written(name, min)],
      [`${name}Max`, written(name, max)],
    ]),
    ...Object.entries(choices).flatMap(([name, values]) => [...values].sort().map((value) => [name, value])),
    ['withPhotos', withPhotos || undefined],
    ['sort', sort === 'newest' ? undefined : sort],
  ];
  return pairs
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
}
