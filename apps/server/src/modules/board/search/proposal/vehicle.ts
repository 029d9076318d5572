// Which vehicle a title names.
import { SUBCATEGORIES } from '@city-guide/contract/board/catalogue';
import { canonicalMake, LISTED_MAKES, subcategoriesOfMake } from '@city-guide/contract/board/makes';
import { attributesWithin } from '@city-guide/contract/board/scope';
import { tagOf } from '../reader/criteria';
import { subcategoryOfSeries } from './series';
import { clearWinner, runsOf, voteByTitles, type Title } from './title';

const MAKE_BY_TAG = new Map(LISTED_MAKES.map((make) => [tagOf('make', make), make]));

/** Makes that are also ordinary words, or the names of other things. */
const DOUBTFUL = /^(?:case|cat|ds|force|indian|krone|linde|man|mb|mg|mini|proton|seat|smart|star|triumph)$/i;

/** No car has these. A weight says less, since "C 220 T" is an estate. */
const TRUCK_FEATURES = ['retarder', 'sleeper-cab', 'tail-lift', 'loader-crane'];

function namedMake({ text, parts }: Title) {
  const named = parts.flatMap((part) => {
    const make = part.tags.map((tag) => MAKE_BY_TAG.get(tag)).find(Boolean);
    // The reader also takes "seats" for SEAT.
    return make && canonicalMake(part.words) === make
      ? { ...part, make, isDoubtful: DOUBTFUL.test(part.words) }
      : [];
  });
  const first = named.find(({ isDoubtful, start }) => !isDoubtful || start === 0) ?? named[0];
  // The model of "Volvo VOLVO FH" follows the repetition.
  const again = named.find(
    ({ make, start }) => make === first?.make && start > first.end && !text.slice(first.end, start).trim(),
  );
  return first && { ...first, end: (again ?? first).end };
}

/** The first model in the title that the board has. Without a make, digits or a letter alone say too little. */
function knownModel(title: Title, { make, end: makeEnd }: { make?: string; end?: number } = {}) {
  const { index, offers, parts } = title;
  const among = make ? index.filter(offers, { tag: tagOf('make', make) }) : offers;
  const isMeantOtherwise = (from: number, to: number) =>
    parts.some(
      ({ start, end, ranges, tags, words }) =>
        start <= from &&
        to <= end &&
        // The 2008 of "Peugeot 2008" is no year, but the 500 of "Fiat 500 $" is a price.
        (from - 1 === makeEnd
          ? ranges.includes('price') && !/\d$/.test(words)
          : ranges.length > 0 || (!make && tags.length > 0)),
    );
  const run = runsOf(title).find(
    ({ words, start, end }) =>
      (make ?? /\p{L}[\p{L}\d]/u.test(words)) &&
      !/\d[.,]\d$/.test(words) &&
      !isMeantOtherwise(start, end) &&
      index.hasTag(among, tagOf('model', words)),
  );
  return (
    run && {
      ...run,
      examples: index.groups('model').count(index.filter(among, { tag: tagOf('model', run.words) })),
    }
  );
}

/** The "IS 200" of a Lexus starts with no filler. */
const CODE = /^\p{Lu}{2,3} ?\d/u;

/** The text from here up to the next thing that the reader understands. A filler of any language starts no name. */
function unreadFrom({ index, text, tokens, parts, found }: Title, from: number) {
  const first = tokens.find(({ start }) => start >= from);
  const isFiller = found(index.lexicon.titles.fillers).some(
    ({ start, words }) => start === first?.start && words.length > 1 && !CODE.test(text.slice(start)),
  );
  const understood = parts.find(
    // The "Max 500" of "F-Max 500" is no limit.
    ({ start, meanings, limit }) =>
      start >= from && meanings.length > 0 && !(limit && /\p{L}-$/u.test(text.slice(0, start))),
  );
  return isFiller ? '' : text.slice(from, understood?.start);
}

const WORD_AND_FIGURE =
  /^[ -]+((?!\d[.,]\d)[\p{L}\d]+(?:-[\p{L}\d]+)?(?: (?:\d\d\.)?\d{3}\p{L}?)?)(?![\p{L}\d])/u;
const FIGURE = /^ ?\d{3}(?![\p{L}\d])/u;

function modelOf(title: Title, known: ReturnType<typeof knownModel>, makeEnd?: number) {
  if (!known) return makeEnd ? WORD_AND_FIGURE.exec(unreadFrom(title, makeEnd))?.[1] : undefined;
  const [figure = ''] = FIGURE.exec(unreadFrom(title, known.end)) ?? [];
  return `${known.examples[0]?.[0].choices[0]?.value ?? known.words}${figure}`;
}

/** The subcategory that the title names, or whose body or type it does. */
export function namedSubcategory({ says, parts }: Title, among: readonly string[] = SUBCATEGORIES.transport) {
  // Cars are called Sport and Touring too, and any vehicle may be a 4x4.
  const shapes = parts.filter(({ words }) => !/^4\s?x\s?4$/i.test(words)).flatMap(({ tags }) => tags);
  const hasShapeOf = (subcategory: string) =>
    attributesWithin({ category: 'transport', subcategory }).some(
      (attribute) =>
        (attribute.isProminent ?? attribute.key === 'wheelFormula') &&
        'options' in attribute &&
        attribute.options.some(
          (option) =>
            !/sport|touring|road|cruiser|box/.test(option) && shapes.includes(tagOf(attribute.key, option)),
        ),
    );
  return among.find((subcategory) => says('subcategory', subcategory)) ?? among.find(hasShapeOf);
}

const hasTruckDetail = ({ says, states }: Title) =>
  states('axles') || TRUCK_FEATURES.some((feature) => says('features', feature));

/** Whether the make or model is only mentioned: "Smart TV", "Polo shirt", "Headlight for a Golf 2015". */
function isAboutOtherThing({ thing, states, parts }: Title, nameStart: number, hasMakeAndModel: boolean) {
  if (!thing || states('mileage', 'engineHours')) return false;
  if (thing.start < nameStart) return true;
  if (thing.value.subcategory === 'vehicle-parts')
    return !states('fuel', 'gearbox', 'inspectionUntil', 'features', 'condition') && parts.length <= 7;
  return !hasMakeAndModel && !states('fuel', 'gearbox', 'body', 'power', 'features', 'operatingWeight');
}

export function vehicleIn(title: Title) {
  const { index, offers, tokens, states } = title;
  const isDescribed =
    states('year', 'mileage', 'engineHours', 'fuel', 'power', 'wheelFormula', 'drive', 'inspectionUntil') ||
    namedSubcategory(title) !== undefined;
  const votedMake = () => voteByTitles(title, offers, ({ make }) => make?.tag).winner?.make?.value;

  const mention = namedMake(title);
  const modelOfMention = mention && knownModel(title, mention);
  const isBelieved =
    mention &&
    (!mention.isDoubtful ||
      modelOfMention ||
      (mention.start === 0 &&
        (isDescribed || /^[A-Z]+$/.test(mention.words) || votedMake() === mention.make)));
  const named = isBelieved ? mention : undefined;
  const known = named ? modelOfMention : knownModel(title);
  const examples = known?.examples ?? [];
  const make = named?.make ?? clearWinner(examples, (group) => group.make?.tag)?.make?.value;
  if (!make || isAboutOtherThing(title, (named ?? known)?.start ?? 0, Boolean(named && known)))
    return undefined;

  const model = modelOf(title, known, named?.end);
  const listed = subcategoriesOfMake(make);
  const ofMake = index.filter(offers, { tag: tagOf('make', make) });
  const subcategory =
    clearWinner(examples, (group) => group.subcategory)?.subcategory ??
    namedSubcategory(title, listed) ??
    subcategoryOfSeries(
      make,
      model,
      tokens.map(({ word }) => word),
    ) ??
    listed.find((each) => each === 'trucks' && hasTruckDetail(title)) ??
    voteByTitles(title, ofMake, (group) => group.subcategory).winner?.subcategory ??
    listed[0];
  return { subcategory, make, model, isMakeNamed: named !== undefined };
}
