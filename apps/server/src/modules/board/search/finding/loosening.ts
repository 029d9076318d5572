import { filtersToQuery, type AdFilters } from '@city-guide/contract/board/filters';
import type { WiderSearch } from '@city-guide/contract/board/finding';
import { rewrite } from '../reader/reading';
import { select, type Selection } from './selection';

/** A query with more words and filters than this is not mended by dropping one. */
const MAX_TRIES = 12;

type Try = Pick<WiderSearch, 'words' | 'filter'> & { changes: Partial<AdFilters>; isMinor: boolean };

const withoutKey = <Value>(record: Record<string, Value>, key: string) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => name !== key));

function triesFor({ filters, query }: Selection): Try[] {
  const { category, subcategory, withPhotos, ranges, choices } = filters;
  const dropping = (filter: string, changes: Partial<AdFilters>) => ({ filter, changes, isMinor: true });
  const needs = query?.reading.needs ?? [];
  const tries: Try[] = [
    ...Object.keys(ranges).map((name) => dropping(name, { ranges: withoutKey(ranges, name) })),
    ...Object.keys(choices).map((name) => dropping(name, { choices: withoutKey(choices, name) })),
    ...(withPhotos ? [dropping('withPhotos', { withPhotos: false })] : []),
    ...(query && (category ?? subcategory)
      ? [dropping('category', { category: undefined, subcategory: undefined })]
      : []),
  ];
  // Without its only word and with no filter, it would be no search at all.
  for (const need of query && needs.length + tries.length > 1 ? needs : []) {
    const changes = { q: (query && rewrite(query.reading, [[need, '']])) || undefined };
    tries.push({
      words: query?.reading.text.slice(need.start, need.end),
      changes,
      isMinor: need.limit !== undefined,
    });
  }
  return tries;
}

/** The one thing to drop from a search that finds nothing. A filter or a limit goes before a word, which names the thing itself. */
export function wayToMore(selection: Selection): WiderSearch | undefined {
  const tries = triesFor(selection);
  if (tries.length > MAX_TRIES) return undefined;
  return tries
    .map(({ changes, ...dropped }) => {
      const filters = { ...selection.filters, ...changes };
      return {
        ...dropped,
        query: filtersToQuery(filters),
        count: select(selection.board, filters, 'q' in changes ? undefined : selection.query).matches.size(),
      };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => Number(b.isMinor) - Number(a.isMinor) || b.count - a.count)[0];
}
