import type { Criterion } from './criteria';
import type { Lexicon } from './lexicon';
import type { Phrases } from './phrases';
import { metByAll, type Need, type Reading } from './read-query';

const fieldOf = ({ meanings: [meaning] }: Need) =>
  meaning && ('tag' in meaning ? meaning.tag.split(':')[0] : 'range' in meaning ? meaning.range : undefined);

const joined = (needs: Need[], criterion: Criterion): Need => ({
  start: needs[0]?.start ?? 0,
  end: needs.at(-1)?.end ?? 0,
  criterion,
  meanings: [],
});

/** The list with each two neighbours as one, where `join` gives one for them. */
function joinNeighbours(all: Need[], join: (first: Need, second: Need) => Need | false): Need[] {
  return all.reduce((needs: Need[], need) => {
    const last = needs.at(-1);
    const both = last && join(last, need);
    return both ? needs.with(-1, both) : [...needs, need];
  }, []);
}

const isSaid = ({ tokens }: Reading, list: Phrases<unknown>, from: number, to: number) =>
  tokens.some(({ start, end }, at) => start >= from && end <= to && list.at(tokens, at));

/** "Not diesel" rules out what an ad is. Before a plain word, as in "non stick", the negation is a word like any other. */
function withNegations({ negations }: Lexicon, reading: Reading): Need[] {
  return joinNeighbours(reading.needs, (not, need) => {
    if (!not.unknownWord || need.meanings.length === 0 || need.limit) return false;
    // A text may itself say "no balcony".
    const isNotSaid = { anyOf: [{ not: need.criterion }, not.criterion] };
    const criterion = { allOf: [{ not: { anyOf: need.meanings } }, isNotSaid] };
    return isSaid(reading, negations, not.start, not.end) && joined([not, need], criterion);
  });
}

/** "Or" joins its neighbours. Sides that begin alike, as in "VW Golf or Ford Focus", are as long as the first. */
function withAlternatives({ alternatives }: Lexicon, reading: Reading, all: Need[]): Need[] {
  const { text } = reading;
  if (!isSaid(reading, alternatives, 0, text.length)) return all;
  const kindOf = (need: Need) => fieldOf(need) ?? text.slice(need.start, need.end).toLowerCase();
  // The commas of "Golf, Polo or Fox" stand for "or" too.
  const isListed = (need?: Need, next?: Need) =>
    need &&
    next &&
    !need.limit &&
    fieldOf(need) === fieldOf(next) &&
    text.slice(need.end, next.start).includes(',');

  // "A4" is two needs, but one choice.
  const rest = joinNeighbours(
    all,
    (a, b) => a.end === b.start && !a.limit && !b.limit && joined([a, b], metByAll([a, b])),
  );
  const needs: Need[] = [];
  for (let need; (need = rest.shift());) {
    const [last, kind] = [needs.at(-1), kindOf(need)];
    if (!last || last.limit || need.limit || !isSaid(reading, alternatives, last.end, need.start)) {
      needs.push(need);
      continue;
    }
    const left = needs.splice(needs.findLastIndex((each) => kindOf(each) === kind));
    const sides = [left, [need, ...rest.splice(0, left.length - 1)]];
    while (isListed(needs.at(-1), sides[0]?.[0])) sides.unshift(needs.splice(-1));
    needs.push(joined(sides.flat(), { anyOf: sides.map(metByAll) }));
  }
  return needs;
}

/** Applies a buyer's "not" and "or" to the needs beside them. */
export const withConnectives = (lexicon: Lexicon, reading: Reading): Reading => ({
  ...reading,
  needs: withAlternatives(lexicon, reading, withNegations(lexicon, reading)),
});
