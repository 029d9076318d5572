import { button, cards, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { scrollThrough, seedLongList } from './support/long-list';

test.use({ settings: { SUITE: 'scrolling' } });

test('scrolling through 1,000 ads keeps the mounted rows bounded', async ({ page, client }) => {
  await seedLongList(client);
  expect(await scrollThrough(page)).toBeLessThan(50);
});

const seedTrucks = (client, length, titleOf) =>
  client.demo('ads', { ads: Array.from({ length }, (_, index) => truck({ title: titleOf(index) })) });

const cardOf = (page, text) => cards(page).filter({ hasText: text });

/** Cards are recycled, so the list must be at rest before one is tapped. */
async function scrollTo(page, row) {
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
}

async function openRow(page, title) {
  await cardOf(page, title).getByRole('link').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

const isInViewport = (locator) =>
  expect(locator)
    .toBeInViewport({ timeout: 2000 })
    .then(
      () => true,
      () => false,
    );

for (const [name, added] of [
  ['Amber', 12],
  ['Cobalt', 35],
  ['Indigo', 130],
])
  test(`a list that gains ${added} ads in 15 minutes keeps the row that was being read`, async ({
    page,
    client,
  }) => {
    await seedTrucks(client, 90, (index) => `${name} ${index}.`);
    await page.goto(`/classifieds?q=${name}`);
    const row = cardOf(page, `${name} 35.`);
    const neighbour = cardOf(page, `${name} 36.`);
    await scrollTo(page, row);
    await expect(neighbour).toBeInViewport();
    await openRow(page, `${name} 35.`);

    await seedTrucks(client, added, (index) => `${name}, new ${index}`);
    await page.clock.setFixedTime(Date.now() + 16 * 60_000);
    // Each page waits until the place has been checked: straight after Back, and all through the refresh.
    const wasInView: boolean[] = [];
    await page.route('**/api/v1/ads?*', async (route) => {
      wasInView.push(await isInViewport(neighbour));
      await route.continue();
    });
    await button(page, 'Back').click();
    await expect(neighbour).toBeInViewport();
    await expect(shown(page, `${90 + added} ads`)).toBeAttached();
    await page.waitForTimeout(1500);
    await expect(row).toBeInViewport();
    await page.unrouteAll({ behavior: 'wait' });
    expect(new Set(wasInView)).toEqual(new Set([true]));

    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, -100_000);
    await expect(shown(page, `${name}, new ${added - 1}`)).toBeInViewport();
  });

test('at the end of the loaded rows, a few new ads do not move the reader', async ({ page, client }) => {
  await seedTrucks(client, 60, (index) => `Tail ${index}.`);
  await page.goto('/classifieds?q=tail');
  await cards(page).first().hover();
  await page.context().setOffline(true);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(button(page, 'Retry')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await seedTrucks(client, 3, (index) => `Tail, new ${index}`);
  await page.context().setOffline(false);
  await expect(cardOf(page, 'Tail 39.')).toBeInViewport();
  await expect(cardOf(page, 'Tail 42.')).toBeInViewport();
});

test('when the row being read has gone, the list resumes at the rows after it', async ({ page, client }) => {
  const { ids } = await seedTrucks(client, 60, (index) => `Gone ${index}.`);
  await page.goto('/classifieds?q=gone');
  await scrollTo(page, cardOf(page, 'Gone 25.'));
  await openRow(page, 'Gone 25.');
  for (const id of ids.slice(25, 45)) await client.backoffice(`/ads/${id}/take-down`, { reason: 'Spam' });
  await page.clock.setFixedTime(Date.now() + 16 * 60_000);
  await button(page, 'Back').click();
  await expect(shown(page, '40 ads')).toBeAttached();
  await expect(cardOf(page, 'Gone 24.')).toBeInViewport();
});

test('a blocked seller’s ads leave at once, though they were all that was loaded below', async ({
  page,
  client,
  member: _,
}) => {
  await seedTrucks(client, 60, (index) => `Lot ${index}.`);
  const dealer = await client.demo('members');
  for (let index = 0; index < 19; index++)
    await publish(client, dealer, truck({ title: `Lot, dealer’s ${index}.`, price: 100 + index }));
  await seedTrucks(client, 1, () => 'Lot, newest');
  // No further page ever comes.
  await page.route('**/api/v1/ads?*cursor=*', () => {});
  await page.goto('/classifieds?q=lot');
  await scrollTo(page, cardOf(page, 'dealer’s 12.'));
  await openRow(page, 'dealer’s 12.');
  await button(page, 'Report this ad').click();
  await page.getByRole('switch', { name: /Block this member/ }).click();
  await button(page, 'Block without reporting').click();
  await expect(page).toHaveURL(/classifieds/);
  await expect(cardOf(page, 'Lot 59.')).toBeInViewport();
  await expect(cardOf(page, 'dealer’s')).toHaveCount(0);
});

test('an ad that cannot be fetched shows what the list knew, and the rest after Retry', async ({
  page,
  client,
}) => {
  await publish(client, await client.demo('members'), truck({ title: 'Gritter for sale' }));
  await page.goto('/classifieds?q=gritter');
  await page.route('**/api/v1/ads/*', (route) => route.abort());
  await cards(page).getByRole('link').click();
  await expect(page.getByRole('heading', { name: 'Gritter for sale' })).toBeVisible();
  await expect(shown(page, /^640,000 km$/)).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(button(page, 'Call seller')).toBeVisible();
});

test('a full truck’s description is on the first screen, with its other facts under it', async ({
  page,
  client,
}) => {
  const attributes = {
    body: 'tipper',
    fuel: 'diesel',
    gearbox: 'manual',
    power: 500,
    axles: 4,
    payload: 18_000,
    emissionClass: 'euro-6',
    condition: 'used',
    features: ['retarder', 'tow-bar'],
  };
  const { id } = await publish(
    client,
    await client.demo('members'),
    truck({ vehicle: { model: 'FMX' }, attributes }),
  );
  // A photo takes its room whether it loads or not.
  await page.route(`**/api/v1/ads/${id}`, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), photoUrls: ['/photos/none.webp'] } }),
  );
  await page.goto(`/ads/${id}`);
  await expect(button(page, 'Open photo 1 of 1')).toBeInViewport();
  for (const text of [/^2015$/, /^640,000 km$/, /^Diesel$/, /^18 t$/, 'One owner.'])
    await expect(shown(page, text)).toBeInViewport({ ratio: 1 });
  for (const text of [/^Volvo$/, /^Euro 6$/, 'Retarder, Tow bar'])
    await expect(shown(page, text)).toHaveCount(1);
});

test('under a long price, the buttons to call and text fill their line', async ({ page, client }) => {
  const { id } = await publish(
    client,
    await client.demo('members'),
    truck({ intent: 'wanted', price: 250_000 }),
  );
  await page.goto(`/ads/${id}`);
  const call = await button(page, 'Call buyer').boundingBox();
  const share = await button(page, /^Share/).boundingBox();
  expect(call.x + call.width).toBeCloseTo(share.x + share.width, 0);
});
