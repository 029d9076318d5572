import type { BoardView } from './board-view';

const SHORTEST_MISTYPED = 4;
/** In a shorter word, another first letter makes another word: "tent" is no typo for "rent". */
const SHORTEST_WITH_WRONG_START = 6;

/** One added, missing, wrong or swapped letter. */
export function isOneTypoApart(a: string, b: string): boolean {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
  return isSwap || a.slice(at + Number(a.length >= b.length)) === b.slice(at + Number(b.length >= a.length));
}

/** One typo leaves either the start or the end of a word whole. */
function oneTypoFrom({ index }: BoardView, typed: string): string[] {
  if (typed.length < SHORTEST_MISTYPED) return [];
  const { vocabulary } = index.text;
  const middle = Math.floor(typed.length / 2);
  const near = vocabulary
    .startingWith(typed.slice(0, middle))
    .concat(vocabulary.endingWith(typed.slice(middle + 1)))
    .map(({ text }) => text)
    .concat(index.lexicon.knownWords);
  const isOtherWord = (word: string) =>
    typed.length < SHORTEST_WITH_WRONG_START && word.slice(1) === typed.slice(1);
  return [...new Set(near.filter((word) => isOneTypoApart(typed, word) && !isOtherWord(word)))];
}

/** The words of the ads and of the lexicon that a typed word may have been meant as, with or without its plural ending. */
export function guessesFor(board: BoardView, typed: string): string[] {
  const { index, current } = board;
  const stem = index.lexicon.language.stem(typed);
  const inUse = (word: string) =>
    oneTypoFrom(board, word).filter(
      (guess) => index.text.isInAny(current, guess) || index.lexicon.knownWords.includes(guess),
    );
  const guesses = inUse(typed);
  return (
    guesses.length === 0 && stem === typed.slice(0, -1)
      ? inUse(stem).filter((guess) => guess.length >= stem.length)
      : guesses
  ).sort();
}
