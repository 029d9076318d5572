import type { Page } from '@city-guide/contract/common/paging';

import type { Call } from './call';

export type Cursor = string | null;

/** What makes an endpoint follow `nextCursor`. A refresh asks for all its pages, so that the reader keeps their place. */
export const byCursor = <Arg>(toCall: (arg: Arg, cursor: Cursor) => Call) => ({
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (page: Page<unknown>) => page.nextCursor,
  },
  query({ queryArg, pageParam }: { queryArg: Arg; pageParam: Cursor }): Call {
    const request = toCall(queryArg, pageParam);
    return { ...request, params: { ...request.params, cursor: pageParam } };
  },
});

/** The rows of all pages, each once: a change between two pages may shift a row into both. */
export const pageItems = <Item extends { id: string | number }>(data: { pages: { items: Item[] }[] }) => [
  ...new Map(data.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
];
