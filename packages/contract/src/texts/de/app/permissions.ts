export const permissions = {
  photos: 'Fotos für Ihre Anzeigen auswählen.',
  camera: 'Fotos für Ihre Anzeigen aufnehmen.',
  location: 'Die Orte in Ihrer Nähe zeigen.',
  motion:
    'Die Bewegungserkennung gehört zum Standortdienst, der Orte in Ihrer Nähe findet. Die App liest weder Ihre Bewegung noch Ihre Aktivität.',
};
