import { expectAccessible } from './support/accessibility';
import { createApiClient } from './support/api';
import { button, cards, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { typeInto } from './support/typing';

test.use({ settings: { SUITE: 'search' } });

const vehicle = (subcategory, make, model, year, price, attributes = {}) =>
  truck({ subcategory, title: `${make} ${model}`, price, vehicle: { make, model, year }, attributes });
const box = (page) => page.getByRole('searchbox');
const type = (page, text) => box(page).pressSequentially(text, { delay: 40 });
const suggestions = (page) => page.getByRole('group', { name: 'Suggestions' }).getByRole('button');

test.beforeAll(async ({ server }) => {
  const { ids } = await createApiClient(server.url).demo('ads', {
    ads: [
      vehicle('cars', 'Volkswagen', 'Golf', 2009, 2500, { fuel: 'diesel' }),
      vehicle('cars', 'Volkswagen', 'Golf', 2018, 12000, { fuel: 'petrol' }),
      vehicle('cars', 'Volkswagen', 'Polo', 2015, 6000),
      vehicle('cars', 'Toyota', 'Yaris', 2016, 7000),
      vehicle('trucks', 'Scania', 'R450', 2017, 40000, { body: 'tipper' }),
      vehicle('trucks', 'Scania', 'P280', 2014, 21000, { body: 'box' }),
      truck({
        category: 'goods',
        subcategory: 'kids',
        title: 'Toy truck',
        price: 5,
        vehicle: { make: '', year: '', mileageKm: '' },
      }),
    ],
  });
  expect(ids).not.toContain(null);
});

test('never rewrites the field while it is typed in, and suggests with true counts', async ({ page }) => {
  await page.goto('/classifieds');
  await type(page, 'vw ');
  await expect(cards(page)).toHaveCount(3);
  await type(page, 'golf');
  await expect(box(page)).toHaveValue('vw golf');
  await expect(cards(page)).toHaveCount(2);
  await page.keyboard.press('Enter');
  await expect(suggestions(page)).toHaveCount(0);

  await button(page, 'Clear search').click();
  await type(page, 'vw');
  await expect(suggestions(page)).toContainText([
    /vw golf.*2 ads/,
    /Volkswagen.*3 ads/,
    /Volkswagen Golf.*2 ads/,
  ]);
  await expectAccessible(page);
  await suggestions(page).filter({ hasText: 'Volkswagen Polo' }).click();
  await expect(cards(page)).toHaveText([/Polo/]);
  await expect(box(page)).toHaveValue('');

  await type(page, 'lor');
  await suggestions(page)
    .filter({ hasText: /Trucks2 ads/ })
    .click();
  await expect(cards(page)).toHaveText([/P280/, /R450/]);
});

test('does not offer the suggestions of other words while an answer is late', async ({ page }) => {
  await page.goto('/classifieds');
  await type(page, 'vw');
  await expect(suggestions(page).first()).toContainText('Volkswagen');
  await page.route('**/ads/suggestions*', () => {});
  await type(page, ' under 3000');
  await expect(cards(page)).toHaveText([/Golf/]);
  expect(await suggestions(page).count()).toBe(0);
  await button(page, 'Clear search').click();
  await type(page, 'yaris');
  await expect(cards(page)).toHaveText([/Yaris/]);
  expect(await suggestions(page).count()).toBe(0);
});

test('shows a limit that it read as a chip, which takes its words away', async ({ page }) => {
  await page.goto('/classifieds');
  await type(page, 'vw under 7000 from 2010');
  await expect(cards(page)).toHaveText([/Polo/]);
  await button(page, 'Remove From 2010').click();
  await expect(box(page)).toHaveValue('vw under 7000');
  await expect(cards(page)).toHaveCount(2);
  await expect(button(page, 'Remove Up to €7,000')).toBeVisible();
  await button(page, 'Clear all').click();
  await expect(box(page)).toHaveValue('vw');
  await expect(cards(page)).toHaveCount(3);
});

test('offers the filters of the subcategory that the words mean', async ({ page }) => {
  await page.goto('/classifieds?q=trucks');
  await expect(cards(page)).toHaveCount(3);
  await button(page, 'Filter Trucks').click();
  await page.getByRole('checkbox', { name: 'Tipper 1' }).click();
  await button(page, 'Show 1 ad').click();
  await expect(cards(page)).toHaveText([/R450/]);
});

test('names the one word or filter to drop, and the cause of a refusal', async ({ page }) => {
  await page.goto('/classifieds?q=golf+convertible');
  await expect(shown(page, 'Try it without “convertible”.')).toBeVisible();
  await button(page, 'Show 2 ads').click();
  await expect(box(page)).toHaveValue('golf');
  await expect(cards(page)).toHaveCount(2);

  await page.goto('/classifieds?q=polo&priceMax=3000');
  await expect(shown(page, 'Try it without “Up to €3,000”.')).toBeVisible();
  await button(page, 'Show 1 ad').click();
  await expect(cards(page)).toHaveText([/Polo/]);

  await typeInto(box(page), 'ab '.repeat(25));
  await expect(shown(page, 'Search for up to 24 words')).toBeVisible();
});

test('keeps every count equal to its list', async ({ page, client }) => {
  await page.goto('/classifieds?category=transport&subcategory=cars&q=scnia');
  await page.getByRole('radio', { name: 'Trucks 2' }).click();
  await expect(cards(page)).toHaveCount(2);
  await client.demo('ads', { ads: [vehicle('trucks', 'Scania', 'G410', 2019, 60000)] });
  await button(page, 'Sort by: Newest first').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(cards(page)).toHaveCount(3);
  await expect(page.getByRole('status').filter({ hasText: 'ads' })).toContainText('3 ads');
});

test('unticks a model with its make', async ({ page }) => {
  await page.goto(
    '/classifieds?category=transport&subcategory=cars&make=Toyota&make=Volkswagen&model=Golf&model=Yaris',
  );
  await button(page, /^Filters/).click();
  await expect(button(page, 'Show 3 ads')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Volkswagen/ }).click();
  await button(page, 'Show 1 ad').click();
  await expect(button(page, 'Remove Yaris')).toBeVisible();
  await expect(button(page, 'Remove Golf')).toHaveCount(0);
});
