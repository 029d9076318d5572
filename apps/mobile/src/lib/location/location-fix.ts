import { SECOND } from '@city-guide/contract/common/durations';
import type { GeoPoint } from '@city-guide/contract/guide/distance';

export const FIX_TIMEOUT_MS = 10 * SECOND;

export type LocationFix = GeoPoint | 'refused' | 'unavailable';
