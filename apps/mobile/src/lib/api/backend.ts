import { SECOND } from '@city-guide/contract/common/durations';
import { ZONE_HEADER } from '@city-guide/contract/common/zone-header';
import { API_PREFIX } from '@city-guide/contract/routes/route';
import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { create } from 'axios';

import { toFailure, type Failure } from '../failure';
import { i18n } from '../i18n';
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
  const session = () => sessionSlice.selectSlice(getState() as { session: SessionState });
  const asker = session();
  const isAskerHere = () => !asker.token || session().turn === asker.turn;

  async function attempt() {
    const { token } = session();
    const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...config.headers };
    try {
      const reply = await http.request<unknown>({ ...config, headers, signal });
      const zone: unknown = reply.headers[ZONE_HEADER];
      if (typeof zone === 'string') dispatch(zoneHeard(zone));
      return { data: reply.data };
    } catch (error) {
      const failure = toFailure(error);
      // An earlier try has arrived, although its answer did not.
      return config.method === 'DELETE' && failure.code === 'not-found' ? { data: null } : { error: failure };
    }
  }

  async function signInAgain() {
    // A late refusal of a token that has since been replaced or dropped is no reason to ask again.
    if (session().token !== asker.token) return true;
    if (!asker.token && type === 'query') return false;
    const hasSignedIn = await askToSignIn();
    if (!hasSignedIn && session().token) dispatch(sessionEnded('expired'));
    return hasSignedIn;
  }

  let result = await attempt();
  if (options?.anonymous) return result;
  if (result.error?.status === 401 && (await signInAgain()) && isAskerHere()) result = await attempt();
  // One member's call is never repeated for another, and its answer never reaches them.
  if (isAskerHere()) return result;
  return { error: { status: 401, code: 'sign-in', message: i18n.t('failure.signInEnded'), fields: [] } };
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
