import { CATEGORIES } from '@city-guide/contract/board/catalogue';
import { filtersToQuery, NO_FILTERS, type AdFilters } from '@city-guide/contract/board/filters';
import type { Suggestion } from '@city-guide/contract/board/finding';
import { categoryLabel, subcategoryLabel } from '@city-guide/contract/board/labels';
import { MAKE_ALIASES } from '@city-guide/contract/board/makes';
import { KINDS } from '@city-guide/contract/board/scope';
import { say } from '../../../../platform/texts';
import type { BoardView } from '../live/board-view';
import type { Group } from '../memory/ad-index';
import { tagOf, type Criterion } from '../reader/criteria';
import { select } from './selection';

const SHOWN = 6;
const MOST_OF_A_SORT = 3;

type Candidate = { label: string; filters: Partial<AdFilters> };

/** The candidates that the most ads stand behind. */
function commonest(
  counted: [Group, number][],
  candidateOf: (group: Group) => Candidate | undefined,
  most = MOST_OF_A_SORT,
) {
  const sums = new Map<string, Candidate & { count: number }>();
  for (const [group, count] of counted.sort((a, b) => b[1] - a[1])) {
    const candidate = candidateOf(group);
    const sum = candidate && sums.get(candidate.label);
    if (sum) sum.count += count;
    else if (candidate) sums.set(candidate.label, { ...candidate, count });
  }
  return [...sums.values()].sort((a, b) => b.count - a.count).slice(0, most);
}

/** The categories that the words name, or begin to. */
function categoriesFor({ index: { lexicon } }: BoardView, typed: string): Candidate[] {
  const words = lexicon.language
    .tokensOf(typed)
    .map(({ word }) => ({ word, stem: lexicon.language.stem(word) }));
  const whole = lexicon.meanings.at(words, 0);
  const begun = lexicon.singleMeanings.filter(
    ([word]) => words.length === 1 && word.startsWith(words[0]?.word ?? ''),
  );
  const meanings = [
    ...(whole?.length === words.length ? whole.values : []),
    ...begun.map(([, meaning]) => meaning),
  ];
  const isMeant = (name: string, value: string) =>
    meanings.some((meaning) => 'tag' in meaning && meaning.tag === tagOf(name, value));
  return [
    ...KINDS.filter(({ subcategory }) => isMeant('subcategory', subcategory)).map((kind) => ({
      label: subcategoryLabel(kind.subcategory),
      filters: kind,
    })),
    ...CATEGORIES.filter((category) => isMeant('category', category)).map((category) => ({
      label: categoryLabel(category),
      filters: { category },
    })),
  ];
}

/** The makes, and the makes with a model, that have a word beginning with each of the typed ones. */
function vehiclesFor({ index, visible }: BoardView, typed: string): Candidate[] {
  const wordsOf = (text: string) => index.lexicon.language.tokensOf(text).map(({ word }) => word);
  const starts = wordsOf(typed);
  const namesOf = (make: string) => [
    make,
    ...(Object.hasOwn(MAKE_ALIASES, make) ? (MAKE_ALIASES[make] ?? []) : []),
  ];
  const isBegun = (names: string[]) => {
    const words = wordsOf(names.join(' '));
    return starts.every((start) => words.some((word) => word.startsWith(start)));
  };
  const begins = (start: string): Criterion => ({
    anyOf: [
      { prefix: start },
      { term: start },
      ...(index.lexicon.meanings.at([{ word: start }], 0)?.values ?? []),
    ],
  });
  // One word narrows the ads enough. The others are checked on the few names that are left.
  const likely = index.filter(
    index.offersIn(visible),
    { anyOf: [begins(starts[0] ?? ''), { term: starts.slice(0, 2).join('') }] },
    'facts',
  );
  return [
    ...commonest(index.slots.count(likely), ({ category, make }) =>
      make && isBegun(namesOf(make.value))
        ? { label: make.value, filters: { category, choices: { make: [make.value] } } }
        : undefined,
    ),
    ...commonest(
      index.groups('model').count(likely),
      ({ category, subcategory, make, choices: [model] }) =>
        make && model && isBegun([...namesOf(make.value), model.value])
          ? {
              label: `${make.value} ${model.value}`,
              filters: { category, subcategory, choices: { make: [make.value], model: [model.value] } },
            }
          : undefined,
      SHOWN,
    ),
  ];
}

/** What to offer while a buyer types. Each count comes from the very filters that its suggestion opens. */
export function suggest(board: BoardView, typed: string): Suggestion[] {
  const { matches, query } = select(board, { ...NO_FILTERS, q: typed });
  if (!query?.reading.needs.length) return [];
  const q = query.correctedQuery ?? typed;
  const counted = (candidates: Candidate[]) =>
    candidates
      .map(({ label, filters }) => ({ label, filters: { ...NO_FILTERS, ...filters } }))
      .map(({ label, filters }) => ({
        label,
        query: filtersToQuery(filters),
        count: select(board, filters, filters.q ? query : undefined).matches.size(),
      }))
      .filter(({ count }) => count > 0);

  const categories = categoriesFor(board, q);
  const withinKinds = commonest(board.index.slots.count(matches), ({ category, subcategory }) => {
    if (categories.some(({ filters }) => filters.subcategory === subcategory)) return undefined;
    const scope =
      subcategory === 'other'
        ? `${categoryLabel(category)} › ${subcategoryLabel(subcategory)}`
        : subcategoryLabel(subcategory);
    return { label: say('search:within', { q, scope }), filters: { q, category, subcategory } };
  });
  const largest = counted(categories)
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_OF_A_SORT);
  return [
    ...largest,
    ...counted([...vehiclesFor(board, q), ...withinKinds].slice(0, SHOWN - largest.length)),
  ];
}
