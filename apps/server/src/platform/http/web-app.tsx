import { translator } from '@city-guide/contract/texts/translator';
import fastifyStatic from '@fastify/static';
import { readFile } from 'node:fs/promises';
import { render } from 'preact-render-to-string';
import type { Context } from '../context';
import type { App, Module } from '../module';
import { packagePath } from '../paths';
import { notFound } from '../problem';
import { say } from '../texts';

// No screen has a dot in its first part, as /sitemap.xml and /.well-known do.
const NOT_SCREENS = /^\/((api|demo|backoffice|photos|_expo|assets)(\/|$)|[^/.]*\.)/;
const HASHED_FILE = /[.-][0-9a-f]{32}/;

/** A module's `head` for a screen whose subject is not there. The app still opens, under status 404, and says so. */
export const MISSING = <meta name="robots" content="noindex" />;

/** Serves the app's web build. Every address that is not a file or a route is one of its screens. */
export async function serveWebApp(app: App, context: Context, modules: Module[]) {
  const { site, publicUrl } = context;
  const root = packagePath('dist', 'web');
  await app.register(fastifyStatic, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    allowedPath: (path) => path !== '/',
    setHeaders: (reply, path) =>
      reply.setHeader(
        'cache-control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.setNotFoundHandler(async (request, reply) => {
    const [path = '/'] = request.url.split('?');
    if (!['GET', 'HEAD'].includes(request.method) || NOT_SCREENS.test(path)) throw notFound('address');
    const [page, extras, data] = await Promise.all([
      readFile(`${root}/index.html`, 'utf8'),
      Promise.all(modules.map(async (module) => module.head?.(context, path))),
      Promise.all(modules.map(async (module) => module.pageData?.(context))),
    ]);
    // The first title and picture count, so a module's own win over the site's.
    const head = render(
      <>
        {extras}
        <title>{site.name}</title>
        <meta property="og:site_name" content={site.name} />
        {site.logo && <meta property="og:image" content={publicUrl + site.logo.url} />}
        {data}
      </>,
    );
    return reply
      .code(extras.includes(MISSING) ? 404 : 200)
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(
        page
          .replace('lang="en"', `lang="${translator.resolvedLanguage}"`)
          .replace(/<title>.*?<\/title>/, () => head)
          .replace(/<noscript>.*?<\/noscript>/s, () => render(<noscript>{say('pages:noScript')}</noscript>)),
      );
  });
}
