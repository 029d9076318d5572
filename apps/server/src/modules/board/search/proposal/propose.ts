// From a seller's one line to the fields of an ad, for the seller to confirm.
import { FIRST_VEHICLE_YEAR, SELLER_TYPE, type Attribute } from '@city-guide/contract/board/catalogue';
import { spellingKey } from '@city-guide/contract/board/makes';
import type { Proposal } from '@city-guide/contract/board/posting-help';
import {
  attributesWithin,
  isRange,
  KINDS,
  kindsWithin,
  parameterOf,
  type AttributeValue,
  type AttributeValues,
} from '@city-guide/contract/board/scope';
import type { City } from '@city-guide/contract/common/city';
import { rounded } from '@city-guide/contract/common/typed-number';
import type { BoardView } from '../live/board-view';
import { tagOf } from '../reader/criteria';
import { isWanted } from './intent';
import { priceIn } from './price';
import { readTitle, runsOf, voteByTitles, type Part, type Title } from './title';
import { namedSubcategory, vehicleIn } from './vehicle';

const LEAST_TURNOUT = 0.5;
const OUTWEIGHING_VOTES = 3;
const SURELY_USED_KM = 10_000;
/** "MOT new until 03/2018" has this many parts before its year. */
const INSPECTION_REACH = 4;

type Placing = Pick<Proposal, 'category' | 'subcategory'> & { known?: AttributeValues };

/** Where the ad belongs. The surer signs come first. */
function placeOf(title: Title): Placing | undefined {
  const { thing, says, states, offers } = title;
  const named = (category?: string) =>
    kindsWithin({ category }).find(({ subcategory }) => says('subcategory', subcategory));
  const vehicle = vehicleIn(title);
  const asVehicle: Placing | undefined = vehicle && {
    category: 'transport',
    subcategory: vehicle.subcategory,
    known: { make: vehicle.make, model: vehicle.model },
  };
  const isHome =
    states('rooms') ||
    (named('real-estate') &&
      (states('area') || says('deal', 'rent-month') || !(thing ?? vehicle?.isMakeNamed)));
  if (isHome) return named('real-estate') ?? { category: 'real-estate', subcategory: 'flats' };
  if (vehicle?.isMakeNamed) return asVehicle;
  const described = named('services') ?? asVehicle;
  if (described) return described;
  const { winner, votes, turnout } = voteByTitles(
    title,
    offers,
    ({ category, subcategory }) => `${category}/${subcategory}`,
  );
  const voted = turnout >= LEAST_TURNOUT ? winner : undefined;
  // A flat's or a car's title may mention a thing, so several votes outweigh it.
  if (voted && votes >= OUTWEIGHING_VOTES && voted.subcategory !== thing?.value.subcategory) return voted;
  if (thing) return { ...thing.value, known: { type: thing.value.type } };
  const ofShape = namedSubcategory(title);
  return KINDS.find(({ subcategory }) => subcategory === ofShape) ?? voted ?? named('goods');
}

/** The one value that the title gives. Two different ones give none. */
const theOnly = <Value>(values: Value[]) => (new Set(values).size === 1 ? values[0] : undefined);

/** The reader widens "150 hp" on both sides, and takes "90 000 km" as a most. Other limits state no number. */
function numberIn({ meanings, limit, words }: Part, name: string) {
  const span = meanings.find((meaning) => 'range' in meaning && meaning.range === name);
  if (!span || !('range' in span) || span.max === undefined) return [];
  if (!limit) return rounded(((span.min ?? span.max) + span.max) / 2, 2);
  return span.min === undefined && /^\d/.test(words) ? span.max : [];
}

function numberOf(parts: Part[], attribute: Attribute, siblings: string[], currentYear: number) {
  const isOfInspection = ({ words }: Part, at: number) => {
    const before = parts.slice(Math.max(0, at - INSPECTION_REACH), at);
    const followsMonth = /^0\d$/.test(before.at(-1)?.words ?? '');
    return (
      /^\d+$/.test(words) && (followsMonth || before.some(({ ranges }) => ranges.includes('inspectionUntil')))
    );
  };
  // "18 t" may be a truck's payload or its gross weight.
  const isClear = ({ ranges }: Part) => ranges.filter((name) => siblings.includes(name)).length === 1;
  const value = theOnly(
    parts.flatMap((part, at) =>
      isClear(part) && !isOfInspection(part, at) ? numberIn(part, parameterOf(attribute)) : [],
    ),
  );
  const { min, max } = 'max' in attribute ? attribute : { min: FIRST_VEHICLE_YEAR, max: currentYear };
  const decimals = 'decimals' in attribute ? attribute.decimals : 0;
  return value !== undefined && value >= min && value <= max && value === rounded(value, decimals)
    ? value
    : undefined;
}

/** One of the city's list, or without a list one that other ads have. */
function districtOf(title: Title, { districts }: City) {
  const known =
    districts ??
    title.index
      .groups('district')
      .count(title.offers)
      .flatMap(([{ choices }]) => choices.map(({ value }) => value));
  const byKey = new Map(known.map((district) => [spellingKey(district), district]));
  return runsOf(title)
    .map(({ words }) => byKey.get(spellingKey(words)))
    .find(Boolean);
}

function wordsOf({ parts }: Title, attribute: Attribute): AttributeValue | undefined {
  const name = parameterOf(attribute);
  if (!('options' in attribute))
    return parts.find(({ tags }) => tags[0]?.startsWith(`${name}:`))?.words.replace(/^\p{L}+[ .:]*/u, '');
  const options = parts.flatMap(
    ({ tags, start }) =>
      // "New tyres" and "as new" do not make the thing new.
      attribute.options.find(
        (option) => tags.includes(tagOf(name, option)) && (option !== 'new' || start === 0),
      ) ?? [],
  );
  if (attribute.type === 'choice') return theOnly(options);
  return options.length > 0 ? attribute.options.filter((option) => options.includes(option)) : undefined;
}

function describe(board: BoardView, city: City, typed: string): Proposal {
  const title = readTitle(board, typed);
  const { category, subcategory, known = {} } = placeOf(title) ?? {};
  const proposal: Proposal = { ...(isWanted(title) && { intent: 'wanted' }), category, subcategory };
  const attributes = category
    ? attributesWithin({ category, subcategory }).filter(({ only }) => subcategory ?? !only)
    : [];
  const names = attributes.map(parameterOf);

  function valueOf(attribute: Attribute) {
    if (attribute.type === 'district') return districtOf(title, city);
    if (isRange(attribute))
      return numberOf(
        title.parts.filter(({ words }) => words !== known.model),
        attribute,
        names,
        board.now.getUTCFullYear(),
      );
    return attribute.inVehicle || attribute === SELLER_TYPE ? undefined : wordsOf(title, attribute);
  }

  for (const attribute of attributes) {
    const value = known[attribute.key] ?? valueOf(attribute);
    if (value !== undefined)
      (proposal[attribute.inVehicle ? 'vehicle' : 'attributes'] ??= {})[attribute.key] = value;
  }
  if (Number(proposal.vehicle?.mileageKm) >= SURELY_USED_KM)
    proposal.attributes = { condition: 'used', ...proposal.attributes };
  return proposal;
}

export function propose(board: BoardView, city: City, typed: string): Proposal {
  const stated = priceIn(typed, board.index.lexicon, city);
  if (!stated) return describe(board, city, typed);
  const { isMonthly, ...price } = stated;
  if (!isMonthly) return { ...describe(board, city, price.title), ...price };
  // "A month" tells a home's deal. For anything else it is an instalment or a fee, and no price.
  const proposal = describe(board, city, typed);
  return proposal.category === 'real-estate'
    ? { ...proposal, ...price, attributes: { ...proposal.attributes, deal: 'rent-month' } }
    : proposal;
}
