// What only a screen can show. apps/mobile/test/real-use has the cases of two phones and lost replies.
import sharp from 'sharp';
import { expectAccessible } from './support/accessibility';
import {
  addPhotos,
  button,
  describeTruck,
  field,
  ownAds,
  photoFile,
  publish,
  shown,
  truck,
} from './support/board';
import { expect, test } from './support/fixtures';
import { doubleTap, typeInto } from './support/typing';

const sofa = (price) => ({
  ...truck({ category: 'goods', subcategory: 'home', title: 'Mustard sofa', price }),
  vehicle: {},
});

async function toPrice(page) {
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
}

test('a double tap removes one photo, which can come back, and does not post a copied ad', async ({
  page,
  client,
  member,
}) => {
  const { id } = await publish(client, member, truck());
  await page.goto(`/post?copy=${id}`);
  await button(page, 'Next: photos').click();
  const clear = sharp({ create: { width: 2000, height: 1500, channels: 4, background: '#00000000' } });
  await addPhotos(page, [
    { name: 'clear.png', mimeType: 'image/png', buffer: await clear.png().toBuffer() },
    await photoFile('red'),
  ]);
  await expect(shown(page, /^Cover$/)).toBeVisible();
  await doubleTap(button(page, 'Remove photo 1'));
  await expect(shown(page, '1/10')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '2/10')).toBeVisible();

  await doubleTap(button(page, 'Next: price'));
  await typeInto(field(page, 'Price'), '1200');
  expect(await ownAds(client, member)).toHaveLength(1);

  await test.step('cents added to a grouped price stay cents', async () => {
    await field(page, 'Phone').click();
    await expect(field(page, 'Price')).toHaveValue('1,200');
    await field(page, 'Price').click();
    await page.keyboard.type(',50', { delay: 50 });
    await expect(field(page, 'Price')).toHaveValue('1200,50');
    await typeInto(field(page, 'Price'), '1200');
  });

  await test.step('the form is locked while it sends', async () => {
    const held = new Promise<() => unknown>(
      (resolve) => void page.route('**/api/v1/ads', (route) => resolve(() => route.continue())),
    );
    await button(page, 'Post ad').click();
    await expect(field(page, 'Price')).not.toBeEditable();
    await expect(page.getByRole('radio', { name: 'Free' })).toBeDisabled();
    await (
      await held
    )();
    await expect(shown(page, 'Sent for review')).toBeVisible();
  });

  await test.step('a large transparent PNG is published on white', async () => {
    const [{ photoUrls }] = await ownAds(client, member);
    const photo = sharp(await (await page.request.get(photoUrls[0])).body());
    expect([(await photo.metadata()).width, (await photo.stats()).channels[0]!.min]).toEqual([1600, 255]);
  });
});

test('a double tap removes one saved search or block, and Undo brings it back', async ({
  page,
  client,
  member,
}) => {
  for (const query of ['q=sofa', 'q=table']) {
    await client.as(member, 'POST', '/me/saved-searches', { query });
    await client.as(member, 'PUT', `/me/blocks/${(await client.demo('members')).id}`);
  }
  for (const [address, name, path] of [
    ['/saved?tab=searches', /^Delete the search/, '/me/saved-searches'],
    ['/blocked', /^Unblock/, '/me/blocks'],
  ] as const) {
    await page.goto(address);
    await doubleTap(button(page, name).first());
    await expect(button(page, name)).toHaveCount(1);
    expect((await client.as(member, 'GET', path)).items).toHaveLength(1);
    await button(page, 'Undo').click();
    await expect(button(page, name)).toHaveCount(2);
  }
});

test('an edit lists its unsent price and another phone’s change, and a drop to Free is marked', async ({
  page,
  client,
  member,
}) => {
  const { id } = await publish(client, member, sofa(80));
  await page.goto('/my-ads');
  await button(page, 'Edit').click();
  await toPrice(page);
  await typeInto(field(page, 'Price'), '9');
  await button(page, 'Close').click();
  await expect(page.getByRole('article')).toContainText('changes that you haven’t saved');
  await button(page, 'Edit').click();
  await expect(shown(page, '€80 → €9')).toBeVisible();

  await client.as(member, 'PUT', `/ads/${id}`, { ...sofa(80), description: 'From the other phone' });
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('changed elsewhere');
  await expect(shown(page, 'One owner. → From the other phone')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Free' }).click();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('article')).toContainText('Free');
  await page.goto('/classifieds?q=mustard');
  await expect(page.getByTestId('ad-card')).toContainText(/Free.*€80/);
});

test('a draft that was closed is offered again', async ({ page, member: _ }) => {
  await page.goto('/classifieds');
  await button(page, 'Post an ad').last().click();
  await describeTruck(page);
  await button(page, 'Close').click();
  await expect(shown(page, 'Kept in My ads as a draft')).toBeVisible();
  await page.goto('/post');
  await button(page, /Continue your draft/).click();
  await expect(field(page, 'Title')).toHaveValue('Volvo FH 500, 2015');
});

test('a rejection names its ad, and at the limit its form speaks of no draft', async ({
  page,
  client,
  member,
}) => {
  const { id, revision, title } = await client.as(member, 'POST', '/ads', sofa(80));
  await page.goto('/more');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:kept')))
    .toMatch(/last-raised-notice\W+0/);
  await client.backoffice(`/ads/${id}/reject`, { revision, reason: 'No photos' });
  for (let count = 0; count < 20; count++) await client.as(member, 'POST', '/ads', truck());
  await page.goto(`/post?edit=${id}`);
  await expect(page.getByTestId('toast-error')).toContainText(`Rejected${title}`);
  await expect(button(page, 'Prepare your changes for later')).toBeVisible();
  await expect(shown(page, /draft/)).toHaveCount(0);
  await client.as(member, 'DELETE', '/me');
});

test('deleting the account empties the search box', async ({ page, member: _ }) => {
  await page.goto('/classifieds?q=crutches');
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'You are browsing as a guest')).toBeVisible();
  await page.getByRole('tab', { name: 'Classifieds' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('a photo offers Retry only while another try can help', async ({ page, member: _ }) => {
  const refuseWith = (status, detail, headers = {}) =>
    page.route('**/api/v1/photos', (route) => route.fulfill({ status, headers, json: { detail } }));
  await refuseWith(429, 'Too many photos are being uploaded.', { 'retry-after': '1' });
  await page.goto('/post');
  await describeTruck(page);
  await button(page, 'Next: photos').click();
  await addPhotos(page, [await photoFile('red')]);
  await expect(button(page, 'Retry photo 1')).toBeVisible();

  await refuseWith(429, 'That was the last photo for today.');
  await button(page, 'Retry photo 1').click();
  await expect(shown(page, 'That was the last photo for today.')).toBeVisible();
  await expect(shown(page, /^Not uploaded$/)).toBeVisible();
  await expect(button(page, 'Retry photo 1')).toHaveCount(0);
  await button(page, 'Remove photo 1').click();
  await expect(page.getByRole('alert').filter({ hasText: 'last photo' })).toHaveCount(0);
});
