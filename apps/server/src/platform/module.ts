import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { ComponentChild } from 'preact';
import type { Context } from './context';
import type { TimedTask } from './scheduler';

export type App = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Each set of routes gets a Fastify scope of its own, so its hooks and body parsers touch no other. */
export type Routes = (app: App, context: Context) => void | Promise<void>;

/** What one subject adds to the server. `app.ts` lists them all. */
export type Module = {
  /** Mounted under `/api/v1`, with `request.member` set from the bearer token. */
  api?: Routes[];
  /** Mounted at the root. */
  pages?: Routes[];
  tasks?: TimedTask[];
  /** Run at each start, after the migrations and in one process at a time. Each may return lines for the operator. */
  prepare?: ((context: Context) => Promise<string[] | void> | string[])[];
  /** Elements for the head of the web app's page at this path. */
  head?: (context: Context, path: string) => Promise<ComponentChild>;
  /** Elements that the web app reads from its page. They come last, since a link preview may read only the start. */
  pageData?: (context: Context) => Promise<ComponentChild>;
};
