import { SECOND } from '@city-guide/contract/common/durations';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { Context } from '../context';
import type { App } from '../module';
import { Problem } from '../problem';
import { say } from '../texts';

// A mobile carrier puts many people behind one address, and a list loads 20 thumbnails.
const REQUESTS_PER_MINUTE = 3000;

/** Security headers for pages and files. */
export async function protectPages(app: App, { publicUrl }: Context) {
  const isHttps = publicUrl.startsWith('https:');
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // The provider's pictures stay on its own site, and picked photos are blobs until they are uploaded.
        imgSrc: ["'self'", 'https:', 'http:', 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
      },
    },
    // An isolated window cannot tell the app that its sign-in popup has finished.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: false,
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
  });
}

/** What JSON needs of those headers. Helmet works its own out again for every request. */
export function protectApi(api: App) {
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'private, no-cache').header('x-content-type-options', 'nosniff');
    done();
  });
}

/** Refuses a flood from one address before any other work is done for it. Each process counts on its own. */
export async function limitFloods(app: App) {
  await app.register(rateLimit, {
    global: false,
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { ttl }) =>
      new Problem(429, 'rate-limit', say('refusals:request.flood', { count: Math.ceil(ttl / SECOND) })),
  });
  app.addHook('onRequest', app.rateLimit());
}
