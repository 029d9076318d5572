import { termsOf } from '../../../../platform/language/terms';
import type { TextCriterion } from '../reader/criteria';
import type { Lexicon } from '../reader/lexicon';
import { isOneTypoApart } from '../reader/one-typo';
import { emptySet, type AdSet } from './ad-set';
import { CommonStarts } from './common-starts';
import { Numbering, Postings } from './postings';
import { Vocabulary, type Word } from './vocabulary';

const SHORTEST_MISSPELT = 5;

/** A part of an ad's text, or how far down to look. `facts` are the make, model, size and district. */
const PARTS = ['facts', 'title', 'description'] as const;
export type Depth = (typeof PARTS)[number];

export type AdTexts = { slot: number; facts: string[]; title: string; description: string };

/** A word or a pair has its ads apart for each part. */
const thingOf = (number: number, part: number) => number * PARTS.length + part;

function addDownTo(depth: Depth, set: AdSet, postings: Postings, number: number) {
  for (let part = PARTS.indexOf(depth); part >= 0; part--) postings.addTo(set, thingOf(number, part));
}

/** Which ads have which words. */
export class TextIndex {
  readonly vocabulary: Vocabulary;
  private readonly words = new Postings();
  /** Neighbouring words as one. */
  private readonly pairs = new Postings();
  private readonly pairNumbers = new Numbering();
  /** By how far down they look. */
  private readonly starts = {
    facts: new CommonStarts(),
    title: new CommonStarts(),
    description: new CommonStarts(),
  };
  /** Words of titles, and the names in the same ads' facts that they are one typo from. */
  private readonly nearNames = new Map<string, Set<string>>();

  constructor(private readonly lexicon: Lexicon) {
    this.vocabulary = new Vocabulary(lexicon);
  }

  /** One part of many ads at a time, which keeps the words that it needs in the processor's cache. */
  add(ads: AdTexts[]) {
    for (const ad of ads) this.addHeadings(ad);
    for (const { slot, description } of ads) this.addPart(slot, description, 'description');
  }

  private addHeadings({ slot, facts, title }: AdTexts) {
    const names = facts.flatMap((text) => this.addPart(slot, text, 'facts'));
    for (const word of this.addPart(slot, title, 'title'))
      for (const name of names)
        if (name.length >= SHORTEST_MISSPELT && isOneTypoApart(word, name))
          this.nearNames.set(word, new Set(this.nearNames.get(word)).add(name));
  }

  namesNear(word: string): string[] {
    return [...(this.nearNames.get(word) ?? [])];
  }

  private addPart(slot: number, text: string, depth: Depth): string[] {
    const { words, pairs } = termsOf(
      this.lexicon.language.tokensOf(text),
      depth === 'description' ? 'body' : 'heading',
    );
    const part = PARTS.indexOf(depth);
    for (const word of words) this.words.add(thingOf(this.vocabulary.numberOf(word), part), slot);
    for (const pair of pairs) this.pairs.add(thingOf(this.pairNumbers.numberOf(pair), part), slot);
    for (const downTo of PARTS.slice(part)) this.starts[downTo].add(slot, words);
    return words;
  }

  isInAny(set: AdSet, term: string): boolean {
    const isAnyIn = (postings: Postings, number?: number) =>
      number !== undefined && PARTS.some((_, part) => postings.isAnyIn(set, thingOf(number, part)));
    return (
      isAnyIn(this.words, this.vocabulary.find(term)?.number) ||
      isAnyIn(this.pairs, this.pairNumbers.get(term))
    );
  }

  addTo(set: AdSet, criterion: TextCriterion, depth: Depth) {
    const { vocabulary } = this;
    if ('prefix' in criterion) return this.addStarting(set, criterion.prefix, depth);
    if ('part' in criterion) return this.addWords(set, vocabulary.compoundsOf(criterion.part), depth);
    const { term } = criterion;
    const stem = vocabulary.stemOf(term);
    const forms = vocabulary.formsOf(term, stem);
    this.addWords(set, forms, depth);
    for (const pair of new Set([term, stem, ...forms.map(({ text }) => text)])) {
      const number = this.pairNumbers.get(pair);
      if (number !== undefined) addDownTo(depth, set, this.pairs, number);
    }
  }

  private addWords(set: AdSet, words: Word[], depth: Depth) {
    for (const { number } of words) addDownTo(depth, set, this.words, number);
  }

  private addStarting(set: AdSet, start: string, depth: Depth) {
    const { vocabulary } = this;
    const kept = this.starts[depth].get(start);
    if (kept) return void set.union(kept);
    const whole = vocabulary.find(start);
    const longer = vocabulary.startingWith(start).filter((word) => word !== whole);
    if (!CommonStarts.isCommon(start, longer.length, vocabulary.size))
      return this.addWords(set, longer, depth);
    const gathered = emptySet(set.words.length * 32);
    this.addWords(gathered, longer, depth);
    this.starts[depth].set(start, gathered);
    set.union(gathered);
  }
}
