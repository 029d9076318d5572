import { z } from 'zod';
import { say } from '../texts/translator';
import { defaultFault } from './default-faults';
import { readWholeNumber, type NumberUnit, type Reading } from './whole-number';

z.config({ customError: defaultFault });

export const MAX_PRICE = 999_999_999_999;

export const isBlank = (value: unknown) =>
  value == null || (typeof value === 'string' && value.trim() === '');

/** Turns a reading into a zod result: its value, or its fault as an issue on the field. */
export function settle<Value>(reading: Reading<Value>, context: z.RefinementCtx): Value {
  if ('value' in reading) return reading.value;
  context.addIssue({ code: 'custom', message: reading.fault });
  return z.NEVER;
}

/** Lets a field be left out, null or empty. All three read as `undefined`. */
export function blankable<Field extends z.ZodType>(field: Field) {
  return z.preprocess((value) => (isBlank(value) ? undefined : value), field.optional()).optional();
}

export const typedText = z.string({
  error: (issue) => say(issue.input == null ? 'faults:required' : 'faults:notText'),
});

// Control characters and halves of surrogate pairs cannot be stored; tabs and line breaks stay.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/gu;

/** Trimmed text whose length counts Unicode characters. Without `multiline`, line breaks become spaces. */
export function textField({ min = 0, max, multiline }: { min?: number; max: number; multiline?: boolean }) {
  return typedText
    .transform((typed, context) => {
      const text = typed
        .replace(UNSTORABLE, '')
        .replace(multiline ? /\r\n?/g : /[\t\r\n]+/g, multiline ? '\n' : ' ')
        .normalize('NFC')
        .trim();
      const { length } = [...text];
      if (length > max) return settle<string>({ fault: say('faults:tooLong', { max, length }) }, context);
      if (length >= min) return text;
      return settle<string>(
        { fault: say(min > 1 ? 'faults:tooShort' : 'faults:required', { min }) },
        context,
      );
    })
    .meta({ description: `${min} to ${max} characters` });
}

type NumberRule = { min?: number; max: number; unit?: NumberUnit; isYear?: boolean };

/** A whole number, sent as a number or as typed. */
export function wholeNumberField({ min = 0, max, unit, isYear }: NumberRule) {
  const read = (typed: string | number): Reading<number> => {
    if (isBlank(typed)) return { fault: say('faults:required') };
    const reading = readWholeNumber(typed, unit);
    return 'value' in reading && (reading.value < min || reading.value > max)
      ? { fault: say(isYear ? 'faults:yearOutOfRange' : 'faults:outOfRange', { min, max }) }
      : reading;
  };
  return z
    .union([z.number(), z.string()], {
      error: (issue) => say(issue.input == null ? 'faults:required' : 'faults:notNumber'),
    })
    .transform((typed, context) => settle(read(typed), context))
    .meta({ description: `A whole number from ${min} to ${max}, also as typed` });
}
