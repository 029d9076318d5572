import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Migration } from 'kysely';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { ComponentChild } from 'preact';
import type { Context } from './context';
import type { Job } from './jobs';

export type App = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Each module gets a Fastify scope of its own, so its hooks and body parsers touch no other. */
export type Module = (app: App, context: Context) => void | Promise<void>;

/** One part of the product, as the server puts it together. */
export type Area = {
  /** All areas' migrations run in the order of their names. A released one is never changed. */
  migrations: Record<string, Migration>;
  /** Mounted under `/api/v1`, with `request.member` set from the bearer token. */
  api: Module[];
  /** Mounted at the root. */
  pages?: Module[];
  jobs?: Job[];
  /** Runs at each start, after the migrations and in one process at a time. Returns lines for the operator. */
  prepare?: (context: Context) => Promise<string[]>;
  /** Elements for the head of the web app's page at this path. */
  head?: (context: Context, path: string) => Promise<ComponentChild>;
};
