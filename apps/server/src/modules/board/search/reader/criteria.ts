import type { Range } from '@city-guide/contract/board/filters';
import { spellingKey } from '@city-guide/contract/board/makes';

/** A span of one number, by its parameter name. */
export type Span = Range & { range: string };

/** An ad's text has a form of the `term`, a longer word that starts with the `prefix`, or a compound that holds the `part`. */
export type TextCriterion = { term: string } | { prefix: string } | { part: string };

/** What can be asked of an ad. */
export type Criterion =
  | { anyOf: Criterion[] }
  | { allOf: Criterion[] }
  | { not: Criterion }
  | TextCriterion
  | { tag: string }
  | Span;

/** One thing that an ad is, as in `fuel:diesel`. All spellings of a value share a tag. */
export const tagOf = (name: string, value: string) => `${name}:${spellingKey(value)}`;

export const A_VEHICLE: Criterion = { tag: tagOf('category', 'transport') };
