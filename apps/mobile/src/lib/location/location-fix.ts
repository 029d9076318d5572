import type { GeoPoint } from '@city-guide/contract/guide/distance';

export const FIX_TIMEOUT_MS = 10_000;

export type LocationFix = GeoPoint | 'refused' | 'unavailable';
