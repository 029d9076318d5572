// All that the rest of the server may use of the search. Nothing else knows how it holds what it finds.
export { similarPrices } from './asking-prices';
export { forgetOldChanges } from './change-log';
export { loadIndex } from './follower';
export { countNewAds, listedAdIds, similarCards } from './look-ups';
export { searchRoutes } from './routes';
