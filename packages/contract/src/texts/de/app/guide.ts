export const guide = {
  home: {
    sample: 'Dies ist eine Beispielstadt. Nachrichten, Orte und Termine sind erfunden.',
    today: 'Heute in der Stadt',
    savedDay: 'Termine am {{date}}',
    noEvents: 'Heute gibt es keine Termine. Unter „Alle“ können Sie einen anderen Tag wählen.',
    news: 'Neueste Nachrichten',
    seeAll: 'Alle: {{section}}',
  },
  banner: { mark: 'Werbung', untitled: 'Mehr erfahren' },
  news: {
    title: 'Nachrichten',
    empty: 'Noch keine Nachrichten',
    emptyHint: 'Zum Aktualisieren nach unten ziehen.',
    story: 'Artikel',
    source: 'Auf der Nachrichtenseite lesen',
  },
  promotions: {
    title: 'Angebote',
    until: 'Bis {{date}}',
    empty: 'Gerade keine Angebote',
    emptyHint: 'Wählen Sie eine andere Kategorie oder schauen Sie in ein paar Tagen wieder vorbei.',
  },
  leisure: { title: 'Freizeit', empty: 'Noch keine Empfehlungen', browse: 'Orte ansehen' },
  reports: {
    title: 'Fotoserien',
    photos_one: '{{count}} Foto',
    photos_other: '{{count}} Fotos',
    empty: 'Noch keine Fotoserien',
    emptyHint: 'Hier erscheinen Bilder von Partys und Veranstaltungen.',
  },
  emergency: {
    title: 'Notrufnummern',
    hint: 'Diese Nummern sind auf dem Gerät gespeichert. Vor einem Anruf fragen wir nach.',
    empty: 'Es sind keine Notrufnummern veröffentlicht',
    emptyHint: 'Wählen Sie im Notfall die Notrufnummer Ihres Landes.',
  },
};
