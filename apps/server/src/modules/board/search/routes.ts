import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { viewBoard } from './board-view';
import { countsOf } from './counts';
import { pageOf } from './page';
import { rewrite } from './reader/read-query';
import { select, type Selection } from './selection';
import { suggest } from './suggestions';

/** How the words were taken, so that a wrong reading can be seen and undone. */
function readingOf({ query }: Selection) {
  const understood = query?.reading.needs.flatMap((need) =>
    need.limit
      ? {
          filter: need.limit.range,
          min: need.limit.min,
          max: need.limit.max,
          rest: rewrite(query.reading, [[need, '']]),
        }
      : [],
  );
  return { correctedQuery: query?.correctedQuery, understood: understood?.length ? understood : undefined };
}

export const searchRoutes: Routes = (api, context) => {
  route(api, 'GET /ads', ({ query, member }) =>
    viewBoard(context, member?.id, (board) => {
      const selection = select(board, query);
      return { ...pageOf(selection), ...readingOf(selection), ...(query.withCounts && countsOf(selection)) };
    }),
  );

  route(api, 'GET /ads/facets', ({ query, member }) =>
    viewBoard(context, member?.id, (board) => {
      const selection = select(board, query);
      return { ...countsOf(selection), ...readingOf(selection) };
    }),
  );

  route(api, 'GET /ads/suggestions', ({ query: { q }, member }) =>
    viewBoard(context, member?.id, (board) => ({ items: q ? suggest(board, q) : [] })),
  );
};
