import { normalText } from '../../../../platform/language/tokens';
import type { BoardView } from '../live/board-view';
import type { AdSet } from '../memory/ad-set';
import { firstOf } from '../memory/ranking';
import { withConnectives } from '../reader/connectives';
import { A_VEHICLE, type Criterion } from '../reader/criteria';
import { readQuery } from '../reader/read-query';
import { metByAll, rewrite, type Need, type Reading } from '../reader/reading';
import { guessesFor, namesMisspeltAs } from './typos';

const MAX_TYPOS = 3;

/** A query as the whole board takes it, whatever the filters and whoever asks. */
export type Understanding = {
  reading: Reading;
  criterion: Criterion;
  matches: AdSet;
  correctedQuery?: string;
};

export function readOnBoard(board: BoardView, typed: string): Reading {
  const { index, current, now } = board;
  const surroundings = {
    currentYear: now.getUTCFullYear(),
    stemOf: (word: string) => index.text.vocabulary.stemOf(word),
    isName: (word: string) => index.hasName(current, word),
    isInUse: (word: string) => index.text.isInAny(current, word),
    namesMisspeltAs: (word: string) => namesMisspeltAs(board, word),
  };
  return readQuery(index.lexicon, surroundings, typed);
}

/** "Toys under 3 years" limits no year of manufacture. */
function withAgesOfVehiclesOnly({ index, current }: BoardView, reading: Reading): Reading {
  const others = reading.needs.filter(({ isAge }) => !isAge);
  if (others.length === reading.needs.length) return reading;
  if (index.hasAny(current, { allOf: [A_VEHICLE, metByAll(others)] })) return reading;
  return {
    ...reading,
    needs: reading.needs.map((need) => (need.isAge ? { ...need, limit: undefined } : need)),
  };
}

function readLiterally(board: BoardView, typed: string): Understanding {
  const { index, current } = board;
  const hasAny = (criterion: Criterion) => index.hasAny(current, criterion);
  const reading = withAgesOfVehiclesOnly(
    board,
    withConnectives(index.lexicon, readOnBoard(board, typed), hasAny),
  );
  // Punctuation alone finds nothing.
  const criterion = reading.needs.length > 0 ? metByAll(reading.needs) : { anyOf: [] };
  return { reading, criterion, matches: index.filter(current, criterion) };
}

/** A folded word with its accents, as the newest title that has it writes it. */
function asWritten({ index, current }: BoardView, word: string): string {
  const titles = firstOf(index, index.filter(current, { term: word }, 'title'), 10).map(({ slot }) =>
    normalText(index.cardAt(slot).title),
  );
  const [written = word] = titles.flatMap((title) =>
    index.lexicon.language
      .tokensOf(title)
      .flatMap((token) => (token.word === word ? title.slice(token.start, token.end).toLowerCase() : [])),
  );
  return written;
}

const wordsIn = (need: Need): Need[] => need.parts?.flatMap(wordsIn) ?? [need];

/** Of the guesses for each word that no ad meets, the one that goes best with the rest of the query. */
function corrections(board: BoardView, { needs }: Reading): [Need, string][] {
  const { index, current } = board;
  const mistyped = needs
    .flatMap(wordsIn)
    .filter((need) => need.unknownWord && !index.hasAny(current, need.criterion));
  if (mistyped.length === 0 || mistyped.length > MAX_TYPOS) return [];
  const isSound = (need: Need) => !wordsIn(need).some((word) => mistyped.includes(word));
  let rest = index.filter(current, metByAll(needs.filter(isSound)));
  return mistyped.flatMap((need): [Need, string][] => {
    const [best] = guessesFor(board, need.unknownWord ?? '')
      .map((word) => ({ word, matches: readLiterally(board, word).matches }))
      .map((guess) => ({
        ...guess,
        together: rest.intersection_size(guess.matches),
        alone: guess.matches.size(),
      }))
      .sort((a, b) => b.together - a.together || b.alone - a.alone);
    if (!best?.alone) return [];
    rest = rest.new_intersection(best.matches);
    return [[need, asWritten(board, best.word)]];
  });
}

export function understand(board: BoardView, typed: string): Understanding {
  const literal = readLiterally(board, typed);
  // One side of an "or" may find ads while the other is mistyped.
  const mayBeMistyped = literal.matches.isEmpty() || literal.reading.needs.some(({ parts }) => parts);
  const changes = mayBeMistyped ? corrections(board, literal.reading) : [];
  if (changes.length === 0) return literal;
  const correctedQuery = rewrite(literal.reading, changes);
  return { ...readLiterally(board, correctedQuery), correctedQuery };
}
