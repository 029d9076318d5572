// What other modules ask of the board.
import { NO_FILTERS, type AdFilters } from '@city-guide/contract/board/filters';
import { spellingKey } from '@city-guide/contract/board/makes';
import type { WithAttributes } from '@city-guide/contract/board/scope';
import { INTENTS } from '@city-guide/contract/board/states';
import { adCardSchema } from '@city-guide/contract/board/views';
import type { Context } from '../../../../platform/context';
import type { AdRow } from '../../../../schema/board';
import { viewBoard, type BoardView } from '../live/board-view';
import { sellerTag } from '../memory/ad-index';
import { firstOf } from '../memory/ranking';
import { select } from './selection';

const SIMILAR_SHOWN = 8;
const PRICE_NEIGHBOURS = 80;

export function firstSlots(
  board: BoardView,
  filters: Partial<AdFilters>,
  count: number,
  keyOf?: (slot: number) => number,
) {
  const { matches } = select(board, { ...NO_FILTERS, ...filters });
  return firstOf(board.index, matches, count, { keyOf }).map(({ slot }) => slot);
}

const firstCards = (...[board, ...choice]: Parameters<typeof firstSlots>) =>
  firstSlots(board, ...choice).map((slot) => board.index.cardAt(slot));

/** The newest ads on the board that have these words, wanted ones too. */
export const listedAdIds = (context: Context, q: string, limit: number) =>
  viewBoard(context, undefined, (board) =>
    q ? firstCards(board, { q, intents: INTENTS }, limit).map(({ id }) => id) : [],
  );

const makeOrDeal = ({ vehicle, attributes }: WithAttributes) =>
  spellingKey(String(vehicle?.make ?? attributes.deal));

/** Among the subcategory's nearest ads by price, those of the same make or deal come first. */
export const similarCards = (context: Context, { id, content, price }: AdRow, viewerId: string | undefined) =>
  viewBoard(context, viewerId, (board) => {
    const { category, subcategory } = content;
    const prices = board.index.numbers('price');
    const nearness = (slot: number) => -Math.abs((prices.at(slot) || 0) - (price ?? 0));
    const isAlike = (other: WithAttributes) => Number(makeOrDeal(other) === makeOrDeal(content));
    return (subcategory ? firstCards(board, { category, subcategory }, PRICE_NEIGHBOURS, nearness) : [])
      .filter((card) => card.id !== id)
      .sort((a, b) => isAlike(b) - isAlike(a))
      .slice(0, SIMILAR_SHOWN)
      .map((card) => adCardSchema.parse(card));
  });

/** For each search, how many matching ads of other members were first published after its position and up to `upTo`. */
export const countNewAds = (
  context: Context,
  viewerId: string,
  searches: { filters?: AdFilters; after: number }[],
  upTo: number,
) =>
  viewBoard(context, viewerId, (board) =>
    searches.map(({ filters, after }) => {
      if (!filters || after >= upTo) return 0;
      const isNew = {
        allOf: [{ range: 'firstPosition', min: after + 1, max: upTo }, { not: { tag: sellerTag(viewerId) } }],
      };
      return board.index.filter(select(board, filters).matches, isNew).size();
    }),
  );
