import { termsOf } from '../../../../platform/language/terms';
import type { TextCriterion } from '../reader/criteria';
import type { Lexicon } from '../reader/lexicon';
import { Postings, type AdSet } from './postings';
import { Vocabulary } from './vocabulary';

/** A part of an ad's text, or how far down to look. `facts` are the make, model, size and district. */
export type Depth = 'facts' | 'title' | 'description';

const newPart = () => ({ words: new Postings(), pairs: new Postings() });

/** Which ads have which words. */
export class TextIndex {
  readonly vocabulary: Vocabulary;
  private readonly parts = { facts: newPart(), title: newPart(), description: newPart() };
  private readonly partsDownTo = {
    facts: [this.parts.facts],
    title: [this.parts.facts, this.parts.title],
    description: Object.values(this.parts),
  };

  constructor(private readonly lexicon: Lexicon) {
    this.vocabulary = new Vocabulary(lexicon);
  }

  add(slot: number, text: string, depth: Depth) {
    const part = this.parts[depth];
    const { words, pairs } = termsOf(
      this.lexicon.language.tokensOf(text),
      depth === 'description' ? 'body' : 'heading',
    );
    for (const word of words) if (part.words.add(word, slot)) this.vocabulary.learn(word);
    for (const pair of pairs) part.pairs.add(pair, slot);
  }

  isInAny(set: AdSet, term: string): boolean {
    return this.partsDownTo.description.some(
      ({ words, pairs }) => words.isInAny(set, term) || pairs.isInAny(set, term),
    );
  }

  addTo(set: AdSet, criterion: TextCriterion, depth: Depth) {
    const wanted = this.wordsThatMeet(criterion);
    for (const { words, pairs } of this.partsDownTo[depth]) {
      for (const word of wanted) {
        words.addTo(set, word);
        if ('term' in criterion) pairs.addTo(set, word);
      }
    }
  }

  private wordsThatMeet(criterion: TextCriterion): string[] {
    if ('term' in criterion) return this.vocabulary.formsOf(criterion.term);
    return 'prefix' in criterion
      ? this.vocabulary.startingWith(criterion.prefix)
      : this.vocabulary.compoundsOf(criterion.part);
  }
}
