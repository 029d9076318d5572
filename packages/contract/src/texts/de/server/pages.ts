export const pages = {
  noScript: 'Schalten Sie JavaScript ein, um diese Website zu nutzen.',
  error: {
    notFound: 'Nicht gefunden',
    failed: 'Das hat nicht geklappt',
    back: 'Zurück',
    crossSite: 'Dieses Formular wurde von einer anderen Website gesendet, deshalb ist nichts geschehen.',
  },
  terms: {
    title: 'Bedingungen und Datenschutz',
    deleteAccount: 'Konto löschen',
    text: `# Was Sie veröffentlichen dürfen
Veröffentlichen Sie nur, was wahr und rechtmäßig ist und was Sie anbieten dürfen. Betrug, gestohlene oder verbotene Waren, Belästigung, Hass, sexuelle Inhalte und Spam werden nicht geduldet.

# Moderation
Anzeigen und Stellen werden geprüft, bevor sie erscheinen. Die Moderation kann jeden Beitrag ablehnen oder entfernen und ein Konto sperren, das gegen diese Bedingungen verstößt. Sie können jeden Beitrag melden und jedes Mitglied blockieren.

# Geschäfte und Tickets
Ein Geschäft kommt zwischen Käufer und Verkäufer zustande; dieser Stadtführer ist daran nicht beteiligt und wickelt keine Zahlungen ab. Kinotickets verkauft das Kino zu seinen eigenen Bedingungen.

# Ihre Daten
Der Stadtführer speichert Ihren Namen, Ihre E-Mail-Adresse, Beiträge, Fotos, Gemerktes und Ticketbestellungen. Ihr Name und Ihre Beiträge sind öffentlich, ebenso die Telefonnummer einer laufenden Anzeige oder Stelle. Ein Bewerberprofil und seine Telefonnummer kann jedes Mitglied lesen, das sein Konto als Arbeitgeber kennzeichnet.

Ihre E-Mail-Adresse dient der Anmeldung, und nur die Moderation sieht sie. Ihr Standort dient dazu, Orte nach Entfernung zu sortieren, und wird nicht gespeichert.

# Ihr Konto löschen
Sie können Ihr Konto in der App unter „Mehr“ oder auf dieser Website löschen. Damit wird all das sofort entfernt.

Eine Sperre bleibt auch nach dem Löschen des Kontos bestehen. Der Stadtführer behält dann einen mit einem Schlüssel gebildeten Hashwert der E-Mail-Adresse und, verschlüsselt, den Grund der Sperre, damit auch ein neues Konto mit dieser Adresse gesperrt ist. Er behält außerdem solche Hashwerte der Telefonnummern eines gesperrten Mitglieds sowie der Telefonnummer und des Textes eines entfernten Beitrags, um die Moderation darauf hinzuweisen, wenn sie wiederkehren. Ein solcher Hashwert erkennt eine erneute Eingabe wieder, enthält aber weder die Adresse noch die Nummer oder den Text selbst.`,
  },
  contact: {
    title: 'Kontakt',
    none: 'Der Betreiber dieses Stadtführers hat noch keinen Kontakt veröffentlicht.',
    reportHint: 'Um die Moderation auf einen Beitrag hinzuweisen, wählen Sie beim Beitrag selbst „Melden“.',
    write: 'Schreiben Sie an {{email}}.',
  },
  ticketReturn: {
    title: 'Zurück zur App',
    lead: 'Schließen Sie dieses Fenster. Die App zeigt Ihre Bestellung, sobald das Kino sie bestätigt.',
  },
};
