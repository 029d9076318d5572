import type { Token } from '../../../../platform/language/tokens';
import { fieldOf, joined, type HasAny } from './joining';
import type { Lexicon } from './lexicon';
import { isSaid, metByAll, type Need, type Reading } from './reading';

const isWithin = ({ start, end }: Need, token?: Token) => token && start <= token.start && token.end <= end;

/** It means what its sides end in, so that "not red or blue" rules out both. */
const anyOfSides = (sides: Need[][]) =>
  joined(
    sides.flat(),
    sides.flatMap((side) => side.at(-1)?.meanings ?? []),
    { anyOf: sides.map(metByAll) },
  );

/** The needs, with the sides of each "or" as one. `readSide` applies what binds more tightly. */
export function withAlternatives(
  lexicon: Lexicon,
  reading: Reading,
  hasAny: HasAny,
  readSide: (side: Need[]) => Need[],
): Need[] {
  const { text, tokens } = reading;
  const { alternatives } = lexicon;
  const wordsOf = ({ start, end }: Need) => text.slice(start, end).toLowerCase();
  const between = (need: Need, next: Need) => text.slice(need.end, next.start);

  /** What the two sides of an "or" are lined up by. */
  function kindOf(need: Need): string {
    const forms = reading.forms.filter((_, at) => isWithin(need, tokens[at]));
    const isThing = [lexicon.things, lexicon.titles.things].some(
      (list) => list.at(forms, 0)?.length === forms.length,
    );
    return isThing ? 'thing' : (fieldOf(need) ?? (/^\d/.test(wordsOf(need)) ? 'number' : 'word'));
  }

  const isOr = (need: Need, next: Need) =>
    isSaid(reading, alternatives, need.end, next.start) ||
    (between(need, next).trim() === '/' && fieldOf(need) !== undefined && fieldOf(need) === fieldOf(next));

  /** The commas of "Golf, Polo or Fox" stand for "or" too. */
  const isListed = (need?: Need, next?: Need) =>
    need && next && !need.limit && kindOf(need) === kindOf(next) && between(need, next).includes(',');

  /** The make of "VW Golf or Polo" holds for both models, and that of "Ford Focus or Golf" does not. */
  const isOtherMake = (make: Need | undefined, model: Need) =>
    make &&
    fieldOf(make) === 'make' &&
    fieldOf(model) === 'model' &&
    !hasAny({ allOf: [{ anyOf: make.meanings }, { anyOf: model.meanings }] });

  /** How many needs the sides take. The left one begins as the right one does, and the right one ends as the left does. */
  function lengthsOfSides(before: Need[], last: Need, first: Need, rest: Need[]): [number, number] {
    const back = before.toReversed();
    const after = rest.slice(
      0,
      rest.findIndex((need, at) => isOr(need, rest[at + 1] ?? need)) + 1 || undefined,
    );
    const repeated = back.findIndex((need) => wordsOf(need) === wordsOf(first)) + 1;
    if (repeated > 0) return [repeated, Math.min(repeated, after.length)];
    const left = back.findIndex((need) => kindOf(need) === kindOf(first)) + 1 || 1;
    const right = after.findIndex((need) => kindOf(need) === kindOf(last)) + 1 || 1;
    return [isOtherMake(back[left], first) ? left + 1 : left, right];
  }

  const rest = [...reading.needs];
  const needs: Need[] = [];
  for (let first; (first = rest[0]);) {
    const last = needs.at(-1);
    const [left, right] = last && isOr(last, first) ? lengthsOfSides(needs, last, first, rest) : [0, 0];
    // A limit alone is no alternative to anything.
    if (left === 0 || first.limit || (left === 1 && last?.limit)) {
      needs.push(...rest.splice(0, 1));
      continue;
    }
    const sides = [needs.splice(-left), rest.splice(0, right)];
    while (isListed(needs.at(-1), sides[0]?.[0])) sides.unshift(needs.splice(-1));
    needs.push(anyOfSides(sides.map(readSide)));
  }
  return needs;
}
