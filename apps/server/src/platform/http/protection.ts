import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { App } from '../area';
import type { Context } from '../context';
import { Problem } from '../problem';

// A mobile carrier puts many people behind one address, and a list loads 20 thumbnails.
const REQUESTS_PER_MINUTE = 3000;

/** Security headers, and a limit on floods from one address. */
export async function protect(app: App, { settings, publicUrl }: Context) {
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
  if (settings.isDemo) return;
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { after }) =>
      new Problem(429, 'rate-limit', `Too many requests. Try again in ${after}.`),
  });
}
