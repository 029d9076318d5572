import { describe, expect, it } from 'vitest';
import { serverForTests } from '../../test/server';

/** Spends one address's whole allowance, and returns the reply to the request after that. */
async function flood(server, headersOf) {
  for (let sent = 0; sent < 3000; sent++)
    await server.app.inject({ url: '/api/v1/city', headers: headersOf(sent) });
  return server.app.inject({ url: '/api/v1/city', headers: headersOf(3000) });
}

describe('with no proxy configured', () => {
  const server = serverForTests({ mode: 'start' });

  it('compresses replies, and answers 304 to a known ETag', async () => {
    const { headers } = await server.call('GET', '/openapi.json');
    expect(headers.get('content-encoding')).toMatch(/gzip|br/);
    const reply = await server.app.inject({
      url: '/api/v1/openapi.json',
      headers: { 'if-none-match': headers.get('etag') },
    });
    expect(reply.statusCode).toBe(304);
  });

  it("describes the board's routes from their schemas", async () => {
    const { paths } = await server.get('/openapi.json');
    expect(paths['/api/v1/ads'].get.parameters.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['q', 'yearMin', 'fuel']),
    );
    expect(
      paths['/api/v1/ads'].post.requestBody.content['application/json'].schema.properties,
    ).toHaveProperty('vehicle');
  });

  it.each([
    ['an unknown route', 404, { url: '/api/v1/nothing' }],
    ['an unknown file', 404, { url: '/sitemap.xml' }],
    ['app links that are not set up', 404, { url: '/.well-known/apple-app-site-association' }],
    ['a broken address', 400, { url: '/api/v1/ads/%E0%A4%A' }],
    ['a null character', 400, { url: '/api/v1/sellers/a%00' }],
    [
      'an oversized body',
      413,
      { method: 'POST', url: '/api/v1/cinema/callback', body: { text: 'x'.repeat(2e6) } },
    ],
  ])('answers %s with a problem', async (_name, status, request) => {
    const reply = await server.app.inject(request);
    expect([reply.statusCode, reply.headers['content-type']]).toEqual([
      status,
      expect.stringMatching('application/problem'),
    ]);
  });

  it('keeps crawlers out of the back office', async () => {
    const { headers, body } = await server.app.inject('/robots.txt');
    expect(headers['content-type']).toContain('text/plain');
    expect(body).toMatch(/^User-agent: \*\nDisallow: \/backoffice\n/);
  });

  it('stops a flood, whatever address it claims to forward', async () => {
    const reply = await flood(server, (sent) => ({ 'x-forwarded-for': `2001:db8:${sent}::1` }));
    expect([reply.statusCode, reply.json().code]).toEqual([429, 'rate-limit']);
    expect(Number(reply.headers['retry-after'])).toBeLessThanOrEqual(60);
  });
});

describe('with a proxy and phone apps configured', () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const apps = {
    APP_ID: 'de.example.guide',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
  };
  const server = serverForTests({ mode: 'start', env: { TRUST_PROXY: '127.0.0.1', ...apps } });

  it.each([
    [
      'apple-app-site-association',
      {
        applinks: { details: [{ appIDs: ['ABCDE12345.de.example.guide'], components: [{ '/': '/ads/*' }] }] },
      },
    ],
    [
      'assetlinks.json',
      [{ target: { package_name: 'de.example.guide', sha256_cert_fingerprints: [fingerprint] } }],
    ],
  ])('names the app in %s', async (name, content) => {
    const reply = await server.app.inject(`/.well-known/${name}`);
    expect(reply.headers['content-type']).toContain('application/json');
    expect(reply.json()).toMatchObject(content);
  });

  it('limits each forwarded address on its own', async () => {
    expect((await flood(server, () => ({ 'x-forwarded-for': '203.0.113.1' }))).statusCode).toBe(429);
    expect(
      (await server.app.inject({ url: '/api/v1/city', headers: { 'x-forwarded-for': '203.0.113.2' } }))
        .statusCode,
    ).toBe(200);
  });
});
