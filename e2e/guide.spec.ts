import { cityDate, cityInstant, shiftDate } from '@city-guide/contract/guide/city-time';
import { expect, test } from './support/fixtures';

const ZONE = 'Europe/Dublin';
const OFFLINE = 'Offline — showing saved data';

test.use({ settings: { LOG_LEVEL: 'error' } });

const link = (page, name) => page.getByRole('link', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('1. a fresh install shows news, events and weather, and no user content @acceptance', async ({
  page,
  client,
}) => {
  await page.goto('/');
  await expect(link(page, /\d+° .* High \d+° · Low \d+°/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Today’s events' })).toBeVisible();
  await expect(link(page, /The Far Side of Saturn/)).toBeVisible();
  await expect(shown(page, /This is a sample city/)).toBeVisible();
  const { items: stories } = await client.as(null, 'GET', '/news');
  for (const { title } of stories.slice(0, 5)) await expect(link(page, title)).toBeVisible();
  await expect(link(page, stories[5].title)).toBeHidden();
  await expect(link(page, /^Ad /)).toBeVisible();

  expect((await client.as(null, 'GET', '/ads')).items).toEqual([]);
  expect((await client.as(null, 'GET', '/vacancies')).items).toEqual([]);
  expect(stories.filter((story) => story.commentCount > 0)).toEqual([]);
  await link(page, /The Far Side of Saturn/).click();
  await expect(shown(page, /No reviews yet/)).toBeVisible();
});

test('6. emergency numbers open offline and ask before dialling @acceptance', async ({ page, context }) => {
  // The app has never been able to fetch the numbers.
  await page.route('**/api/v1/**', (route) => route.abort());
  const preloaded = page.waitForResponse(/\/emergency-\w+\.js/);
  await page.goto('/');
  const shortcut = page.getByRole('button', { name: 'Emergency numbers' });
  await expect(shortcut).toBeVisible();
  await (await preloaded).finished();
  await context.setOffline(true);
  await shortcut.click();
  await expect(link(page, /Gas leaks/)).toBeVisible();
  await link(page, /Ambulance, fire and police/).click();
  await expect(page.getByRole('dialog')).toContainText('Ambulance, fire and police');
  await expect(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /Call 112|Copy number/ })
      .first(),
  ).toBeVisible();
});

test('emergency numbers carry no banner', async ({ page }) => {
  await page.goto('/emergency', { waitUntil: 'networkidle' });
  await expect(page.getByRole('link')).toHaveCount(5);
  await expect(link(page, /^Ad /)).toBeHidden();
});

test('12. with the forecast down, the saved one shows with its time @acceptance', async ({
  page,
  client,
}) => {
  await page.goto('/weather');
  const time = (await shown(page, /^Updated /).innerText()).replace('Updated ', '');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('tempMax');
  await client.demo('faults', { mode: 'offline', path: '/api/v1/forecast' });
  await page.reload();
  await expect(shown(page, `Saved forecast from ${time}`)).toBeVisible();
  await expect(shown(page, OFFLINE)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(7);
});

test('with no saved forecast, the screen says so and can retry', async ({ page, client }) => {
  await client.demo('faults', { mode: 'offline', path: '/api/v1/forecast' });
  await page.goto('/weather');
  await expect(shown(page, 'Forecast unavailable')).toBeVisible();
  await client.demo('faults', { mode: 'none' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Next 7 days' })).toBeVisible();
});

test('news is fetched again only once it is 15 minutes old, and stays readable offline', async ({
  page,
  client,
}) => {
  let requests = 0;
  page.on('request', (request) => (requests += Number(request.url().includes('/api/v1/news'))));
  async function openAfter(minutes) {
    await page.clock.setFixedTime(Date.now() + minutes * 60_000);
    await page.goto('/news', { waitUntil: 'networkidle' });
    await expect(link(page, /Night trams/)).toBeVisible();
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Night trams');
  }
  await openAfter(0);
  const first = requests;
  await openAfter(14);
  expect(requests).toBe(first);
  await client.demo('faults', { mode: 'offline' });
  await openAfter(16);
  expect(requests).toBeGreaterThan(first);
  await expect(shown(page, OFFLINE)).toBeVisible();
});

test('news loads its second page, and a story with no picture renders', async ({ page }) => {
  await page.goto('/news');
  await link(page, /Night trams/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(link(page, /Allotment waiting list/)).toBeVisible({ timeout: 500 });
  }).toPass();
  await page.goto('/news/sample-story-5');
  await expect(page.getByRole('heading', { name: /Water supply works/ })).toBeVisible();
  await expect(page.frameLocator('iframe').getByText(/Pressure may be low/)).toBeInViewport();
  await expect(page.frameLocator('iframe').locator('img')).toHaveCount(0);
});

test("a story's links open in a new tab, at their resolved address", async ({
  page,
  context,
  client,
  server,
}) => {
  const body = '<p><a href="/health">Timetable</a></p><script>document.write("ran")</script>';
  const story = {
    id: 'a/b c',
    title: 'Linked',
    url: `${server.url}/a/b`,
    body,
    publishedAt: '2020-01-01T00:00:00Z',
  };
  await client.backoffice('/feed', { version: 1, news: [story] });
  await page.goto(`/news/${encodeURIComponent(story.id)}`);
  await expect(page.frameLocator('iframe').locator('body')).toHaveText('Timetable');
  const [tab] = await Promise.all([
    context.waitForEvent('page'),
    page.frameLocator('iframe').getByRole('link').click(),
  ]);
  await expect(tab).toHaveURL(`${server.url}/health`);
});

test('events filter by category, group by venue and lead to the venue', async ({ page }) => {
  await page.goto('/events');
  await page.getByRole('radio', { name: 'Cinema' }).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Beacon Cinema', 'Picture House']);
  await link(page, /Last Train West/).click();
  await link(page, /Picture House/).click();
  await expect(page).toHaveURL('/organisations/sample-picture-house');
});

test('a session that has started offers no ticket', async ({ page }) => {
  await page.clock.setFixedTime(cityInstant(cityDate(new Date(), ZONE), '17:30', ZONE));
  await page.goto('/events/sample-last-train');
  await expect(shown(page, 'Started')).toHaveCount(1);
  await expect(page.getByRole('button', { name: /Buy ticket/ }).first()).toHaveAccessibleName(/20:30/);
});

test('promotions, leisure and photo reports lead to their details', async ({ page }) => {
  await page.goto('/promotions');
  await page.getByRole('radio', { name: 'Food and drink' }).click();
  await expect(link(page, /Three paperbacks/)).toBeHidden();
  await link(page, /Coffee and a scone/).click();
  await expect(page.getByRole('heading', { name: 'Anchor Café' })).toBeVisible();

  await page.goto('/leisure');
  await link(page, /Maritime Museum/).click();
  await expect(page.getByRole('heading', { name: 'Opening hours' })).toBeVisible();

  await page.goto('/photo-reports');
  await link(page, /Harbour lights parade/).click();
  await page.getByRole('button', { name: 'Open photo 1 of 5' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByRole('dialog')).toContainText('2 / 5');
});

test('an event with sessions on the 5th and the 12th is listed on both days', async ({ page, client }) => {
  const month = shiftDate(cityDate(new Date(), ZONE), 100).slice(0, 7);
  await client.backoffice('/feed', {
    version: 1,
    events: [{ id: 'twice', title: 'Twice Only', category: 'concert', venueId: 'sample-corn-exchange' }],
    sessions: ['05', '12'].map((id) => ({ id, eventId: 'twice', startsAt: `${month}-${id}T20:00:00` })),
  });
  await page.goto('/events');
  for (const [day, expected] of [
    ['05', 'Twice Only'],
    ['06', 'No events on this date'],
    ['12', 'Twice Only'],
  ]) {
    await page.locator('input[type=date]').fill(`${month}-${day}`);
    await expect(shown(page, expected)).toBeVisible();
  }
});
