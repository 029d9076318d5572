import { MINUTE, SECOND } from '@city-guide/contract/common/durations';

/** How long an answer counts as fresh, unless its screen says otherwise. */
export const USUAL_MAX_AGE_MS = 15 * MINUTE;

/** A query hook's option: on opening, ask again only for an answer older than that. */
export const IF_STALE = { refetchOnMountOrArgChange: USUAL_MAX_AGE_MS / SECOND };
