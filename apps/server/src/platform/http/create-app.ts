import compress, { type FastifyCompressOptions } from '@fastify/compress';
import etag from '@fastify/etag';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { hash } from 'node:crypto';
import { constants } from 'node:zlib';
import type { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../module';
import { sendProblem, zodValidator } from './errors';
import { describeApi } from './openapi';
import { limitFloods } from './protection';
import { serializerOf } from './serializer';

const BODY_LIMIT = 64 * 1024;

// At the lightest levels a page of a list is packed in less time than handing it to a thread takes.
const COMPRESSION: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  globalDecompression: false,
  syncThreshold: 64 * 1024,
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: 1 },
};

/** A client that sends its JSON header on every call may still send no body. */
function acceptEmptyJson(app: App) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

/** The application with what all routes share, and none of the modules. */
export async function createApp(context: Context): Promise<App> {
  const { settings, db } = context;
  const app: App = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    trustProxy: settings.TRUST_PROXY ?? false,
    frameworkErrors: sendProblem,
    routerOptions: { maxParamLength: 600 },
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(zodValidator);
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerOf(schema));
  app.decorate('city', settings.city);
  app.setErrorHandler(sendProblem);
  acceptEmptyJson(app);

  if (!settings.isDemo) await limitFloods(app);
  // Or its tag, its length and the socket would each encode the text again.
  app.addHook('onSend', (_request, _reply, payload, done) =>
    done(null, typeof payload === 'string' ? Buffer.from(payload) : payload),
  );
  await app.register(etag, { weak: true, hashFn: (payload) => hash('sha1', payload, 'base64') });
  await app.register(compress, COMPRESSION);
  await describeApi(app);

  app.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
  return app;
}
