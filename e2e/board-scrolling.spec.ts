import { button, cards, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { scrollThrough, seedLongList } from './support/long-list';

test.use({ settings: { SUITE: 'scrolling' } });

test('scrolling through 1,000 ads keeps the mounted rows bounded', async ({ page, client }) => {
  await seedLongList(client);
  expect(await scrollThrough(page)).toBeLessThan(50);
});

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
    const trucks = (length, titleOf) =>
      client.demo('ads', { ads: Array.from({ length }, (_, index) => truck({ title: titleOf(index) })) });
    await trucks(90, (index) => `${name} ${index}.`);
    await page.goto(`/classifieds?q=${name}`);
    await cards(page).first().hover();
    // Cards are recycled, so the list must be at rest before one is tapped.
    const row = cards(page).filter({ hasText: `${name} 35.` });
    const neighbour = cards(page).filter({ hasText: `${name} 36.` });
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass({ intervals: [0] });
    await expect(neighbour).toBeInViewport();
    await row.getByRole('link').click();
    await expect(page.getByRole('heading', { name: `${name} 35.` })).toBeVisible();

    await trucks(added, (index) => `${name}, new ${index}`);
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
