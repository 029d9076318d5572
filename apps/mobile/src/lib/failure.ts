import type { FieldFault, ProblemBody } from '@city-guide/contract/common/problem';
import { isAxiosError } from 'axios';

import { i18n } from './i18n';

/** Why a call failed. Status 0 means that no answer came. */
export type Failure = {
  status: number;
  code: string;
  message: string;
  fields: FieldFault[];
  instance?: string;
  /** A refusal that passes within moments, as a flood's does and a daily limit's does not. */
  isBrief?: boolean;
};

const isFailure = (error: unknown): error is Failure =>
  typeof error === 'object' && error !== null && 'fields' in error;

/** Reads whatever a call, `unwrap()` or a query's `error` gave. */
export function toFailure(error: unknown): Failure {
  if (isFailure(error)) return error;
  const unexpected = { status: 500, code: 'unexpected', message: i18n.t('failure.unexpected'), fields: [] };
  if (!isAxiosError<Partial<ProblemBody & { instance: string }> | null>(error)) return unexpected;
  if (!error.response) {
    return { status: 0, code: 'unreachable', message: i18n.t('failure.unreachable'), fields: [] };
  }
  const { status, data, headers } = error.response;
  return {
    status,
    code: data?.code ?? unexpected.code,
    message: data?.detail ?? data?.title ?? unexpected.message,
    fields: data?.errors ?? [],
    instance: data?.instance,
    isBrief: 'retry-after' in headers,
  };
}

/** For something that a look-up did not find. */
export const goneFailure = (): Failure => ({
  status: 404,
  code: 'not-found',
  message: i18n.t('failure.deleted'),
  fields: [],
});

/** No answer came, or the server is at fault. A write may have arrived all the same. */
export function isOutage(error: unknown) {
  if (!error) return false;
  const { status } = toFailure(error);
  return status === 0 || status >= 500;
}

/** Whether the same request may succeed in a moment: after an outage, or a flood of requests. */
export const isWorthRetrying = (error: unknown) =>
  Boolean(error) && (isOutage(error) || toFailure(error).isBrief === true);

/** Whether a read was refused for good. Its saved data is then hidden, which a passing failure leaves on screen. */
export const isRefusal = (error: unknown) => Boolean(error) && !isWorthRetrying(error);
