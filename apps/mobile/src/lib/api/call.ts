import type { ParamsOf, ReplyOf, RouteKey, SchemaOf } from '@city-guide/contract/routes/table';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

/** A request. `reply` is never set: it only carries the type of the answer. */
export type Call<Reply = unknown> = AxiosRequestConfig & { reply?: Reply };

/** The board keeps a search as its query string, which is also its address and its key in the cache. */
type QueryOf<Key extends RouteKey> = Key extends 'GET /ads' | 'GET /ads/facets'
  ? string
  : z.input<SchemaOf<Key, 'query'>>;

type IdOf<Key extends RouteKey> = ParamsOf<Key> extends { id: infer Id } ? Id : void;

/** Refused where the route has no such part, and optional where it may be empty. */
type Part<Name extends string, Value> = [Value] extends [void]
  ? Partial<Record<Name, never>>
  : object extends Value
    ? Partial<Record<Name, Value>>
    : Record<Name, Value>;

type InputOf<Key extends RouteKey> = Part<'id', IdOf<Key>> &
  Part<'query', QueryOf<Key>> &
  Part<'headers', z.input<SchemaOf<Key, 'headers'>>> &
  Part<'body', z.input<SchemaOf<Key, 'body'>>>;

type AnyInput = { id?: string; query?: unknown; headers?: Call['headers']; body?: unknown };

/** The request for a route of the contract's table, which gives the types of its input and its reply. */
export function call<Key extends RouteKey>(
  key: Key,
  ...[input]: object extends InputOf<Key> ? [InputOf<Key>?] : [InputOf<Key>]
): Call<ReplyOf<Key>> {
  const { id = '', query, headers, body } = (input ?? {}) as AnyInput;
  const [method, path] = key.replace(':id', encodeURIComponent(id)).split(' ');
  const address = typeof query === 'string' ? { url: `${path}?${query}` } : { url: path, params: query };
  return { method, ...address, headers, data: body };
}
