export const ad = {
  save: '{{title}} merken',
  unsave: '{{title}} nicht mehr merken',
  dropped: 'Preis um {{amount}} gesenkt',
  was: 'vorher {{amount}}',
  negotiable: 'verhandelbar',
  share: 'Teilen',
  linkCopied: 'Link kopiert',
  partial: 'Offline – Beschreibung und Telefonnummer werden geladen, sobald Sie wieder online sind.',
  description: 'Beschreibung',
  call: 'Anrufen',
  phoneLimit: {
    member:
      'Die Nummer ist verborgen, weil Sie in einer Stunde {{max}} Anzeigen geöffnet haben. Versuchen Sie es später noch einmal.',
    address:
      'Die Nummer ist verborgen, weil aus Ihrem Netz in einer Stunde {{max}} Anzeigen geöffnet wurden. Melden Sie sich an oder versuchen Sie es später.',
  },
  report: 'Anzeige melden',
  similar: 'Ähnliche Anzeigen',
  untitled: 'Anzeige ohne Titel',
  notes: {
    draft: 'Dies ist ein Entwurf. Nur Sie können ihn sehen.',
    pending: 'Die Moderation prüft diese Anzeige. Bis dahin können nur Sie sie sehen.',
    rejected: 'Diese Anzeige wurde abgelehnt. Nur Sie können sie sehen.',
    expired: 'Diese Anzeige ist abgelaufen.',
    sold: 'Schon verkauft.',
  },
  seller: {
    title: 'Anbieter',
    report: 'Melden oder blockieren',
    blocked: 'Sie haben diesen Anbieter blockiert',
    blockedHint: 'Seine Anzeigen, Kommentare und Bewertungen sind für Sie verborgen.',
    unblock: 'Blockierung aufheben',
    since: 'Mitglied seit {{date}}',
    otherAds: 'Alle Anzeigen',
    empty: 'Dieser Anbieter hat gerade keine Anzeigen',
  },
};
