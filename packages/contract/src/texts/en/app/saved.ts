export const saved = {
  title: 'Saved',
  tabs: { ads: 'Ads', searches: 'Searches', places: 'Places' },
  browse: 'Browse ads',
  noAds: 'No saved ads yet',
  noAdsHint: 'Tap the heart on an ad to keep it here.',
  gone: '“{{title}}” was removed from the board.',
  sellerLeft: 'An ad was removed when its seller left.',
  noSearches: 'No saved searches yet',
  noSearchesHint: 'Save a search and we’ll count its new matches.',
  new: '{{count}} new',
  delete: 'Delete the search {{name}}',
  deleted: 'Search deleted',
} as const;
