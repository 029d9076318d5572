import type { SearchLanguage } from '../../../../platform/language/language';
import type { Token } from '../../../../platform/language/tokens';

export const entriesOf = (list = '', separator = ',') =>
  list
    .split(separator)
    .map((entry) => entry.trim())
    .filter(Boolean);

/** A plural or a case ending. A stem alone would also make "apart" of "apartment". */
const LONGEST_ENDING = 2;

/** `stem` is left out where only the exact word will do. */
export type Word = Pick<Token, 'word'> & { stem?: string };

type Entry<Value> = { words: Word[]; value: Value };

const isFormOf = (typed: Word | undefined, listed: Word) =>
  typed?.word === listed.word ||
  (typed !== undefined &&
    typed.stem === listed.stem &&
    Math.abs(typed.word.length - listed.word.length) <= LONGEST_ENDING);

/** Words and phrases, and what each stands for. */
export class Phrases<Value> {
  /** By their first word, and by its stem. */
  private readonly entries = new Map<string, Entry<Value>[]>();

  constructor(
    private readonly language: SearchLanguage,
    lists: [phrases: string[], value: Value][],
  ) {
    for (const [phrases, value] of lists) this.add(phrases, value);
  }

  add(phrases: string[], value: Value) {
    const { tokensOf, stem } = this.language;
    for (const phrase of phrases) {
      const words = tokensOf(phrase).map(({ word }) => ({ word, stem: stem(word) }));
      for (const key of new Set(Object.values(words[0] ?? {})))
        this.entries.set(key, [...(this.entries.get(key) ?? []), { words, value }]);
    }
  }

  /** The longest phrase that starts at a word. An exact one hides those that are only a form of it. */
  at(typed: Word[], index: number): { length: number; values: Value[] } | undefined {
    const first = typed[index];
    const found = (first && this.entries.get(first.stem ?? first.word))?.filter(({ words }) =>
      words.every((word, offset) => isFormOf(typed[index + offset], word)),
    );
    if (!found?.length) return undefined;
    const length = Math.max(...found.map(({ words }) => words.length));
    const longest = found.filter(({ words }) => words.length === length);
    const exact = longest.filter(({ words }) =>
      words.every(({ word }, offset) => word === typed[index + offset]?.word),
    );
    return { length, values: [...new Set((exact.length > 0 ? exact : longest).map(({ value }) => value))] };
  }

  /** The entries of one word. */
  singles(): [word: string, value: Value][] {
    return [...this.entries].flatMap(([key, entries]) =>
      entries.flatMap(({ words, value }): [string, Value][] =>
        words.length === 1 && words[0]?.word === key ? [[key, value]] : [],
      ),
    );
  }
}
