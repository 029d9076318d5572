// What other offers ask: for a moderator's flag, and for the seller who is choosing a price.
import type { AdContent } from '@city-guide/contract/board/ad-input';
import type { AdFilters } from '@city-guide/contract/board/filters';
import { canonicalMake } from '@city-guide/contract/board/makes';
import type { PriceGuideQuery } from '@city-guide/contract/board/posting-help';
import type { Context } from '../../../../platform/context';
import { viewBoard, type BoardView } from '../live/board-view';
import { firstSlots } from '../finding/look-ups';
import { readTitle } from './title';

const SAMPLE = 300;
const FEWEST_TO_COMPARE = 5;
const SIMILAR_YEARS = 3;
const SIMILAR_AREA = 1.5;

type Likeness = Omit<Partial<PriceGuideQuery>, 'title'> & Pick<AdFilters, 'q'>;

/** The quartiles of the newest offers that are alike in all that is given, if there are enough. */
function pricesOf(
  board: BoardView,
  { category, subcategory, q, year, area, rooms, except, ...named }: Likeness,
) {
  const ranges = {
    price: { min: 1 },
    ...(year && { year: { min: year - SIMILAR_YEARS, max: year + SIMILAR_YEARS } }),
    ...(area && { area: { min: area / SIMILAR_AREA, max: area * SIMILAR_AREA } }),
    ...(!area && rooms !== undefined && { rooms: { min: rooms - 0.5, max: rooms + 0.5 } }),
  };
  const choices = Object.fromEntries(
    Object.entries(named).flatMap(([name, value]) => (value ? [[name, [value]]] : [])),
  );
  const [column, own] = [board.index.numbers('price'), board.index.slots.slotOf(except ?? '')];
  const prices = firstSlots(board, { category, subcategory, q, ranges, choices }, SAMPLE)
    .filter((slot) => slot !== own)
    .map((slot) => column.at(slot))
    .sort((a, b) => a - b);
  const at = (share: number) => prices[Math.floor(prices.length * share)] ?? 0;
  return prices.length < FEWEST_TO_COMPARE
    ? undefined
    : { count: prices.length, low: at(0.25), median: at(0.5), high: at(0.75) };
}

/** Of the same subcategory and deal, and of about the ad's year or area. */
export const similarPrices = (
  context: Context,
  except: string,
  { category, subcategory, vehicle, attributes }: AdContent,
) =>
  viewBoard(context, undefined, (board) =>
    pricesOf(board, {
      category,
      subcategory,
      except,
      year: Number(vehicle?.year),
      area: Number(attributes.area),
      deal: attributes.deal?.toString(),
    }),
  );

/** A vehicle is compared with its model, or else its make. Goods and services go by the title, or else the thing that it names. */
export function priceGuide(board: BoardView, { title = '', model, make, ...ad }: PriceGuideQuery) {
  if (ad.category === 'real-estate') return ad.deal ? pricesOf(board, ad) : undefined;
  if (make) {
    const ofMake = { ...ad, make: canonicalMake(make) };
    return pricesOf(board, { ...ofMake, model }) ?? pricesOf(board, ofMake);
  }
  const withWords = (q?: string) => (q ? pricesOf(board, { ...ad, q }) : undefined);
  return withWords(title) ?? withWords(readTitle(board, title).thing?.words);
}
