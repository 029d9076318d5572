import { fieldFaultsOf, type ProblemBody } from '@city-guide/contract/common/problem';
import type { FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { invalid, notFound, Problem } from '../problem';
import { say } from '../texts';

type Failure = Error & { code?: string; statusCode?: number };

/** The framework refuses in English, so its refusals are put in our own words. */
function refusalOf({ code }: Failure, status: number): Problem {
  if (status === 404) return notFound('address');
  if (status === 413) return new Problem(status, 'too-large', say('refusals:request.tooLarge'));
  if (status === 415) return new Problem(status, 'unsupported-type', say('refusals:request.unsupportedType'));
  const cause = code === 'FST_ERR_CTP_INVALID_JSON_BODY' ? 'notJson' : 'unreadable';
  return new Problem(status, 'bad-request', say(`refusals:request.${cause}`));
}

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$|No space left/;
const UNREACHABLE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08\w{3}|53300|57\w{3})$|Connection terminated|not queryable|timeout exceeded/;
const FOREIGN_KEY_VIOLATION = '23503';
const UNSTORABLE_TEXT = /^(22021|22P05)$/;

export function toProblem(failure: Failure): Problem {
  if (failure instanceof Problem) return failure;
  const is = (pattern: RegExp) => pattern.test(failure.code ?? '') || pattern.test(failure.message);
  const { statusCode = 500 } = failure;
  if (statusCode < 500) return refusalOf(failure, statusCode);
  if (is(UNSTORABLE_TEXT)) return new Problem(400, 'bad-request', say('refusals:request.nullCharacter'));
  if (failure.code === FOREIGN_KEY_VIOLATION) return new Problem(409, 'gone', say('refusals:request.gone'));
  if (is(DISK_FULL)) return new Problem(507, 'storage-full', say('refusals:server.storageFull'));
  if (is(UNREACHABLE)) return new Problem(503, 'unavailable', say('refusals:server.noDatabase'));
  return new Problem(500, 'internal', say('refusals:server.internal'));
}

export function problemBody({ status, code, message, errors, instance, extensions }: Problem): ProblemBody {
  return {
    ...extensions,
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    errors,
    instance,
  };
}

export function sendProblem(failure: Failure, request: FastifyRequest, reply: FastifyReply) {
  const problem = toProblem(failure);
  if (problem.status >= 500)
    request.log.error({ err: failure }, `${request.method} ${request.routeOptions.url} failed`);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  if (problem.retryAfterSeconds) reply.header('retry-after', problem.retryAfterSeconds);
  return reply
    .code(problem.status)
    .type('application/problem+json')
    .send(JSON.stringify(problemBody(problem)));
}

/** Refuses with every faulty field at once, each under its dotted path. */
export const zodValidator: FastifySchemaCompiler<unknown> = ({ schema, httpPart }) => {
  let compiled: z.ZodType | undefined;
  return (input) => {
    const result = (compiled ??= z.compile(schema as z.ZodType)).safeParse(input);
    if (result.success) return { value: result.data };
    const faults = fieldFaultsOf(result.error);
    // A query has no form to show its faults in, so the sentence itself gives the cause.
    return { error: invalid(faults, httpPart === 'querystring' ? faults[0]?.message : undefined) };
  };
};
