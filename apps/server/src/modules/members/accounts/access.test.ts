import { expect, test } from 'vitest';
import { acquireEverything } from '../../../test/belongings';
import { truck } from '../../../test/board';
import { visit } from '../../../test/browser';
import { BACKOFFICE_KEY } from '../../../test/client';
import { newEmployer, resume, vacancy } from '../../../test/jobs';
import { newModerator, officeOf } from '../../../test/office';
import { serverForTests } from '../../../test/server';
import { issueToken } from './members';

const server = serverForTests();

/** A route that is in none of these lists must be for members, so a new one cannot be left open by mistake. */
const OPEN = [
  /^GET \/api\/v1\/(openapi\.json|city|texts|home|forecast|ad-slots|emergency-numbers|leisure-collections|promotions)$/,
  /^GET \/api\/v1\/(ads|news|events|organisations|photo-reports|vacancies|sessions|sellers)(\/:id)?$/,
  /^GET \/api\/v1\/(ads\/(facets|suggestions)|ads\/:id\/similar|organisation-categories|organisation-pins|comments|reviews|feed\/schema\.json)$/,
  /^GET (\/health|\/terms|\/contact|\/tickets\/return|\/photos\/:key|\/sample-city\/.*|\*)$/,
  /^GET \/(robots\.txt|\.well-known\/.*)$/,
  /^\w+ \/(account|api\/auth\/oauth2|demo|sample-cinema)\//,
];
const SIGNED = 'POST /api/v1/cinema/callback';
const FOR_MODERATORS = /^\w+ (\/api\/v1)?\/backoffice/;
const FOR_OWNER =
  /^(GET \/api\/v1\/tickets|(POST|PUT|DELETE) \/api\/v1\/(ads|vacancies|resumes|comments|reviews))\/:id/;

const BODIES = {
  'PUT /api/v1/ads/:id': truck(),
  'PUT /api/v1/vacancies/:id': vacancy(),
  'PUT /api/v1/resumes/:id': resume(),
};

/** Every route of the running server, with those that delete the most last. */
function allRoutes() {
  const parents = [];
  const routes = server.app
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap((line) => {
      const [, indent, part, methods] = line.match(/^(.*)[├└]── (\S+) \((.*)\)$/) ?? [];
      if (!part) return [];
      parents.splice(indent.length / 4, Infinity, part);
      return methods
        .split(', ')
        .filter((method) => method !== 'HEAD')
        .map((method) => `${method} ${parents.join('')}`);
    });
  const rank = (route) =>
    [/^DELETE/, /^DELETE .*:id$/, /^DELETE .*\/me$/].findLastIndex((kind) => kind.test(route));
  return routes.sort((one, other) => rank(one) - rank(other));
}

/** `own` routes are for one member's things, where a 404 is the refusal. Any other answer means "let in". */
async function attempt(route, path, token, isOwn) {
  const [method] = route.split(' ');
  let answer;
  if (path.startsWith('/api/v1'))
    answer = await server.call(method, path.slice(7), { token, body: BODIES[route] });
  else if (token && path.startsWith('/backoffice'))
    answer = await officeOf(server, token)[method === 'GET' ? 'open' : 'send'](path.slice(11));
  else answer = await visit(server.url + path, method === 'GET' ? undefined : {});

  expect(answer.status, route).toBeLessThan(500);
  const isSentToSignIn =
    answer.status === 303 &&
    new URL(answer.location).pathname === '/account/sign-in' &&
    !(token && path.endsWith('/sign-out'));
  if (answer.status === 401 || isSentToSignIn) return 'sign in';
  return answer.status === 403 || (isOwn && answer.status === 404) ? 'refused' : 'let in';
}

test('every route lets in whom it should, among guest, stranger, owner and moderator', async () => {
  const [stranger, owner, moderator] = [
    await newEmployer(server),
    await server.member(),
    await newModerator(server),
  ];
  await server.ok('PATCH', '/me', { token: moderator.token, body: { isEmployer: true } });
  const owned = await acquireEverything(server, owner.token);
  const things = {
    ads: owned.ad,
    vacancies: owned.vacancy,
    resumes: owned.resume,
    comments: owned.comment,
    reviews: owned.review,
    tickets: owned.ticket,
    'saved-searches': owned.search,
  };
  const routes = allRoutes();
  expect(routes.length).toBeGreaterThan(100);

  for (const route of routes) {
    const thing = things[route.match(/([\w-]+)\/:id/)?.[1]] ?? owned.ad;
    const path = route
      .split(' ')[1]
      .replace(':type', 'ad')
      .replace(/:\w+/g, thing.id)
      .replace('*', '/page-assets/pages.css');
    const isOwn = FOR_OWNER.test(route);
    const outcomes = { guest: await attempt(route, path, undefined, isOwn) };
    for (const [role, { id }] of Object.entries({ stranger, moderator, owner })) {
      // Another member's id is ignored under /me, so the proof there is that the owner's search is untouched.
      if (role === 'owner' && route.includes('saved-searches/:id'))
        expect(await server.all('/me/saved-searches', owner.token)).toHaveLength(1);
      outcomes[role] = await attempt(route, path, await issueToken(server.db, id), isOwn);
    }

    const members = { guest: 'sign in', stranger: 'let in', moderator: 'let in', owner: 'let in' };
    let expected = members;
    if (OPEN.some((pattern) => pattern.test(route))) expected = { ...members, guest: 'let in' };
    if (FOR_MODERATORS.test(route)) expected = { ...members, stranger: 'refused', owner: 'refused' };
    if (isOwn) expected = { ...members, stranger: 'refused', moderator: 'refused' };
    if (route === SIGNED)
      expected = { guest: 'refused', stranger: 'refused', moderator: 'refused', owner: 'refused' };
    expect.soft(outcomes, route).toEqual(expected);
  }
}, 180_000);

test('the back-office key opens the moderators’ API and nothing else', async () => {
  expect((await server.call('POST', '/backoffice/ads/none/approve', { token: BACKOFFICE_KEY })).status).toBe(
    400,
  );
  expect((await server.call('GET', '/me', { token: BACKOFFICE_KEY })).status).toBe(401);
  expect((await officeOf(server, BACKOFFICE_KEY).open('')).location).toContain('/account/sign-in');
});
