export const EVENT_CATEGORIES = ['cinema', 'concert', 'club', 'theatre', 'exhibition'] as const;
export type EventKind = (typeof EVENT_CATEGORIES)[number];

export const BANNER_PLACEMENTS = ['home', 'list', 'detail'] as const;
export type BannerPlacement = (typeof BANNER_PLACEMENTS)[number];

/** The conditions that have an icon and a translation. Any other text is shown as the provider wrote it. */
export const SKY_CONDITIONS = [
  'clear',
  'partly-cloudy',
  'cloudy',
  'fog',
  'rain',
  'thunderstorm',
  'snow',
] as const;
export type SkyCondition = (typeof SKY_CONDITIONS)[number];

export const REVIEW_TARGETS = ['organisation', 'event'] as const;
export type ReviewTarget = { targetType: (typeof REVIEW_TARGETS)[number]; targetId: string };

export const REVIEW_LENGTH = { min: 10, max: 2000 };

export const COMMENT_TARGETS = ['news', 'event', 'report'] as const;
export type CommentTarget = { targetType: (typeof COMMENT_TARGETS)[number]; targetId: string };
