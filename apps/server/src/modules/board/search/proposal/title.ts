import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import type { BoardView } from '../live/board-view';
import type { Group } from '../memory/ad-index';
import type { AdSet } from '../memory/ad-set';
import { tagOf, type Criterion } from '../reader/criteria';
import type { Phrases } from '../reader/phrases';
import type { Need } from '../reader/reading';
import { readOnBoard } from '../finding/understanding';

const LONGEST_NAME = 5;
const CLEAR_MAJORITY = 0.8;
const FEWEST_EXAMPLES = 2;

/** A word or phrase of a title, with all that it may mean. */
export type Part = Need & { words: string; tags: string[]; ranges: string[] };

const tagsIn = (meaning: Criterion): string[] =>
  'tag' in meaning ? [meaning.tag] : 'anyOf' in meaning ? meaning.anyOf.flatMap(tagsIn) : [];

/** A seller's line as the search reader takes it, beside the offers that it can be compared with. */
export function readTitle(board: BoardView, typed: string) {
  const { index } = board;
  const { titles, negations } = index.lexicon;
  // The make is not the Rover that its name holds.
  const { text, tokens, forms, needs } = readOnBoard(
    board,
    typed.replace(/(?<!rover )range rover/i, 'Land Rover $&'),
  );

  /** Without `inAnyForm`, a tenant ("Mieter") is not the rent ("Miete"), nor is "want" "wanted". */
  const found = <Value>(phrases: Phrases<Value>, { inAnyForm = false } = {}) =>
    tokens.flatMap(({ start }, at) => {
      const { length = 0, values: [value] = [] } = phrases.at(inAnyForm ? forms : tokens, at) ?? {};
      const end = tokens[at + length - 1]?.end ?? start;
      const next = tokens[at + length]?.start;
      return value === undefined ? [] : { value, start, end, words: text.slice(start, end), next };
    });

  const things = found(titles.things, { inAnyForm: true });
  const denied = found(negations, { inAnyForm: true }).map(({ next }) => next);
  const parts = needs
    .slice(0, BOARD_LIMITS.queryWords)
    .filter(({ start }) => !denied.includes(start))
    .map((need): Part => ({
      ...need,
      words: text.slice(need.start, need.end),
      tags: need.meanings.flatMap(tagsIn),
      ranges: need.meanings.flatMap((meaning) => ('range' in meaning ? meaning.range : [])),
    }));
  // The bed of "2 bed flat" and the gearbox of "manual gearbox" are not for sale.
  const isInsidePhrase = (at: number) =>
    parts.some(({ start, end, meanings }) => meanings.length > 0 && start < at && at < end);

  return {
    index,
    offers: index.offersIn(board.current),
    text,
    tokens,
    parts,
    found,
    things,
    thing: things.find(({ start }) => !isInsidePhrase(start)),
    says: (name: string, value: string) => parts.some(({ tags }) => tags.includes(tagOf(name, value))),
    states: (...names: string[]) =>
      parts.some(({ tags, ranges }) =>
        names.some((name) => ranges.includes(name) || tags.some((tag) => tag.startsWith(`${name}:`))),
      ),
  };
}

export type Title = ReturnType<typeof readTitle>;

/** Every run of a few words that could be a name: the earliest first, and of those the longest. */
export function runsOf({ text, tokens }: Title) {
  return tokens.flatMap(({ start, gap }, at) =>
    gap === ''
      ? []
      : tokens
          .slice(at, at + LONGEST_NAME)
          .map(({ end }) => ({ start, end, words: text.slice(start, end) }))
          .reverse(),
  );
}

/** What most of the weight is behind, if anything clearly is. */
export function clearWinner<Item>(weighted: [Item, number][], keyOf: (item: Item) => string | undefined) {
  const sums = new Map<string | undefined, number>();
  for (const [item, weight] of weighted) sums.set(keyOf(item), (sums.get(keyOf(item)) ?? 0) + weight);
  const total = weighted.reduce((sum, [, weight]) => sum + weight, 0);
  return weighted.find(([item]) => (sums.get(keyOf(item)) ?? 0) >= total * CLEAR_MAJORITY)?.[0];
}

/** Each word votes for what the ads with it in their title clearly are. `turnout` is the share of words that vote. */
export function voteByTitles(
  { index, parts }: Title,
  among: AdSet,
  keyOf: (group: Group) => string | undefined,
) {
  const words = parts.filter((part) => /\p{L}{3}/u.test(part.words));
  const votes = words.flatMap((part): [Group, number][] => {
    const allOf = index.lexicon.language.tokensOf(part.words).map(({ word }) => ({ term: word }));
    const examples = index.filter(among, { allOf }, 'title');
    const winner = examples.size() >= FEWEST_EXAMPLES && clearWinner(index.slots.count(examples), keyOf);
    return winner ? [[winner, 1]] : [];
  });
  return { winner: clearWinner(votes, keyOf), votes: votes.length, turnout: votes.length / words.length };
}
