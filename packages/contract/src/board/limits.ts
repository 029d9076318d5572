export const BOARD_LIMITS = {
  /** Active plus pending ads of one member. */
  places: 20,
  submissionsPerDay: 60,
  drafts: 50,
  savedSearches: 50,
  savedAds: 1000,
  /** Different ads whose phone one member, or one address, is given. */
  phonesPerHour: 300,
  titleMin: 5,
  titleMax: 80,
  descriptionMax: 3000,
  attributeTextMax: 60,
  reasonMax: 1000,
  queryMax: 200,
  queryWords: 24,
  valuesPerFilter: 50,
  activeDays: 30,
  /** An active ad can be renewed in its last days. */
  renewalDays: 7,
  reminderDays: 3,
  /** How long an earlier price counts toward "was". */
  priceMemoryDays: 30,
} as const;

export const PHOTO_LIMITS = {
  perAd: 10,
  longEdge: 1600,
  bytes: 5 * 1024 * 1024,
  pixels: 50_000_000,
  uploadsPerDay: 1000,
  /** How long an upload is kept before an ad uses it. */
  graceDays: 7,
} as const;
