import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { createApiClient } from './support/api';
import { addPhotos, button, cards, describeTruck, photoFile, priceTruck, shown } from './support/board';
import { expect, test } from './support/fixtures';
import { doubleText, expectWithinScreen } from './support/layout';
import { appRoutes, routeAddresses } from './support/routes';
import { webEntryBytes } from './support/web-entry';

test.use({ settings: { DEMO_ADS: '40' } });

const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1024, height: 1366 };

let token: string;
let addresses: Record<string, string>;

test.beforeAll(async ({ server }) => {
  const client = createApiClient(server.url);
  const member = await client.demo('members');
  token = member.token;
  addresses = await routeAddresses(client, member);
});

test.beforeEach(({ page }) =>
  page.addInitScript((value) => localStorage.setItem('session-token', value), token),
);

async function expectAtEverySize(page: Page) {
  for (const size of [TABLET, SMALL_PHONE, PHONE]) {
    await page.setViewportSize(size);
    await expectWithinScreen(page);
  }
  await doubleText(page);
  await expectWithinScreen(page);
}

for (const route of appRoutes('apps/mobile/src/app')) {
  test(`${route} is accessible, and holds at 320 points, on a tablet and with text at 200%`, async ({
    page,
  }) => {
    await page.goto(addresses[route] ?? route);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expect(shown(page, /Couldn’t load|no longer here|Something went wrong/)).toHaveCount(0);
    await expectAccessible(page);
    await expectAtEverySize(page);
  });
}

test('the filter sheet and each step of the form hold at every size', async ({ page }) => {
  await page.goto('/classifieds?category=transport&subcategory=trucks&priceMax=999999999999');
  await button(page, 'Filters, 1').click();
  await expect(button(page, /^Show \d+ ad/)).toBeVisible();
  await expectAtEverySize(page);

  await page.goto('/post');
  await describeTruck(page);
  await expectAtEverySize(page);
  await button(page, 'Next: photos').click();
  await addPhotos(page, [await photoFile('red'), await photoFile('green'), await photoFile('blue')]);
  await expect(shown(page, /^Cover$/)).toBeVisible();
  await expectAtEverySize(page);
  await priceTruck(page);
  await expectAtEverySize(page);
  await expect(button(page, 'Post ad')).toBeInViewport({ ratio: 1 });
});

test('a screen that was never opened still opens once the network has gone', async ({ page, context }) => {
  const last = page.waitForResponse(/\/weather-\w+\.js/);
  await page.goto('/classifieds');
  await expect(cards(page).first()).toBeVisible();
  await (await last).finished();
  await context.setOffline(true);
  await button(page, /^Inbox/).click();
  await expect(shown(page, 'Couldn’t load this')).toBeVisible();
});

for (const part of ['emergency', 'all'])
  test(`the app’s code is still fetched early after its part “${part}” was dropped`, async ({
    page,
    member: _,
  }) => {
    await page.route(new RegExp(`/${part}-\\w+\\.js`), (route) => route.abort(), { times: 1 });
    const last = page.waitForResponse(/\/weather-\w+\.js/, { timeout: 60_000 });
    await page.goto('/classifieds');
    await (await last).finished();
    await page.context().setOffline(true);
    await button(page, 'Post an ad').click();
    await expect(shown(page, 'Step 1 of 4')).toBeVisible();
  });

test('the web entry is under 650 kB gzipped', () => {
  expect(webEntryBytes()).toBeLessThan(650_000);
});
