// Whether a line asks for a thing. "Flat wanted" does, while "Flatmate wanted" offers a room.
import type { Title } from './title';

const NAMES_A_THING = /^(?:subcategory|make):/;

/**
 * The line as one letter for each word that matters: W for "wanted", S for "seeks", T for a taker, N for a thing, P for
 * a preposition and x for any other, with a comma between clauses.
 */
function shapeOf({ index, tokens, parts, things, found }: Title) {
  const { notWanted, wanted, seeks, takers, prepositions } = index.lexicon.titles;
  const signs = [
    ...found(notWanted).map((phrase) => ({ ...phrase, letter: 'x' })),
    ...found(wanted).map((phrase) => ({ ...phrase, letter: 'W' })),
    ...found(seeks).map((phrase) => ({ ...phrase, letter: 'S' })),
    ...found(takers).map((phrase) => ({ ...phrase, letter: 'T' })),
    ...things.map((phrase) => ({ ...phrase, letter: 'N' })),
    ...parts
      .filter(({ meanings }) => meanings.length > 0)
      .map((part) => ({ ...part, letter: part.tags.some((tag) => NAMES_A_THING.test(tag)) ? 'N' : 'x' })),
    ...found(prepositions).map((phrase) => ({ ...phrase, letter: 'P' })),
  ];
  return tokens
    .map(({ start, gap }) => {
      const sign = signs.find((each) => each.start <= start && start < each.end);
      const letter = sign && sign.start < start ? '' : (sign?.letter ?? 'x');
      return /[,;:!|]| [/–—-] /.test(gap) ? `,${letter}` : letter;
    })
    .join('');
}

export function isWanted(title: Title) {
  const shape = shapeOf(title);
  // Elsewhere the word says too little: "Most Wanted for PS4", "Kittens looking for a basket". A question is a seller's.
  const asks = /^[WS]|W$|NW|N[^,]*W,|^x+Sx*N/.test(shape) && !title.text.endsWith('?');
  const clauses = shape
    .replaceAll('x', '')
    // "A flat for a quiet tenant" is a flat, and "a tenant for a bright, quiet flat" a tenant.
    .replace(/(NW?)P+T/g, '$1')
    .replace(/P,*N/g, '')
    // "Wanted: lodger" is one clause.
    .replace(/^([WS]),+|,+(W)$/g, '$1$2')
    .split(',');
  return asks && !clauses.some((clause) => /[WS]/.test(clause) && clause.includes('T'));
}
