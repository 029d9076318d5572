import compress from '@fastify/compress';
import etag from '@fastify/etag';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { App } from '../module';
import { sendProblem, zodValidator } from './errors';
import { describeApi } from './openapi';
import { limitFloods } from './protection';

const BODY_LIMIT = 64 * 1024;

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
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  acceptEmptyJson(app);

  if (!settings.isDemo) await limitFloods(app);
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await describeApi(app);

  app.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
  return app;
}
