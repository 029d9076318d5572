import { expect, it } from 'vitest';
import { createSearchLanguage } from './language';
import { matchesOf, storedTerms } from './text-vector';

it.each([
  ['en-IE', 'lorry', 'lorries'],
  ['en-IE', 'minibus', 'minibuses'],
  ['de-DE', 'Haus', 'Häuser'],
  ['es-ES', 'camión', 'camiones'],
  ['fr-FR', 'cheval', 'chevaux'],
  ['it-IT', 'appartamento', 'appartamenti'],
  ['ru-RU', 'самосвал', 'самосвалы'],
  ['uk-UA', 'квартира', 'квартири'],
  ['pl-PL', 'samochód', 'samochody'],
  ['pl-PL', 'wywrotka', 'wywrotki'],
])('in %s, %s and %s find each other', (locale, ...forms) => {
  const language = createSearchLanguage(locale);
  for (const [written, asked] of [forms, forms.toReversed()]) {
    const [{ terms }] = matchesOf(language, asked);
    expect(storedTerms(language, written).filter((term) => terms.includes(term))).not.toEqual([]);
  }
});
