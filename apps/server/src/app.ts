import { citySchema } from '@city-guide/contract/common/city';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { AREAS } from './areas/all';
import { demoControls } from './demo/controls';
import { guardApi } from './modules/accounts/access';
import type { App } from './platform/area';
import type { Context } from './platform/context';
import { sendProblem, zodValidator } from './platform/http/errors';
import { API_PREFIX, describeApi } from './platform/http/openapi';
import { limitFloods, protectApi, protectPages } from './platform/http/protection';
import { serveWebApp } from './platform/http/web-app';
import type { Scheduler } from './platform/jobs';

const BODY_LIMIT = 64 * 1024;

function mount(app: App, context: Context, part: 'api' | 'pages') {
  for (const module of AREAS.flatMap((area) => area[part] ?? []))
    app.register(async (scope: App) => module(scope, context));
}

/** A client that sends its JSON header on every call may still send no body. */
function acceptEmptyJson(app: App) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

/** Builds the application without listening. */
export async function buildApp(context: Context, scheduler: Scheduler): Promise<App> {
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
  if (settings.isDemo) demoControls(app, context, scheduler);

  app.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
  app.register(
    async (api: App) => {
      protectApi(api);
      guardApi(api, context);
      api.get('/city', { schema: { response: { 200: citySchema } } }, () => settings.city);
      mount(api, context, 'api');
    },
    { prefix: API_PREFIX },
  );
  app.register(async (pages: App) => {
    await protectPages(pages, context);
    mount(pages, context, 'pages');
    await serveWebApp(pages, context, AREAS);
  });
  return app;
}
