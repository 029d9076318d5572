// All that the rest of the server may use of the search. Nothing else knows how it holds what it finds.
export { similarPrices } from './proposal/asking-prices';
export { forgetOldChanges } from './live/change-log';
export { loadIndex } from './live/follower';
export { countNewAds, listedAdIds, similarCards } from './finding/look-ups';
export { searchRoutes } from './routes';
