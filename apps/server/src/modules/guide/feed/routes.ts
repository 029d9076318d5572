import { providerFeedJsonSchema } from '@city-guide/contract/guide/feed';
import { importReportSchema } from '@city-guide/contract/guide/import-report';
import type { Routes } from '../../../platform/module';
import { importFeed } from './import-feed';
import { MAX_FEED_BYTES } from './read-feed';

const PUSH_ROUTES = [
  { kind: 'provider', path: '/backoffice/feed', summary: "Import the provider's JSON feed" },
  { kind: 'news', path: '/backoffice/feed/news', summary: 'Import news from RSS, Atom or JSON Feed' },
] as const;

export const feedRoutes: Routes = (app, context) => {
  // A feed declares its own encoding, so it is taken as bytes whatever its type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  for (const { kind, path, summary } of PUSH_ROUTES) {
    const schema = { summary, response: { 200: importReportSchema } };
    app.post(
      path,
      { schema, bodyLimit: MAX_FEED_BYTES, config: { access: 'moderator' } },
      ({ body, headers }) =>
        importFeed(context, { kind, source: 'push' }, () => ({
          bytes: Buffer.isBuffer(body) ? body : Buffer.alloc(0),
          contentType: headers['content-type'],
        })),
    );
  }

  app.get(
    '/feed/schema.json',
    { schema: { summary: "The provider feed's JSON Schema" } },
    providerFeedJsonSchema,
  );
};
