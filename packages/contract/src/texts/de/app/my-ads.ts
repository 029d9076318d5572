export const myAds = {
  title: 'Meine Anzeigen',
  places: '{{used}} von {{max}} Plätzen belegt',
  breakdown: '{{active}} online · {{pending}} in Prüfung',
  banned: 'Ihr Konto ist gesperrt, deshalb sieht niemand sonst Ihre Anzeigen: {{reason}}',
  hiddenByBan: 'Wegen der Sperre verborgen',
  groups: { current: 'Aktuell', drafts: 'Entwürfe', ended: 'Beendet' },
  counted: '{{label}} ({{count}})',
  empty: {
    current: 'Sie haben noch keine Anzeigen – geben Sie eine auf',
    drafts: 'Keine Entwürfe. Was Sie beginnen und nicht senden, bleibt hier.',
    ended: 'Verkaufte und abgelaufene Anzeigen bleiben hier.',
  },
  daysLeft_one: 'Online · noch {{count}} Tag',
  daysLeft_other: 'Online · noch {{count}} Tage',
  onDevice: 'Entwurf auf diesem Gerät',
  mayBePosted: 'Vielleicht schon gesendet',
  unsent:
    'Auf diesem Gerät gibt es nicht gespeicherte Änderungen. Bearbeiten Sie die Anzeige, um sie zu speichern oder zu verwerfen.',
  leftover: {
    posted:
      'Dieser Entwurf war schon gesendet. Die Anzeige bleibt; nur die Kopie auf diesem Gerät ist gelöscht.',
    continued:
      'Dieser Entwurf wurde anderswo fortgesetzt. Er bleibt; nur die Kopie auf diesem Gerät ist gelöscht.',
  },
  editPending: 'Ihre Änderung wird geprüft. Die bisherige Fassung bleibt online.',
  editPendingOffBoard: 'Ihre Änderung wird geprüft.',
  editRejected: 'Ihre Änderung wurde abgelehnt: {{reason}}',
  actions: {
    continue: 'Fortsetzen',
    fix: 'Ändern und neu senden',
    renew: 'Verlängern',
    renewAll: {
      current: 'Alle {{count}} fälligen verlängern',
      ended: '{{count}} abgelaufene Anzeigen verlängern',
    },
    discard: 'Änderung verwerfen',
    sold: 'Verkauft',
    found: 'Gefunden',
    edit: 'Bearbeiten',
    copy: 'Ähnliche Anzeige aufgeben',
    delete: 'Löschen',
    more: 'Mehr zu {{title}}',
  },
  renewed: 'Um {{days}} Tage verlängert',
  renewedAll_one: '{{count}} Anzeige um {{days}} Tage verlängert',
  renewedAll_other: '{{count}} Anzeigen um {{days}} Tage verlängert',
  noneToRenew: 'Es gibt nichts mehr zu verlängern.',
  confirm: {
    discard: {
      title: 'Diese Änderung verwerfen?',
      message: '„{{title}}“ bleibt in der freigegebenen Fassung.',
      done: 'Änderung verworfen',
    },
    sold: {
      title: 'Als verkauft markieren?',
      message:
        '„{{title}}“ verschwindet aus den Anzeigen und gibt einen Platz frei. Das lässt sich nicht rückgängig machen.',
      whenExpired:
        '„{{title}}“ kann dann nicht mehr verlängert werden. Das lässt sich nicht rückgängig machen.',
      done: 'Als verkauft markiert',
    },
    found: { title: 'Als gefunden markieren?', done: 'Als gefunden markiert' },
    delete: {
      title: 'Diese Anzeige löschen?',
      message: '„{{title}}“ wird mit allen Fotos endgültig gelöscht.',
      done: 'Anzeige gelöscht',
    },
  },
  sent: {
    title: 'Zur Prüfung gesendet',
    message: 'Sobald die Anzeige online ist, erfahren Sie es im Postfach.',
  },
};
