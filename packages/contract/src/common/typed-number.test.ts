import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { currencyUnit, KILOMETRES, readNumber } from './typed-number';

const euros = currencyUnit({ currency: 'EUR', locale: 'en-IE' });

describe('readNumber', () => {
  it.each([
    ['600,000', 600000],
    ['150.000', 150000],
    ['155 000', 155000],
    ['155\u202f000', 155000],
    ['4,25,000', 425000],
    ['€9,500', 9500],
    ['9500.00', 9500],
    ['9.500,00 €', 9500],
    ["12'500", 12500],
    ['9500,-', 9500],
    [' 40 euros ', 40],
    ['EUR 12', 12],
    ['١٥٠٠', 1500],
    ['۱٬۵۰۰', 1500],
    ['１，５００', 1500],
    ['१५००', 1500],
    ['0', 0],
    ['0,000', 0],
  ])('reads the price %s', (typed, value) => {
    expect(readNumber(typed, euros)).toEqual({ value });
  });

  it.each([
    ['12,50', /decimals/],
    ['.5', /decimals/],
    [12.5, /decimals/],
    ['15k', /in full/],
    ['1.5 million', /in full/],
    ['ask', /digits/],
    ['10-15', /digits/],
    ['1e5', /digits/],
    ['10²', /digits/],
    ['$900', /another currency/],
    ['900 PLN', /another currency/],
    ['-5', /minus/],
    ['1,2345', /separators/],
    ['0.500', /separators/],
    ['1.000,000', /separators/],
    ['1,000,00', /separators/],
    ['20 15', /separators/],
  ])('names the cause for the price %s', (typed, cause) => {
    expect(readNumber(typed, euros).fault).toMatch(cause);
  });

  it('takes kilometres and refuses miles', () => {
    expect(readNumber('45,000 kms', KILOMETRES)).toEqual({ value: 45000 });
    expect(readNumber('45,000 miles', KILOMETRES).fault).toMatch(/not miles/);
  });

  it("knows another city's currency", () => {
    const zloty = currencyUnit({ currency: 'PLN', locale: 'pl-PL' });
    expect(readNumber('59 900 zł', zloty)).toEqual({ value: 59900 });
    expect(readNumber('€59', zloty).fault).toMatch(/PLN/);
  });

  it.each(['1500 руб.', '1500 рублей', '1 500 ₽', '1500р'])(
    'reads %s only where the city uses roubles',
    (typed) => {
      expect(readNumber(typed, currencyUnit({ currency: 'RUB', locale: 'ru-RU' }))).toEqual({ value: 1500 });
      expect(readNumber(typed, euros).fault).toMatch(/EUR/);
    },
  );

  it('reads back any amount as a locale prints it, and never reads cents as a whole number', () => {
    const locales = fc.constantFrom('en-IE', 'de-DE', 'fr-FR', 'en-IN', 'de-CH', 'pl-PL');
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 999_999_999_999 }),
        fc.nat(99),
        locales,
        (whole, cents, locale) => {
          const print = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format;
          expect(readNumber(print(whole), euros)).toEqual({ value: whole });
          expect(readNumber(print(whole + cents / 100), euros).value).toBe(cents ? undefined : whole);
        },
      ),
      { seed: 1 },
    );
  });
});
