import { createApiClient } from './support/api';
import {
  addPhotos,
  button,
  cards,
  describeTruck,
  field,
  ownAds,
  approve,
  photoFile,
  priceTruck,
  publish,
  shown,
  truck,
} from './support/board';
import { expect, test } from './support/fixtures';
import { doubleText } from './support/layout';
import { signUp } from './support/sign-in';
import { typeInto } from './support/typing';

test.use({ settings: { SUITE: 'freshness' } });

const OFFLINE = 'Offline — showing saved data';
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const card = (page, text) => cards(page).filter({ hasText: text });
const open = (page, text) => card(page, text).getByRole('link').click();
const setOffline = (page, isOffline) => page.context().setOffline(isOffline);
const review = (client, author, targetId, rating) =>
  client.as(author, 'PUT', '/reviews', {
    targetType: 'organisation',
    targetId,
    rating,
    text: 'I went last week.',
  });

async function scrollTo(page, row) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ timeout: 200, ratio: 1 });
  }).toPass({ intervals: [0] });
}

test.beforeAll(({ server }) =>
  createApiClient(server.url).demo('ads', {
    ads: Array.from({ length: 50 }, (_, index) => truck({ title: `Crate carrier ${index + 10}` })),
  }),
);

test('a new match opens the new list, though the board is on that search', async ({
  page,
  client,
  member,
}) => {
  await client.as(member, 'POST', '/me/saved-searches', { query: 'q=zeppelin' });
  await page.goto('/classifieds?q=zeppelin');
  await expect(shown(page, 'No ads match')).toBeVisible();
  await client.demo('ads', { ads: [truck({ title: 'Zeppelin carrier' })] });
  await button(page, /^Inbox/).click();
  await page.getByRole('link', { name: /1 new match/ }).click();
  await expect(cards(page)).toHaveText([/Zeppelin carrier/]);
});

test('offline, a list keeps its banner and paces its retries, and is fresh again on reconnecting', async ({
  page,
  client,
}) => {
  await page.goto('/classifieds?q=crate');
  await tab(page, 'More').click();
  await expect(shown(page, /^Promotions$/)).toBeVisible();
  await tab(page, 'Classifieds').click();
  await open(page, 'Crate carrier 59');
  await expect(button(page, 'Call seller')).toBeVisible();
  await setOffline(page, true);
  await button(page, 'Back').click();
  await expect(shown(page, OFFLINE)).toBeVisible();

  let tries = 0;
  page.on('request', (request) => (tries += Number(request.url().includes('/ads?'))));
  await scrollTo(page, button(page, 'Retry'));
  await page.waitForTimeout(3000);
  expect(tries).toBeLessThan(6);
  await tab(page, 'More').click();
  const whenLeft = tries;
  await page.waitForTimeout(4500);
  expect(tries).toBe(whenLeft);

  await tab(page, 'Classifieds').click();
  await client.demo('ads', { ads: [truck({ title: 'Crate carrier, newest' })] });
  await setOffline(page, false);
  await expect(shown(page, OFFLINE)).toHaveCount(0);
  await scrollTo(page, card(page, 'Crate carrier 36'));
  await page.mouse.wheel(0, -20_000);
  await expect(card(page, 'newest')).toBeVisible();
  await expect(shown(page, /^51 ads/)).toBeVisible();
});

test('a page that fails is retried alone, and on reconnecting the whole list is read', async ({ page }) => {
  await page.goto('/classifieds?q=crate');
  await expect(card(page, 'Crate carrier 59')).toBeVisible();
  const asked: string[] = [];
  let isFailing = true;
  await page.route('**/api/v1/ads?*', (route) => {
    const isNext = route.request().url().includes('cursor=');
    asked.push(isNext ? 'next' : 'first');
    return isNext && isFailing ? route.fulfill({ status: 503 }) : route.continue();
  });
  await scrollTo(page, button(page, 'Retry'));
  await expect.poll(() => asked.length).toBeGreaterThan(2);
  expect(asked).not.toContain('first');

  await setOffline(page, true);
  await setOffline(page, false);
  await expect.poll(() => asked).toContain('first');
  isFailing = false;
  await expect(shown(page, OFFLINE)).toHaveCount(0);
  await scrollTo(page, card(page, 'Crate carrier 30'));
});

test('a page refused in a flood of requests leaves the list in place, and comes by itself', async ({
  page,
}) => {
  await page.goto('/classifieds?q=crate');
  await page.route('**/api/v1/ads?*cursor=*', (route) =>
    route.fulfill({ status: 429, headers: { 'retry-after': '1' }, json: { code: 'rate-limit' } }),
  );
  await scrollTo(page, button(page, 'Retry'));
  await expect(card(page, 'Crate carrier 41')).toBeInViewport();
  await expect(shown(page, OFFLINE)).toHaveCount(0);
  await page.unrouteAll();
  await scrollTo(page, card(page, 'Crate carrier 30'));
});

test('an unsent edit waits offline, says that it is kept, and opens on reconnecting', async ({
  page,
  client,
  member,
}) => {
  await publish(client, member, truck({ title: 'Hearse' }));
  await page.goto('/my-ads');
  await button(page, /^Edit/).click();
  await typeInto(field(page, 'Model'), 'Nightliner');
  await button(page, 'Close').click();
  await setOffline(page, true);
  await button(page, /^Edit/).click();
  await expect(shown(page, 'Any changes that you haven’t sent are safe on this device.')).toBeVisible();
  await setOffline(page, false);
  await expect(shown(page, 'Your unsent changes are back.')).toBeVisible();
  await expect(field(page, 'Model')).toHaveValue('Nightliner');
});

test('signing up and blocking keep the place, and what was read stays readable offline', async ({ page }) => {
  await page.goto('/classifieds?q=crate');
  await open(page, 'Crate carrier 59');
  await expect(button(page, 'Call seller')).toBeVisible();
  await button(page, 'Back').click();
  const far = card(page, 'Crate carrier 24');
  await scrollTo(page, far);
  await button(page, 'Save Crate carrier 24').click();
  await signUp(page);
  await expect(button(page, 'Remove Crate carrier 24 from saved')).toBeInViewport();

  await open(page, 'Crate carrier 25');
  await button(page, 'Report this ad').click();
  await page.getByRole('switch', { name: /Block this member/ }).click();
  await button(page, 'Block without reporting').click();
  await expect(page).toHaveURL(/classifieds/);
  await expect(card(page, 'Crate carrier 25')).toHaveCount(0);
  await expect(far).toBeInViewport();

  await setOffline(page, true);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, -20_000);
  await open(page, 'Crate carrier 59');
  await expect(shown(page, 'One owner.')).toBeVisible();
  await expect(button(page, 'Call seller')).toBeVisible();
});

test('an ad found sold or taken down leaves the list, and does not open in full offline', async ({
  page,
  client,
}) => {
  const seller = await client.demo('members');
  const sold = await publish(client, seller, truck({ title: 'Snowplough, soon sold' }));
  const removed = await publish(client, seller, truck({ title: 'Snowplough, stolen' }));
  await page.goto('/classifieds?q=snowplough');
  await open(page, 'stolen');
  await expect(button(page, 'Call seller')).toBeVisible();
  await button(page, 'Back').click();
  await client.as(seller, 'POST', `/ads/${sold.id}/sold`);
  await client.backoffice(`/ads/${removed.id}/take-down`, { reason: 'Stolen' });

  for (const [title, news] of [
    ['soon sold', 'This has been sold.'],
    ['stolen', 'This is no longer here'],
  ]) {
    await open(page, title);
    await expect(shown(page, news)).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect(shown(page, /^0 ads/)).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.goto(`/ads/${removed.id}`);
  await expect(shown(page, 'Couldn’t load this')).toBeVisible();
});

test('a rating follows its reviews, and says why a blocked member’s is not shown', async ({
  page,
  client,
  member,
}) => {
  const author = await client.demo('members');
  await review(client, author, 'sample-canal-bakery', 4);
  await page.goto('/directory');
  await page.getByRole('link', { name: /Canal Bakery/ }).click();
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await button(page, 'Back').click();
  await review(client, author, 'sample-canal-bakery', 2);
  await page.clock.setSystemTime(Date.now() + 90_000);
  await page.getByRole('link', { name: /Canal Bakery/ }).click();
  await expect(page.getByRole('img', { name: 'Rated 2.0 out of 5, 1 review' })).toBeVisible();

  await client.as(member, 'PUT', `/me/blocks/${author.id}`);
  await page.clock.setSystemTime(Date.now() + 180_000);
  await page.reload();
  await expect(shown(page, 'Only members whom you have blocked have reviewed this.')).toBeVisible();
});

test('a seller’s page blocks and unblocks, with the hearts; Saved tells of an ad that has gone', async ({
  page,
  client,
  member,
}) => {
  const seller = await client.demo('members');
  const ad = await publish(client, seller, truck({ title: 'Gritter lorry' }));
  await client.as(member, 'PUT', `/me/saved-ads/${ad.id}`);
  await page.goto(`/sellers/${seller.id}`);
  await button(page, 'Report or block').click();
  await page.getByRole('switch', { name: /Block this member/ }).click();
  await button(page, 'Block without reporting').click();
  await expect(shown(page, 'You have blocked this seller')).toBeVisible();
  await page.goto(`/ads/${ad.id}`);
  await expect(shown(page, /You have blocked this seller/)).toBeVisible();
  await page.goto(`/sellers/${seller.id}`);
  await button(page, 'Unblock').click();
  await expect(button(page, 'Remove Gritter lorry from saved')).toBeVisible();

  await client.as(seller, 'DELETE', `/ads/${ad.id}`);
  await page.goto('/saved');
  await expect(shown(page, '“Gritter lorry” was removed from the board.')).toBeVisible();
});

test('a picture that failed offline comes on reconnecting, and the gallery closes where it is', async ({
  page,
  client,
  member,
}) => {
  await page.goto('/post');
  await describeTruck(page);
  await button(page, 'Next: photos').click();
  await addPhotos(page, [await photoFile('red'), await photoFile('blue')]);
  await priceTruck(page);
  await button(page, /^Post/).click();
  await expect.poll(async () => (await ownAds(client, member)).length).toBe(1);
  await approve(client, (await ownAds(client, member))[0]);

  await page.route('**/photos/**', (route) => route.abort());
  await page.goto(`/sellers/${member.id}`, { waitUntil: 'networkidle' });
  await setOffline(page, true);
  await page.unroute('**/photos/**');
  await setOffline(page, false);
  await expect
    .poll(() =>
      cards(page)
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);

  await open(page, 'Volvo');
  await button(page, 'Open photo 1 of 2').click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeInViewport();
  await button(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport();
  await button(page, 'Close').click();
  await expect(shown(page, '2 / 2')).toHaveCount(1);
  await expect(button(page, 'Open photo 2 of 2')).toBeInViewport({ ratio: 0.9 });
});

test('Home is fetched again at midnight, and when the server becomes another city', async ({
  page,
  client,
}) => {
  const city = await client.as(null, 'GET', '/city');
  await page.clock.install({ time: '2031-01-10T23:58:00Z' });
  await page.goto('/', { waitUntil: 'networkidle' });
  await Promise.all([page.waitForResponse('**/api/v1/home'), page.clock.fastForward('03:00')]);

  await page.route('**/api/v1/city', (route) =>
    route.fulfill({ json: { ...city, name: 'Cork', isSample: false } }),
  );
  await page.waitForTimeout(300);
  await Promise.all([page.waitForResponse('**/api/v1/home'), page.reload()]);
  await expect(page.getByRole('heading', { name: 'Cork' })).toBeVisible();
});

test('with text at 200% the tabs stay in one row, and no tile of More breaks a word', async ({ page }) => {
  await page.goto('/more');
  const label = shown(page, /^Promotions$/);
  const { height } = await label.boundingBox();
  await doubleText(page);
  const topOf = async (name) => (await tab(page, name).boundingBox()).y;
  await expect.poll(async () => (await topOf('More')) - (await topOf('Home'))).toBe(0);
  expect((await label.boundingBox()).height).toBe(2 * height);
});
