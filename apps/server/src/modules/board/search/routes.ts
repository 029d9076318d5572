import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { priceGuide } from './proposal/asking-prices';
import { viewBoard } from './live/board-view';
import { countsOf } from './finding/counts';
import { pageOf } from './finding/page';
import { propose } from './proposal/propose';
import { rewrite, type Need } from './reader/reading';
import { select, type Selection } from './finding/selection';
import { suggest } from './finding/suggestions';

/** How the words were taken, so that a wrong reading can be seen and undone. */
function readingOf({ query }: Selection) {
  if (!query) return {};
  const { reading, correctedQuery } = query;
  const limited = reading.needs.filter((need) => need.limit);
  const without = (needs: Need[]) =>
    rewrite(
      reading,
      needs.map((need) => [need, '']),
    );
  const limits = limited.flatMap((need) =>
    need.limit ? { ...need.limit, filter: need.limit.range, rest: without([need]) } : [],
  );
  return limits.length > 0
    ? { correctedQuery, limits, queryWithoutLimits: without(limited) }
    : { correctedQuery };
}

export const searchRoutes: Routes = (api, context) => {
  route(api, 'GET /ads', ({ query, member }) =>
    viewBoard(context, member?.id, (board) => {
      const selection = select(board, query);
      return Object.assign(
        pageOf(selection),
        readingOf(selection),
        query.withCounts ? countsOf(selection) : {},
      );
    }),
  );

  route(api, 'GET /ads/facets', ({ query, member }) =>
    viewBoard(context, member?.id, (board) => {
      const selection = select(board, query);
      return { ...countsOf(selection), ...readingOf(selection) };
    }),
  );

  route(api, 'GET /ads/proposal', { access: 'member' }, ({ query: { title = '' } }) =>
    viewBoard(context, undefined, (board) => propose(board, context.settings.city, title)),
  );

  route(api, 'GET /ads/price-guide', { access: 'member' }, ({ query }) =>
    viewBoard(context, undefined, (board) => ({ prices: priceGuide(board, query) })),
  );

  route(api, 'GET /ads/suggestions', ({ query: { q }, member }) =>
    viewBoard(context, member?.id, (board) => ({ items: q ? suggest(board, q) : [] })),
  );
};
