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

it('does not take a letter that stands alone for the ending of the word before', () => {
  const language = createSearchLanguage('de-DE');
  const isFoundIn = (text) =>
    matchesOf(language, 'Klasse E Fahrer').every(({ terms }) =>
      storedTerms(language, text).some((term) => terms.includes(term)),
    );
  expect(['Fahrer Klasse E', 'Fahrer Klasse B'].map(isFoundIn)).toEqual([true, false]);
});
