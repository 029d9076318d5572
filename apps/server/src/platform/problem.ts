import { fieldFaultsOf, type FieldFault } from '@city-guide/contract/common/problem';
import type { z } from 'zod';
import { say } from './texts';

/** A refusal. The message is shown to the user as it is. */
export class Problem extends Error {
  instance?: string;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly errors?: FieldFault[],
  ) {
    super(message);
  }
}

export const notFound = (what: string) => new Problem(404, 'not-found', `This ${what} is not available.`);

export const invalid = (errors: FieldFault[]) =>
  new Problem(400, 'validation', say('refusals:validation'), errors);

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(fieldFaultsOf(result.error));
  return result.data;
}

/** Stops a command with this message and no stack trace. */
export class OperatorError extends Error {}
