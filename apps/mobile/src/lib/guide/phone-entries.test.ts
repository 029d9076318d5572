import fc from 'fast-check';

import { phoneLines } from './phone-entries';

const dialled = (entry) => phoneLines([entry]).map(({ dial }) => dial);

test.each([
  ['112 or 999', ['112', '999']],
  ['112/999', ['112', '999']],
  ['112 - 999', ['112', '999']],
  ['112 999', ['112', '999']],
  ['110-112', ['110', '112']],
  ['116 111', ['116111']],
  ['131 114', ['131114']],
  ['112 (999)', ['112', '999']],
  ['15 ou 112', ['15', '112']],
  ['01/02/03', ['01', '02', '03']],
  ['116 117', ['116117']],
  ['22 445 50 00, 22 445 50 01', ['224455000', '224455001']],
  ['22 445 50 00/01', ['224455000']],
  ['22 445 50 00 ext. 12', ['224455000,12']],
  ['22 445 50 00, wew. 112', ['224455000,112']],
  ['*9637', ['*9637']],
  ['*100#', ['*100#']],
  ['030/123456 / 030/654321', ['030123456', '030654321']],
  ['+49 (0)30 – 123\u00a0456', ['+4930123456']],
  ['(202) 555-0142 x7', ['2025550142,7']],
  ['8 (017) 123-45-67', ['80171234567']],
  ['0800 111 999 (24/7)', ['0800111999']],
  ['994 24h', ['994']],
  ['01 234 5678 9:00-17:00', ['012345678']],
  ['01 234 5678 (Mon-Fri 8-16)', ['012345678']],
])('%s is dialled as %j', (entry, expected) => {
  expect(dialled(entry)).toEqual(expected);
});

test('each number is shown as it was written, once', () => {
  const lines = phoneLines(['Desk: 22 445 50 00 (ext. 12) or *9637', '*9637']);
  expect(lines.map(({ text }) => text)).toEqual(['22 445 50 00 (ext. 12)', '*9637']);
});

test('numbers are dialled alike alone and in any list', () => {
  const numbers = fc.shuffledSubarray([
    '112',
    '999',
    '116 123',
    '*9637',
    '22 445 50 00',
    '+353 1 234 5678',
    '(020) 7946-0018',
  ]);
  fc.assert(
    fc.property(numbers, fc.constantFrom(', ', ';', ' or ', ' или ', ' / ', '/', ' | '), (list, between) => {
      expect(dialled(list.join(between))).toEqual(list.flatMap(dialled));
    }),
    { seed: 1, numRuns: 300 },
  );
});
