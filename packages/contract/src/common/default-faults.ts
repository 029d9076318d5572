import type { z } from 'zod';
import { say } from '../texts/translator';

function wrongType(expected: string): string {
  if (expected === 'string') return say('faults:notText');
  if (expected === 'number') return say('faults:notNumber');
  if (expected === 'array') return say('faults:notList');
  return say(expected === 'int' ? 'faults:fraction' : 'faults:invalid');
}

function tooSmall(origin: string, min: number): string {
  if (origin === 'string') return say(min > 1 ? 'faults:tooShort' : 'faults:required', { min });
  return say(origin === 'array' ? 'faults:tooFewValues' : 'faults:tooLow', { min });
}

function tooBig(origin: string, max: number, input: unknown): string {
  if (typeof input === 'string') return say('faults:tooLong', { max, length: [...input].length });
  return say(origin === 'array' ? 'faults:tooManyValues' : 'faults:tooHigh', { max });
}

/** The fault of a rule that has no words of its own. Zod's would be in English, and meant for programmers. */
export function defaultFault(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_type' && issue.expected === 'object') return say('faults:notObject');
  if (issue.input == null) return say('faults:required');
  switch (issue.code) {
    case 'invalid_type':
      return wrongType(issue.expected);
    case 'invalid_value':
      return say('faults:choice', { options: issue.values.join(', ') });
    case 'too_small':
      return tooSmall(issue.origin, Number(issue.minimum));
    case 'too_big':
      return tooBig(issue.origin, Number(issue.maximum), issue.input);
    default:
      return say('faults:invalid');
  }
}
