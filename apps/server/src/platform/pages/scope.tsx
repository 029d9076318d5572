import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type { FastifyError } from 'fastify';
import type { Context } from '../context';
import { toProblem } from '../http/errors';
import type { App } from '../module';
import { Problem } from '../problem';
import { say } from '../texts';
import { NarrowPage, sendPage } from './document';

const POLICY =
  "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; img-src 'self'; base-uri 'none'; frame-ancestors 'none'";

type PageOptions = {
  /** The places outside this site that a form may redirect to. */
  formTargets?: string[];
  /** Where an error page leads. */
  home?: string;
};

/**
 * Makes a scope serve HTML pages: form bodies, cookies, a strict content security policy, errors as pages, and
 * no posts from other sites.
 */
export async function servePages(app: App, { site }: Context, { formTargets = [], home }: PageOptions = {}) {
  await app.register(formbody);
  await app.register(cookie);
  const policy = `${POLICY}; form-action ${["'self'", ...formTargets].join(' ')}`;

  app.addHook('onRequest', async (request, reply) => {
    reply.header('content-security-policy', policy).header('cache-control', 'no-store');
    if (request.method !== 'POST') return;
    // Browsers send Sec-Fetch-Site only to https and loopback addresses.
    const { 'sec-fetch-site': sender, origin, host } = request.headers;
    const isOurs = sender ? sender === 'same-origin' : !origin || origin.replace(/^https?:\/\//, '') === host;
    if (!isOurs) throw new Problem(403, 'cross-site', say('pages:error.crossSite'));
  });

  app.setErrorHandler((failure: FastifyError, request, reply) => {
    const { status, message, errors } = toProblem(failure);
    if (status >= 500)
      request.log.error({ err: failure }, `${request.method} ${request.routeOptions.url} failed`);
    const page = (
      <NarrowPage
        site={site}
        title={status === 404 ? say('pages:error.notFound') : say('pages:error.failed')}
        lead={message}
      >
        {errors?.map((fault) => (
          <p key={fault.path} class="fault">{`${fault.path}: ${fault.message}`}</p>
        ))}
        {home && (
          <a class="button plain" href={home}>
            {say('pages:error.back')}
          </a>
        )}
      </NarrowPage>
    );
    return sendPage(reply, page, status);
  });
}
