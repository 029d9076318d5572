import {
  addPhotos,
  button,
  cards,
  describeTruck,
  field,
  photoFile,
  priceTruck,
  shown,
} from './support/board';
import { expect, test } from './support/fixtures';
import { enterBackOffice } from './support/office';
import { signUp } from './support/sign-in';
import { typeInto } from './support/typing';

test.use({ settings: { SUITE: 'main job' } });

test('a guest signs up and posts a truck, a moderator approves it, and another guest finds it', async ({
  page,
  browser,
  server,
}) => {
  await page.goto('/classifieds');
  await button(page, 'Post an ad').click();
  await expect(shown(page, 'Sign in to continue')).toBeVisible();
  await signUp(page);
  await describeTruck(page, '1940');
  await button(page, 'Next: photos').click();
  await expect(page.getByRole('alert')).toContainText('Enter a year from 1950');
  await typeInto(field(page, 'Year'), '2015');
  await button(page, 'Next: photos').click();
  await addPhotos(page, [await photoFile('red'), await photoFile('blue')]);
  await priceTruck(page);
  await button(page, 'Post ad').click();
  await expect(page.getByRole('article')).toContainText('Pending review');
  await page.goBack();
  await expect(shown(page, 'No ads here yet')).toBeVisible();

  const moderator = await browser.newPage();
  await enterBackOffice(moderator, server);
  await moderator.getByRole('link', { name: /Volvo FH 500, 2015/ }).click();
  await expect(moderator.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
  await moderator.getByRole('button', { name: /^Approve/ }).click();
  await expect(moderator.getByText('Nothing is waiting')).toBeVisible();
  await moderator.close();

  const buyer = await browser.newPage();
  await buyer.goto('/classifieds');
  await buyer.getByRole('radio', { name: 'Transport 1' }).click();
  await button(buyer, 'Filters').click();
  await typeInto(field(buyer, 'Year from'), '2015');
  await buyer.getByRole('checkbox', { name: 'Volvo 1' }).click();
  await button(buyer, 'Show 1 ad').click();
  await cards(buyer).getByRole('link').click();
  await expect(shown(buyer, '1 / 2')).toBeVisible();
  await button(buyer, 'Call seller').click();
  await expect(button(buyer, 'Call 087 123 4567')).toBeVisible();
  await buyer.close();
});
