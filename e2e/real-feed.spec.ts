import { Webhook } from 'standardwebhooks';
import { expectAccessible } from './support/accessibility';
import { button, shown } from './support/board';
import { expect, test } from './support/fixtures';
import { enterBackOffice } from './support/office';
import { typeInto } from './support/typing';

const SECRET = `whsec_${Buffer.alloc(32).toString('base64')}`;

// The phone is seven hours ahead of the city.
test.use({
  locale: 'en-GB',
  timezoneId: 'Asia/Singapore',
  settings: {
    CITY_NAME: 'Warsaw',
    CITY_CENTRE: '52.23,21.01',
    CITY_TIME_ZONE: 'Europe/Warsaw',
    CITY_CURRENCY: 'PLN',
    CITY_LOCALE: 'en-GB',
    CITY_PHONE_REGION: 'PL',
    CINEMA_SECRET: SECRET,
  },
});

const [THURSDAY, FRIDAY, SATURDAY] = ['2027-03-04', '2027-03-05', '2027-03-06'];
const NOW = `${THURSDAY}T18:00:00.000Z`;
const ID = 'https://news.example/a%20b?p=1';

const link = (page, name) => page.getByRole('link', { name });
const at = (date, time, eventId = ID) => ({
  id: `${eventId}#${date}T${time}`,
  eventId,
  startsAt: `${date}T${time}`,
  ticketUrl: 'https://cinema.example/',
});
const day = (date, hours = []) => ({
  date,
  tempMin: -2,
  tempMax: 9,
  condition: 'clear',
  hourly: hours.map((time) => ({ time, temp: 3, condition: 'clear' })),
});
const kino = { id: ID, name: 'Kino Luna', address: '1 Quay', lat: 52.23, lon: 21.01 };
const FEED = {
  version: 1,
  categories: [{ id: 'cafes', name: 'Cafés' }],
  organisations: [{ ...kino, phones: ['22 445 50 00, 22 445 50 01 ext. 12', '*9637'] }],
  events: [
    { id: ID, title: 'Metropolis', category: 'cinema', venueId: ID },
    { id: 'puppets', title: 'Puppets', category: 'theatre', venueId: ID },
    { id: 'jazz', title: 'Jazz', category: 'concert', venueId: ID },
  ],
  sessions: [
    ...[THURSDAY, FRIDAY, SATURDAY].flatMap((date) =>
      ['11:00', '21:00', '22:00', '23:00'].map((time) => at(date, time)),
    ),
    at(THURSDAY, '10:00', 'puppets'),
    at(THURSDAY, '20:00', 'jazz'),
  ],
  promotions: [
    { id: 1, organisationId: ID, title: 'Two for one', validFrom: THURSDAY, validTo: '2028-01-05' },
  ],
  emergencyNumbers: [{ id: 1, service: 'Ambulance', phone: '112 or 999' }],
  photoReports: [{ id: ID, title: 'The premiere' }],
  forecasts: [day(THURSDAY), day(FRIDAY)],
  news: [{ id: ID, title: 'Bridge reopens' }],
};

const publish = (client, changes = {}) =>
  client.backoffice('/feed?allowRemoval=true', { ...FEED, ...changes });

test.beforeEach(async ({ page, client }) => {
  await client.demo('clock', { now: NOW });
  await page.clock.install({ time: NOW });
  await publish(client);
});

test('each number of an entry is offered and dialled as shown, offline too', async ({ page }) => {
  await page.addInitScript(() =>
    Object.assign(window, { open: (address) => (document.body.dataset.dialled = address) }),
  );
  async function dial(text, address) {
    await page.getByText(text, { exact: true }).click();
    await button(page, `Call ${text}`).click();
    await expect(page.locator('body')).toHaveAttribute('data-dialled', address);
  }
  await page.goto(`/organisations/${encodeURIComponent(ID)}`);
  await dial('22 445 50 00', 'tel:224455000');
  await dial('22 445 50 01 ext. 12', 'tel:224455001,12');
  await dial('*9637', 'tel:*9637');

  await page.route('**/api/v1/**', (route) => route.abort());
  await page.goto('/emergency');
  await dial('112', 'tel:112');
  await dial('999', 'tel:999');
});

test('an id that is an address opens from its list, and after a reload', async ({ page }) => {
  for (const [path, name] of [
    ['/news', 'Bridge reopens'],
    ['/photo-reports', 'The premiere'],
    ['/events', 'Metropolis'],
    ['/events', 'Kino Luna'],
  ]) {
    await page.goto(path);
    await link(page, name).click();
    await expect(button(page, 'Back')).toBeVisible();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(page).toHaveURL(/news\.example/);
    await page.reload();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expect(shown(page, 'Until 5 Jan 2028')).toBeVisible();
});

test('the review form names its minimum length, and reviews a place of any id', async ({
  page,
  member: _,
}) => {
  await page.goto(`/organisations/${encodeURIComponent(ID)}`);
  await button(page, 'Write review').click();
  await expect(shown(page, /at least 10 characters/)).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await typeInto(page.getByLabel('Your review'), 'A fine old cinema.');
  await button(page, 'Submit review').click();
  await expect(button(page, 'Edit review')).toBeVisible();
});

test("Home leads with tonight in the city's time, even while the city cannot be fetched", async ({
  page,
  client,
}) => {
  await client.demo('faults', { mode: 'offline', path: '/api/v1/city' });
  await page.goto('/');
  await expect(link(page, /Kino Luna/)).toHaveText([
    /Jazz.*Luna20:00$/,
    /Metropolis.*Luna21:00 · 22:00/,
    /Puppets.*10:00, started/,
  ]);
  await expect(link(page, /-2° to 9°/)).toBeVisible();
});

test("a film opens at the chosen day, and Home's See all returns to today", async ({ page, member: _ }) => {
  await page.goto('/events');
  await expect(link(page, /Metropolis/)).toContainText('11:00, started21:0022:00');
  await page.getByRole('radio', { name: /Sat,? 6 Mar/ }).click();
  await page.getByRole('radio', { name: 'Cinema' }).click();
  await link(page, /Metropolis/).click();
  const firstOffer = button(page, /^Buy ticket/).first();
  await expect(firstOffer).toHaveAccessibleName(/Sat,? 6 Mar 11:00/);
  await button(page, 'Show earlier sessions').click();
  await firstOffer.click();
  await expect(shown(page, '4 Mar, 21:00')).toBeVisible();

  await button(page, 'Back').click();
  await expect(firstOffer).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await link(page, 'See all: Today’s events').click();
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
  await expect(link(page, /Jazz/)).toBeVisible();
});

test('the hours run past midnight, and an old forecast is not passed off as coming', async ({
  page,
  client,
}) => {
  await publish(client, { forecasts: [day(THURSDAY, ['19:00', '23:00']), day(FRIDAY, ['02:00', '12:00'])] });
  await page.goto('/weather');
  const iconAt = (time) => page.getByText(time, { exact: true }).locator('..').getByRole('img').innerText();
  expect(await iconAt('02:00')).toBe(await iconAt('23:00'));
  expect(await iconAt('02:00')).not.toBe(await iconAt('12:00'));

  await client.demo('faults', { mode: 'offline' });
  await page.clock.setSystemTime('2027-03-20T12:00:00Z');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['These days have passed']);
});

test('a category that a feed has removed gives way to all', async ({ page, client }) => {
  await page.goto('/directory');
  await expect(page.getByRole('radio', { name: 'Cafés' })).toBeVisible();
  await publish(client, { categories: [] });
  await page.getByRole('radio', { name: 'Cafés' }).click();
  await expect(shown(page, /That category has been removed/).first()).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['All']);
  await expect(link(page, /Kino Luna/)).toBeVisible();
});

test('a broken picture gives way to the icon of a missing one', async ({ page, client, server }) => {
  await publish(client, {
    organisations: [
      { ...kino, id: 'plain' },
      { ...kino, id: 'broken', imageUrl: `${server.url}/photos/gone.jpg` },
    ],
  });
  const refused = page.waitForResponse('**/gone.jpg');
  await page.goto('/directory');
  await refused;
  await expect(link(page, /Kino Luna/).locator('img')).toHaveCount(0);
  const [first, second] = await link(page, /Kino Luna/).allTextContents();
  expect(first).toBe(second);
});

test('a paid ticket shows its new time or its cancellation, and a removed session is not offered', async ({
  page,
  client,
  member,
}) => {
  const session = at(SATURDAY, '21:00');
  const { orderRef } = await client.as(member, 'POST', '/tickets', { sessionId: session.id });
  const data = JSON.stringify({ type: 'order.paid', data: { orderRef } });
  const sentAt = new Date();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': orderRef,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(SECRET).sign(orderRef, sentAt, data),
  };
  await page.request.post('/api/v1/cinema/callback', { data, headers });
  const checkout = `/checkout/${encodeURIComponent(session.id)}`;
  await page.goto(checkout, { waitUntil: 'networkidle' });
  await expect(button(page, 'Buy another ticket')).toBeVisible();

  await publish(client, { sessions: [{ ...session, startsAt: `${SATURDAY}T21:45` }] });
  await page.goto('/inbox');
  await link(page, /Your session has moved/).click();
  await expect(page.getByRole('article')).toContainText(/6 Mar, 21:45.*moved this session from 6 Mar, 21:00/);

  await publish(client, { sessions: [] });
  await page.reload();
  await expect(page.getByRole('article')).toContainText(/cancelled.*refund/);
  await page.goto(checkout);
  await expect(shown(page, 'This is no longer here')).toBeVisible();
  await expect(button(page, /ticket|checkout/)).toHaveCount(0);
});

test('a link to a résumé tells a non-employer what to do, and offers no Retry', async ({
  page,
  client,
  member: _,
}) => {
  const resume = { position: 'Welder', experience: 'Eight years in a shipyard.', phone: '+1 202 555 0142' };
  const { id } = await client.as(await client.demo('members'), 'POST', '/resumes', resume);
  await page.goto(`/resumes/${id}`);
  await expect(shown(page, /Turn on "I am an employer"/)).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
});

test('a moderator hides a story, and lets a held feed through', async ({ page, client, server }) => {
  await enterBackOffice(page, server);
  await link(page, 'Stories').click();
  await page.getByText('Hide…').click();
  await typeInto(page.getByLabel('Reason'), 'It is untrue');
  await expectAccessible(page);
  await button(page, 'Hide this story').click();
  await expect(page.getByRole('listitem')).toContainText('Hidden');
  await client.backoffice('/feed', { ...FEED, emergencyNumbers: [] });
  expect((await client.as(null, 'GET', '/news')).items).toEqual([]);
  await page.getByText('Show…').click();
  await button(page, 'Show this story').click();
  await expect(page.getByRole('status')).toContainText('shown again');

  await link(page, 'Feed').click();
  await expect(shown(page, 'emergencyNumbers: 1 of 1 would be removed')).toBeVisible();
  await button(page, 'Allow the removal').click();
  await expect(page.getByRole('status')).toBeVisible();
  expect((await client.as(null, 'GET', '/emergency-numbers')).items).toEqual([]);
});
