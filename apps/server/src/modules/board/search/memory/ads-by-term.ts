import type { SearchLanguage } from '../../../../platform/language/language';
import { termsOf } from '../../../../platform/language/terms';
import { isOneTypoApart } from '../reader/one-typo';
import { append } from './append';

const SHORTEST_MISSPELT = 5;

/** The parts of an ad's text, from the top down. `facts` are the make, model, size and district. */
export const PARTS = ['facts', 'title', 'description'] as const;
export type Part = (typeof PARTS)[number];

export type AdTexts = { slot: number; facts: string[]; title: string; description: string };

type SlotsByTerm = Map<string, number[]>;

/** Which of some ads have which terms. It is plain data, so that another thread can work it out. */
export type AdsByTerm = Record<Part, { words: SlotsByTerm; pairs: SlotsByTerm }> & {
  /** Words of titles that are one typo from a name in the same ad's facts. */
  typos: [word: string, name: string][];
};

const noTerms = () => ({ words: new Map(), pairs: new Map() });

export function adsByTerm(language: SearchLanguage, ads: AdTexts[]): AdsByTerm {
  const found: AdsByTerm = { facts: noTerms(), title: noTerms(), description: noTerms(), typos: [] };

  function read(slot: number, text: string, part: Part): string[] {
    const { words, pairs } = termsOf(language.tokensOf(text), part === 'description' ? 'body' : 'heading');
    for (const word of words) append(found[part].words, word, slot);
    for (const pair of pairs) append(found[part].pairs, pair, slot);
    return words;
  }

  for (const { slot, facts, title, description } of ads) {
    const names = facts.flatMap((text) => read(slot, text, 'facts'));
    for (const word of read(slot, title, 'title'))
      for (const name of names)
        if (name.length >= SHORTEST_MISSPELT && isOneTypoApart(word, name)) found.typos.push([word, name]);
    read(slot, description, 'description');
  }
  return found;
}
