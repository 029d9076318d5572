import { german } from '@city-guide/contract/texts/de/all';
import { english } from '@city-guide/contract/texts/languages';
import type { Page } from '@playwright/test';
import { resolve } from 'node:path';
import { sampleFeed } from '../apps/server/src/demo/sample-city/sample-feed';
import { flatten } from '../apps/server/src/platform/texts-file';
import { BERLIN } from '../apps/server/src/test/cities';
import { createApiClient, type Member } from './support/api';
import { addPhotos, button, cards, field, flat, photoFile, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { expectWithinScreen, expectWordsWhole } from './support/layout';
import { appRoutes, routeAddresses } from './support/routes';
import { typeInto } from './support/typing';

const SITE_NAME = 'Neuköllner Kiezblatt am Sonntagmorgen';

test.use({
  settings: { ...BERLIN, SITE_NAME, SITE_LOGO: resolve('apps/mobile/assets/icon.png') },
  viewport: { width: 320, height: 568 },
});

const GERMAN = [...flatten(german).values()].map(String);
const ONLY_ENGLISH = new Set(flatten(english).values());
// The feed names one of its own categories "Services".
for (const text of [...GERMAN, 'Services']) ONLY_ENGLISH.delete(text);

let member: Member;
let addresses: Record<string, string>;

test.beforeAll(async ({ server }) => {
  const client = createApiClient(server.url);
  const seller = await client.demo('members');
  member = await client.demo('members');
  await client.backoffice('/feed', sampleFeed(await client.as(null, 'GET', '/city'), server.url, new Date()));
  await publish(
    client,
    seller,
    flat('Helle Altbauwohnung', { deal: 'rent-month', rooms: 2 }, { price: 565 }),
  );
  await publish(client, seller, truck({ attributes: { body: 'curtainsider' } }));
  addresses = await routeAddresses(client, member);
});

test.beforeEach(({ page }) =>
  page.addInitScript((value) => localStorage.setItem('session-token', value), member.token),
);

async function expectGermanToHold(page: Page) {
  await expect(page.getByRole('progressbar', { name: german.common.loading })).toHaveCount(0);
  const texts = await page.locator('[dir="auto"]').filter({ visible: true }).allTextContents();
  expect.soft(texts.filter((text) => ONLY_ENGLISH.has(text))).toEqual([]);
  await expectWithinScreen(page);
  await expectWordsWhole(page, GERMAN);
}

test('every screen is in German and holds at 320 points', async ({ page }) => {
  test.slow();
  for (const route of appRoutes('apps/mobile/src/app'))
    await test.step(route, async () => {
      await page.goto(addresses[route] ?? route);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expectGermanToHold(page);
    });
});

test('the filters and the form hold in German, and take German numbers', async ({ page }) => {
  const { post } = german;
  await page.goto('/classifieds?category=transport&subcategory=trucks');
  await button(page, /^Filter/).click();
  await expect(button(page, /^\d+ Treffer/)).toBeVisible();
  await expectGermanToHold(page);

  await page.goto('/post');
  await page.getByRole('radio', { name: 'Lkw' }).click();
  await page.getByRole('radio', { name: 'Volvo' }).click();
  await typeInto(field(page, 'Modell'), 'FH 500');
  await typeInto(field(page, 'Baujahr'), '2015');
  await typeInto(field(page, 'Kilometerstand'), '640.000');
  await expectGermanToHold(page);
  await button(page, post.steps.details.next).click();
  await addPhotos(page, [await photoFile('red'), await photoFile('green')], post.photos.add);
  await expect(shown(page, /^Titelbild$/)).toBeVisible();
  await expectGermanToHold(page);
  await button(page, post.steps.photos.next).click();
  await typeInto(field(page, 'Preis'), '31.500');
  await typeInto(field(page, 'Telefon'), '030 23125 000');
  await expectGermanToHold(page);
  await button(page, post.steps.price.next).click();
  await expect(shown(page, /31\.500\s€/).first()).toBeVisible();
  await expect(page).toHaveURL(/my-ads/);
  await expectGermanToHold(page);
});

test('a flat’s form has a decimal comma, and its nouns keep their capitals', async ({ page }) => {
  await page.goto('/post');
  await typeInto(field(page, german.post.steps.category.title), '2,5-Zimmer-Wohnung, 72,5 m²');
  await expect(shown(page, /^72,5\sm²$/)).toBeVisible();
  await button(page, german.post.line.confirm).click();
  await expect(field(page, 'Zimmer')).toHaveValue('2,5');
  await expect(button(page, /^Weitere Details: Etage/)).toBeVisible();
  await field(page, 'Fläche').press('End');
  await field(page, 'Fläche').press('4');
  await field(page, 'Fläche').blur();
  await expect(field(page, 'Fläche')).toHaveValue('72,54');
});

test('the site’s name and logo are on Home, in the tab and in link previews', async ({ page, request }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: SITE_NAME })).toBeVisible();
  await expect(page.locator('img[src*="logo"]')).toBeVisible();
  await expectWordsWhole(page, [SITE_NAME]);
  await expect(page.locator('html')).toHaveAttribute('lang', /^de/);
  // The build's own icon is no PNG.
  const icon = await request.get((await page.locator('link[rel=icon]').getAttribute('href')) ?? '');
  expect(icon.headers()['content-type']).toBe('image/png');

  await page.goto('/classifieds?q=wohnung');
  await expect(cards(page)).toHaveText([/565\s€ im Monat/]);

  expect(await (await request.get('/')).text()).toContain('<noscript>Schalten Sie');
  for (const path of ['/', addresses['/ads/[id]']]) {
    // A messenger may read only the start of a page.
    const html = (await (await request.get(path)).text()).slice(0, 4000);
    expect(html).toContain(`<meta property="og:site_name" content="${SITE_NAME}"`);
    expect(html).toMatch(/<meta property="og:image" content="[^"]*logo/);
  }
});
