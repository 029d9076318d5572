import { expectAccessible } from './support/accessibility';
import { createApiClient } from './support/api';
import { button, cards, field, flat, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { signUp } from './support/sign-in';
import { typeInto } from './support/typing';

test.use({ settings: { SUITE: 'buying' } });

const tipper = (title: string, make: string, year: number, price: number) =>
  truck({ title, price, vehicle: { make, year }, attributes: { body: 'tipper' } });

test.beforeAll(async ({ server }) => {
  const sofas = Array.from({ length: 45 }, (_, index) => ({
    category: 'goods',
    subcategory: 'home',
    title: `Sofa number ${index + 1}`,
    price: 100,
    phone: '+1 202 555 0144',
  }));
  const { ids } = await createApiClient(server.url).demo('ads', {
    ads: [
      ...sofas,
      tipper('Volvo FMX tipper', 'Volvo', 2014, 38000),
      tipper('Scania P410 tipper', 'Scania', 2018, 39999),
      tipper('Volvo FM tipper, too old', 'Volvo', 2011, 20000),
      tipper('Scania G450 tipper, too dear', 'Scania', 2017, 52000),
      tipper('MAN TGS tipper', 'MAN', 2015, 30000),
      truck({ attributes: { body: 'tractor-unit' } }),
      flat('Two rooms by the canal', { deal: 'rent-month', rooms: 2 }),
      flat('Two rooms, rent on request', { deal: 'rent-month', rooms: 2 }, { price: 0 }),
      flat('Two rooms to buy', { deal: 'sale', rooms: 2 }, { price: 250000 }),
      flat('Studio to let', { deal: 'rent-month', rooms: 0 }),
    ],
  });
  expect(ids).not.toContain(null);
});

test('finds a Volvo or Scania tipper, 2012 to 2018, under 40,000, and keeps the search', async ({ page }) => {
  await page.goto('/classifieds');
  await page.getByRole('radio', { name: 'Transport 6' }).click();
  await page.getByRole('radio', { name: 'Trucks 6' }).click();
  await button(page, 'Filters').click();
  await typeInto(field(page, 'Price to'), '40,000');
  await typeInto(field(page, 'Year from'), '2012');
  await typeInto(field(page, 'Year to'), '2018');
  await page.getByRole('checkbox', { name: 'Volvo 2' }).click();
  await page.getByRole('checkbox', { name: 'Scania 1' }).click();
  await page.getByRole('checkbox', { name: 'Tipper 2' }).click();
  await expectAccessible(page);
  await button(page, 'Show 2 ads').click();

  const found = [/Scania P410 tipper/, /Volvo FMX tipper/];
  await expect(cards(page)).toHaveText(found);
  await expectAccessible(page);
  await page.reload();
  await expect(cards(page)).toHaveText(found);

  await cards(page).first().getByRole('link').click();
  await expect(shown(page, '640,000 km').first()).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Call seller').click();
  await expect(button(page, 'Call +1 202 555 0142')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText(found);

  await page.getByRole('radio', { name: /^Cars/ }).click();
  await expect(button(page, 'Remove Up to €40,000')).toBeVisible();
  await expect(button(page, 'Remove Tipper')).toHaveCount(0);
  await expect(shown(page, 'No ads match')).toBeVisible();
});

test('finds a two-room flat to rent, also one with no price', async ({ page }) => {
  await page.goto('/classifieds');
  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: /^Real estate/ }).click();
  await sheet.getByRole('radio', { name: /^Flats/ }).click();
  await sheet.getByRole('checkbox', { name: 'To rent 3' }).click();
  await sheet.getByRole('radio', { name: '2 rooms' }).click();
  await button(page, 'Show 2 ads').click();
  await expect(cards(page)).toHaveText([/Price on request/, /€1,400 a month/]);

  await button(page, 'Sort by: Newest first').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(cards(page).first()).toContainText('by the canal');
  await button(page, 'Clear all').click();
  await expect(cards(page)).toHaveCount(4);
});

test('names a reversed range and an unreadable number, and keeps what was typed', async ({ page }) => {
  await page.goto('/classifieds?category=transport');
  await button(page, 'Filters').click();
  await typeInto(field(page, 'Year from'), '2018');
  await typeInto(field(page, 'Year to'), '2012');
  await expect(shown(page, 'The upper limit is below the lower one')).toBeVisible();
  await typeInto(field(page, 'Price to'), '15k');
  await expect(shown(page, /Write the number in full/)).toBeVisible();
  await expect(button(page, /^Fix/)).toBeDisabled();
  await expect(field(page, 'Year to')).toHaveValue('2012');
});

test('corrects a typo, and remembers the search', async ({ page }) => {
  await page.goto('/classifieds');
  await typeInto(page.getByRole('searchbox'), 'tiper');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Showing results for “tipper”')).toBeVisible();
  await expect(cards(page)).toHaveCount(5);

  await page.goto('/classifieds');
  await page.getByRole('searchbox').click();
  await button(page, 'tiper').click();
  await expect(page.getByRole('searchbox')).toHaveValue('tiper');
  await expect(cards(page)).toHaveCount(5);
});

test('a slow earlier reply does not replace a later one', async ({ page }) => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/ads?q=sofa&withCounts=true', (route) => released.then(() => route.continue()));
  await page.goto('/classifieds');
  const slow = page.waitForRequest('**/ads?q=sofa&withCounts=true');
  await typeInto(page.getByRole('searchbox'), 'sofa');
  const request = await slow;
  await typeInto(page.getByRole('searchbox'), 'studio');
  await expect(cards(page)).toHaveText([/Studio to let/]);
  release();
  await (await request.response())?.finished();
  await expect(cards(page)).toHaveText([/Studio to let/]);
});

test('pages to the end, and Back keeps the place in the list', async ({ page }) => {
  await page.goto('/classifieds?category=goods');
  const last = cards(page).filter({ hasText: /Sofa number 1(?!\d)/ });
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
  await last.getByRole('link').click();
  await expect(page.getByRole('heading', { name: 'Sofa number 1' })).toBeVisible();
  await page.goBack();
  await expect(last).toBeInViewport();
});

test('lists and ads already seen stay readable offline after a restart', async ({ page }) => {
  await page.goto('/classifieds?q=studio');
  await cards(page).getByRole('link').click();
  await expect(button(page, 'Call seller')).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('persist:cache')?.includes('phoneText'));

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Studio to let' })).toBeVisible();
  await expect(shown(page, 'Offline — showing saved data')).toBeVisible();
  await page.goto('/classifieds?q=studio');
  await expect(cards(page)).toHaveText([/Studio to let/]);

  await typeInto(page.getByRole('searchbox'), 'never seen');
  await expect(shown(page, 'Couldn’t load this')).toBeVisible();
  await page.unroute('**/api/**');
  await expect(shown(page, 'No ads match')).toBeVisible();
  await expect(shown(page, 'Offline — showing saved data')).toHaveCount(0);
});

test('a guest’s heart is carried through sign-in, and the ad stays saved once sold', async ({
  page,
  client,
}) => {
  const seller = await client.demo('members');
  const ad = await publish(client, seller, truck({ title: 'DAF XF to keep an eye on' }));
  await page.goto(`/ads/${ad.id}`);
  await button(page, 'Save DAF XF to keep an eye on').click();
  await expect(shown(page, 'Sign in to continue')).toBeVisible();
  await expectAccessible(page);
  const saved = page.waitForResponse(`**/me/saved-ads/${ad.id}`);
  await signUp(page);
  await saved;
  await expect(button(page, 'Remove DAF XF to keep an eye on from saved')).toBeVisible();

  await client.as(seller, 'POST', `/ads/${ad.id}/sold`);
  await page.goto('/saved');
  await expect(cards(page)).toHaveText([/Sold.*DAF XF/]);
  await expectAccessible(page);
  await cards(page).getByRole('link').click();
  await expect(shown(page, 'This has been sold.')).toBeVisible();
  await expect(button(page, 'Call seller')).toHaveCount(0);
});

test('a saved search counts new matches until it is opened', async ({ page, client, member: _member }) => {
  await page.goto('/classifieds?category=transport&subcategory=buses&make=Setra');
  await button(page, 'Save search').click();
  await expect(button(page, 'Search saved')).toBeVisible();
  await page.getByRole('radio', { name: /^Cars/ }).click();
  await client.demo('ads', {
    ads: [truck({ subcategory: 'buses', title: 'Setra coach', vehicle: { make: 'Setra' } })],
  });

  await button(page, 'Saved').click();
  await page.getByRole('tab', { name: 'Searches' }).click();
  await expect(shown(page, /^1 new$/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: /Buses.*Setra/ }).click();
  await expect(cards(page)).toHaveText([/Setra coach/]);
  await button(page, 'Search saved').click();
  await expect(page.getByRole('link', { name: /Buses.*Setra/ })).toBeVisible();
  await expect(shown(page, /^1 new$/)).toHaveCount(0);
});

test('shows a seller’s ads, then reports and blocks the seller', async ({
  page,
  client,
  member: _member,
}) => {
  const seller = await client.demo('members');
  await publish(client, seller, truck({ title: 'Doubtful Iveco one' }));
  await publish(client, seller, truck({ title: 'Doubtful Iveco two' }));
  await page.goto('/classifieds?q=doubtful');
  await cards(page).first().getByRole('link').click();
  await button(page, 'See all their ads').click();
  await expect(page.getByRole('heading', { name: 'Seller', exact: true })).toBeVisible();
  await expect(cards(page)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Report this ad').click();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await page.getByRole('switch', { name: /Block this member/ }).click();
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(shown(page, 'No ads match')).toBeVisible();
});
