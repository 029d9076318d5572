import type { Lexicon } from '../reader/lexicon';
import { append } from './append';
import { countWhile } from './count-while';
import { Numbering } from './numbering';

const GRAM = 3;
const END = '$$';
/** More new words than this are sorted in together, and not one by one. */
const FEW_NEW = 100;

/** The shortest word that can stand before another in a compound. "Streifen" holds no "Reifen". */
const SHORTEST_HEAD = 3;
/** A shorter word turns up in the middle of too many others. */
const SHORTEST_MIDDLE = 5;

function gramsOf(text: string): string[] {
  const grams = [];
  for (let at = GRAM; at <= text.length; at++) grams.push(text.slice(at - GRAM, at));
  return grams;
}

export type Word = { number: number; text: string; stem: string };

/** Every word that an ad has had, to be found by its stem or by any piece of it. */
export class Vocabulary {
  private readonly words: Word[] = [];
  private readonly numbers = new Numbering();
  private readonly byStem = new Map<string, Word[]>();
  private readonly byGram = new Map<string, Word[]>();
  /** Words in the order of their texts, and those that have come since. */
  private sorted: Word[] = [];
  private unsorted: Word[] = [];
  /** Two neighbours of a query both ask for the pair that they make. */
  private lastUnknown = { text: '', stem: '' };

  constructor(private readonly lexicon: Lexicon) {}

  get size() {
    return this.words.length;
  }

  find(text: string) {
    const number = this.numbers.get(text);
    return number === undefined ? undefined : this.words[number];
  }

  /** The word's number, from 0. A new word is learnt. */
  numberOf(text: string): number {
    const number = this.numbers.numberOf(text);
    if (number === this.words.length) this.learn({ number, text, stem: this.lexicon.language.stem(text) });
    return number;
  }

  stemOf(text: string): string {
    const known = this.find(text) ?? (this.lastUnknown.text === text ? this.lastUnknown : undefined);
    return (known ?? (this.lastUnknown = { text, stem: this.lexicon.language.stem(text) })).stem;
  }

  private learn(word: Word) {
    this.words.push(word);
    if (!/^\p{L}/u.test(word.text)) return;
    this.unsorted.push(word);
    append(this.byStem, word.stem, word);
    for (const gram of gramsOf(word.text + END)) append(this.byGram, gram, word);
  }

  /** A singular may be its plural's stem and not its own, so both are looked for both ways. */
  formsOf(term: string, stem: string): Word[] {
    const own = this.find(term);
    const forms = this.byStem.get(stem) ?? [];
    const others = stem === term ? [own] : [own, this.find(stem), ...(this.byStem.get(term) ?? [])];
    return forms.concat(others.filter((word): word is Word => word !== undefined && !forms.includes(word)));
  }

  startingWith(start: string): Word[] {
    const from = countWhile(this.sorted, ({ text }) => text < start);
    let to = from;
    while (this.sorted[to]?.text.startsWith(start)) to++;
    return this.sorted.slice(from, to);
  }

  /** Call it after new words are learnt. */
  settle() {
    const { sorted, unsorted } = this;
    if (unsorted.length > FEW_NEW)
      this.sorted = sorted.concat(unsorted).sort((a, b) => (a.text < b.text ? -1 : 1));
    else
      for (const word of unsorted)
        sorted.splice(
          countWhile(sorted, ({ text }) => text < word.text),
          0,
          word,
        );
    this.unsorted = [];
  }

  endingWith(end: string): Word[] {
    return this.candidates(end + END).filter(({ text }) => text.endsWith(end));
  }

  compoundsOf(part: string): Word[] {
    const { language, notCompounds } = this.lexicon;
    const stem = language.stem(part);
    const root = part.startsWith(stem) && stem.length > GRAM ? stem : part;
    return this.candidates(root).filter((word) => {
      const { text } = word;
      const at = text.startsWith(part) ? 0 : text.indexOf(root, SHORTEST_HEAD);
      if (at < 0) return false;
      const isWhole = text.startsWith(part, at) && (at === 0 || part.length >= SHORTEST_MIDDLE);
      return (isWhole || language.stem(text.slice(at)) === stem) && !notCompounds.has(word.stem);
    });
  }

  /** The words that have the rarest three letters of a piece. */
  private candidates(piece: string): Word[] {
    return gramsOf(piece)
      .map((gram) => this.byGram.get(gram) ?? [])
      .reduce((fewest, words) => (words.length < fewest.length ? words : fewest));
  }
}
