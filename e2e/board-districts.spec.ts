// Drafts and ads from before the city listed its districts. The server's side is in seller-help.test.ts.
import type { Page } from '@playwright/test';
import { button, field, flat, ownAds, publish, shown } from './support/board';
import { expect, test } from './support/fixtures';
import { typeInto } from './support/typing';

const OLD = flat('Bright flat', { deal: 'sale', rooms: 2, district: 'Atlantis' });

async function listDistricts(page: Page) {
  await page.route('**/api/v1/city', async (route) => {
    const city = await (await route.fetch({ headers: {} })).json();
    await route.fulfill({ json: { ...city, districts: ['Harbour', 'Old Town'] } });
  });
  await Promise.all([page.waitForResponse('**/api/v1/city'), page.reload()]);
}

async function finish(page: Page, label: string) {
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
  await button(page, label).click();
}

test('a live ad keeps its district through an edit', async ({ page, client, member }) => {
  const { id } = await publish(client, member, OLD);
  await page.goto(`/post?edit=${id}`);
  await listDistricts(page);
  await expect(page.getByRole('radio', { name: 'Harbour' })).toBeVisible();
  await typeInto(field(page, 'Description'), 'South-facing');
  await finish(page, 'Save changes');
  await expect(shown(page, 'Changes saved')).toBeVisible();
  expect(await ownAds(client, member)).toMatchObject([{ edit: { attributes: { district: 'Atlantis' } } }]);
});

test('a draft on the server keeps its district, also when opened offline', async ({
  page,
  client,
  member,
}) => {
  const { id } = await client.as(member, 'POST', '/ads', { ...OLD, draft: true });
  await page.goto(`/post?edit=${id}`);
  await typeInto(field(page, 'Description'), 'South-facing');
  await expect(page).toHaveURL(/draft=/);
  await page.route('**/api/v1/me/ads?*', (route) => route.abort());
  await listDistricts(page);
  await expect(field(page, 'District')).toHaveValue('Atlantis');
  await page.unroute('**/api/v1/me/ads?*');
  await finish(page, 'Post ad');
  await expect(shown(page, 'Sent for review')).toBeVisible();
  expect(await ownAds(client, member)).toMatchObject([{ id, attributes: { district: 'Atlantis' } }]);
});

test('a draft on the device alone is shown the list, and loses nothing', async ({ page, client, member }) => {
  await page.goto('/post');
  await page.getByRole('radio', { name: 'Flats' }).click();
  await typeInto(field(page, 'Title'), 'Bright flat');
  await page.getByRole('radio', { name: 'For sale' }).click();
  await typeInto(field(page, 'District'), 'Atlantis');
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
  await typeInto(field(page, 'Price'), '250000');
  await typeInto(field(page, 'Phone'), '087 123 4567');
  await listDistricts(page);
  await button(page, 'Post ad').click();
  await expect(shown(page, /not on the city’s list/)).toBeInViewport();
  await page.getByRole('radio', { name: 'Harbour' }).click();
  await finish(page, 'Post ad');
  await expect(shown(page, 'Sent for review')).toBeVisible();
  expect(await ownAds(client, member)).toMatchObject([
    { title: 'Bright flat', price: 250000, attributes: { deal: 'sale', district: 'Harbour' } },
  ]);
});
