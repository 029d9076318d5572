import { termsOf } from '../../../../platform/language/terms';
import type { TextCriterion } from '../reader/criteria';
import type { Lexicon } from '../reader/lexicon';
import { isOneTypoApart } from '../reader/one-typo';
import { addTo, including, isAnyIn, Postings, type AdSet } from './postings';
import { Vocabulary, type Word } from './vocabulary';

const PART = { facts: 0, title: 1, description: 2 } as const;

const SHORTEST_MISSPELT = 5;

/** A part of an ad's text, or how far down to look. `facts` are the make, model, size and district. */
export type Depth = keyof typeof PART;

/** Which ads have which words. */
export class TextIndex {
  readonly vocabulary: Vocabulary;
  /** Neighbouring words as one, for each part. */
  private readonly pairs = [new Postings(), new Postings(), new Postings()] as const;
  /** Words of titles, and the names in the same ads' facts that they are one typo from. */
  private readonly nearNames = new Map<string, Set<string>>();

  constructor(private readonly lexicon: Lexicon) {
    this.vocabulary = new Vocabulary(lexicon);
  }

  add(slot: number, texts: { facts: string[]; title: string; description: string }) {
    const names = texts.facts.flatMap((text) => this.addPart(slot, text, 'facts'));
    for (const word of this.addPart(slot, texts.title, 'title'))
      for (const name of names)
        if (name.length >= SHORTEST_MISSPELT && isOneTypoApart(word, name))
          this.nearNames.set(word, new Set(this.nearNames.get(word)).add(name));
    this.addPart(slot, texts.description, 'description');
  }

  namesNear(word: string): string[] {
    return [...(this.nearNames.get(word) ?? [])];
  }

  private addPart(slot: number, text: string, depth: Depth): string[] {
    const part = PART[depth];
    const { words, pairs } = termsOf(
      this.lexicon.language.tokensOf(text),
      depth === 'description' ? 'body' : 'heading',
    );
    for (const word of words) {
      const { ads } = this.vocabulary.find(word) ?? this.vocabulary.learn(word);
      ads[part] = including(ads[part], slot);
    }
    for (const pair of pairs) this.pairs[part].add(pair, slot);
    return words;
  }

  isInAny(set: AdSet, term: string): boolean {
    const asWord = this.vocabulary.find(term)?.ads ?? [];
    return (
      asWord.some((ads) => isAnyIn(set, ads)) || this.pairs.some((pairs) => isAnyIn(set, pairs.get(term)))
    );
  }

  addTo(set: AdSet, criterion: TextCriterion, depth: Depth) {
    const { words, pairs = [] } = this.meeting(criterion);
    for (let part = 0, last = PART[depth]; part <= last; part++) {
      for (const { ads } of words) addTo(set, ads[part]);
      for (const pair of pairs) addTo(set, this.pairs[part]?.get(pair));
    }
  }

  private meeting(criterion: TextCriterion): { words: Word[]; pairs?: string[] } {
    const { vocabulary, lexicon } = this;
    if ('prefix' in criterion) return { words: vocabulary.startingWith(criterion.prefix) };
    if ('part' in criterion) return { words: vocabulary.compoundsOf(criterion.part) };
    const { term } = criterion;
    const stem = vocabulary.find(term)?.stem ?? lexicon.language.stem(term);
    const words = vocabulary.formsOf(term, stem);
    return { words, pairs: [...new Set([term, stem, ...words.map(({ text }) => text)])] };
  }
}
