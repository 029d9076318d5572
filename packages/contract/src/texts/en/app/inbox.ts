export const inbox = {
  title: 'Inbox',
  channel: 'Your ads and searches',
  new: 'New',
  empty: 'Nothing here yet',
  emptyHint: 'News of your ads and saved searches will come here.',
  kinds: {
    approved: 'Approved and live',
    rejected: 'Rejected',
    'edit-approved': 'Your change is live',
    'edit-rejected': 'Your change was rejected',
    'taken-down': 'Taken down',
    expiring: 'About to expire',
    expired: 'Expired',
  },
  matches_one: '{{count}} new match',
  matches_other: '{{count}} new matches',
} as const;
