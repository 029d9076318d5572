// What the board's pages share. It has no route of its own.
export { hasAmount, kindOf, toAdInput } from './business/draft-input';
export {
  type Draft,
  type DraftPhoto,
  type DraftValues,
  dropDraft,
  keepDraft,
  keptDrafts,
  updateDraft,
  useDraftPhotoSweep,
} from './business/drafts';
export { describeSearch, filterChips, scopeLabel, scopePath } from './business/search-chips';
export {
  parseSearch,
  scopeOf,
  type Search,
  SEARCH_PARAMETERS,
  searchFromRoute,
  toQuery,
  withScope,
} from './business/search';
export { isUnsent, saveToAccount, sendDraft } from './business/send-draft';
export { usePriceText } from './business/usePriceText';
export { AdListCard, AdSummary } from './components/AdListCard';
export { SaveHeart } from './components/SaveHeart';
export { adsApi } from './services/ads';
export { ownAdsApi } from './services/own-ads';
export { photoShelf } from './services/photo-shelf';
export { savedApi } from './services/saved';
