import { expect, it } from 'vitest';
import { z } from 'zod';
import { blankable, textField, numberField } from './fields';
import { foldedWords } from './fold';
import { readPhone } from './phone';

it('counts Unicode characters after trimming', () => {
  const title = textField({ min: 5, max: 6 });
  expect(title.parse('  🚚🚚🚚🚚🚚🚚 ')).toBe('🚚🚚🚚🚚🚚🚚');
  expect(title.safeParse(' 🚚🚚🚚  ').error.issues[0].message).toMatch(/at least 5/);
});

it('drops characters that cannot be stored, and keeps line breaks only where they belong', () => {
  expect(textField({ max: 9, multiline: true }).parse('a\0\r\nb\ud83d')).toBe('a\nb');
  expect(textField({ max: 9 }).parse('a\r\nb')).toBe('a b');
});

it('takes zero as a value and a blank as none', () => {
  const mileage = blankable(numberField({ max: 10 }));
  expect(['0', 0, ' ', null].map((typed) => mileage.parse(typed))).toEqual([0, 0, undefined, undefined]);
});

it.each([
  '087 123 4567',
  '(087) 123-4567',
  '00353 87 1234567',
  '\u202a+353 (0)87 123 4567\u202c',
  '(+353) 87 1234567',
])('stores the phone %s as E.164', (typed) =>
  expect(readPhone(typed, 'IE')).toEqual({ value: '+353871234567' }),
);

it.each(['123', 'call me', '087 123 4567 / 087 765 4321', '087 123 4567 ext. 2'])(
  'refuses the phone %s',
  (typed) => {
    expect(readPhone(typed, 'IE').fault).toBeTypeOf('string');
  },
);

it('folds case and accents in any script', () => {
  expect(foldedWords('Škoda ZIŁ-130, FH500 İZMİR Straße ΟΔΌΣ Новый Ёж')).toEqual(
    'skoda zil 130 fh 500 izmir strasse οδοσ новый еж'.split(' '),
  );
});

it.each([
  [z.boolean(), undefined, 'Fill in this field'],
  [z.object({}), null, 'Invalid input: expected object'],
  [z.array(z.int()), 1, 'Invalid input: expected array'],
  [z.string(), 5, 'Enter text'],
  [z.coerce.number(), 'five', 'Enter a number in digits, such as 1500'],
  [z.int(), 1.5, 'Enter a whole number, without decimals'],
  [z.enum(['news', 'event']), 'film', 'Choose one of: news, event'],
  [z.number().min(-90), -91, 'Enter -90 or more'],
  [z.coerce.number().max(90), '91', 'Enter 90 or less'],
  [z.string().min(2), 'a', 'Enter at least 2 characters'],
  [z.string().max(2), 'abc', 'Keep it to 2 characters; this has 3'],
  [z.array(z.int()).min(1), [], 'Choose at least 1'],
  [z.array(z.int()).max(1), [1, 2], 'Choose up to 1'],
  [z.iso.date(), 'soon', 'This value is not valid'],
])('words the fault of a plain zod rule from the catalogue (%#)', (schema, input, message) => {
  expect(schema.safeParse(input).error.issues).toMatchObject([{ message }]);
});
