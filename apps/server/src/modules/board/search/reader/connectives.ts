import { withAlternatives } from './alternatives';
import { asChoices, joinNeighbours, type HasAny } from './joining';
import type { Lexicon } from './lexicon';
import { isSaid, metByAll, type Need, type Reading } from './reading';

/** Applies a buyer's "not" and "or" to the needs beside them. */
export function withConnectives(lexicon: Lexicon, reading: Reading, hasAny: HasAny): Reading {
  const { text } = reading;
  const { alternatives, negations } = lexicon;
  if (!isSaid(reading, alternatives) && !isSaid(reading, negations) && !text.includes('/')) return reading;

  const isNegation = (need: Need) =>
    need.unknownWord !== undefined && isSaid(reading, negations, need.start, need.end);

  /** "Not diesel" rules out what an ad is. Before a plain word, as in "non stick", the negation is a word like any other. */
  function negated(not: Need, need: Need): Need {
    // A text may itself say "no balcony".
    const isNotSaid = { anyOf: [{ not: need.criterion }, not.criterion] };
    const isNot = { allOf: [{ not: { anyOf: need.meanings } }, isNotSaid] };
    const criterion = need.meanings.length > 0 ? isNot : metByAll([not, need]);
    return { start: not.start, end: need.end, criterion, meanings: [], parts: [need] };
  }

  const withNegations = (needs: Need[]) =>
    joinNeighbours(needs, (not, need) => isNegation(not) && !need.limit && negated(not, need));

  const choices = asChoices(text, reading.needs, hasAny);
  const needs = withNegations(
    withAlternatives(lexicon, { ...reading, needs: choices }, hasAny, withNegations),
  );
  // "Golf not" is on its way to ruling something out.
  const isDangling = (need: Need, at: number) => at > 0 && at === needs.length - 1 && isNegation(need);
  return { ...reading, needs: needs.filter((need, at) => !isDangling(need, at)) };
}
