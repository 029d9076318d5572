import type { TextCriterion } from '../reader/criteria';
import type { Lexicon } from '../reader/lexicon';
import { emptySet, type AdSet } from './ad-set';
import { PARTS, type AdsByTerm, type Part } from './ads-by-term';
import { CommonStarts } from './common-starts';
import { Numbering } from './numbering';
import { Postings } from './postings';
import { Vocabulary, type Word } from './vocabulary';

/** The last part of an ad's text to look in. */
export type Depth = Part;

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

  constructor(lexicon: Lexicon) {
    this.vocabulary = new Vocabulary(lexicon);
  }

  add(terms: AdsByTerm) {
    const { vocabulary, words, pairs, pairNumbers } = this;
    PARTS.forEach((name, part) => {
      const starts = PARTS.slice(part).map((downTo) => this.starts[downTo]);
      for (const [word, slots] of terms[name].words) {
        words.addAll(thingOf(vocabulary.numberOf(word), part), slots);
        for (const each of starts) each.add(word, slots);
      }
      for (const [pair, slots] of terms[name].pairs)
        pairs.addAll(thingOf(pairNumbers.numberOf(pair), part), slots);
    });
    for (const [word, name] of terms.typos)
      this.nearNames.set(word, new Set(this.nearNames.get(word)).add(name));
  }

  namesNear(word: string): string[] {
    return [...(this.nearNames.get(word) ?? [])];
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
