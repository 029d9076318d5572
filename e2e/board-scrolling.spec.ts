import { button, cards, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { scrollThrough, seedLongList } from './support/long-list';

test.use({ settings: { SUITE: 'scrolling' } });

test('scrolling through 1,000 ads keeps the mounted rows bounded', async ({ page, client }) => {
  await seedLongList(client);
  expect(await scrollThrough(page)).toBeLessThan(50);
});

test('a list that is refreshed after 15 minutes keeps the row that was being read', async ({
  page,
  client,
}) => {
  await client.demo('ads', {
    ads: Array.from({ length: 90 }, (_, index) => truck({ title: `Lorry ${index}.` })),
  });
  await page.goto('/classifieds?q=lorry');
  await cards(page).first().hover();
  const row = cards(page).filter({ hasText: 'Lorry 35.' });
  while ((await row.count()) === 0) {
    await page.mouse.wheel(0, 400);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await row.getByRole('link').click();
  await expect(button(page, 'Share')).toBeVisible();

  const seller = await client.demo('members');
  for (let added = 0; added < 12; added++) await publish(client, seller, truck({ title: 'Lorry, new' }));
  await page.clock.setFixedTime(Date.now() + 16 * 60_000);
  await button(page, 'Back').click();
  await expect(cards(page).filter({ hasText: 'Lorry 36.' })).toBeInViewport();
  await expect(shown(page, '102 ads')).toBeAttached();
  await page.waitForTimeout(1500);
  await expect(row).toBeInViewport();

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, -100_000);
  await expect(shown(page, 'Lorry, new').first()).toBeInViewport();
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
