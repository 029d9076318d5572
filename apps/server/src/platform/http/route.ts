import type { City } from '@city-guide/contract/common/city';
import { idParamsSchema } from '@city-guide/contract/common/paging';
import type { InputSchema, Route } from '@city-guide/contract/routes/route';
import { ROUTES, type ParamsOf, type RouteKey, type SchemaOf } from '@city-guide/contract/routes/table';
import type { FastifyRequest, FastifySchemaCompiler, RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';
import type { App } from '../module';
import { zodValidator } from './errors';
import { KeptItems } from './kept-json';

/** Left out, guests are welcome. A `poster` is a member who is not banned. */
type Access = 'member' | 'poster' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyInstance {
    city: City;
  }
}

type RequestOf<Key extends RouteKey> = FastifyRequest & {
  params: ParamsOf<Key>;
  query: z.output<SchemaOf<Key, 'query'>>;
  headers: z.output<SchemaOf<Key, 'headers'>>;
  body: z.output<SchemaOf<Key, 'body'>>;
};

type OrKept<Reply> =
  | Reply
  | (Reply extends { items: (infer Item)[] } ? Omit<Reply, 'items'> & { items: KeptItems<Item> } : never);

/** A reply as a handler gives it, with its times as `Date`s. A route without one ignores what it is given. */
type AnswerOf<Key extends RouteKey> =
  SchemaOf<Key, 'reply'> extends z.ZodVoid ? unknown : OrKept<z.output<SchemaOf<Key, 'reply'>>>;

type Handler<Key extends RouteKey> = (request: RequestOf<Key>) => AnswerOf<Key> | Promise<AnswerOf<Key>>;

type RouteOptions = Pick<RouteShorthandOptions, 'onRequest' | 'bodyLimit'> & {
  access?: Access;
  consumes?: string[];
  /** The table's schema then only describes the body. */
  checksOwnBody?: true;
};

const allButBody: FastifySchemaCompiler<unknown> = (part) =>
  part.httpPart === 'body' ? () => true : zodValidator(part);

/** Mounts a route of the contract's table, which gives its schemas and its status. */
export function route<Key extends RouteKey>(api: App, key: Key, handle: Handler<Key>): void;
export function route<Key extends RouteKey>(
  api: App,
  key: Key,
  options: RouteOptions,
  handle: Handler<Key>,
): void;
export function route<Key extends RouteKey>(
  api: App,
  key: Key,
  ...rest: [Handler<Key>] | [RouteOptions, Handler<Key>]
) {
  const [{ access, consumes, checksOwnBody, ...options }, handle]: [RouteOptions, Handler<Key>] =
    rest.length === 1 ? [{}, ...rest] : rest;
  const { summary, query, headers, body, reply, creates }: Route = ROUTES[key];
  const [method = '', url = ''] = key.split(' ');
  const status = reply ? (creates ? 201 : 200) : 204;
  const forCity = (input?: InputSchema) => (typeof input === 'function' ? input(api.city) : input);
  const schema = {
    summary,
    consumes,
    headers,
    params: url.includes('/:id') && idParamsSchema,
    querystring: forCity(query),
    body: forCity(body),
    response: reply && { [status]: reply },
  };

  api.route({
    ...options,
    method,
    url,
    config: { access },
    schema: Object.fromEntries(Object.entries(schema).filter(([, part]) => part)),
    validatorCompiler: checksOwnBody && allButBody,
    async handler(request, response) {
      const answer = await handle(request as RequestOf<Key>);
      const { items } = Object(answer);
      response.code(status);
      if (!(items instanceof KeptItems)) return response.send(reply && answer);
      const rest = String(response.serialize({ ...Object(answer), items: [] }));
      return response.type('application/json; charset=utf-8').send(items.within(rest));
    },
  });
}
