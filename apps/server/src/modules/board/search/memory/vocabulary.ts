import type { Lexicon } from '../reader/lexicon';

const GRAM = 3;
const [START, END] = ['^^', '$$'];

/** The shortest word that can stand before another in a compound. "Streifen" holds no "Reifen". */
const SHORTEST_HEAD = 3;
/** A shorter word turns up in the middle of too many others. */
const SHORTEST_MIDDLE = 5;

function gramsOf(text: string): string[] {
  const grams = [];
  for (let at = GRAM; at <= text.length; at++) grams.push(text.slice(at - GRAM, at));
  return grams;
}

function append(lists: Map<string, string[]>, key: string, word: string) {
  const list = lists.get(key);
  if (!list) lists.set(key, [word]);
  else if (list.at(-1) !== word) list.push(word);
}

/** Every word that an ad has had, to be found by its stem or by any piece of it. */
export class Vocabulary {
  private readonly stems = new Map<string, string>();
  private readonly byStem = new Map<string, string[]>();
  private readonly byGram = new Map<string, string[]>();

  constructor(private readonly lexicon: Lexicon) {}

  learn(word: string) {
    if (this.stems.has(word) || !/^\p{L}/u.test(word)) return;
    const stem = this.lexicon.language.stem(word);
    this.stems.set(word, stem);
    append(this.byStem, stem, word);
    for (const gram of gramsOf(START + word + END)) append(this.byGram, gram, word);
  }

  /** A singular may be its plural's stem and not its own, so both are looked for both ways. */
  formsOf(term: string): string[] {
    const stem = this.stems.get(term) ?? this.lexicon.language.stem(term);
    const forms = this.byStem.get(stem) ?? [];
    const others = stem === term ? [term] : [term, stem, ...(this.byStem.get(term) ?? [])];
    return forms.concat(others.filter((word) => !forms.includes(word)));
  }

  startingWith(start: string): string[] {
    return this.candidates(START + start).filter((word) => word.startsWith(start));
  }

  endingWith(end: string): string[] {
    return this.candidates(end + END).filter((word) => word.endsWith(end));
  }

  compoundsOf(part: string): string[] {
    const { language, notCompounds } = this.lexicon;
    const stem = language.stem(part);
    const root = part.startsWith(stem) && stem.length > GRAM ? stem : part;
    return this.candidates(root).filter((word) => {
      const at = word.startsWith(part) ? 0 : word.indexOf(root, SHORTEST_HEAD);
      if (at < 0) return false;
      const isWhole = word.startsWith(part, at) && (at === 0 || part.length >= SHORTEST_MIDDLE);
      return (
        (isWhole || language.stem(word.slice(at)) === stem) && !notCompounds.has(this.stems.get(word) ?? word)
      );
    });
  }

  /** The words that have the rarest three letters of a piece. */
  private candidates(piece: string): string[] {
    return gramsOf(piece)
      .map((gram) => this.byGram.get(gram) ?? [])
      .reduce((fewest, words) => (words.length < fewest.length ? words : fewest));
  }
}
