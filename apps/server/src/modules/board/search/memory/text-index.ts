import { termsOf } from '../../../../platform/language/terms';
import type { TextCriterion } from '../reader/criteria';
import type { Lexicon } from '../reader/lexicon';
import { isOneTypoApart } from '../reader/one-typo';
import { addTo, including, isAnyIn, Postings, type AdSet } from './postings';
import { Vocabulary, type Word } from './vocabulary';

const SHORTEST_MISSPELT = 5;

/** A part of an ad's text, or how far down to look. `facts` are the make, model, size and district. */
export type Depth = 'facts' | 'title' | 'description';

const DOWN_TO = {
  facts: ['facts'],
  title: ['facts', 'title'],
  description: ['facts', 'title', 'description'],
} as const;

/** Which ads have which words. */
export class TextIndex {
  readonly vocabulary: Vocabulary;
  /** Neighbouring words as one, for each part. */
  private readonly pairs = { facts: new Postings(), title: new Postings(), description: new Postings() };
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
    const { words, pairs } = termsOf(
      this.lexicon.language.tokensOf(text),
      depth === 'description' ? 'body' : 'heading',
    );
    for (const word of words.map((each) => this.vocabulary.find(each) ?? this.vocabulary.learn(each))) {
      // Most words are here, and a property is quicker to reach by a fixed name.
      if (depth === 'description') word.description = including(word.description, slot);
      else word[depth] = including(word[depth], slot);
    }
    for (const pair of pairs) this.pairs[depth].add(pair, slot);
    return words;
  }

  isInAny(set: AdSet, term: string): boolean {
    const word = this.vocabulary.find(term);
    return DOWN_TO.description.some(
      (part) => isAnyIn(set, word?.[part]) || isAnyIn(set, this.pairs[part].get(term)),
    );
  }

  addTo(set: AdSet, criterion: TextCriterion, depth: Depth) {
    const { words, pairs = [] } = this.meeting(criterion);
    for (const part of DOWN_TO[depth]) {
      for (const word of words) addTo(set, word[part]);
      for (const pair of pairs) addTo(set, this.pairs[part].get(pair));
    }
  }

  private meeting(criterion: TextCriterion): { words: Word[]; pairs?: string[] } {
    const { vocabulary } = this;
    if ('prefix' in criterion)
      return {
        words: vocabulary.startingWith(criterion.prefix).filter(({ text }) => text !== criterion.prefix),
      };
    if ('part' in criterion) return { words: vocabulary.compoundsOf(criterion.part) };
    const { term } = criterion;
    const stem = vocabulary.stemOf(term);
    const words = vocabulary.formsOf(term, stem);
    const pairs = words.map(({ text }) => text);
    for (const form of [term, stem]) if (!pairs.includes(form)) pairs.push(form);
    return { words, pairs };
  }
}
