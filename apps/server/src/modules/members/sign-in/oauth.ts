import { authorizePath, tokenPath } from '@city-guide/contract/members/sign-in';
import formbody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../platform/context';
import type { Routes } from '../../../platform/module';
import { authOf, BAD_LINK_PATH } from './auth';

/** Only the named parameters reach better-auth, which keeps the rest of OAuth switched off. */
export const parameters = <Name extends string>(...names: [Name, ...Name[]]) =>
  z.object(
    Object.fromEntries(names.map((name) => [name, z.string().max(1000).optional()])) as Record<
      Name,
      z.ZodOptional<z.ZodString>
    >,
  );

export const authorizationSchema = parameters(
  'client_id',
  'redirect_uri',
  'response_type',
  'state',
  'code_challenge',
  'code_challenge_method',
);
const exchangeSchema = parameters('client_id', 'redirect_uri', 'grant_type', 'code', 'code_verifier');

/** Sends the browser on: with a session's cookie back to the app with a code, and without one to the form. */
export async function authorize(
  context: Context,
  reply: FastifyReply,
  query: z.output<typeof authorizationSchema>,
  cookie = '',
) {
  const auth = await authOf(context);
  const address = `${context.publicUrl}${authorizePath}?${new URLSearchParams(query)}`;
  const response = await auth.handler(new Request(address, { headers: { cookie } }));
  return reply
    .header('cache-control', 'no-store')
    .redirect(response.headers.get('location') ?? BAD_LINK_PATH, 303);
}

/** The only two endpoints of better-auth that can be reached from outside. */
export const oauthEndpoints: Routes = async (app, context) => {
  await app.register(formbody);

  app.get(authorizePath, { schema: { querystring: authorizationSchema } }, (request, reply) =>
    authorize(context, reply, request.query),
  );

  app.post(tokenPath, { schema: { body: exchangeSchema } }, async (request, reply) => {
    const auth = await authOf(context);
    const body = new URLSearchParams(request.body);
    const response = await auth.handler(new Request(context.publicUrl + tokenPath, { method: 'POST', body }));
    return reply
      .code(response.status)
      .header('cache-control', 'no-store')
      .type('application/json')
      .send(await response.text());
  });
};
