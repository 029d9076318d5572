import { providerFeedJsonSchema } from '@city-guide/contract/guide/feed';
import type { FastifyRequest } from 'fastify';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import type { FeedKind } from '../../../schema/guide';
import { importFeed, refuseFailure } from './import-feed';
import { MAX_FEED_BYTES } from './reading/limits';

const PUSH = { access: 'moderator', bodyLimit: MAX_FEED_BYTES } as const;

export const feedRoutes: Routes = (api, context) => {
  // A feed declares its own encoding, so it is taken as bytes whatever its type.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  async function importPushed(
    kind: FeedKind,
    { body, headers, member }: FastifyRequest,
    allowRemoval?: boolean,
  ) {
    const options = { kind, source: 'push', allowRemoval, moderatorId: member?.id } as const;
    const report = await importFeed(context, options, () => ({
      bytes: Buffer.isBuffer(body) ? body : Buffer.alloc(0),
      contentType: headers['content-type'],
    }));
    // A held feed is not refused: it is kept for a moderator to decide.
    if (!report.held) refuseFailure(report);
    return report;
  }

  route(api, 'POST /backoffice/feed', PUSH, (request) =>
    importPushed('provider', request, request.query.allowRemoval),
  );
  route(api, 'POST /backoffice/feed/news', PUSH, (request) => importPushed('news', request));
  route(api, 'GET /feed/schema.json', providerFeedJsonSchema);
};
