import { problemSchema } from '@city-guide/contract/common/problem';
import { API_PREFIX } from '@city-guide/contract/routes/route';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from '../module';

/** Publishes the API's description, made from the routes' zod schemas. */
export async function describeApi(app: App) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'City Guide API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const schema = {
        ...input.schema,
        hide: !input.url.startsWith(API_PREFIX),
        ...(input.route.config?.access && { security: [{ bearer: [] }] }),
        response: { ...(input.schema?.response as object | undefined), '4xx': problemSchema },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  app.get(`${API_PREFIX}/openapi.json`, () => app.swagger());
}
