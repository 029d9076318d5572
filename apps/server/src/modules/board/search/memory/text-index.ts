import { termsOf } from '../../../../platform/language/terms';
import type { TextCriterion } from '../reader/criteria';
import type { Lexicon } from '../reader/lexicon';
import { isOneTypoApart } from '../reader/one-typo';
import type { AdSet } from './ad-set';
import { Numbering, Postings } from './postings';
import { Vocabulary, type Word } from './vocabulary';

const SHORTEST_MISSPELT = 5;

/** A part of an ad's text, or how far down to look. `facts` are the make, model, size and district. */
const PARTS = ['facts', 'title', 'description'] as const;
export type Depth = (typeof PARTS)[number];

export type AdTexts = { slot: number; facts: string[]; title: string; description: string };

/** A word or a pair has its ads apart for each part. */
const thingOf = (number: number, part: number) => number * PARTS.length + part;

/** Which ads have which words. */
export class TextIndex {
  readonly vocabulary: Vocabulary;
  private readonly words = new Postings();
  /** Neighbouring words as one. */
  private readonly pairs = new Postings();
  private readonly pairNumbers = new Numbering();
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
    const { words, pairs = [] } = this.meeting(criterion);
    const lastPart = PARTS.indexOf(depth);
    function add(postings: Postings, number?: number) {
      if (number === undefined) return;
      for (let part = 0; part <= lastPart; part++) postings.addTo(set, thingOf(number, part));
    }
    for (const { number } of words) add(this.words, number);
    for (const pair of pairs) add(this.pairs, this.pairNumbers.get(pair));
  }

  private meeting(criterion: TextCriterion): { words: Word[]; pairs?: string[] } {
    const { vocabulary } = this;
    if ('prefix' in criterion) {
      const whole = vocabulary.find(criterion.prefix);
      return { words: vocabulary.startingWith(criterion.prefix).filter((word) => word !== whole) };
    }
    if ('part' in criterion) return { words: vocabulary.compoundsOf(criterion.part) };
    const { term } = criterion;
    const stem = vocabulary.stemOf(term);
    const words = vocabulary.formsOf(term, stem);
    const pairs = words.map(({ text }) => text);
    for (const form of [term, stem]) if (!pairs.includes(form)) pairs.push(form);
    return { words, pairs };
  }
}
