export const ad = {
  save: 'Save {{title}}',
  unsave: 'Remove {{title}} from saved',
  dropped: 'Price down by {{amount}}',
  was: 'was {{amount}}',
  negotiable: 'negotiable',
  share: 'Share',
  linkCopied: 'Link copied',
  partial: 'Offline — the description and phone will load when you are back online.',
  description: 'Description',
  call: 'Call seller',
  phoneLimit: {
    member: 'The phone is hidden because you have opened {{max}} ads within an hour. Try again later.',
    address:
      'The phone is hidden because {{max}} ads were opened from your network within an hour. Sign in, or try again later.',
  },
  report: 'Report this ad',
  similar: 'Similar ads',
  untitled: 'Untitled ad',
  notes: {
    draft: 'This is a draft. Only you can see it.',
    pending: 'A moderator will check this ad. Until then only you can see it.',
    rejected: 'This ad was rejected. Only you can see it.',
    expired: 'This ad has expired.',
    sold: 'This has been sold.',
  },
  seller: {
    title: 'Seller',
    since: 'Member since {{date}}',
    otherAds: 'See all their ads',
    empty: 'This seller has no ads right now',
  },
} as const;
