import { tagOf, type Criterion } from './criteria';
import { metByAll, type Need } from './reading';

/** Whether any ad on the board meets the criterion. */
export type HasAny = (criterion: Criterion) => boolean;

const LONGEST_NAME = 4;

export const fieldOf = ({ meanings: [meaning] }: Need) =>
  meaning && ('tag' in meaning ? meaning.tag.split(':')[0] : 'range' in meaning ? meaning.range : undefined);

export const joined = (parts: Need[], meanings: Criterion[] = [], criterion = metByAll(parts)): Need => ({
  start: parts[0]?.start ?? 0,
  end: parts.at(-1)?.end ?? 0,
  criterion,
  meanings,
  parts,
});

/** The list with each two neighbours as one, where `join` gives one for them. */
export function joinNeighbours(all: Need[], join: (first: Need, second: Need) => Need | false): Need[] {
  return all.reduce((needs: Need[], need) => {
    const last = needs.at(-1);
    const both = last && join(last, need);
    return both ? needs.with(-1, both) : [...needs, need];
  }, []);
}

/** The longest model or district that the needs begin with. */
function nameAtStart(text: string, needs: Need[], hasAny: HasAny): Need | undefined {
  for (let run = needs.slice(0, LONGEST_NAME); run.length > 0; run = run.slice(0, -1)) {
    const words = text.slice(run[0]?.start, run.at(-1)?.end);
    // "2008" stays a year, and the 5 of "No 5" is no Mazda.
    if (run.length === 1 && (run[0]?.meanings.length || /^\d\d?$/.test(words))) break;
    const names = ['model', 'district'].map((name) => ({ tag: tagOf(name, words) })).filter(hasAny);
    if (names.length > 0) return joined(run, names);
  }
  return undefined;
}

/** "A4", "3 Series", "Old Town" and "small van" are several needs each, but one choice. */
export function asChoices(text: string, all: Need[], hasAny: HasAny): Need[] {
  const rest = joinNeighbours(all, (a, b) => a.end === b.start && !a.limit && !b.limit && joined([a, b]));
  const choices: Need[] = [];
  while (rest.length > 0) {
    const name = nameAtStart(text, rest, hasAny);
    const taken = rest.splice(0, name?.parts?.length ?? 1);
    choices.push(...(name ? [name] : taken));
  }
  return joinNeighbours(choices, (a, b) => a.isVague === true && joined([a, b], b.meanings));
}
