// All that the rest of the server may use of the search. Nothing else knows how it stores what it finds.
export { addListings, forgetUnusedSpellings, rebuildListingsIfStale, relist, unlist } from './indexing';
export { countNewListings } from './list';
export { listedAdIds, similarPrices } from './look-ups';
export { listingRoutes } from './routes';
export { filtersSchemaOf } from './selection';
export { similarCards } from './similar';
