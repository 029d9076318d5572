export const posts = {
  status: {
    draft: 'Entwurf',
    pending: 'In Prüfung',
    active: 'Online',
    rejected: 'Abgelehnt',
    expired: 'Abgelaufen',
    sold: 'Verkauft',
    found: 'Gefunden',
    closed: 'Beendet',
    hidden: 'Verborgen',
  },
  reportReason: {
    scam: 'Betrug',
    prohibited: 'Verboten',
    offensive: 'Anstößig',
    spam: 'Spam oder doppelt',
    misleading: 'Irreführend',
    other: 'Sonstiges',
  },
};
