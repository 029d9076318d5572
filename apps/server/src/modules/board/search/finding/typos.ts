import type { BoardView } from '../live/board-view';
import { isOneTypoApart } from '../reader/one-typo';

const SHORTEST_MISTYPED = 4;
/** In a shorter word, another first letter makes another word: "tent" is no typo for "rent". */
const SHORTEST_WITH_WRONG_START = 6;
const SOUND_ALIKE = /^(?:[ck]{2}|[sz]{2}|[fv]{2})$/;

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
    typed.length < SHORTEST_WITH_WRONG_START &&
    word.slice(1) === typed.slice(1) &&
    !SOUND_ALIKE.test(word.charAt(0) + typed.charAt(0));
  return [...new Set(near.filter((word) => isOneTypoApart(typed, word) && !isOtherWord(word)))];
}

/** Sellers mistype too. "Pasat" stands for Passat, since most titles that say it are a Passat's. "Ficus" is no Focus. */
export function namesMisspeltAs({ index, current }: BoardView, word: string): string[] {
  return index.text.namesNear(word).filter((name) => {
    const saying = index.filter(current, { term: word }, 'title');
    return index.filter(saying, { term: name }, 'facts').size() * 2 > saying.size();
  });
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
