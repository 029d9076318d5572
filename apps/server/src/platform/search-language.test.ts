import { expect, it } from 'vitest';
import { createSearchLanguage, searchWords } from './search-language';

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
  const { termsOf, matchesOf } = createSearchLanguage(locale);
  for (const [written, asked] of [forms, forms.toReversed()]) {
    const [{ terms }] = matchesOf(searchWords(asked));
    expect(termsOf(written).filter((term) => terms.includes(term))).not.toEqual([]);
  }
});
