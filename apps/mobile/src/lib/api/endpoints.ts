import type { Page } from '@city-guide/contract/common/paging';
import type {
  EndpointBuilder,
  EndpointDefinitions,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';

import { backend, type SendRequest } from './backend';
import type { Call } from './call';
import { byCursor, type Cursor } from './paging';
import type { TagType } from './tags';

type Path = typeof backend.reducerPath;

type ReadOptions<Reply, Arg> = Pick<
  QueryDefinition<Arg, SendRequest, TagType, Reply, Path>,
  'providesTags' | 'onQueryStarted' | 'keepUnusedDataFor'
>;

type ListOptions<Reply, Arg> = Pick<
  InfiniteQueryDefinition<Arg, Cursor, SendRequest, TagType, Reply, Path>,
  'providesTags' | 'onQueryStarted'
>;

type WriteOptions<Reply, Arg> = Pick<
  MutationDefinition<Arg, SendRequest, TagType, Reply, Path>,
  'invalidatesTags' | 'onQueryStarted' | 'extraOptions'
>;

const endpointKinds = (build: EndpointBuilder<SendRequest, TagType, Path>) => ({
  read: <Reply, Arg = void>(query: (arg: Arg) => Call<Reply>, options?: NoInfer<ReadOptions<Reply, Arg>>) =>
    build.query<Reply, NoInfer<Arg>>({ query, ...options }),

  list: <Reply extends Page<unknown>, Arg = void>(
    query: (arg: Arg, cursor: Cursor) => Call<Reply>,
    options?: NoInfer<ListOptions<Reply, Arg>>,
  ) => build.infiniteQuery<Reply, NoInfer<Arg>, Cursor>({ ...byCursor(query), ...options }),

  write: <Reply, Arg = void>(query: (arg: Arg) => Call<Reply>, options?: NoInfer<WriteOptions<Reply, Arg>>) =>
    build.mutation<Reply, NoInfer<Arg>>({ query, ...options }),
});

/** The reads that set `keepUnusedDataFor`, and whose replies may therefore be dropped. */
export const TRANSIENT_READS = new Set<string>();

/**
 * Adds endpoints to the one API, each typed by the `call` that it makes. An endpoint's name and argument are
 * the key of its saved replies, so changing either loses what was readable offline.
 */
export const defineEndpoints = <Endpoints extends EndpointDefinitions>(
  define: (kinds: ReturnType<typeof endpointKinds>) => Endpoints,
) =>
  backend.injectEndpoints({
    endpoints(build) {
      const endpoints = define(endpointKinds(build));
      for (const [name, endpoint] of Object.entries(endpoints))
        if ('keepUnusedDataFor' in endpoint) TRANSIENT_READS.add(name);
      return endpoints;
    },
  });
