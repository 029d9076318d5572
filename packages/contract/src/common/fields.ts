import { z } from 'zod';
import { say } from '../texts/translator';
import { defaultFault } from './default-faults';
import { readNumber, rounded, type NumberUnit, type Reading } from './typed-number';

z.config({ customError: defaultFault });

export const MAX_PRICE = 999_999_999_999;

export const isBlank = (value: unknown) =>
  value == null || (typeof value === 'string' && value.trim() === '');

/** Turns a reading into a zod result: its value, or its fault as an issue on the field. */
export function settle<Value>(reading: Reading<Value>, context: z.RefinementCtx): Value {
  if ('value' in reading) return reading.value;
  context.addIssue({ code: 'custom', message: reading.fault, params: { fix: reading.fix } });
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

/** Without `multiline`, line breaks become spaces. */
export const tidyText = (typed: string, multiline = false) =>
  typed
    .replace(UNSTORABLE, '')
    .replace(multiline ? /\r\n?/g : /[\t\r\n]+/g, multiline ? '\n' : ' ')
    .normalize('NFC')
    .trim();

/** A length counts Unicode characters. */
export function lengthFault(text: string, min: number, max: number): string | undefined {
  const { length } = [...text];
  if (length > max) return say('faults:tooLong', { max, length });
  return length < min ? say(min > 1 ? 'faults:tooShort' : 'faults:required', { min }) : undefined;
}

export function textField({ min = 0, max, multiline }: { min?: number; max: number; multiline?: boolean }) {
  return typedText
    .transform((typed, context) => {
      const text = tidyText(typed, multiline);
      const fault = lengthFault(text, min, max);
      return fault ? settle<string>({ fault }, context) : text;
    })
    .meta({ description: `${min} to ${max} characters` });
}

type NumberRule = { min?: number; max: number; unit?: NumberUnit; decimals?: number; isYear?: boolean };

/** The nearest number that the rule allows. An engine of "1.6" is too small, so it is meant in litres. */
function replacementFor(meant: number, { min = 0, max, unit, decimals }: NumberRule) {
  const factor = meant < min ? (unit?.conversions?.[0]?.factor ?? 1) : 1;
  const value = rounded(meant * factor, decimals);
  if (value < min || value > max) return undefined;
  const label =
    unit && !unit.isCurrency
      ? say('faults:fix.useWithUnit', { value, symbol: unit.label })
      : say('faults:fix.use', { value });
  return { label, value: String(value) };
}

/** A number, sent as one or as typed. Without `decimals` it is whole. */
export function numberField(rule: NumberRule) {
  const { min = 0, max, unit, decimals, isYear } = rule;
  const read = (typed: string | number): Reading<number> => {
    if (isBlank(typed)) return { fault: say('faults:required') };
    const reading = readNumber(typed, unit, decimals);
    if ('value' in reading && reading.value >= min && reading.value <= max) return reading;
    const { fault, meant } =
      'value' in reading
        ? {
            fault: say(isYear ? 'faults:yearOutOfRange' : 'faults:outOfRange', { min, max }),
            meant: reading.value,
          }
        : reading;
    return { fault, fix: meant === undefined ? undefined : replacementFor(meant, rule) };
  };
  return z
    .union([z.number(), z.string()], {
      error: (issue) => say(issue.input == null ? 'faults:required' : 'faults:notNumber'),
    })
    .transform((typed, context) => settle(read(typed), context))
    .meta({ description: `A ${decimals ? 'decimal' : 'whole'} number from ${min} to ${max}, also as typed` });
}
