export const saved = {
  title: 'Gemerkt',
  tabs: { ads: 'Anzeigen', searches: 'Suchen', places: 'Orte' },
  browse: 'Anzeigen ansehen',
  noAds: 'Noch keine gemerkten Anzeigen',
  noAdsHint: 'Tippen Sie bei einer Anzeige auf das Herz, um sie sich zu merken.',
  gone: '„{{title}}“ wurde aus den Anzeigen entfernt.',
  sellerLeft: 'Eine Anzeige wurde entfernt, weil ihr Anbieter sein Konto gelöscht hat.',
  noSearches: 'Noch keine gespeicherten Suchen',
  noSearchesHint: 'Speichern Sie eine Suche, und wir zählen ihre neuen Treffer.',
  new: '{{count}} neu',
  delete: 'Suche {{name}} löschen',
  deleted: 'Suche gelöscht',
};
