import { fieldFaultsOf, type FieldFault } from '@city-guide/contract/common/problem';
import type { refusals } from '@city-guide/contract/texts/en/server/refusals';
import type { z } from 'zod';
import { say } from './texts';

/** A refusal. The message is shown to the user as it is. */
export class Problem extends Error {
  instance?: string;
  /** Further members of the reply's body. */
  extensions?: object;
  /** For a refusal that passes within moments. */
  retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly errors?: FieldFault[],
  ) {
    super(message);
  }
}

type Counted<Key> = Key extends `${infer Name}_other` ? Name : never;

/** The names of a group of refusals that each have a singular and a plural. */
export type CountedRefusal<Group extends 'limit' | 'allowance'> = Counted<keyof (typeof refusals)[Group]>;

export const notFound = (thing: keyof typeof refusals.notFound) =>
  new Problem(404, 'not-found', say(`refusals:notFound.${thing}`));

/** A member has as many of these as one may keep. */
export const atLimit = (thing: CountedRefusal<'limit'>, count: number) =>
  new Problem(409, `${thing}-limit`, say(`refusals:limit.${thing}`, { count }));

export const illegalMove = (message: string) => new Problem(409, 'illegal-move', message);

export const invalid = (errors: FieldFault[], detail: string = say('refusals:validation')) =>
  new Problem(400, 'validation', detail, errors);

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(fieldFaultsOf(result.error));
  return result.data;
}

/** Stops a command with this message and no stack trace. */
export class OperatorError extends Error {}

/** An error's message and those of its causes, which an operator needs and a user is not shown. */
export const withCauses = ({ message, cause }: Error): string =>
  cause instanceof Error ? `${message}\n  ${withCauses(cause)}` : message;
