import type { z } from 'zod';
import { boardRoutes } from './board';
import { guideRoutes } from './guide';
import { jobRoutes } from './jobs';
import { memberRoutes } from './members';
import { moderationRoutes } from './moderation';
import { searchRoutes } from './search';
import { ticketRoutes } from './tickets';

/** The API. The server mounts and checks by this table; the app takes only its types, and so carries none of it. */
export const ROUTES = {
  ...searchRoutes,
  ...boardRoutes,
  ...guideRoutes,
  ...jobRoutes,
  ...ticketRoutes,
  ...memberRoutes,
  ...moderationRoutes,
};

export type RouteKey = keyof typeof ROUTES;

type Made<Schema> = Schema extends (city: never) => infer Result ? Result : Schema;

/** The schema of one part of a route. */
export type SchemaOf<Key extends RouteKey, Part extends 'query' | 'headers' | 'body' | 'reply'> =
  (typeof ROUTES)[Key] extends Record<Part, infer Schema> ? Made<Schema> : z.ZodVoid;

export type ParamsOf<Key extends RouteKey> = Key extends `${string}/:id${string}` ? { id: string } : void;

/** The answer as it is on the wire. */
export type ReplyOf<Key extends RouteKey> = z.input<SchemaOf<Key, 'reply'>>;
