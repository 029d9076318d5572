import type { Range } from '@city-guide/contract/board/filters';
import { spellingKey } from '@city-guide/contract/board/makes';

/** A span of one number, by its parameter name. */
export type Span = Range & { range: string };

/** What can be asked of an ad. */
export type Criterion =
  | { anyOf: Criterion[] }
  | { allOf: Criterion[] }
  | { not: Criterion }
  /** Its text has a form of this term. */
  | { term: string }
  /** Its text has a word that starts so. */
  | { prefix: string }
  /** Its text has a compound that holds this word. */
  | { part: string }
  | { tag: string }
  | Span;

/** One thing that an ad is, as in `fuel:diesel`. All spellings of a value share a tag. */
export const tagOf = (name: string, value: string) => `${name}:${spellingKey(value)}`;
