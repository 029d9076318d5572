import { ATTRIBUTES, type Attribute } from '@city-guide/contract/board/catalogue';
import { isRange, offeredFilters, parameterOf, type Scope } from '@city-guide/contract/board/scope';
import { usefulSorts } from '@city-guide/contract/board/sorts';

/** The parameters of `GET /ads`, which are also the parameters of the board's route. */
export type Search = Partial<Record<string, string[]>>;

const IN_ANY_SCOPE = ['q', 'intent', 'priceMin', 'priceMax', 'withPhotos'];

export function parametersOf(attribute: Attribute) {
  const name = parameterOf(attribute);
  return isRange(attribute) ? [`${name}Min`, `${name}Max`] : [name];
}

export const SEARCH_PARAMETERS = [
  ...new Set(['category', 'subcategory', ...IN_ANY_SCOPE, ...ATTRIBUTES.flatMap(parametersOf), 'sort']),
];

function collect(valuesOf: (name: string) => string[] | undefined): Search {
  const entries = SEARCH_PARAMETERS.map((name) => [name, valuesOf(name)?.filter(Boolean) ?? []] as const);
  return Object.fromEntries(entries.filter(([, values]) => values.length > 0));
}

export const searchFromRoute = (params: Partial<Record<string, string | string[]>>) =>
  collect((name) => [params[name] ?? []].flat());

export function parseSearch(query: string) {
  const params = new URLSearchParams(query);
  return collect((name) => params.getAll(name));
}

/** Equal searches give the same string. */
export const toQuery = (search: Search) =>
  SEARCH_PARAMETERS.flatMap((name) =>
    [...(search[name] ?? [])].sort().map((value) => `${name}=${encodeURIComponent(value)}`),
  ).join('&');

export const scopeOf = (search: Search): Scope => ({
  category: search.category?.[0],
  subcategory: search.subcategory?.[0],
});

/** Moves a search to another category, dropping only what does not apply there. */
export function withScope(search: Search, scope: Scope): Search {
  const filters = offeredFilters(scope);
  const sorts: string[] = usefulSorts({ ...scope, q: search.q?.[0] });
  return collect((name) => {
    if (name === 'category' || name === 'subcategory') return [scope[name] ?? ''];
    if (name === 'sort') return search.sort?.filter((sort) => sorts.includes(sort));
    if (IN_ANY_SCOPE.includes(name)) return search[name];
    const filter = filters.find((attribute) => parametersOf(attribute).includes(name));
    return (
      filter && search[name]?.filter((value) => !('options' in filter) || filter.options.includes(value))
    );
  });
}

/** Best match means nothing without words. */
export const withWords = (search: Search, words: string): Search => ({
  ...search,
  q: words ? [words] : [],
  sort: search.sort?.filter((sort) => words || sort !== 'relevance'),
});
