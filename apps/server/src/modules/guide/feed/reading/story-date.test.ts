import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SAMPLE_CITY } from '../../../../platform/city-settings';
import { storyDateReader } from './story-date';

const read = storyDateReader(SAMPLE_CITY);

test.each([
  ['15 Jul 2026 10:00:00 CEST', '2026-07-15T08:00:00.000Z'],
  ['15 Dec 2026 10:00:00 CET', '2026-12-15T09:00:00.000Z'],
  ['15 Jul 2026 10:00:00 BST', '2026-07-15T09:00:00.000Z'],
  ['15 Jul 2026 10:00:00 MSK', '2026-07-15T07:00:00.000Z'],
  ['15 Jul 2026 10:00:00 IST', '2026-07-15T09:00:00.000Z'],
  ['15 Jul 26 10:00 Z', '2026-07-15T10:00:00.000Z'],
  ['Wed, 15 Jul 2026 10:00:00 UT', '2026-07-15T10:00:00.000Z'],
  ['Wed, 15 Jul 2026 10:00:00 -0500', '2026-07-15T15:00:00.000Z'],
  ['Wed Jul 15 2026 10:00:00 GMT+0200 (Central European Summer Time)', '2026-07-15T08:00:00.000Z'],
  ['Wed Jul 15 10:00:00 CEST 2026', '2026-07-15T08:00:00.000Z'],
  ['July 15th, 2026 at 3:30 pm EDT', '2026-07-15T19:30:00.000Z'],
  ['mar, 15 dic 2026 10:00:00 +0100', '2026-12-15T09:00:00.000Z'],
  ['Di, 03 Mär 2026 10:00:00 +0100', '2026-03-03T09:00:00.000Z'],
  ['Di, 03 Mrz 2026 10:00:00 +0100', '2026-03-03T09:00:00.000Z'],
  ['mer., 15 juil. 2026 10:00:00 +0200', '2026-07-15T08:00:00.000Z'],
  ['wt., 15 gru 2026 10:00:00 +0100', '2026-12-15T09:00:00.000Z'],
  ['Вт, 15 декабря 2026 г., 10:00 +0300', '2026-12-15T07:00:00.000Z'],
  ['2026-12-15T10:00:00.250+01:00', '2026-12-15T09:00:00.250Z'],
  ['2026-12-15T10:00:00-05:00', '2026-12-15T15:00:00.000Z'],
  ['2026-12-15T10:00:00.123456789Z', '2026-12-15T10:00:00.123Z'],
  ['2026-12-15 10:00:00 -03:30', '2026-12-15T13:30:00.000Z'],
  ['2026-12-15 10:00:00-05', '2026-12-15T15:00:00.000Z'],
  ['Tue, 15 Dec 2026 10:00:00', '2026-12-15T10:00:00.000'],
  ['15 de dezembro de 2026', '2026-12-15T00:00:00.000'],
  ['03.12.2026 10:00', '2026-12-03T10:00:00.000'],
  ['15. Juli 2026, 10.30 Uhr', '2026-07-15T10:30:00.000'],
  ['15 juillet 2026 à 10h30', '2026-07-15T10:30:00.000'],
  ['15/12/2026 10:00', '2026-12-15T10:00:00.000'],
  ['Tue, 12/15/2026 - 10:00', '2026-12-15T10:00:00.000'],
  ['02/02/2026', '2026-02-02T00:00:00.000'],
  ['2026-12-15', '2026-12-15T00:00:00.000'],
  ['01/02/2026', undefined],
  ['03.13.2026', undefined],
  ['31 Feb 2026 10:00:00 GMT', undefined],
  ['yesterday', undefined],
])('%s is %s', (written, expected) => {
  expect(read(written)).toBe(expected);
});

test("a month that languages disagree on is read only in the feed's or the city's", () => {
  const written = '15 lip 2026 10:00';
  expect(
    [read, storyDateReader(SAMPLE_CITY, 'hr-HR'), storyDateReader({ ...SAMPLE_CITY, locale: 'pl-PL' })].map(
      (each) => each(written)?.slice(0, 7),
    ),
  ).toEqual([undefined, '2026-06', '2026-07']);
});

test('any moment is read back from both standard forms, at any offset, with or without seconds', () => {
  const offsets = fc.constantFrom('+00:00', '-00:00', '+05:45', '+13:00', '-03:30', '-08:00', '-11:00');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e9 }), offsets, (seconds, offset) => {
      const wall = new Date(seconds * 1000);
      const iso = wall.toISOString().replace('.000Z', offset);
      const rfc = wall.toUTCString().replace('GMT', offset.replace(':', ''));
      const short = [iso, rfc].map((text) => text.replace(/(?<=\d\d:\d\d):\d\d/, ''));
      for (const forms of [[iso, rfc], short])
        expect(forms.map(read)).toEqual(Array(2).fill(new Date(forms[0]).toISOString()));
    }),
    { seed: 1, numRuns: 500 },
  );
});
