test('with no plural rules, as on Hermes, the app still counts', () => {
  delete Intl.PluralRules;
  require('./polyfills');
  const { i18n } = require('../i18n');
  expect(Intl.PluralRules.polyfill).toBe(true);
  expect([1, 2].map((count) => i18n.t('board:count', { count, number: count }))).toEqual(['1 ad', '2 ads']);
  expect([1, 2, 5].map((count) => new Intl.PluralRules('pl-PL').select(count))).toEqual([
    'one',
    'few',
    'many',
  ]);
});
