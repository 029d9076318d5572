import { createFormat } from './city-format';

const tokyo = createFormat({ locale: 'en-GB', timeZone: 'Asia/Tokyo', currency: 'JPY' });

test('days are the city’s, wherever the phone is', () => {
  const now = '2027-01-06T15:30:00Z';
  expect(tokyo.recent('2027-01-06T15:10:00Z', now)).toBe('Today 00:10');
  expect(tokyo.recent('2027-01-06T14:50:00Z', now)).toBe('Yesterday');
  expect(tokyo.recent('2026-12-31T15:00:00Z', now)).toBe('1 Jan');
  expect(tokyo.recent('2026-12-31T14:00:00Z', now)).toBe('31 Dec 2026');
});

test('amounts are written as the city writes them, with cents only where there are some', () => {
  const warsaw = createFormat({ locale: 'pl-PL', currency: 'PLN' });
  expect([warsaw.money(31500), warsaw.money(8.5), warsaw.currencySign]).toEqual([
    '31\u00a0500\u00a0zł',
    '8,50\u00a0zł',
    'zł',
  ]);
});
