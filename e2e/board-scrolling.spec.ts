import { button, cards, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { scrollThrough, seedLongList } from './support/long-list';

test.use({ settings: { SUITE: 'scrolling' } });

test('scrolling through 1,000 ads keeps the mounted rows bounded', async ({ page, client }) => {
  await seedLongList(client);
  expect(await scrollThrough(page)).toBeLessThan(50);
});

for (const [name, added] of [
  ['Amber', 12],
  ['Cobalt', 35],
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
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass({ intervals: [0] });
    await row.getByRole('link').click();
    await expect(page.getByRole('heading', { name: `${name} 35.` })).toBeVisible();

    await trucks(added, (index) => `${name}, new ${index}`);
    await page.clock.setFixedTime(Date.now() + 16 * 60_000);
    await button(page, 'Back').click();
    await expect(shown(page, `${90 + added} ads`)).toBeAttached();
    await page.waitForTimeout(1500);
    await expect(row).toBeInViewport();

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
