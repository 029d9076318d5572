import { SECOND } from '@city-guide/contract/common/durations';
import type { GeoPoint } from '@city-guide/contract/guide/distance';

export const FIX_TIMEOUT_MS = 10 * SECOND;

/** Without `mayAsk` no dialog is shown: closing one counts as a return to the app, which would ask again. */
export type LocateOptions = { mayAsk?: boolean };

export type LocationFix = GeoPoint | 'refused' | 'unavailable';
