/** What members and moderators both read about a post of any kind. */
export const posts = {
  status: {
    draft: 'Draft',
    pending: 'Pending review',
    active: 'Active',
    rejected: 'Rejected',
    expired: 'Expired',
    sold: 'Sold',
    found: 'Found',
    closed: 'Closed',
    hidden: 'Hidden',
  },
  reportReason: {
    scam: 'Scam',
    prohibited: 'Prohibited',
    offensive: 'Offensive',
    spam: 'Spam or duplicate',
    misleading: 'Misleading',
    other: 'Something else',
  },
} as const;
