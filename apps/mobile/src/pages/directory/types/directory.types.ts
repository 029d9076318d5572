import type { OrganisationSummary, PlaceFilter, PlacePin } from '@city-guide/contract/guide/directory';

export type PlaceMapInput = {
  filter: PlaceFilter;
  /** The places that the list has loaded. The map opens around them, and shows them while offline. */
  listed: OrganisationSummary[];
  /** For places so close together that no zoom parts them. */
  onStack: (pin: PlacePin) => void;
};
