import { groupDigits, ungroupEdit } from './grouped-digits';

test.each([
  ['en-IE', '40000', '40,000'],
  ['de-DE', '1250000', '1.250.000'],
  ['en-IE', '0', '0'],
  ['en-IE', '', ''],
  ['en-IE', '12,50', '12,50'],
  ['en-IE', '0040000', '0040000'],
  ['en-IE', '12345678901234567891', '12345678901234567891'],
  ['ar-EG', '40000', '40000'],
])('in %s, "%s" shows as "%s"', (locale, typed, shown) => {
  expect(groupDigits(typed, new Intl.NumberFormat(locale).format)).toBe(shown);
});

test.each([
  ['40,00', '4000'],
  ['40,0005', '400005'],
  ['40,000,', '40000,'],
  ['40,000.', '40000.'],
  ['0,000', '0000'],
  ['12,50', '12,50'],
  ['', ''],
])('"40,000" edited to "%s" is "%s"', (edited, value) => {
  expect(ungroupEdit('40,000', edited)).toBe(value);
});
