import type { Page } from '@city-guide/contract/common/paging';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { create, type AxiosRequestConfig } from 'axios';

import { toFailure, type Failure } from '../failure';
import { serverUrl } from '../server-url';
import { askToSignIn } from '../session/prompt';
import { sessionEnded, sessionSlice, type SessionState } from '../session/slice';

const TIMEOUT_MS = 10_000;

const http = create({
  baseURL: serverUrl('/api/v1'),
  timeout: TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

const sendRequest: BaseQueryFn<
  string | AxiosRequestConfig,
  unknown,
  Failure,
  { anonymous?: boolean }
> = async (request, { getState, dispatch, signal, type }, options) => {
  const config = typeof request === 'string' ? { url: request } : request;
  const currentToken = () => sessionSlice.selectSlice(getState() as { session: SessionState }).token;

  async function attempt() {
    const token = currentToken();
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      return { data: (await http.request<unknown>({ ...config, headers, signal })).data };
    } catch (error) {
      return { error: toFailure(error) };
    }
  }

  const sentWith = currentToken();
  const result = await attempt();
  if (result.error?.status !== 401 || options?.anonymous) return result;
  // A late refusal of a token that has since been replaced or dropped is no reason to ask again.
  if (currentToken() !== sentWith) return attempt();
  if (!sentWith && type === 'query') return result;
  if (await askToSignIn()) return attempt();
  if (currentToken()) dispatch(sessionEnded('expired'));
  return result;
};

/** The one API. Each page's `services/` injects its own endpoints and tag types. */
export const backend = createApi({
  reducerPath: 'backend',
  baseQuery: sendRequest,
  // An entry that left memory would leave storage too. The cap in store/saved-cache.ts bounds what is kept.
  keepUnusedDataFor: Infinity,
  tagTypes: ['Me', 'Blocks'],
  endpoints: () => ({}),
});

/** `infiniteQueryOptions` for any list that answers `{items, nextCursor}`. Opening or pulling it asks for one page. */
export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
  refetchCachedPages: false,
};

/** For a short list whose rows are changed in place: the refresh after a change keeps every page. */
export const ownListPaging = { ...cursorPaging, refetchCachedPages: true };

export const pageItems = <Item>(data: { pages: { items: Item[] }[] }) =>
  data.pages.flatMap((page) => page.items);
