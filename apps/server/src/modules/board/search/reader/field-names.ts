import type { Token } from '../../../../platform/language/tokens';
import type { Criterion } from './criteria';
import type { Lexicon } from './lexicon';

type Part = { start: number; end: number; meanings: Criterion[] };

const isValueOf = ({ meanings }: Part, name: string) =>
  meanings.some((meaning) =>
    'tag' in meaning ? meaning.tag.startsWith(`${name}:`) : 'range' in meaning && meaning.range === name,
  );

/** A field's name beside its value asks for nothing more, so it joins that value: "colour red", "2010 year". */
export function withFieldNamesJoined<Each extends Part>(lexicon: Lexicon, tokens: Token[], all: Each[]) {
  return tokens.reduce((parts, { start }, at) => {
    const found = lexicon.fieldNames.at(tokens, at);
    if (!found) return parts;
    const end = tokens[at + found.length - 1]?.end ?? start;
    const own = parts.filter((part) => part.start < end && part.end > start);
    const value = parts.find(
      (part) =>
        (part.end === tokens[at - 1]?.end || part.start === tokens[at + found.length]?.start) &&
        found.values.some((name) => isValueOf(part, name)),
    );
    if (!value || own.some((part) => part.start < start || part.end > end)) return parts;
    const joined = { ...value, start: Math.min(start, value.start), end: Math.max(end, value.end) };
    return parts.filter((part) => !own.includes(part)).map((part) => (part === value ? joined : part));
  }, all);
}
