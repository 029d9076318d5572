import type { OrganisationSummary, PlaceFilter, PlacePin } from '@city-guide/contract/guide/directory';
import type { GeoPoint } from '@city-guide/contract/guide/distance';

export type PlaceMapInput = {
  filter: PlaceFilter;
  /** The places that the list has loaded. The map opens around them, and shows them while offline. */
  listed: OrganisationSummary[];
  here?: GeoPoint;
  /** For places so close together that no zoom parts them. */
  onStack: (pin: PlacePin) => void;
};
