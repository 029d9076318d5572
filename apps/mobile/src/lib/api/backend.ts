import { SECOND } from '@city-guide/contract/common/durations';
import { ZONE_HEADER } from '@city-guide/contract/common/zone-header';
import { API_PREFIX } from '@city-guide/contract/routes/route';
import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { create } from 'axios';

import { toFailure, type Failure } from '../failure';
import { serverUrl } from '../server-url';
import { askToSignIn } from '../session/prompt';
import { sessionEnded, sessionSlice, type SessionState } from '../session/slice';
import type { Call } from './call';
import { USUAL_MAX_AGE_MS } from './freshness';
import { TAG_TYPES } from './tags';

const TIMEOUT_MS = 10 * SECOND;

const http = create({
  baseURL: serverUrl(API_PREFIX),
  timeout: TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

export const zoneHeard = createAction<string>('backend/zoneHeard');

/** An `anonymous` call that is refused with 401 neither asks to sign in nor is repeated. */
export type SendRequest = BaseQueryFn<Call, unknown, Failure, { anonymous?: boolean }>;

const sendRequest: SendRequest = async (config, { getState, dispatch, signal, type }, options) => {
  const currentToken = () => sessionSlice.selectSlice(getState() as { session: SessionState }).token;

  async function attempt() {
    const token = currentToken();
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      const reply = await http.request<unknown>({ ...config, headers, signal });
      const zone: unknown = reply.headers[ZONE_HEADER];
      if (typeof zone === 'string') dispatch(zoneHeard(zone));
      return { data: reply.data };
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

/** The one API. Each service adds its endpoints with `defineEndpoints`. */
export const backend = createApi({
  reducerPath: 'backend',
  baseQuery: sendRequest,
  // An entry that left memory would leave storage too. store/cache-rules.ts bounds what is kept.
  keepUnusedDataFor: Infinity,
  // By default it would wait for every call under way, a slow upload included.
  invalidationBehavior: 'immediately',
  // A reply that was outdated while no screen held it counts as older than this.
  refetchOnMountOrArgChange: USUAL_MAX_AGE_MS / SECOND,
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});
